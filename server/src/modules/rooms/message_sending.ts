import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { attachMedia } from '../media/media_attachment.ts';
import { announceTicketMessage, prepareTicketForMessage } from '../support/ticket_conversation.ts';
import { findMemberName, insertMessage, publishMessage, pushMessage } from './message_posting.ts';
import { listMessageRecords } from './message_queries.ts';
import type { Message, MessageInput } from './message_schemas.ts';
import { toMessage, type MessageRecord } from './message_views.ts';
import { getAccessibleRoom, type RoomRecord } from './room_access.ts';
import { assertCardVisible } from './shared_cards.ts';

async function storeMessage(
  context: AppContext,
  sender: Actor,
  roomRecord: RoomRecord,
  input: MessageInput,
): Promise<MessageRecord> {
  const { mediaId, card } = input;
  const draft = { ...input, roomId: roomRecord.room.id, senderId: sender.id };
  const senderName = findMemberName(roomRecord, sender.id);
  if (card) await assertCardVisible(context, sender, card);
  if (!mediaId) return { message: await insertMessage(context, draft), senderName, media: null };

  return runTransaction(context, async (transaction) => {
    const message = await insertMessage(transaction, draft);
    const media = await attachMedia(transaction, { mediaId, uploaderId: sender.id, purpose: 'chat' });
    return { message, senderName, media };
  });
}

async function findSentMessage(
  context: AppContext,
  senderId: string,
  roomId: string,
  clientMessageId: string,
): Promise<MessageRecord | undefined> {
  const [record] = await listMessageRecords(context, senderId, { type: 'clientId', roomId, clientMessageId });
  return record;
}

/** A repeat fails on its `clientMessageId`, or earlier if its card is gone by now. Either way the first one stands. */
async function storeMessageOnce(
  context: AppContext,
  sender: Actor,
  roomRecord: RoomRecord,
  input: MessageInput,
): Promise<{ record: MessageRecord; isRepeat: boolean }> {
  try {
    return { record: await storeMessage(context, sender, roomRecord, input), isRepeat: false };
  } catch (error) {
    const record = await findSentMessage(context, sender.id, roomRecord.room.id, input.clientMessageId);
    if (!record) throw error;
    return { record, isRepeat: true };
  }
}

export async function sendMessage(
  context: AppContext,
  sender: Actor,
  roomId: string,
  input: MessageInput,
): Promise<Message> {
  let roomRecord = await getAccessibleRoom(context, sender, roomId);
  const isSupportRoom = roomRecord.room.kind === 'support';
  if (isSupportRoom && !(await findSentMessage(context, sender.id, roomId, input.clientMessageId))) {
    roomRecord = await prepareTicketForMessage(context, sender, roomId);
  }

  const { record, isRepeat } = await storeMessageOnce(context, sender, roomRecord, input);
  // A repeat is published too: the instance that stored the message may have stopped before it could.
  await publishMessage(context, roomRecord, record);
  if (!isRepeat) {
    await (isSupportRoom ? announceTicketMessage(context, record) : pushMessage(context, roomRecord, record.message));
  }
  return toMessage(context, sender.id, record, roomRecord.members);
}
