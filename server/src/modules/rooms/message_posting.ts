import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { createId } from '../../db/columns.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { publishEvent } from '../../realtime/events.ts';
import { pushToUsers } from '../notifications/notification_service.ts';
import type { MessageCard } from './message_schemas.ts';
import { toMessage, type MessageRecord } from './message_views.ts';
import { getRoomRecord, type RoomRecord } from './room_access.ts';
import { messageEvent } from './room_events.ts';
import { messages, rooms, type MessageRow } from './room_tables.ts';

type MessageDraft = Pick<MessageRow, 'roomId' | 'senderId'> &
  Partial<Pick<MessageRow, 'clientMessageId' | 'text' | 'mediaId' | 'notice' | 'callSeconds'>> & { card?: MessageCard };

const SUMMARY_BY_CARD_TYPE: Record<MessageCard['type'], string> = {
  venue: 'Shared a place',
  dish: 'Shared a dish',
  story: 'Replied to a story',
  group_order: 'Started a group order',
  booking: 'Sent a table invitation',
};

// One statement takes the next sequence number and stores the message. It holds the room's row lock until the commit,
// so messages become visible in sequence order, and a refused one leaves no gap.
const prepareInsertQuery = definePreparedQuery((database) => {
  const updatedRoom = database.$with('updated_room').as(
    database
      .update(rooms)
      .set({ lastSequence: sql`${rooms.lastSequence} + 1`, activityId: sql`${sql.placeholder('id')}` })
      .where(eq(rooms.id, sql.placeholder('roomId')))
      .returning({ lastSequence: rooms.lastSequence }),
  );
  return database
    .with(updatedRoom)
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      roomId: sql.placeholder('roomId'),
      sequence: sql`(select last_sequence from ${updatedRoom})`,
      senderId: sql.placeholder('senderId'),
      clientMessageId: sql.placeholder('clientMessageId'),
      text: sql.placeholder('text'),
      mediaId: sql.placeholder('mediaId'),
      cardType: sql.placeholder('cardType'),
      cardId: sql.placeholder('cardId'),
      notice: sql.placeholder('notice'),
      callSeconds: sql.placeholder('callSeconds'),
      sentAt: sql.placeholder('sentAt'),
    })
    .returning()
    .prepare('insert_message');
});

export async function insertMessage({ database, clock }: AppContext, draft: MessageDraft): Promise<MessageRow> {
  const { roomId, senderId, clientMessageId, text, mediaId, card, notice, callSeconds } = draft;
  const rows = await prepareInsertQuery(database).execute({
    id: createId(),
    roomId,
    senderId,
    clientMessageId,
    text: text || null,
    mediaId,
    cardType: card?.type,
    cardId: card?.id,
    notice,
    callSeconds,
    sentAt: clock.getNow(),
  });
  return getOnlyRow(rows);
}

export function findMemberName({ members }: RoomRecord, userId: string | null): string | null {
  return members.find(({ id }) => id === userId)?.name ?? null;
}

/** One line about a message that is not a notice, for a push. */
export function summarizeMessage({ text, cardType }: MessageRow): string {
  return text ?? (cardType ? SUMMARY_BY_CARD_TYPE[cardType] : 'Sent a photo');
}

export async function publishMessage(
  context: AppContext,
  { members }: RoomRecord,
  record: MessageRecord,
): Promise<void> {
  const memberIds = members.map(({ id }) => id);
  // A photo's URL is signed for its viewer. Any other message is the same for everyone, and needs one event.
  const recipientGroups = record.media ? memberIds.map((id) => [id]) : [memberIds];
  for (const recipientIds of recipientGroups) {
    const [viewerId] = recipientIds;
    if (viewerId)
      await publishEvent(context, messageEvent, recipientIds, toMessage(context, viewerId, record, members));
  }
}

export function pushMessage(context: AppContext, roomRecord: RoomRecord, message: MessageRow): Promise<void> {
  const { room, members } = roomRecord;
  const senderName = findMemberName(roomRecord, message.senderId) ?? 'Tuckin';
  const recipientIds = members.map(({ id }) => id).filter((id) => id !== message.senderId);
  return pushToUsers(context, recipientIds, {
    kind: 'message',
    title: room.kind === 'group' ? `${senderName} in ${room.name ?? 'your group'}` : senderName,
    body: summarizeMessage(message),
    path: `/chats/${room.id}`,
  });
}

/**
 * Posts a card or a notice that the server writes, in or outside a transaction. The caller has checked that the
 * sender may. A card is pushed to the other members; a notice is not.
 */
export async function postMessage(
  context: AppContext,
  draft: Omit<MessageDraft, 'clientMessageId' | 'mediaId'>,
): Promise<MessageRow> {
  const roomRecord = await getRoomRecord(context, draft.roomId, draft.senderId);
  const message = await insertMessage(context, draft);
  await publishMessage(context, roomRecord, {
    message,
    senderName: findMemberName(roomRecord, draft.senderId),
    media: null,
  });
  if (!message.notice) await pushMessage(context, roomRecord, message);
  return message;
}
