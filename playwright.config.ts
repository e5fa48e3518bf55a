import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

/** Set PREVIEW_PORT to test against a dev server that is already running. */
const port = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `expo export --platform web --no-minify && expo serve --port ${port}`,
    cwd: 'dev',
    port,
    reuseExistingServer: 'PREVIEW_PORT' in process.env,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
