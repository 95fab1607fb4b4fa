import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { useCountUnreadNotificationsQuery } from '@/generated/api';

export function NotificationsButton(): ReactElement {
  const unreadCount = useCountUnreadNotificationsQuery().data?.unreadCount;
  return (
    <RoundButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
