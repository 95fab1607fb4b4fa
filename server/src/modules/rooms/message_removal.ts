import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { publishEvent } from '../../realtime/events.ts';
import { releaseMedia } from '../media/media_attachment.ts';
import { listRoomMemberIds } from './room_access.ts';
import { historyChangedEvent } from './room_events.ts';
import { messages, roomMembers, type MessageRow } from './room_tables.ts';

async function retractMessages(
  transaction: TransactionContext,
  removedMessages: Pick<MessageRow, 'roomId' | 'mediaId'>[],
): Promise<void> {
  await releaseMedia(
    transaction,
    removedMessages.map(({ mediaId }) => mediaId),
  );
  for (const roomId of new Set(removedMessages.map((message) => message.roomId))) {
    await publishEvent(transaction, historyChangedEvent, await listRoomMemberIds(transaction, roomId), { roomId });
  }
}

/** Erases a message's content, and leaves a marker in its place. */
export async function removeMessageContent(transaction: TransactionContext, messageId: string): Promise<void> {
  const isTarget = eq(messages.id, messageId);
  const removedMessages = await transaction.database.select().from(messages).where(isTarget).for('no key update');
  await transaction.database
    .update(messages)
    .set({ isRemoved: true, text: null, mediaId: null, cardType: null, cardId: null })
    .where(isTarget);
  await retractMessages(transaction, removedMessages);
}

/** Deletes the messages and memberships of an account that is being deleted. */
export async function eraseUserMessages(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database.delete(roomMembers).where(eq(roomMembers.userId, userId));
  const removedMessages = await transaction.database
    .delete(messages)
    .where(eq(messages.senderId, userId))
    .returning({ roomId: messages.roomId, mediaId: messages.mediaId });
  await retractMessages(transaction, removedMessages);
}
