import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { extendRow } from '../../db/query_helpers.ts';
import { matchVisibleTo } from '../friends/friend_conditions.ts';
import { mediaColumns, toMedia, type MediaColumns } from '../media/media_urls.ts';
import { users } from '../users/user_tables.ts';
import type { Message } from './message_schemas.ts';
import { messages, rooms, type MessageRow } from './room_tables.ts';

/** Needs `users` and `media` left-joined on the message's sender and photo. */
export const messageRecordColumns = { message: messages, senderName: users.name, media: mediaColumns };

export interface MessageRecord {
  message: MessageRow;
  senderName: string | null;
  media: MediaColumns | null;
}

/**
 * True for a row of `users`, or its absence, that `viewerId` may see in a row of `rooms`. Blocks and suspensions do
 * not apply to support, where an agent needs the whole conversation.
 */
export function matchVisibleInRoom(viewerId: SQLWrapper): SQL {
  return sql`(${rooms.kind} = 'support' or ${matchVisibleTo(viewerId)})`;
}

export function toMessage(
  context: AppContext,
  viewerId: string,
  { message, senderName, media: mediaRow }: MessageRecord,
  members: { id: string; lastReadSequence: number }[],
): Message {
  const media = mediaRow && toMedia(context, viewerId, mediaRow);
  const readers = members.filter(
    ({ id, lastReadSequence }) => id !== message.senderId && lastReadSequence >= message.sequence,
  );
  return extendRow(message, {
    senderName,
    media,
    mediaUrl: media?.url ?? null,
    card: message.cardType && message.cardId ? { type: message.cardType, id: message.cardId } : null,
    readBy: readers.map(({ id }) => id),
  });
}
