import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/visuals/avatar';
import { IconBadge } from '@/components/visuals/icon_badge';
import { RADII, SPACING } from '@/constants/layout';
import type { Room } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { createThemedStyles } from '@/hooks/use_theme';
import { listOtherMembers } from '@/lib/chat/chat_wording';

const STACKED_AVATAR_SCALE = 0.68;

export function RoomAvatar({ room, size }: { room: Room; size: number }): ReactElement {
  const styles = useStyles();
  const [firstMember, secondMember] = listOtherMembers(room, useAccount().id);
  if (room.kind === 'support') return <IconBadge icon="headset" size={size} />;
  if (room.kind === 'direct' && firstMember) return <Avatar person={firstMember} size={size} />;
  if (!firstMember || !secondMember) return <IconBadge icon="people" size={size} />;
  return (
    <View style={{ width: size, height: size }}>
      <Avatar person={firstMember} size={size * STACKED_AVATAR_SCALE} />
      <View style={styles.front}>
        <Avatar person={secondMember} size={size * STACKED_AVATAR_SCALE} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  front: {
    position: 'absolute',
    right: -SPACING.xxs,
    bottom: -SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.background,
  },
}));
