import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatsButton } from '@/components/chat/chats_button';
import type { Choice } from '@/components/controls/choice';
import { RoundButton } from '@/components/controls/round_button';
import { UnderlineTabs } from '@/components/controls/underline_tabs';
import { TabScreen } from '@/components/layout/tab_screen';
import { useFriendRequestCount } from '@/hooks/use_friend_request_count';
import { FriendList } from './friend_list';
import { RequestList } from './request_list';
import { StoriesBar } from './stories_bar';
import { StoryFeed } from './story_feed';

type SocialTab = 'feed' | 'friends' | 'requests';

export function SocialScreen(): ReactElement {
  const { tab: tabParameter } = useLocalSearchParams<{ tab?: string }>();
  const choices: Choice<SocialTab>[] = [
    { value: 'feed', label: 'Feed' },
    { value: 'friends', label: 'Friends' },
    { value: 'requests', label: 'Requests', badgeCount: useFriendRequestCount() },
  ];
  const tab = choices.find(({ value }) => value === tabParameter)?.value ?? 'feed';

  return (
    <TabScreen
      title="Social"
      actions={
        <>
          <RoundButton icon="search" label="Find people" onPress={() => router.push('/people')} />
          <ChatsButton />
        </>
      }
    >
      <StoriesBar />
      <UnderlineTabs
        label="Social"
        choices={choices}
        value={tab}
        onChange={(newTab) => router.setParams({ tab: newTab })}
      />
      {tab === 'feed' && <StoryFeed />}
      {tab === 'friends' && <FriendList />}
      {tab === 'requests' && <RequestList />}
    </TabScreen>
  );
}
