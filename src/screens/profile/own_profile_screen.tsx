import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { LevelBadge } from '@/components/visuals/level_badge';
import { useAccount } from '@/hooks/use_account';
import { AccountLinks } from './account_links';
import { WorkModeTiles } from './work_mode_tiles';

export function OwnProfileScreen(): ReactElement {
  const account = useAccount();
  return (
    <Screen
      title="Profile"
      actions={<RoundButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />}
    >
      <ScrollContent>
        <Row gap="lg">
          <Avatar person={account} size={88} />
          <Column gap="xs" align="flex-start" isFlexible>
            <AppText variant="name">{account.name}</AppText>
            <AppText variant="secondary">{`@${account.username}`}</AppText>
            <LevelBadge level={account.level} />
          </Column>
        </Row>
        <WorkModeTiles />
        <AccountLinks />
      </ScrollContent>
    </Screen>
  );
}
