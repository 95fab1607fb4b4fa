import { subDays } from 'date-fns';
import type { AppConfig } from '../../context/app_config.ts';
import type { AppContext } from '../../context/app_context.ts';

import type { Page } from '../../http/pagination.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { DEFAULT_PREPARATION_MINUTES, estimateTravelMinutes } from '../venues/delivery_rules.ts';
import { calculateRating } from '../venues/venue_service.ts';
import type { VenueListQuery, VenueSummary } from './discovery_schemas.ts';
import { prepareVenueListQuery, type VenueListRow } from './venue_list_queries.ts';

const NEWLY_OPENED_DAYS = 30;

interface SectionRange {
  isPickupOnly: boolean;
  offset: number;
  rowLimit: number;
}

function toVenueSummary(config: AppConfig, row: VenueListRow): VenueSummary {
  return Object.assign(row, {
    coverThumbnailUrl: getPublicMediaUrl(config, row.coverMediaId, 'thumbnail'),
    rating: calculateRating(row),
    etaMinutes: DEFAULT_PREPARATION_MINUTES + (row.isPickupOnly ? 0 : estimateTravelMinutes(row.distanceMeters)),
  });
}

async function listSectionRows(
  context: AppContext,
  userId: string,
  filter: VenueListQuery,
  range: SectionRange,
): Promise<VenueListRow[]> {
  const now = context.clock.getNow();
  const query = prepareVenueListQuery(context.database, {
    sort: filter.sort,
    hasType: Boolean(filter.type),
    hasCuisine: Boolean(filter.cuisine),
    hasQuery: Boolean(filter.query),
    isOpenOnly: filter.isOpenOnly ?? !filter.query,
    isFavoriteOnly: filter.isFavoriteOnly,
  });
  const rows = await query.execute({
    ...filter,
    ...range,
    userId,
    now,
    newlyOpenedCutoff: subDays(now, NEWLY_OPENED_DAYS),
  });
  return rows.map(({ venue }) => venue);
}

/**
 * Lists the venues that deliver to the position, then those that only offer pickup. Each section is its own
 * query, so that the distance index can order it. The cursor is a section and an offset into it.
 */
export async function listVenues(
  context: AppContext,
  userId: string,
  filter: VenueListQuery,
): Promise<Page<VenueSummary>> {
  const [section, offsetText] = (filter.cursor ?? 'delivery:0').split(':');
  const range = { isPickupOnly: section === 'pickup', offset: Number(offsetText), rowLimit: filter.limit + 1 };

  const rows = await listSectionRows(context, userId, filter, range);
  let nextCursor = `${section}:${range.offset + filter.limit}`;
  if (!range.isPickupOnly && rows.length < range.rowLimit) {
    nextCursor = `pickup:${filter.limit - rows.length}`;
    const pickupRange = { isPickupOnly: true, offset: 0, rowLimit: range.rowLimit - rows.length };
    rows.push(...(await listSectionRows(context, userId, filter, pickupRange)));
  }

  return {
    items: rows.slice(0, filter.limit).map((row) => toVenueSummary(context.config, row)),
    nextCursor: rows.length > filter.limit ? nextCursor : null,
  };
}
