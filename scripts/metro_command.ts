import { OFFLINE_EXPO_ENVIRONMENT } from './expo_cli';

/** The command that serves the development entry point on `appPort`, for an API on `apiPort`. */
export function getMetroCommand(apiPort: string, appPort: number): { command: string; env: Record<string, string> } {
  return {
    command: `expo start --dev-client --scheme tuckin --port ${appPort} dev`,
    env: {
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
      // Metro addresses a lazy bundle by its path from `dev/`, and a URL can't reach `../src`.
      EXPO_NO_METRO_LAZY: '1',
    },
  };
}
