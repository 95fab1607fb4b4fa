import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { toUserSummary, userSummaryColumns, type UserSummaryRow } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { matchPair } from './friend_conditions.ts';
import type { Person } from './friend_schemas.ts';
import { friendships } from './friend_tables.ts';

const viewerId = sql.placeholder('viewerId');

const pairRelationship = sql`(
  select case
    when ${friendships.status} = 'accepted' then 'friend'
    when ${friendships.requestedBy} = ${viewerId} then 'outgoing'
    else 'incoming'
  end
  from ${friendships} where ${matchPair(viewerId, users.id)}
)`;

/** For a statement on `users` with the placeholder `viewerId`. */
export const personColumns = {
  ...userSummaryColumns,
  relationship: sql<
    Person['relationship']
  >`case when ${users.id} = ${viewerId} then 'self' else coalesce(${pairRelationship}, 'none') end`,
};

export function toPerson(
  context: AppContext,
  viewerId: string,
  row: UserSummaryRow & Pick<Person, 'relationship'>,
): Person {
  return Object.assign(toUserSummary(context, viewerId, row), { relationship: row.relationship });
}
