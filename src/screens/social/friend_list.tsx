import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/lists/paged_list';
import { PersonRow } from '@/components/people/person_row';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useLayout } from '@/hooks/use_layout';
import { useUserPagesInfiniteQuery } from '@/repositories/friend_repository';
import { NoFriendsState } from './friend_suggestions';

export function FriendList(): ReactElement {
  const { tabBarInset } = useLayout();
  return (
    <PagedList
      query={useUserPagesInfiniteQuery({ url: '/friends' })}
      renderItem={(friend) => <PersonRow person={friend} onPress={() => router.push(`/users/${friend.id}`)} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyState={<NoFriendsState />}
      bottomInset={tabBarInset}
    />
  );
}
