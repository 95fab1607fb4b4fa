import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { useCountUnreadMessagesQuery } from '@/generated/api';

export function ChatsButton(): ReactElement {
  const unreadCount = useCountUnreadMessagesQuery().data?.unreadCount;
  return (
    <RoundButton
      icon="chatbubbles-outline"
      label="Your chats"
      badgeCount={unreadCount}
      onPress={() => router.push('/chats')}
    />
  );
}
