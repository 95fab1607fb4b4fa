// SQL for the relations between users. A user is given as an id, a placeholder or a column.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../users/user_tables.ts';
import { blocks, friendships } from './friend_tables.ts';

type UserId = SQLWrapper | string;

/** True for a row of `users` that is neither suspended nor deleted. */
export const isActiveUser = sql`(${users.suspendedAt} is null and ${users.deletedAt} is null)`;

/** Matches the row of `friendships` for two users, in either order. */
export function matchPair(firstId: UserId, secondId: UserId): SQL {
  const ids = sql`${firstId}::uuid, ${secondId}::uuid`;
  return sql`(${friendships.userA} = least(${ids}) and ${friendships.userB} = greatest(${ids}))`;
}

/** A subquery of the other user of each row of `friendships` that has `userId` and meets `condition`. */
export function selectCounterpartIds(userId: UserId, condition: SQL): SQL {
  return sql`(
    select ${friendships.userB} as id from ${friendships} where ${friendships.userA} = ${userId} and ${condition}
    union all
    select ${friendships.userA} from ${friendships} where ${friendships.userB} = ${userId} and ${condition}
  )`;
}

/** A subquery of the ids of accepted friends, suspended ones included. */
export function selectFriendIds(userId: UserId): SQL {
  return selectCounterpartIds(userId, sql`${friendships.status} = 'accepted'`);
}

/** True for a row of `users` that is an active, accepted friend of `userId`. */
export function matchFriendOf(userId: UserId): SQL {
  return sql`(${users.id} in ${selectFriendIds(userId)} and ${isActiveUser})`;
}

/** True when neither user has blocked the other. */
export function matchUnblocked(firstId: UserId, secondId: UserId): SQL {
  const matchNoBlock = (blockerId: UserId, blockedId: UserId): SQL =>
    sql`not exists (select from ${blocks} where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId})`;
  return sql`(${matchNoBlock(firstId, secondId)} and ${matchNoBlock(secondId, firstId)})`;
}

/** True for a row of `users` whose public profile `viewerId` may see. */
export function matchVisibleTo(viewerId: UserId): SQL {
  return sql`(${isActiveUser} and ${matchUnblocked(viewerId, users.id)})`;
}
