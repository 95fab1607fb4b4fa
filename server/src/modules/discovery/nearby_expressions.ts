// SQL expressions on `venues` for prepared queries that take the placeholders `lat`, `lng` and `now`.
import { sql } from 'drizzle-orm';
import { matchWithinRadius, measureDistance, queryPoint } from '../../db/geography.ts';
import { venues } from '../venues/venue_tables.ts';

export const NEARBY_RADIUS_METERS = 10_000;

const now = sql`${sql.placeholder('now')}::timestamptz`;

export const venueDistance = measureDistance(venues.earthPoint, queryPoint);
export const venueDistanceMeters = sql<number>`round(${venueDistance})`;

export const isVenueNearby = sql`(${venues.isPublished} and ${matchWithinRadius(venues.earthPoint, queryPoint, NEARBY_RADIUS_METERS)})`;

export const isVenuePickupOnly = sql<boolean>`(${venueDistanceMeters} > round(${venues.deliveryRadiusKm} * 1000))`;

export const isVenueOpen = sql<boolean>`(
  ${venues.openWeekMinutes} @> to_week_minute(${now} at time zone ${venues.timeZone})
  and not (${venues.isPaused} and ${now} < coalesce(${venues.pausedUntil}, 'infinity'))
)`;
