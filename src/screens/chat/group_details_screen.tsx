import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RoomAvatar } from '@/components/chat/room_avatar';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { PersonRow } from '@/components/people/person_row';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { useGetRoomQuery, useLeaveGroupMutation, type Room } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { getRoomTitle, listOtherMembers } from '@/lib/chat/chat_wording';
import { formatCount } from '@/utils/text';
import { MAX_MEMBER_COUNT } from './group_limits';
import { AddMembersSheet, RenameGroupSheet } from './group_sheets';

function GroupDetails({ room }: { room: Room }): ReactElement {
  const account = useAccount();
  const { requestConfirmation, showError } = useFeedback();
  const [leaveGroup] = useLeaveGroupMutation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'add' | null>(null);

  async function leaveWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this group?',
      message: "You won't see its messages unless someone adds you again.",
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed)
      await leaveGroup({ id: room.id })
        .unwrap()
        .then(() => router.dismissTo('/chats'), showError);
  }

  return (
    <ScrollContent>
      <Column gap="md" align="center">
        <RoomAvatar room={room} size={88} />
        <AppText variant="name" align="center">
          {getRoomTitle(room, account.id)}
        </AppText>
      </Column>
      <SettingsGroup>
        <SettingsRow icon="pencil-outline" title="Change name" onPress={() => setOpenSheet('rename')} />
        {room.members.length < MAX_MEMBER_COUNT && (
          <SettingsRow icon="person-add-outline" title="Add friends" onPress={() => setOpenSheet('add')} />
        )}
        <SettingsRow icon="exit-outline" title="Leave group" isDestructive onPress={leaveWithConsent} />
      </SettingsGroup>
      <Section title={formatCount(room.members.length, 'member')}>
        <PersonRow person={account} subtitle="You" />
        {listOtherMembers(room, account.id).map((member) => (
          <PersonRow key={member.id} person={member} onPress={() => router.push(`/users/${member.id}`)} />
        ))}
      </Section>
      {openSheet === 'rename' && <RenameGroupSheet room={room} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'add' && <AddMembersSheet room={room} onClose={() => setOpenSheet(null)} />}
    </ScrollContent>
  );
}

export function GroupDetailsScreen(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <Screen title="Group">
      <QueryView
        query={useGetRoomQuery({ id: roomId })}
        skeleton={<ScreenSkeleton bannerHeight={140} leading="avatar" />}
      >
        {(room) => (room.kind === 'group' ? <GroupDetails room={room} /> : <Redirect href={`/chats/${room.id}`} />)}
      </QueryView>
    </Screen>
  );
}
