import { execFileSync } from 'node:child_process';

/** Keeps Expo's CLI off the network, so that every command works offline. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpo(commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
  });
}
