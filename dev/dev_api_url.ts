import Constants from 'expo-constants';

/** The dev server runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
