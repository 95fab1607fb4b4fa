import { addHours } from 'date-fns';
import { and, eq, gt, lte, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction } from '../../context/transaction.ts';
import { matchWithinRadius, measureDistance, toEarthPoint } from '../../db/geography.ts';
import { definePreparedQuery, extendRow } from '../../db/query_helpers.ts';
import type { Position } from '../../http/common_schemas.ts';
import type { Page } from '../../http/pagination.ts';
import { matchVisibleTo } from '../friends/friend_conditions.ts';
import { personColumns, toPerson } from '../friends/person_columns.ts';
import { lockUser } from '../users/user_queries.ts';
import { users } from '../users/user_tables.ts';
import { toCellCenter } from './map_cells.ts';
import type { NearbyQuery, NearbyUser } from './nearby_schemas.ts';
import { mapPositions } from './nearby_tables.ts';

const NEARBY_RADIUS_METERS = 5_000;
const POSITION_LIFETIME_HOURS = 1;

/** Matches the unexpired rows of `map_positions` near `origin`, in a statement with the placeholder `now`. */
export function matchNearbyPosition(origin: SQLWrapper): SQL | undefined {
  return and(
    matchWithinRadius(mapPositions.earthPoint, origin, NEARBY_RADIUS_METERS),
    gt(mapPositions.expiresAt, sql.placeholder('now')),
  );
}

const queryPoint = sql`(select ${toEarthPoint(sql.placeholder('lat'), sql.placeholder('lng'))})`;
const distanceMeters = sql<number>`${measureDistance(mapPositions.earthPoint, queryPoint)}::int`;

const isListable = and(
  matchNearbyPosition(queryPoint),
  ne(users.id, sql.placeholder('viewerId')),
  matchVisibleTo(sql.placeholder('viewerId')),
  sql`(${distanceMeters}, ${mapPositions.userId}) > (${sql.placeholder('afterDistance')}, ${sql.placeholder('afterId')})`,
);

// The index cannot order the users of one cell by id. It finds how far the page reaches, and only that circle is sorted.
const pageRadius = sql`(select max(distance) + 1 from (
  select ${measureDistance(mapPositions.earthPoint, queryPoint)} as distance
  from ${mapPositions} join ${users} on ${users.id} = ${mapPositions.userId}
  where ${isListable} order by distance limit ${sql.placeholder('rowLimit')}
) as nearest_positions)`;

const prepareNearbyQuery = definePreparedQuery((database) =>
  database
    .select({ ...personColumns, lat: mapPositions.lat, lng: mapPositions.lng, distanceMeters })
    .from(mapPositions)
    .innerJoin(users, eq(users.id, mapPositions.userId))
    .where(and(isListable, matchWithinRadius(mapPositions.earthPoint, queryPoint, pageRadius)))
    .orderBy(distanceMeters, mapPositions.userId)
    .limit(sql.placeholder('rowLimit'))
    .prepare('nearby_users'),
);

export async function listNearbyUsers(
  context: AppContext,
  viewerId: string,
  query: NearbyQuery,
): Promise<Page<NearbyUser>> {
  const [afterDistance, afterId] = query.cursor ?? [0, NIL_UUID];
  const rows = await prepareNearbyQuery(context.database).execute({
    ...toCellCenter(query),
    viewerId,
    afterDistance,
    afterId,
    now: context.clock.getNow(),
    rowLimit: query.limit + 1,
  });
  const items = rows.slice(0, query.limit).map((row) => extendRow(row, toPerson(context, viewerId, row)));
  const lastItem = rows.length > query.limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${lastItem.distanceMeters}_${lastItem.id}` : null };
}

/** Stores the cell of `position`, or nothing while the user is hidden. The lock orders this against hiding. */
export function updateMapPosition(context: AppContext, userId: string, position: Position): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user.mapVisible) return;
    const values = {
      ...toCellCenter(position),
      expiresAt: addHours(transaction.clock.getNow(), POSITION_LIFETIME_HOURS),
    };
    await transaction.database
      .insert(mapPositions)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: mapPositions.userId, set: values });
  });
}

export async function deleteMapPosition({ database }: AppContext, userId: string): Promise<void> {
  await database.delete(mapPositions).where(eq(mapPositions.userId, userId));
}

export async function deleteExpiredPositions({ database, clock }: AppContext): Promise<void> {
  await database.delete(mapPositions).where(lte(mapPositions.expiresAt, clock.getNow()));
}
