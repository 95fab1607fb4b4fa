import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { toEarthPoint } from '../../db/geography.ts';
import { addresses } from '../addresses/address_tables.ts';
import { matchNearbyPosition } from '../nearby/nearby_service.ts';
import { mapPositions } from '../nearby/nearby_tables.ts';
import { users } from '../users/user_tables.ts';
import { matchVisibleTo, selectFriendIds } from './friend_conditions.ts';
import type { FriendSuggestion } from './friend_schemas.ts';
import { personColumns, toPerson } from './person_columns.ts';

const MAX_SUGGESTION_COUNT = 20;

const viewerId = sql.placeholder('viewerId');

/** The viewer's map cell, or else their first address. */
const viewerPoint = sql`coalesce(
  (select ${mapPositions.earthPoint} from ${mapPositions} where ${mapPositions.userId} = ${viewerId}),
  (select ${toEarthPoint(addresses.lat, addresses.lng)} from ${addresses}
    where ${addresses.userId} = ${viewerId} order by ${addresses.id} limit 1)
)`;

/** One row for each reason to suggest a user, and for each mutual friend. A lower priority comes first. */
const candidates = sql`(
  select ${users.referredBy}, 1, 'referrer' from ${users} where ${users.id} = ${viewerId}
  union all
  select ${users.id}, 2, 'invitee' from ${users} where ${users.referredBy} = ${viewerId}
  union all
  select indirect.id, 3, 'mutual_friends'
    from ${selectFriendIds(viewerId)} direct, lateral ${selectFriendIds(sql`direct.id`)} indirect
  union all
  select ${mapPositions.userId}, 4, 'nearby' from ${mapPositions} where ${matchNearbyPosition(viewerPoint)}
) candidates (user_id, priority, reason)`;

const prepareSuggestionQuery = definePreparedQuery((database) =>
  database
    .select({
      ...personColumns,
      reason: sql<FriendSuggestion['reason']>`(array_agg(candidates.reason order by candidates.priority))[1]`,
    })
    .from(users)
    .innerJoin(candidates, eq(users.id, sql`candidates.user_id`))
    .where(and(matchVisibleTo(viewerId), inArray(personColumns.relationship, ['none', 'outgoing'])))
    .groupBy(users.id)
    .orderBy(sql`min(candidates.priority)`, desc(count()), users.id)
    .limit(MAX_SUGGESTION_COUNT)
    .prepare('friend_suggestions'),
);

/** An invited user stays in the list, so that their row does not vanish under the viewer's finger. */
export async function listFriendSuggestions(context: AppContext, viewerId: string): Promise<FriendSuggestion[]> {
  const rows = await prepareSuggestionQuery(context.database).execute({ viewerId, now: context.clock.getNow() });
  return rows.map((row) => ({ ...toPerson(context, viewerId, row), reason: row.reason }));
}
