import { randomUUID } from 'expo-crypto';
import type { PushPermission, PushProvider } from '@/lib/push/push_provider';

/** Grants the permission when asked and issues a made-up token. The dev server lists what it would have pushed. */
export function createFakePushProvider(): PushProvider {
  let permission: PushPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
      return permission;
    },
    getPushToken: async () => `ExponentPushToken[${randomUUID()}]`,
    watchPushes: () => () => undefined,
    unregisterDevice: async () => undefined,
  };
}
