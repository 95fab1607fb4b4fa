import { and, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { toPage, type Page } from '../../http/pagination.ts';
import { toUserSummary, userSummaryColumns, type UserSummary } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { isActiveUser, matchFriendOf, selectCounterpartIds } from './friend_conditions.ts';
import type { UserListQuery } from './friend_schemas.ts';
import { blocks, friendships } from './friend_tables.ts';

const viewerId = sql.placeholder('viewerId');

function matchPendingRequest(hasDirection: SQL): SQL {
  const counterpartIds = selectCounterpartIds(viewerId, sql`${friendships.status} = 'pending' and ${hasDirection}`);
  return sql`${users.id} in ${counterpartIds} and ${isActiveUser}`;
}

const CONDITION_BY_LIST = {
  friends: matchFriendOf(viewerId),
  incoming: matchPendingRequest(sql`${friendships.requestedBy} <> ${viewerId}`),
  outgoing: matchPendingRequest(sql`${friendships.requestedBy} = ${viewerId}`),
  blocked: sql`${users.id} in (select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}) and ${isActiveUser}`,
};
type ListName = keyof typeof CONDITION_BY_LIST;

const sortKey = sql`${users.searchText}, ${users.id}`;
const isAfterCursor = sql`(${sortKey}) > (select ${sortKey} from ${users} where ${users.id} = ${sql.placeholder('cursor')})`;

const prepareListQuery = definePreparedQueryVariants(
  (database, variant: { listName: ListName; hasCursor: boolean; hasQuery: boolean }) =>
    database
      .select(userSummaryColumns)
      .from(users)
      .where(
        and(
          CONDITION_BY_LIST[variant.listName],
          variant.hasCursor ? isAfterCursor : undefined,
          variant.hasQuery ? matchSearchText(users.searchText, sql.placeholder('query')) : undefined,
        ),
      )
      .orderBy(sortKey)
      .limit(sql.placeholder('rowLimit')),
);

/** Lists the users with one relation to `viewerId`, by name. */
export async function listRelatedUsers(
  context: AppContext,
  viewerId: string,
  listName: ListName,
  { cursor, limit, query }: UserListQuery,
): Promise<Page<UserSummary>> {
  const variant = { listName, hasCursor: Boolean(cursor), hasQuery: Boolean(query) };
  const rows = await prepareListQuery(context.database, variant).execute({
    viewerId,
    cursor,
    query,
    rowLimit: limit + 1,
  });
  // A blocked user's avatar is not served.
  const visibleRows = listName === 'blocked' ? rows.map((row) => ({ ...row, avatarMediaId: null })) : rows;
  return toPage(
    visibleRows.map((row) => toUserSummary(context, viewerId, row)),
    limit,
  );
}
