import { and, desc, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { idSchema } from '../../http/common_schemas.ts';
import { getNewestFirstBounds, toPage, type Page } from '../../http/pagination.ts';
import { orders } from '../orders/order_tables.ts';
import { getUserRow } from '../users/user_queries.ts';
import { removeAtSign } from '../users/user_schemas.ts';
import { toUserSummary } from '../users/user_summary.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import type { AccountDetail, AccountSearch, AccountSummary, OrderMatch, OrderSearch } from './moderation_schemas.ts';

const MIN_PHONE_DIGIT_COUNT = 6;

/** Compares the end of the number, so that it matches in any region's national or international format. */
function matchPhone(query: string): SQL | undefined {
  const digits = query.replace(/[\s().+-]/g, '').replace(/^0+/, '');
  return /^\d+$/.test(digits) && digits.length >= MIN_PHONE_DIGIT_COUNT
    ? sql`${users.phone} like ${`%${digits}`}`
    : undefined;
}

function matchName(query: string): SQL {
  return matchSearchText(users.searchText, removeAtSign(query));
}

function toAccountDetail(context: AppContext, viewerId: string, user: UserRow): AccountDetail {
  return { ...user, ...toUserSummary(context, viewerId, user), isSuspended: user.suspendedAt !== null };
}

export async function searchAccounts(
  context: AppContext,
  viewer: Actor,
  search: AccountSearch,
): Promise<Page<AccountSummary>> {
  const { beforeId, rowLimit } = getNewestFirstBounds(search);
  const isMatch = or(matchName(search.query), viewer.roles.includes('agent') ? matchPhone(search.query) : undefined);
  const rows = await context.database
    .select()
    .from(users)
    .where(and(isMatch, isNull(users.deletedAt), lt(users.id, beforeId)))
    .orderBy(desc(users.id))
    .limit(rowLimit);
  return toPage(
    rows.map((user) => toAccountDetail(context, viewer.id, user)),
    search.limit,
  );
}

export async function getAccountDetail(context: AppContext, agentId: string, userId: string): Promise<AccountDetail> {
  return toAccountDetail(context, agentId, await getUserRow(context, userId));
}

function matchOrder(query: string): SQL | undefined {
  if (idSchema.safeParse(query).success) return eq(orders.id, query);
  const customerIds = sql`array(select ${users.id} from ${users} where ${or(matchName(query), matchPhone(query))})`;
  const shortCode = query.replace(/^(order\s+)?#?/i, '').toUpperCase();
  return or(eq(orders.shortCode, shortCode), sql`${orders.userId} = any(${customerIds})`);
}

export async function searchOrders({ database }: AppContext, search: OrderSearch): Promise<Page<OrderMatch>> {
  const { beforeId, rowLimit } = getNewestFirstBounds(search);
  const { id, shortCode, venueName, status, total, createdAt } = orders;
  const rows = await database
    .select({ id, shortCode, venueName, status, total, createdAt, customerName: users.name })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.userId))
    .where(
      and(
        lt(id, beforeId),
        search.query ? matchOrder(search.query) : undefined,
        search.userId ? eq(orders.userId, search.userId) : undefined,
      ),
    )
    .orderBy(desc(id))
    .limit(rowLimit);
  return toPage(rows, search.limit);
}
