import type { PushProvider } from './push_provider';

/** expo-notifications does not support browsers. There, the notifications screen and the badges take its place. */
export function createPushProvider(): PushProvider | undefined {
  return undefined;
}
