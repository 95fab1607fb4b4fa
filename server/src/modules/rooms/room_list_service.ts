import { and, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQuery, definePreparedQueryVariants, extendRow, getOnlyRow } from '../../db/query_helpers.ts';
import { getNewestFirstBounds, toCursorPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { media } from '../media/media_tables.ts';
import type { UnreadCount } from '../notifications/notification_schemas.ts';
import { toUserSummary } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { matchVisibleInRoom, messageRecordColumns, toMessage, type MessageRecord } from './message_views.ts';
import {
  getAccessibleRoom,
  isOpenToViewer,
  isOwnMembership,
  ownMembership,
  visibleMembers,
  type RoomRecord,
} from './room_access.ts';
import type { Room } from './room_schemas.ts';
import { messages, rooms, type MessageRow } from './room_tables.ts';

const MAX_UNREAD_COUNT = sql.raw('100');

const viewerId = sql.placeholder('viewerId');

const visibleMessages = sql`${messages} left join ${users} on ${users.id} = ${messages.senderId}
  where ${messages.roomId} = ${rooms.id} and ${matchVisibleInRoom(viewerId)}`;

const lastMessageId = sql`(select ${messages.id} from ${visibleMessages} order by ${messages.sequence} desc limit 1)`;

const unreadCount = sql<number>`(select count(*)::int from (
  select from ${visibleMessages}
    and ${messages.sequence} > ${ownMembership.lastReadSequence}
    and ${messages.senderId} <> ${viewerId}
    and (${messages.notice} is null or ${messages.notice} = 'call_missed')
  limit ${MAX_UNREAD_COUNT}
) as unread_messages)`;

const CONDITION_BY_FILTER = {
  id: eq(rooms.id, sql.placeholder('roomId')),
  page: and(isOpenToViewer, gt(rooms.lastSequence, 0), lt(rooms.activityId, sql.placeholder('beforeId'))),
};

const prepareOverviewQuery = definePreparedQueryVariants((database, filter: keyof typeof CONDITION_BY_FILTER) =>
  database
    .select({
      room: selectAsJson(getTableColumns(rooms)),
      members: visibleMembers,
      unreadCount,
      ...messageRecordColumns,
    })
    .from(rooms)
    .leftJoin(ownMembership, isOwnMembership)
    .leftJoin(messages, eq(messages.id, lastMessageId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(CONDITION_BY_FILTER[filter])
    .orderBy(desc(rooms.activityId))
    .limit(sql.placeholder('rowLimit')),
);

const prepareUnreadTotalQuery = definePreparedQuery((database) =>
  database
    .select({ unreadCount: sql<number>`coalesce(sum(${unreadCount}), 0)::int` })
    .from(rooms)
    .innerJoin(ownMembership, isOwnMembership)
    .where(and(gt(rooms.lastSequence, ownMembership.lastReadSequence), isOpenToViewer))
    .prepare('unread_message_count'),
);

interface RoomOverview extends Pick<RoomRecord, 'room' | 'members'>, Omit<MessageRecord, 'message'> {
  message: MessageRow | null;
  unreadCount: number;
}

function toRoom(context: AppContext, viewerId: string, overview: RoomOverview): Room {
  const { room, members, message, senderName, media, unreadCount } = overview;
  return extendRow(room, {
    unreadCount,
    members: members.map((member) => Object.assign(member, toUserSummary(context, viewerId, member))),
    lastMessage: message && toMessage(context, viewerId, { message, senderName, media }, members),
  });
}

export async function getRoom(context: AppContext, actor: Actor, roomId: string): Promise<Room> {
  await getAccessibleRoom(context, actor, roomId);
  const rows = await prepareOverviewQuery(context.database, 'id').execute({ viewerId: actor.id, roomId, rowLimit: 1 });
  return toRoom(context, actor.id, getOnlyRow(rows));
}

/** Lists the rooms that have a message, most recently active first. */
export async function listRooms(context: AppContext, viewerId: string, query: PageQuery): Promise<Page<Room>> {
  const rows = await prepareOverviewQuery(context.database, 'page').execute({
    viewerId,
    ...getNewestFirstBounds(query),
  });
  const { items, nextCursor } = toCursorPage(rows, query.limit, ({ room }) => room.activityId);
  return { items: items.map((overview) => toRoom(context, viewerId, overview)), nextCursor };
}

export async function countUnreadMessages({ database }: AppContext, viewerId: string): Promise<UnreadCount> {
  return getOnlyRow(await prepareUnreadTotalQuery(database).execute({ viewerId }));
}
