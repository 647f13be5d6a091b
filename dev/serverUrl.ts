import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The development server runs on the machine that serves the bundle. EXPO_PUBLIC_API_URL overrides
 * that; a relative value resolves against the bundle's origin.
 */
export function getDevelopmentServerUrl(): string {
  const bundleUrl = new URL(Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`);
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  return configuredUrl
    ? new URL(configuredUrl, bundleUrl).origin
    : `http://${bundleUrl.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
