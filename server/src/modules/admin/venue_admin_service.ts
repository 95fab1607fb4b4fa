import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { getNewestFirstBounds, toPage, type Page } from '../../http/pagination.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { lockUser } from '../users/user_queries.ts';
import { setUserRoles } from '../users/user_service.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import { getManagedVenue } from '../venues/venue_access.ts';
import { venues } from '../venues/venue_tables.ts';
import type { AdminVenue, AdminVenueQuery } from './admin_schemas.ts';

/** Every venue, published or not, newest first. */
export async function listAdminVenues(
  { database, config }: AppContext,
  filter: AdminVenueQuery,
): Promise<Page<AdminVenue>> {
  const { beforeId, rowLimit } = getNewestFirstBounds(filter);
  const rows = await database
    .select()
    .from(venues)
    .where(and(lt(venues.id, beforeId), matchSearchText(venues.searchText, filter.query)))
    .orderBy(desc(venues.id))
    .limit(rowLimit);
  const items = rows.map((venue) => ({
    ...venue,
    coverThumbnailUrl: getPublicMediaUrl(config, venue.coverMediaId, 'thumbnail'),
    staffCount: venue.staffIds.length,
  }));
  return toPage(items, filter.limit);
}

export async function listVenueStaff(context: AppContext, admin: Actor, venueId: string): Promise<UserRow[]> {
  const { staffIds } = await getManagedVenue(context, admin, venueId);
  return context.database.select().from(users).where(inArray(users.id, staffIds)).orderBy(users.name);
}

/** Adds the user to the venue, and grants the staff role that they need there. */
export function addVenueStaff(context: AppContext, admin: Actor, venueId: string, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await getManagedVenue(transaction, admin, venueId);
    const { roles } = await lockUser(transaction, userId);
    await setUserRoles(transaction, admin, userId, [...roles, 'staff']);
    await transaction.database
      .update(venues)
      .set({ staffIds: sql`array_append(array_remove(${venues.staffIds}, ${userId}), ${userId})` })
      .where(eq(venues.id, venueId));
  });
}

export async function removeVenueStaff(
  context: AppContext,
  admin: Actor,
  venueId: string,
  userId: string,
): Promise<void> {
  await getManagedVenue(context, admin, venueId);
  await context.database
    .update(venues)
    .set({ staffIds: sql`array_remove(${venues.staffIds}, ${userId})` })
    .where(eq(venues.id, venueId));
}
