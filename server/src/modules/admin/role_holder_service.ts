import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { getOffsetBounds, toOffsetPage, type Page } from '../../http/pagination.ts';
import { isActiveUser } from '../friends/friend_conditions.ts';
import { removeAtSign } from '../users/user_schemas.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import type { RoleHolder, RoleHolderQuery } from './admin_schemas.ts';

/** The users whose name or username matches `query`, or without one those who have a role. */
export async function listRoleHolders(
  context: AppContext,
  adminId: string,
  filter: RoleHolderQuery,
): Promise<Page<RoleHolder>> {
  const query = removeAtSign(filter.query).toLowerCase();
  const { offset, rowLimit } = getOffsetBounds(filter);
  const rows = await context.database
    .select({ ...userSummaryColumns, roles: users.roles })
    .from(users)
    .where(and(isActiveUser, query ? matchSearchText(users.searchText, query) : sql`cardinality(${users.roles}) > 0`))
    .orderBy(desc(eq(users.username, query)), users.name, users.id)
    .limit(rowLimit)
    .offset(offset);
  return toOffsetPage(
    rows.map((row) => ({ ...toUserSummary(context, adminId, row), roles: row.roles })),
    filter,
  );
}
