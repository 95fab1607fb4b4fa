import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { lockRow, runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { publishEvent } from '../../realtime/events.ts';
import { assertFriends } from '../friends/friend_access.ts';
import { postMessage } from './message_posting.ts';
import { getAccessibleRoom } from './room_access.ts';
import { roomChangedEvent } from './room_events.ts';
import { MAX_MEMBER_COUNT, type RoomInput } from './room_schemas.ts';
import { roomMembers, rooms, type RoomRow } from './room_tables.ts';

/** Adds those of `userIds` who are not members yet. They can read earlier messages, which do not count as unread. */
export async function insertMembers(
  { database }: TransactionContext,
  room: Pick<RoomRow, 'id' | 'lastSequence'>,
  userIds: string[],
): Promise<void> {
  await database
    .insert(roomMembers)
    .values(userIds.map((userId) => ({ roomId: room.id, userId, lastReadSequence: room.lastSequence })))
    .onConflictDoNothing();
}

async function findOrCreateDirectRoom(transaction: TransactionContext, sortedIds: string[]): Promise<string> {
  const pairKey = sortedIds.join(':');
  await transaction.database.insert(rooms).values({ kind: 'direct', pairKey }).onConflictDoNothing();
  const room = getOnlyRow(await transaction.database.select().from(rooms).where(eq(rooms.pairKey, pairKey)));
  await insertMembers(transaction, room, sortedIds);
  return room.id;
}

async function findUnnamedGroupId(
  { database }: AppContext,
  userId: string,
  sortedIds: string[],
): Promise<string | undefined> {
  const memberKey = sql`(
    select string_agg(${roomMembers.userId}::text, ':' order by ${roomMembers.userId})
    from ${roomMembers} where ${roomMembers.roomId} = ${rooms.id}
  )`;
  const [room] = await database
    .select({ id: rooms.id })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(
      and(
        eq(roomMembers.userId, userId),
        eq(rooms.kind, 'group'),
        isNull(rooms.name),
        eq(memberKey, sortedIds.join(':')),
      ),
    )
    .limit(1);
  return room?.id;
}

/**
 * Returns the id of the room of `creatorId` and their friends `memberIds`: the direct room for one friend, and the
 * unnamed group of exactly these members for several. A `name` always makes a new group.
 */
export async function findOrCreateRoom(
  transaction: TransactionContext,
  creatorId: string,
  { memberIds, name }: RoomInput,
): Promise<string> {
  const friendIds = [...new Set(memberIds)].filter((id) => id !== creatorId);
  if (friendIds.length === 0)
    throw createFieldError('validation_failed', 'memberIds', 'Expected a user other than the caller');
  await assertFriends(transaction, creatorId, friendIds);

  const sortedIds = [creatorId, ...friendIds].toSorted();
  if (!name && friendIds.length === 1) return findOrCreateDirectRoom(transaction, sortedIds);
  const existingId = name ? undefined : await findUnnamedGroupId(transaction, creatorId, sortedIds);
  if (existingId) return existingId;

  const room = getOnlyRow(
    await transaction.database
      .insert(rooms)
      .values({ kind: 'group', name: name || null })
      .returning(),
  );
  await insertMembers(transaction, room, sortedIds);
  await postMessage(transaction, { roomId: room.id, senderId: creatorId, notice: 'group_created' });
  return room.id;
}

/** Applies `change` to a locked group of `actor`. `memberIds` has every member, hidden ones included. */
function changeGroup(
  context: AppContext,
  actor: Actor,
  roomId: string,
  change: (transaction: TransactionContext, room: RoomRow, memberIds: string[]) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockRow(transaction, rooms, roomId);
    const { room } = await getAccessibleRoom(transaction, actor, roomId);
    if (room.kind !== 'group') throw new ApiError('forbidden', `Room ${roomId} is a ${room.kind} room, not a group`);

    const members = await database.select().from(roomMembers).where(eq(roomMembers.roomId, roomId));
    const memberIds = members.map(({ userId }) => userId);
    await change(transaction, room, memberIds);
    await publishEvent(transaction, roomChangedEvent, memberIds, { roomId });
  });
}

export function renameGroup(context: AppContext, actor: Actor, roomId: string, name: string): Promise<void> {
  return changeGroup(context, actor, roomId, async (transaction, room) => {
    if (name === (room.name ?? '')) return;
    await transaction.database
      .update(rooms)
      .set({ name: name || null })
      .where(eq(rooms.id, roomId));
    await postMessage(transaction, { roomId, senderId: actor.id, notice: 'group_renamed', text: name });
  });
}

export function addGroupMembers(context: AppContext, actor: Actor, roomId: string, friendIds: string[]): Promise<void> {
  return changeGroup(context, actor, roomId, async (transaction, room, memberIds) => {
    await assertFriends(transaction, actor.id, friendIds);
    const newIds = [...new Set(friendIds)].filter((id) => !memberIds.includes(id));
    if (memberIds.length + newIds.length > MAX_MEMBER_COUNT) {
      throw createFieldError('group_full', 'memberIds', `A group has at most ${MAX_MEMBER_COUNT} members`, {
        maxMemberCount: MAX_MEMBER_COUNT,
      });
    }
    await insertMembers(transaction, room, friendIds);
    for (const senderId of newIds) await postMessage(transaction, { roomId, senderId, notice: 'member_joined' });
  });
}

export function leaveGroup(context: AppContext, actor: Actor, roomId: string): Promise<void> {
  return changeGroup(context, actor, roomId, async (transaction) => {
    await postMessage(transaction, { roomId, senderId: actor.id, notice: 'member_left' });
    await transaction.database
      .delete(roomMembers)
      .where(and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, actor.id)));
  });
}
