import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { Tag } from '@/components/visuals/tag';
import type { ToneName } from '@/constants/theme';
import { useReplyToInvitationMutation, type BookingDetail, type GuestReply } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';

const TAG_BY_REPLY: Record<GuestReply, { label: string; tone: ToneName }> = {
  invited: { label: 'Invited', tone: 'primary' },
  going: { label: 'Going', tone: 'success' },
  declined: { label: 'Not going', tone: 'error' },
};

const REPLY_BUTTONS = [
  { reply: 'declined', label: "Can't make it", variant: 'neutral' },
  { reply: 'going', label: "I'm in", variant: 'primary' },
] as const;

/** Each guest's reply, and the buttons with which the signed-in guest gives or changes theirs. */
export function GuestList({ booking }: { booking: BookingDetail }): ReactElement {
  const account = useAccount();
  const { showError } = useFeedback();
  const [replyToInvitation, { isLoading }] = useReplyToInvitationMutation();
  const ownReply = booking.guests.find(({ id }) => id === account.id)?.reply;
  return (
    <Column gap="sm">
      {booking.guests.map((guest) => (
        <Row key={guest.id}>
          <Avatar person={guest} size={32} />
          <AppText numberOfLines={1} isFlexible>
            {guest.id === account.id ? 'You' : guest.name}
          </AppText>
          <Tag {...TAG_BY_REPLY[guest.reply]} />
        </Row>
      ))}
      {ownReply && booking.isUpcoming && (
        <Row isWrapping>
          {REPLY_BUTTONS.filter(({ reply }) => reply !== ownReply).map(({ reply, ...button }) => (
            <Button
              key={reply}
              {...button}
              isCompact
              isDisabled={isLoading}
              style={styles.replyButton}
              onPress={() => replyToInvitation({ id: booking.id, body: { reply } }).unwrap().catch(showError)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ replyButton: { flexGrow: 1 } });
