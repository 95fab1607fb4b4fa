import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../db/query_helpers.ts';
import { matchPlannedSearchText } from '../../db/text_search.ts';
import { getOffsetBounds, toOffsetPage, type Page } from '../../http/pagination.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { menuItems } from '../menus/menu_tables.ts';
import { venues } from '../venues/venue_tables.ts';
import type { Dish, DishListQuery } from './discovery_schemas.ts';
import { isVenueOpen, NEARBY_RADIUS_METERS, venueDistance, venueDistanceMeters } from './nearby_expressions.ts';

const dishColumns = {
  id: menuItems.id,
  venueId: menuItems.venueId,
  name: menuItems.name,
  description: menuItems.description,
  price: menuItems.price,
  photoMediaId: menuItems.photoMediaId,
  venueName: venues.name,
  isVenueOpen,
  distanceMeters: venueDistanceMeters,
};

// For a common word PostgreSQL visits the venues by distance until the page is full, and for a rare one it starts from
// the trigram index. With the radius as a condition it would expect few venues, and always visit them all.
const prepareDishQuery = definePreparedQuery((database) =>
  database
    .select({ dish: selectAsJson(dishColumns) })
    .from(venues)
    .innerJoin(menuItems, eq(menuItems.venueId, venues.id))
    .where(
      and(
        eq(venues.isPublished, true),
        or(not(sql.placeholder('isOpenOnly')), isVenueOpen),
        eq(menuItems.available, true),
        isNull(menuItems.archivedAt),
        matchPlannedSearchText(menuItems.searchText, sql.placeholder('query')),
      ),
    )
    .orderBy(venueDistance)
    .limit(sql.placeholder('rowLimit'))
    .offset(sql.placeholder('offset'))
    .prepare(UNNAMED_STATEMENT),
);

/** Finds available dishes by name, nearest venue first. */
export async function searchDishes(
  { database, clock, config }: AppContext,
  filter: DishListQuery,
): Promise<Page<Dish>> {
  const rows = await prepareDishQuery(database).execute({ ...filter, ...getOffsetBounds(filter), now: clock.getNow() });
  const dishes = rows
    .filter(({ dish }) => dish.distanceMeters <= NEARBY_RADIUS_METERS)
    .map(({ dish }) =>
      Object.assign(dish, { photoThumbnailUrl: getPublicMediaUrl(config, dish.photoMediaId, 'thumbnail') }),
    );
  return toOffsetPage(dishes, filter);
}
