import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { media } from '../media/media_tables.ts';
import { users } from '../users/user_tables.ts';
import { matchVisibleInRoom, messageRecordColumns, type MessageRecord } from './message_views.ts';
import { messages, rooms } from './room_tables.ts';

type MessageFilter =
  | { type: 'id'; messageId: string }
  | { type: 'media'; mediaId: string }
  | { type: 'clientId'; roomId: string; clientMessageId: string }
  | { type: 'before' | 'after'; roomId: string; sequence: number; rowLimit: number };

const viewerId = sql.placeholder('viewerId');
const isInRoom = eq(messages.roomId, sql.placeholder('roomId'));

const CONDITION_BY_FILTER_TYPE = {
  id: eq(messages.id, sql.placeholder('messageId')),
  media: eq(messages.mediaId, sql.placeholder('mediaId')),
  clientId: and(
    isInRoom,
    eq(messages.senderId, viewerId),
    eq(messages.clientMessageId, sql.placeholder('clientMessageId')),
  ),
  before: and(isInRoom, lt(messages.sequence, sql.placeholder('sequence'))),
  after: and(isInRoom, gt(messages.sequence, sql.placeholder('sequence'))),
};

const prepareRecordQuery = definePreparedQueryVariants((database, filterType: MessageFilter['type']) =>
  database
    .select(messageRecordColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(and(CONDITION_BY_FILTER_TYPE[filterType], matchVisibleInRoom(viewerId)))
    .orderBy(filterType === 'after' ? asc(messages.sequence) : desc(messages.sequence))
    .limit(sql.placeholder('rowLimit')),
);

/** Leaves out the messages of senders who are hidden from `viewerId`. Access to the room is the caller's to check. */
export function listMessageRecords(
  { database }: AppContext,
  viewerId: string,
  filter: MessageFilter,
): Promise<MessageRecord[]> {
  return prepareRecordQuery(database, filter.type).execute({ viewerId, rowLimit: 1, ...filter });
}
