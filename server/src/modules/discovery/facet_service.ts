import { and, avg, count, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { venues } from '../venues/venue_tables.ts';
import type { Area, Cuisine, CuisineListQuery } from './discovery_schemas.ts';
import { isVenueNearby, isVenueOpen, venueDistance } from './nearby_expressions.ts';

/** Cuisines are counted over this many of the nearest open venues. */
const CUISINE_SAMPLE_SIZE = 100;

const prepareCuisineQuery = definePreparedQuery((database) => {
  const nearestVenues = database
    .select({ cuisines: venues.cuisines })
    .from(venues)
    .where(and(isVenueNearby, isVenueOpen, eq(venues.type, sql.placeholder('type'))))
    .orderBy(venueDistance)
    .limit(CUISINE_SAMPLE_SIZE)
    .as('nearest_venues');
  return database
    .select({ name: sql<string>`mode() within group (order by cuisine)`, venueCount: count() })
    .from(nearestVenues)
    .crossJoin(sql`unnest(${nearestVenues.cuisines}) as cuisine`)
    .groupBy(sql`lower(cuisine)`)
    .orderBy(desc(count()), sql`lower(cuisine)`)
    .prepare('cuisines_nearby');
});

export function listCuisines({ database, clock }: AppContext, filter: CuisineListQuery): Promise<Cuisine[]> {
  return prepareCuisineQuery(database).execute({ ...filter, now: clock.getNow() });
}

/** The served areas, each at the mean position of its venues, for an address without coordinates. */
export function listAreas({ database }: AppContext): Promise<Area[]> {
  return database
    .select({
      name: sql<string>`mode() within group (order by ${venues.areaName})`,
      lat: avg(venues.lat).mapWith(Number),
      lng: avg(venues.lng).mapWith(Number),
      venueCount: count(),
    })
    .from(venues)
    .where(eq(venues.isPublished, true))
    .groupBy(sql`lower(${venues.areaName})`)
    .orderBy(sql`lower(${venues.areaName})`);
}
