import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQueryVariants, extendRow } from '../../db/query_helpers.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { getOffsetBounds, toOffsetPage, type Page } from '../../http/pagination.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { menuItems } from '../menus/menu_tables.ts';
import { venues } from '../venues/venue_tables.ts';
import type { Dish, DishListQuery } from './discovery_schemas.ts';
import { isVenueNearby, isVenueOpen, venueDistance, venueDistanceMeters } from './nearby_expressions.ts';

const prepareDishQuery = definePreparedQueryVariants((database, { isOpenOnly }: { isOpenOnly: boolean }) =>
  database
    .select({
      id: menuItems.id,
      venueId: menuItems.venueId,
      name: menuItems.name,
      description: menuItems.description,
      price: menuItems.price,
      photoMediaId: menuItems.photoMediaId,
      venueName: venues.name,
      isVenueOpen,
      distanceMeters: venueDistanceMeters,
    })
    .from(venues)
    .innerJoin(menuItems, eq(menuItems.venueId, venues.id))
    .where(
      and(
        isVenueNearby,
        isVenueOpen.if(isOpenOnly),
        eq(menuItems.available, true),
        isNull(menuItems.archivedAt),
        matchSearchText(menuItems.searchText, sql.placeholder('query')),
      ),
    )
    // Distance alone, so that the index supplies the order and the scan stops at a full page.
    .orderBy(venueDistance)
    .limit(sql.placeholder('rowLimit'))
    .offset(sql.placeholder('offset')),
);

/** Finds available dishes by name, nearest venue first. */
export async function searchDishes(
  { database, clock, config }: AppContext,
  filter: DishListQuery,
): Promise<Page<Dish>> {
  const query = prepareDishQuery(database, { isOpenOnly: filter.isOpenOnly });
  const rows = await query.execute({ ...filter, ...getOffsetBounds(filter), now: clock.getNow() });
  const dishes = rows.map((row) =>
    extendRow(row, {
      photoThumbnailUrl: getPublicMediaUrl(config, row.photoMediaId, 'thumbnail'),
    }),
  );
  return toOffsetPage(dishes, filter);
}
