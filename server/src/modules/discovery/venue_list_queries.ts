import { and, desc, eq, exists, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Database } from '../../db/database.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { menuItems } from '../menus/menu_tables.ts';
import { favoriteVenues, venues } from '../venues/venue_tables.ts';
import type { VenueSort } from './discovery_schemas.ts';
import {
  isVenueNearby,
  isVenueOpen,
  isVenuePickupOnly,
  venueDistance,
  venueDistanceMeters,
} from './nearby_expressions.ts';

interface VenueListVariant {
  sort: VenueSort;
  hasType: boolean;
  hasCuisine: boolean;
  hasQuery: boolean;
  isOpenOnly: boolean;
  isFavoriteOnly: boolean;
}

const ORDER_BY_SORT: Record<VenueSort, SQL[]> = {
  distance: [venueDistance],
  rating: [
    sql`${venues.ratingSum}::float / nullif(${venues.ratingCount}, 0) desc nulls last`,
    venueDistance,
    desc(venues.id),
  ],
  deliveryFee: [sql`${venues.deliveryFee}`, venueDistance, desc(venues.id)],
  newest: [desc(venues.createdAt), desc(venues.id)],
};

const isFavorite = sql<boolean>`${venues.id} = any(array(
  select venue_id from ${favoriteVenues} where user_id = ${sql.placeholder('userId')}
))`;

const hasCuisine = sql`exists (
  select from unnest(${venues.cuisines}) as cuisine where lower(cuisine) = lower(${sql.placeholder('cuisine')})
)`;

const venueListColumns = {
  id: venues.id,
  name: venues.name,
  type: venues.type,
  cuisines: venues.cuisines,
  coverMediaId: venues.coverMediaId,
  areaName: venues.areaName,
  lat: venues.lat,
  lng: venues.lng,
  deliveryFee: venues.deliveryFee,
  minOrder: venues.minOrder,
  acceptsBookings: venues.acceptsBookings,
  tableDiscountPct: venues.tableDiscountPct,
  ratingSum: venues.ratingSum,
  ratingCount: venues.ratingCount,
  distanceMeters: venueDistanceMeters,
  isPickupOnly: isVenuePickupOnly,
  isOpen: isVenueOpen,
  isNewlyOpened: sql<boolean>`${venues.createdAt} > ${sql.placeholder('newlyOpenedCutoff')}`,
  isFavorite,
};

export type VenueListRow = SelectResultFields<typeof venueListColumns>;

function matchVenueOrDish(database: Database, query: SQLWrapper): SQL | undefined {
  const matchingDishes = database
    .select({ id: menuItems.id })
    .from(menuItems)
    .where(
      and(eq(menuItems.venueId, venues.id), isNull(menuItems.archivedAt), matchSearchText(menuItems.searchText, query)),
    );
  return or(matchSearchText(venues.searchText, query), exists(matchingDishes));
}

export const prepareVenueListQuery = definePreparedQueryVariants((database, variant: VenueListVariant) =>
  database
    .select({ venue: selectAsJson(venueListColumns) })
    .from(venues)
    .where(
      and(
        isVenueNearby,
        eq(isVenuePickupOnly, sql.placeholder('isPickupOnly')),
        eq(venues.type, sql.placeholder('type')).if(variant.hasType),
        hasCuisine.if(variant.hasCuisine),
        isVenueOpen.if(variant.isOpenOnly),
        isFavorite.if(variant.isFavoriteOnly),
        matchVenueOrDish(database, sql.placeholder('query'))?.if(variant.hasQuery),
      ),
    )
    .orderBy(...ORDER_BY_SORT[variant.sort])
    .limit(sql.placeholder('rowLimit'))
    .offset(sql.placeholder('offset')),
);
