import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ChipGroup } from '@/components/controls/chip_group';
import type { Choice } from '@/components/controls/choice';
import { PagedList } from '@/components/lists/paged_list';
import { ProfileLinkRow } from '@/components/people/profile_link_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useLayout } from '@/hooks/use_layout';
import { useUserPagesInfiniteQuery } from '@/repositories/friend_repository';

type Direction = 'incoming' | 'outgoing';

const DIRECTION_CHOICES: Choice<Direction>[] = [
  { value: 'incoming', label: 'Received' },
  { value: 'outgoing', label: 'Sent' },
];

const EMPTY_HINT_BY_DIRECTION: Record<Direction, string> = {
  incoming: "When someone adds you, you'll answer them here.",
  outgoing: "Requests you send stay here until they're answered.",
};

export function RequestList(): ReactElement {
  const { tabBarInset } = useLayout();
  const [direction, setDirection] = useState<Direction>('incoming');
  return (
    <PagedList
      query={useUserPagesInfiniteQuery({ url: '/friend-requests', direction })}
      header={<ChipGroup label="Requests" choices={DIRECTION_CHOICES} value={direction} onChange={setDirection} />}
      renderItem={(user) => <ProfileLinkRow person={{ ...user, relationship: direction }} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      emptyState={
        <EmptyState
          illustration="bellhopBell"
          title="No requests waiting"
          hint={EMPTY_HINT_BY_DIRECTION[direction]}
          action={{ label: 'Find friends', onPress: () => router.push('/people') }}
        />
      }
      bottomInset={tabBarInset}
    />
  );
}
