import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { PagedList } from '@/components/lists/paged_list';
import { PersonRow } from '@/components/people/person_row';
import { RowsSkeleton } from '@/components/states/skeleton';
import type { UserSummary } from '@/generated/api';
import { useChatOpener } from '@/hooks/use_chat_opener';
import { useLayout } from '@/hooks/use_layout';
import { useUserPagesInfiniteQuery } from '@/repositories/friend_repository';
import { NoFriendsState } from './friend_suggestions';

function FriendRow({ friend }: { friend: UserSummary }): ReactElement {
  const { openDirectChat, isOpening } = useChatOpener();
  const chatButton = (
    <Button
      label="Chat"
      accessibilityLabel={`Chat with ${friend.name}`}
      icon="chatbubble-outline"
      variant="tonal"
      isCompact
      isBusy={isOpening}
      onPress={() => openDirectChat(friend.id)}
    />
  );
  return <PersonRow person={friend} trailing={chatButton} onPress={() => router.push(`/users/${friend.id}`)} />;
}

export function FriendList(): ReactElement {
  const { tabBarInset } = useLayout();
  return (
    <PagedList
      query={useUserPagesInfiniteQuery({ url: '/friends' })}
      renderItem={(friend) => <FriendRow friend={friend} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyState={<NoFriendsState />}
      bottomInset={tabBarInset}
    />
  );
}
