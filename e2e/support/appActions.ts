import { expect, type Page } from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 90_000;

/** Loads the app. A second call restarts it with its stored data. */
export async function launchApp(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** A string matches the whole accessible name. */
export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

/** Ignores the screens that stay mounted below the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function toggleDevPanel(page: Page) {
  await tapButton(page, 'Dev panel');
}
