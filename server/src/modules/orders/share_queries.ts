import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery, matchAnyOf } from '../../db/query_helpers.ts';
import { matchUnblocked } from '../friends/friend_conditions.ts';
import { userSummaryColumns, type UserSummaryRow } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import type { OrderRow } from './order_tables.ts';
import { splitShares, type ShareRow } from './share_tables.ts';

export interface ShareRecord extends ShareRow {
  user: UserSummaryRow;
  /** The other participants who have a block with this one. */
  hiddenFromIds: string[];
}

const otherShares = alias(splitShares, 'other_shares');

const hiddenFromIds = sql<string[]>`array(
  select ${otherShares.userId} from ${splitShares} as ${otherShares}
  where ${otherShares.orderId} = ${splitShares.orderId} and not ${matchUnblocked(otherShares.userId, splitShares.userId)}
)`;

const prepareShareQuery = definePreparedQuery((database) =>
  database
    .select({ ...getTableColumns(splitShares), user: userSummaryColumns, hiddenFromIds })
    .from(splitShares)
    .innerJoin(users, eq(users.id, splitShares.userId))
    .where(matchAnyOf(splitShares.orderId, sql.placeholder('orderIds')))
    .orderBy(splitShares.sortIndex)
    .prepare('shares_by_orders'),
);

/** Runs no query when none of `orders` is split. */
export async function listShares({ database }: AppContext, orders: OrderRow[]): Promise<ShareRecord[]> {
  const orderIds = orders.filter(({ splitType }) => splitType !== null).map(({ id }) => id);
  return orderIds.length > 0 ? prepareShareQuery(database).execute({ orderIds }) : [];
}

/** The customer, and everyone who shares the order with them. */
export async function listParticipantIds(context: AppContext, order: OrderRow): Promise<string[]> {
  const shares = await listShares(context, [order]);
  return shares.length > 0 ? shares.map(({ userId }) => userId) : [order.userId];
}

export async function expireRequestedShares({ database }: TransactionContext, orderId: string): Promise<void> {
  await database
    .update(splitShares)
    .set({ status: 'expired' })
    .where(and(eq(splitShares.orderId, orderId), eq(splitShares.status, 'requested')));
}
