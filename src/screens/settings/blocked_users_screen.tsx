import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { PersonRow } from '@/components/people/person_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useUnblockUserMutation, type UserSummary } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useUserPagesInfiniteQuery } from '@/repositories/friend_repository';

function UnblockButton({ user }: { user: UserSummary }): ReactElement {
  const { showError } = useFeedback();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${user.name}`}
      variant="neutral"
      isCompact
      isBusy={isLoading}
      onPress={() => unblockUser({ userId: user.id }).unwrap().catch(showError)}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  return (
    <Screen title="Blocked people">
      <PagedList
        query={useUserPagesInfiniteQuery({ url: '/blocks' })}
        renderItem={(user) => <PersonRow person={user} trailing={<UnblockButton key={user.id} user={user} />} />}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyState={
          <EmptyState
            illustration="locked"
            title="Nobody is blocked"
            hint="Block someone from their profile, and you won't see each other anywhere on Tuckin."
          />
        }
      />
    </Screen>
  );
}
