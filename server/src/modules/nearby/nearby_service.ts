import { addHours } from 'date-fns';
import { and, eq, gt, lte, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction } from '../../context/transaction.ts';
import { matchWithinRadius, measureDistance, queryPoint } from '../../db/geography.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import type { Position } from '../../http/common_schemas.ts';
import { toCursorPage, type Page } from '../../http/pagination.ts';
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

const distance = measureDistance(mapPositions.earthPoint, queryPoint);

// The index orders by distance alone, so this takes a page and the rest of its last cell. With the radius as a
// condition, PostgreSQL would sort everyone in range instead.
const nearestUserIds = sql`array(
  select ${users.id} from ${mapPositions} join ${users} on ${users.id} = ${mapPositions.userId}
  where ${and(
    gt(mapPositions.expiresAt, sql.placeholder('now')),
    ne(users.id, sql.placeholder('viewerId')),
    matchVisibleTo(sql.placeholder('viewerId')),
    sql`(${distance}, ${users.id}) > (${sql.placeholder('afterDistance')}, ${sql.placeholder('afterId')})`,
  )}
  order by ${distance} fetch first (${sql.placeholder('rowLimit')}) rows with ties
)`;

const prepareNearbyQuery = definePreparedQuery((database) =>
  database
    .select({ user: selectAsJson({ ...personColumns, lat: mapPositions.lat, lng: mapPositions.lng, distance }) })
    .from(mapPositions)
    .innerJoin(users, eq(users.id, mapPositions.userId))
    .where(and(sql`${users.id} = any(${nearestUserIds})`, lte(distance, NEARBY_RADIUS_METERS)))
    .orderBy(distance, users.id)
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
  const items = rows.map(({ user }) =>
    Object.assign(user, toPerson(context, viewerId, user), { distanceMeters: Math.round(user.distance) }),
  );
  return toCursorPage(items, query.limit, (user) => `${user.distance}_${user.id}`);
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
