import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/states/empty_state';
import { useGetProfileQuery } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { usePostStarter } from '@/hooks/use_post_starter';
import { AccountLinks } from './account_links';
import { ProfileGallery } from './profile_gallery';
import { ProfileSummary } from './profile_summary';
import { WorkModeTiles } from './work_mode_tiles';

export function OwnProfileScreen(): ReactElement {
  const startPost = usePostStarter();
  const account = useAccount();
  const profile = useGetProfileQuery({ id: account.id }).data;
  const statistics = [
    { label: 'Posts', value: profile?.postCount },
    { label: 'Friends', value: profile?.friendCount },
    { label: 'Orders', value: account.completedOrders },
  ];
  const actions = (
    <>
      <RoundButton icon="create-outline" label="Edit profile" onPress={() => router.push('/profile/edit')} />
      <RoundButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="plate"
      title="Your gallery is empty"
      hint="Keep your best meals here, so that others can get to know you."
      action={{ label: 'Add a post', onPress: () => startPost({ kind: 'gallery' }) }}
    />
  );
  return (
    <Screen title="Profile" actions={actions}>
      <ProfileGallery userId={account.id} emptyState={emptyState}>
        <ProfileSummary profile={account} statistics={statistics} />
        <WorkModeTiles />
        <AccountLinks />
      </ProfileGallery>
    </Screen>
  );
}
