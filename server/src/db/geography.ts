import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

type Coordinate = SQLWrapper | number;

/**
 * A position as a point in space, in metres from the Earth's centre. The straight line between two points orders
 * them as the great circle does, at any latitude and across the antimeridian, and a GiST index serves that order.
 */
export const defineEarthPointColumn = customType<{ data: string }>({ dataType: () => 'cube' });

export function toEarthPoint(lat: Coordinate, lng: Coordinate): SQL {
  return sql`to_earth_point(${lat}, ${lng})`;
}

/** The point of the placeholders `lat` and `lng`. As a subquery it is computed once, instead of once for every row. */
export const queryPoint = sql`(select ${toEarthPoint(sql.placeholder('lat'), sql.placeholder('lng'))})`;

export function measureDistance(point: SQLWrapper, origin: SQLWrapper): SQL<number> {
  return sql<number>`(${point} <-> ${origin})`;
}

/** The bounding box lets the index stop at `radiusMeters`; the distance then cuts its corners. */
export function matchWithinRadius(point: SQLWrapper, origin: SQLWrapper, radiusMeters: SQLWrapper | number): SQL {
  return sql`(${point} <@ cube_enlarge(${origin}, ${radiusMeters}, 3) and ${measureDistance(point, origin)} <= ${radiusMeters})`;
}
