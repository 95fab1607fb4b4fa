import type { Message, MessageCard, NoticeType, Room, RoomMember } from '@/generated/api';
import { getFirstName } from '@/utils/text';

export function listOtherMembers(room: Room, accountId: string): RoomMember[] {
  return room.members.filter(({ id }) => id !== accountId);
}

export function getRoomTitle(room: Room, accountId: string): string {
  if (room.kind === 'support') return 'Tuckin support';
  const names = listOtherMembers(room, accountId).map(({ name }) =>
    room.kind === 'direct' ? name : getFirstName(name),
  );
  return room.name ?? (names.join(', ') || 'Just you');
}

/** `4:05`, or `1:04:05` from an hour. */
export function formatCallDuration(totalSeconds: number): string {
  return new Date(totalSeconds * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}

/** `sender` is a first name, or "You". */
const WORDING_BY_NOTICE: Record<NoticeType, (sender: string, message: Message, isOwn: boolean) => string> = {
  group_created: (sender) => `${sender} started the group`,
  group_renamed: (sender, { text }) =>
    text ? `${sender} named the group “${text}”` : `${sender} removed the group's name`,
  member_joined: (sender) => `${sender} joined`,
  member_left: (sender) => `${sender} left`,
  call_completed: (_sender, { callSeconds }) => `Video call · ${formatCallDuration(callSeconds ?? 0)}`,
  call_declined: () => 'Video call declined',
  call_missed: (_sender, _message, isOwn) => (isOwn ? 'Video call · No answer' : 'Missed video call'),
  ticket_assigned: (sender, _message, isOwn) => (isOwn ? 'You joined' : `${sender} from support joined`),
  ticket_closed: () => 'Marked as solved. Write again to reopen it.',
  ticket_reopened: () => 'Conversation reopened',
  order_without_courier: () => 'The order is ready but has no courier yet. Support has been told.',
  order_overdue: () => 'The order is over an hour late. Support has been told.',
};

const PREVIEW_BY_CARD_TYPE: Record<MessageCard['type'], string> = {
  venue: 'Shared a place',
  dish: 'Shared a dish',
  story: 'Replied to a story',
  group_order: 'Started a group order',
  booking: 'Sent a table invitation',
};

function getSenderLabel({ senderId, senderName }: Message, accountId: string): string {
  return senderId === accountId ? 'You' : getFirstName(senderName ?? '');
}

/** A message as one line of text. */
export function describeMessage(message: Message, accountId: string): string {
  const { notice, isRemoved, text, card, senderId } = message;
  if (notice) return WORDING_BY_NOTICE[notice](getSenderLabel(message, accountId), message, senderId === accountId);
  if (isRemoved) return 'Message removed';
  return text ?? (card ? PREVIEW_BY_CARD_TYPE[card.type] : 'Sent a photo');
}

/** The last line of a conversation in a list. `isSenderImplied` when the row already names the only other person. */
export function previewMessage(message: Message, accountId: string, isSenderImplied: boolean): string {
  const description = describeMessage(message, accountId).replace(/\s+/g, ' ');
  if (message.notice || (isSenderImplied && message.senderId !== accountId)) return description;
  return `${getSenderLabel(message, accountId)}: ${description}`;
}
