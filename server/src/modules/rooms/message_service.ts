import { and, eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { toCursorPage, type Page } from '../../http/pagination.ts';
import { publishEvent } from '../../realtime/events.ts';
import type { MediaRow } from '../media/media_tables.ts';
import { listMessageRecords } from './message_queries.ts';
import { MAX_SEQUENCE, type Message, type MessageListQuery } from './message_schemas.ts';
import { toMessage, type MessageRecord } from './message_views.ts';
import { canAccessRoom, getAccessibleRoom, getRoomRecord } from './room_access.ts';
import { readEvent, typingEvent } from './room_events.ts';
import { roomMembers } from './room_tables.ts';

export async function listMessages(
  context: AppContext,
  actor: Actor,
  roomId: string,
  { cursor, limit, afterSequence }: MessageListQuery,
): Promise<Page<Message>> {
  const { members } = await getAccessibleRoom(context, actor, roomId);
  const records = await listMessageRecords(context, actor.id, {
    type: afterSequence === undefined ? 'before' : 'after',
    roomId,
    sequence: cursor ?? afterSequence ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });
  const pageMessages = records.map((record) => toMessage(context, actor.id, record, members));
  return toCursorPage(pageMessages, limit, ({ sequence }) => String(sequence));
}

/** A read mark only moves forward, and never past the last message. */
export async function markRoomRead(
  context: AppContext,
  actor: Actor,
  roomId: string,
  readSequence: number,
): Promise<void> {
  const { room, members } = await getAccessibleRoom(context, actor, roomId);
  const sequence = Math.min(readSequence, room.lastSequence);
  const { rowCount } = await context.database
    .update(roomMembers)
    .set({ lastReadSequence: sequence })
    .where(
      and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, actor.id), lt(roomMembers.lastReadSequence, sequence)),
    );
  const memberIds = members.map(({ id }) => id);
  if (rowCount) await publishEvent(context, readEvent, memberIds, { roomId, userId: actor.id, sequence });
}

export async function announceTyping(context: AppContext, actor: Actor, roomId: string): Promise<void> {
  const { members } = await getAccessibleRoom(context, actor, roomId);
  const otherIds = members.map(({ id }) => id).filter((id) => id !== actor.id);
  await publishEvent(context, typingEvent, otherIds, { roomId, userId: actor.id });
}

/** The message with an id or a photo, if `actor` may read it. */
export async function findReadableMessage(
  context: AppContext,
  actor: Actor,
  filter: { type: 'id'; messageId: string } | { type: 'media'; mediaId: string },
): Promise<MessageRecord | undefined> {
  const [record] = await listMessageRecords(context, actor.id, filter);
  if (!record) return undefined;
  return canAccessRoom(actor, await getRoomRecord(context, record.message.roomId, actor.id)) ? record : undefined;
}

export async function canViewChatPhoto(context: AppContext, viewer: Actor, file: MediaRow): Promise<boolean> {
  return (await findReadableMessage(context, viewer, { type: 'media', mediaId: file.id })) !== undefined;
}
