import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery, definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { users } from '../users/user_tables.ts';
import { matchFriendOf, matchUnblocked, matchVisibleTo } from './friend_conditions.ts';

const viewerId = sql.placeholder('viewerId');

const CONDITION_BY_RELATION = {
  friend: matchFriendOf(viewerId),
  visible: matchVisibleTo(viewerId),
  unblocked: matchUnblocked(viewerId, users.id),
};
type Relation = keyof typeof CONDITION_BY_RELATION;

const prepareRelationQuery = definePreparedQueryVariants((database, relation: Relation) =>
  database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), CONDITION_BY_RELATION[relation])),
);

const prepareFriendIdQuery = definePreparedQuery((database) =>
  database.select({ id: users.id }).from(users).where(CONDITION_BY_RELATION.friend).prepare('friend_ids'),
);

async function hasRelation(
  { database }: AppContext,
  relation: Relation,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const rows = await prepareRelationQuery(database, relation).execute({ viewerId, userId });
  return rows.length > 0;
}

/** The accepted friends of `userId`, without suspended ones. */
export async function listFriendIds({ database }: AppContext, userId: string): Promise<string[]> {
  const friends = await prepareFriendIdQuery(database).execute({ viewerId: userId });
  return friends.map(({ id }) => id);
}

export function isFriend(context: AppContext, viewerId: string, userId: string): Promise<boolean> {
  return hasRelation(context, 'friend', viewerId, userId);
}

/** Throws `not_found` for the first of `friendIds` that is not an accepted friend of `userId`. */
export async function assertFriends(context: AppContext, userId: string, friendIds: string[]): Promise<void> {
  const acceptedIds = new Set(await listFriendIds(context, userId));
  const strangerId = friendIds.find((friendId) => !acceptedIds.has(friendId));
  if (strangerId) throw createNotFoundError('Friend', strangerId);
}

/** True when either user has blocked the other. */
export async function isBlocked(context: AppContext, firstId: string, secondId: string): Promise<boolean> {
  return !(await hasRelation(context, 'unblocked', firstId, secondId));
}

/** False when `userId` is unknown, suspended or deleted, or either user has blocked the other. */
export function isUserVisible(context: AppContext, viewerId: string, userId: string): Promise<boolean> {
  return hasRelation(context, 'visible', viewerId, userId);
}

export async function assertUserVisible(context: AppContext, viewerId: string, userId: string): Promise<void> {
  if (!(await isUserVisible(context, viewerId, userId))) throw createNotFoundError('User', userId);
}
