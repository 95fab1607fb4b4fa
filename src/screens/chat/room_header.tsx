import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoomAvatar } from '@/components/chat/room_avatar';
import { RoundButton } from '@/components/controls/round_button';
import { Touchable } from '@/components/controls/touchable';
import { RoomGroupOrderButton } from '@/components/group_orders/room_group_order_button';
import { BackButton, HeaderBar } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Room, RoomMember } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useLayout } from '@/hooks/use_layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { getRoomTitle, listOtherMembers } from '@/lib/chat/chat_wording';
import { callRequested } from '@/store/call_slice';
import { formatCount } from '@/utils/text';

function getSubtitle(room: Room, friend: RoomMember | undefined): string {
  if (friend) return `@${friend.username}`;
  return room.kind === 'group' ? formatCount(room.members.length, 'member') : (room.name ?? "We're here to help");
}

function RoomIdentity({ room }: { room: Room }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;
  const friend = room.kind === 'direct' ? listOtherMembers(room, accountId)[0] : undefined;
  const title = getRoomTitle(room, accountId);
  const identity = (
    <Row gap="md" isFlexible>
      <RoomAvatar room={room} size={40} />
      <Column isFlexible>
        <AppText variant="section" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {getSubtitle(room, friend)}
        </AppText>
      </Column>
    </Row>
  );
  if (room.kind === 'support') return identity;

  return (
    <>
      <Touchable
        label={friend ? `${title}, view profile` : `${title}, group details`}
        feedback="dim"
        style={styles.identity}
        onPress={() => router.push(friend ? `/users/${friend.id}` : `/chats/${room.id}/details`)}
      >
        {identity}
      </Touchable>
      <RoomGroupOrderButton roomId={room.id} />
      {friend && (
        <RoundButton
          icon="videocam"
          label="Start a video call"
          iconColor="primary"
          onPress={() => dispatch(callRequested({ roomId: room.id, peer: friend }))}
        />
      )}
    </>
  );
}

export function RoomHeader({ room }: { room: Room | undefined }): ReactElement {
  const styles = useStyles();
  const { isDesktop } = useLayout();
  return (
    <View style={[styles.header, isDesktop && styles.wideHeader]}>
      <HeaderBar>
        {!isDesktop && <BackButton />}
        {room && <RoomIdentity room={room} />}
      </HeaderBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
  wideHeader: { paddingHorizontal: SPACING.sm },
  identity: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
}));
