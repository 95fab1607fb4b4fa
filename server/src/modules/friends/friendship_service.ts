import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { interruptCalls } from '../calls/call_ending.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { getUserRow, lockUser } from '../users/user_queries.ts';
import { assertUserVisible } from './friend_access.ts';
import { matchPair } from './friend_conditions.ts';
import { announceFriendChange } from './friend_events.ts';
import type { Friendship } from './friend_schemas.ts';
import { blocks, friendships } from './friend_tables.ts';

type Pair = Pick<Friendship, 'userA' | 'userB'>;

export function toPair(firstId: string, secondId: string): Pair {
  return firstId < secondId ? { userA: firstId, userB: secondId } : { userA: secondId, userB: firstId };
}

/** Locks both users, so that a request and a block between them never interleave. */
function changePair<Result>(
  context: AppContext,
  callerId: string,
  userId: string,
  applyChange: (transaction: TransactionContext, pair: Pair) => Promise<Result>,
): Promise<Result> {
  if (callerId === userId) throw createFieldError('validation_failed', 'userId', "Must differ from the caller's id");
  const pair = toPair(callerId, userId);
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, pair.userA);
    await lockUser(transaction, pair.userB);
    return applyChange(transaction, pair);
  });
}

async function findVisibleFriendship(
  context: AppContext,
  callerId: string,
  userId: string,
): Promise<Friendship | undefined> {
  await assertUserVisible(context, callerId, userId);
  const [friendship] = await context.database.select().from(friendships).where(matchPair(callerId, userId));
  return friendship;
}

const NOTIFICATION_BY_STATUS = {
  pending: { title: 'Friend request', predicate: 'wants to be your friend.' },
  accepted: { title: 'New friend', predicate: 'accepted your friend request.' },
};

/** At most one notification a day, so that withdrawing and repeating a request cannot flood its recipient. */
async function notifyOfStatus(
  context: AppContext,
  senderId: string,
  recipientId: string,
  status: Friendship['status'],
): Promise<void> {
  const sender = await getUserRow(context, senderId);
  const { title, predicate } = NOTIFICATION_BY_STATUS[status];
  await notifyUsers(context, [recipientId], {
    kind: 'friend',
    title,
    body: `${sender.name} ${predicate}`,
    path: `/users/${senderId}`,
    deduplicationKey: `friend:${status}:${senderId}:${context.clock.getNow().toDateString()}`,
  });
}

async function markAccepted(transaction: TransactionContext, friendship: Friendship): Promise<Friendship> {
  if (friendship.status === 'accepted') return friendship;
  const { userA, userB, requestedBy } = friendship;
  await transaction.database.update(friendships).set({ status: 'accepted' }).where(matchPair(userA, userB));
  await announceFriendChange(transaction, [userA, userB]);
  await notifyOfStatus(transaction, requestedBy === userA ? userB : userA, requestedBy, 'accepted');
  return { ...friendship, status: 'accepted' };
}

/** A repeated request changes nothing, and one that crosses the other user's request accepts it. */
export function sendFriendRequest(context: AppContext, callerId: string, userId: string): Promise<Friendship> {
  return changePair(context, callerId, userId, async (transaction, pair) => {
    const existing = await findVisibleFriendship(transaction, callerId, userId);
    if (existing) return existing.requestedBy === userId ? markAccepted(transaction, existing) : existing;

    const request: Friendship = { ...pair, status: 'pending', requestedBy: callerId };
    await transaction.database.insert(friendships).values({ ...request, createdAt: transaction.clock.getNow() });
    await announceFriendChange(transaction, [callerId, userId]);
    await notifyOfStatus(transaction, callerId, userId, 'pending');
    return request;
  });
}

export function acceptFriendRequest(context: AppContext, callerId: string, userId: string): Promise<Friendship> {
  return changePair(context, callerId, userId, async (transaction) => {
    const request = await findVisibleFriendship(transaction, callerId, userId);
    if (request?.requestedBy !== userId) throw createNotFoundError('Friend request of user', userId);
    return markAccepted(transaction, request);
  });
}

/** Deletes the pair's row if it has `status`, or whatever its status when none is given. */
export async function deleteFriendship(
  context: AppContext,
  callerId: string,
  userId: string,
  status?: Friendship['status'],
): Promise<void> {
  const { rowCount } = await context.database
    .delete(friendships)
    .where(and(matchPair(callerId, userId), status && eq(friendships.status, status)));
  if (rowCount) await announceFriendChange(context, [callerId, userId]);
}

export function blockUser(context: AppContext, blockerId: string, blockedId: string): Promise<void> {
  return changePair(context, blockerId, blockedId, async (transaction) => {
    await transaction.database.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await deleteFriendship(transaction, blockerId, blockedId);
    await interruptCalls(transaction, blockerId, blockedId);
    await announceFriendChange(transaction, [blockerId]);
  });
}

export async function unblockUser(context: AppContext, blockerId: string, blockedId: string): Promise<void> {
  await context.database.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  await announceFriendChange(context, [blockerId]);
}
