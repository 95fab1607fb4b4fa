import { Platform } from 'react-native';

interface BuildSettings {
  apiUrl: string;
  googleWebClientId: string;
  googleIosClientId?: string;
  sentryDsn?: string;
  expoProjectId?: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set when the app is built`);
  return value;
}

/** Reads the settings of a production build. Expo inlines only variables that are spelled out in full. */
export function readBuildSettings(): BuildSettings {
  return {
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, ''),
    googleWebClientId: requireSetting('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
    googleIosClientId:
      Platform.OS === 'ios'
        ? requireSetting('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID)
        : undefined,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    expoProjectId: process.env.EXPO_PUBLIC_EXPO_PROJECT_ID,
  };
}

/** Without a key for this platform, maps show their no-tiles state. */
export function getMapsApiKey(): string | undefined {
  return Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    web: process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY,
  });
}
