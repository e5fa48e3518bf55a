import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The API runs on the host that serves the bundle, at the port that dev/start.ts
 * passes. In end-to-end tests there is no such port, and Playwright serves /api.
 */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  const bundleUrl = new URL(
    Platform.OS === 'web'
      ? location.href
      : `http://${Constants.expoConfig?.hostUri}`,
  );
  return port
    ? `http://${bundleUrl.hostname}:${port}`
    : `${bundleUrl.origin}/api`;
}
