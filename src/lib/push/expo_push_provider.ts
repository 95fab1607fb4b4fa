import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushProvider, PushWatcher } from './push_provider';

const { DEFAULT, HIGH, MAX } = Notifications.AndroidImportance;

/** The server names one of these in each push. Android shows nothing for a channel that does not exist. */
const CHANNEL_BY_ID: Record<string, Notifications.NotificationChannelInput> = {
  orders: { name: 'Orders and bookings', importance: HIGH },
  messages: { name: 'Messages', importance: HIGH },
  calls: { name: 'Incoming calls', importance: MAX, vibrationPattern: [0, 800, 400, 800, 400, 800] },
  work: { name: 'Staff and courier work', importance: MAX },
  activity: { name: 'Friends and wallet', importance: DEFAULT },
};

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNEL_BY_ID).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
  );
}

/** Android reports a permission that was never requested as denied, so `canAskAgain` decides. */
function toPushPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function watchPushes({ getCurrentPath, onOpenPath }: PushWatcher): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    Notifications.clearLastNotificationResponse();
    if (typeof path === 'string' && /^\/(?!\/)/.test(path)) onOpenPath(path);
  }

  Notifications.setNotificationHandler({
    async handleNotification({ request: { content } }) {
      // The open app rings for a call by itself.
      const isShown = content.data?.kind !== 'call' && content.data?.path !== getCurrentPath();
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => {
    subscription.remove();
    Notifications.setNotificationHandler(null);
  };
}

/** Expo issues push tokens only for a project, so without `projectId` the app has no push. */
export function createPushProvider(projectId: string | undefined): PushProvider | undefined {
  if (!projectId) return undefined;
  return {
    watchPushes,
    async getPermission() {
      return toPushPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannels();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },
    async getPushToken() {
      await createChannels();
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    },
    async unregisterDevice() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
