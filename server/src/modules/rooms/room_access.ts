import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { isActiveUser, matchPair } from '../friends/friend_conditions.ts';
import { friendships } from '../friends/friend_tables.ts';
import type { UserSummaryRow } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { matchVisibleInRoom } from './message_views.ts';
import { roomMembers, rooms, type RoomRow } from './room_tables.ts';

/** A room with the members whom one user may see. Visibility is mutual, so they are also that user's audience. */
export interface RoomRecord {
  room: RoomRow;
  members: (UserSummaryRow & { lastReadSequence: number })[];
  isOpenToViewer: boolean;
}

const viewerId = sql.placeholder('viewerId');

export const ownMembership = alias(roomMembers, 'own_membership');
export const isOwnMembership = and(eq(ownMembership.roomId, rooms.id), eq(ownMembership.userId, viewerId));

const memberUsers = sql`${roomMembers} join ${users} on ${users.id} = ${roomMembers.userId} and ${roomMembers.roomId} = ${rooms.id}`;

/** A former agent is no longer a member of a support room. */
export const visibleMembers = sql<RoomRecord['members']>`(
  select coalesce(json_agg(json_build_object(
    'id', ${users.id}, 'name', ${users.name}, 'username', ${users.username},
    'avatarMediaId', ${users.avatarMediaId}, 'lastReadSequence', ${roomMembers.lastReadSequence}
  ) order by ${users.name}), '[]')
  from ${memberUsers}
  where ${matchVisibleInRoom(viewerId)}
    and (${rooms.kind} <> 'support' or ${users.id} = ${rooms.customerId} or 'agent' = any(${users.roles}))
)`;

/** A direct room is open only while its members are friends. */
export const isOpenToViewer = sql<boolean>`(${ownMembership.userId} is not null and case ${rooms.kind}
  when 'group' then true
  when 'support' then ${rooms.customerId} = ${viewerId}
  else exists (
    select from ${memberUsers} join ${friendships} on ${matchPair(viewerId, users.id)}
    where ${friendships.status} = 'accepted' and ${isActiveUser}
  )
end)`;

const prepareRecordQuery = definePreparedQuery((database) =>
  database
    .select({ room: selectAsJson(getTableColumns(rooms)), members: visibleMembers, isOpenToViewer })
    .from(rooms)
    .leftJoin(ownMembership, isOwnMembership)
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .prepare('room_record'),
);

/** Loads a room as `viewerId` sees it, without checking that they may. A null viewer sees every active member. */
export async function getRoomRecord(
  { database }: AppContext,
  roomId: string,
  viewerId: string | null,
): Promise<RoomRecord> {
  const [record] = await prepareRecordQuery(database).execute({ roomId, viewerId });
  if (!record) throw createNotFoundError('Room', roomId);
  return record;
}

export function canAccessRoom(viewer: Actor, { room, isOpenToViewer }: RoomRecord): boolean {
  return isOpenToViewer || (room.kind === 'support' && viewer.roles.includes('agent'));
}

/** Throws `not_found` unless `actor` may read and write in the room. */
export async function getAccessibleRoom(context: AppContext, actor: Actor, roomId: string): Promise<RoomRecord> {
  const record = await getRoomRecord(context, roomId, actor.id);
  if (!canAccessRoom(actor, record)) throw createNotFoundError('Room', roomId);
  return record;
}

/** Throws `not_found` unless `userId` may write in the direct or group room `roomId`. */
export async function assertRoomMember(context: AppContext, roomId: string, userId: string): Promise<void> {
  const { room, isOpenToViewer } = await getRoomRecord(context, roomId, userId);
  if (!isOpenToViewer || room.kind === 'support') throw createNotFoundError('Room', roomId);
}

/** The active members. With `viewerId`, those who have a block with that user are left out. */
export async function listRoomMemberIds(
  context: AppContext,
  roomId: string,
  viewerId: string | null = null,
): Promise<string[]> {
  const { members } = await getRoomRecord(context, roomId, viewerId);
  return members.map(({ id }) => id);
}
