import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { FriendAction } from '@/components/people/friend_action';
import { EmptyState } from '@/components/states/empty_state';
import { Notice } from '@/components/states/notice';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { LEVEL_NAMES } from '@/components/visuals/level_badge';
import { useGetProfileQuery, type Profile } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useChatOpener } from '@/hooks/use_chat_opener';
import { getFirstName } from '@/utils/text';
import { OwnProfileScreen } from './own_profile_screen';
import { ProfileGallery } from './profile_gallery';
import { ProfileOptions } from './profile_options';
import { ProfileSummary } from './profile_summary';

function UserProfile({ profile }: { profile: Profile }): ReactElement {
  const { openDirectChat, callFriend, isOpening } = useChatOpener();
  const firstName = getFirstName(profile.name);
  const statistics = [
    { label: 'Posts', value: profile.postCount },
    { label: 'Friends', value: profile.friendCount },
    { label: 'Level', value: LEVEL_NAMES[profile.level] },
  ];
  return (
    <ProfileGallery
      userId={profile.id}
      emptyState={
        <EmptyState
          illustration="plate"
          title="Nothing here yet"
          hint={`${firstName} hasn't added to their gallery.`}
        />
      }
    >
      <ProfileSummary profile={profile} statistics={statistics} />

      {profile.relationship === 'incoming' && (
        <Notice icon="person-add" message={`${firstName} wants to be your friend`} />
      )}
      {profile.relationship === 'outgoing' && <Notice tone="neutral" icon="time" message="Friend request sent" />}
      {profile.relationship === 'friend' && (
        <Row>
          <Column isFlexible>
            <Button
              label="Message"
              icon="chatbubble"
              isCompact
              isBusy={isOpening}
              onPress={() => openDirectChat(profile.id)}
            />
          </Column>
          <Column isFlexible>
            <Button label="Video call" icon="videocam" variant="tonal" isCompact onPress={() => callFriend(profile)} />
          </Column>
        </Row>
      )}
      <FriendAction person={profile} />
    </ProfileGallery>
  );
}

export function UserProfileScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const profileQuery = useGetProfileQuery({ id: userId });
  const profile = profileQuery.currentData;
  if (useAccount().id === userId) return <OwnProfileScreen />;
  return (
    <Screen title="Profile" actions={profile && <ProfileOptions profile={profile} />}>
      <QueryView query={profileQuery} skeleton={<ScreenSkeleton bannerHeight={200} />}>
        {(loadedProfile) => <UserProfile profile={loadedProfile} />}
      </QueryView>
    </Screen>
  );
}
