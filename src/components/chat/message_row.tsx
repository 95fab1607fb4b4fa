import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { Icon } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import type { Message, Room } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useNow } from '@/hooks/use_now';
import { createThemedStyles } from '@/hooks/use_theme';
import { describeMessage } from '@/lib/chat/chat_wording';
import { formatDay, formatTime } from '@/lib/format/date_format';
import { getFirstName, joinFacts } from '@/utils/text';
import { MessageContent, type MessageHandlers } from './message_content';
import type { MessageRowModel } from './message_rows';
import { QueuedStatus, StatusCaption } from './message_status';

const AVATAR_SIZE = 28;

interface MessageRowProps extends Omit<MessageRowModel, 'key'>, MessageHandlers {
  roomKind: Room['kind'];
  senderAvatarUrl?: string | null;
  /** How many other members have read a message of this user. */
  readerCount: number;
}

function DaySeparator({ instant }: { instant: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="label" color="secondaryText" align="center" style={styles.day}>
      {formatDay(instant, useNow())}
    </AppText>
  );
}

function NoticeLine({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const accountId = useAccount().id;
  const description = describeMessage(message, accountId);
  if (!message.notice?.startsWith('call_')) {
    return (
      <AppText variant="caption" align="center" style={styles.notice}>
        {description}
      </AppText>
    );
  }
  const isMissed = message.notice === 'call_missed' && message.senderId !== accountId;
  return (
    <Row style={[styles.notice, styles.call]}>
      <Icon name="videocam" size={16} color={isMissed ? 'error' : 'secondaryText'} />
      <AppText variant="label">{description}</AppText>
      <AppText variant="caption">{formatTime(message.sentAt)}</AppText>
    </Row>
  );
}

function DeliveryStatus({ message, roomKind, readerCount }: MessageRowProps): ReactElement {
  const time = formatTime(message.sentAt);
  if (message.senderId !== useAccount().id) return <StatusCaption label={time} />;
  if (readerCount === 0) return <StatusCaption label={joinFacts(time, 'Sent')} icon="checkmark" />;
  const readLabel = roomKind === 'group' ? `Read by ${readerCount}` : 'Read';
  return <StatusCaption label={joinFacts(time, readLabel)} icon="checkmark-done" iconColor="primary" />;
}

function Bubble(props: MessageRowProps): ReactElement {
  const { message, queued, startsRun, endsRun, roomKind, senderAvatarUrl } = props;
  const styles = useStyles();
  const isOwn = message.senderId === useAccount().id;
  const showsSender = !isOwn && roomKind !== 'direct';
  const senderName = message.senderName ?? '';
  const align = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Column
      gap="xxs"
      align={align}
      style={[isOwn ? styles.own : styles.received, showsSender && styles.indented, endsRun && styles.runEnd]}
    >
      {showsSender && startsRun && <AppText variant="caption">{getFirstName(senderName)}</AppText>}
      <Column gap="xxs" align={align} style={styles.content}>
        <MessageContent {...props} isOwn={isOwn} />
        {showsSender && endsRun && (
          <View style={styles.avatar}>
            <Avatar person={{ name: senderName, avatarUrl: senderAvatarUrl }} size={AVATAR_SIZE} />
          </View>
        )}
      </Column>
      {queued && (endsRun || queued.error) && <QueuedStatus queued={queued} />}
      {!queued && endsRun && <DeliveryStatus {...props} />}
    </Column>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {props.startsDay && <DaySeparator instant={props.message.sentAt} />}
      {props.message.notice ? <NoticeLine message={props.message} /> : <Bubble {...props} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: SPACING.xxs },
  day: { paddingVertical: SPACING.md },
  notice: { alignSelf: 'center', marginBottom: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  call: { paddingVertical: SPACING.sm, borderRadius: RADII.full, borderWidth: 1, borderColor: colors.divider },
  own: { marginLeft: '14%' },
  received: { marginRight: '10%' },
  indented: { marginLeft: AVATAR_SIZE + SPACING.sm },
  runEnd: { marginBottom: SPACING.sm },
  content: { alignSelf: 'stretch' },
  avatar: { position: 'absolute', bottom: 0, left: -(AVATAR_SIZE + SPACING.sm) },
}));
