import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { venues, type VenueRow } from './venue_tables.ts';

const prepareVenueQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(venues)
    .where(eq(venues.id, sql.placeholder('venueId')))
    .prepare('venue_by_id'),
);

export function isVenueStaff(actor: Actor, venue: Pick<VenueRow, 'staffIds'>): boolean {
  return actor.roles.includes('staff') && venue.staffIds.includes(actor.id);
}

export function canManageVenue(actor: Actor, venue: Pick<VenueRow, 'staffIds'>): boolean {
  return actor.roles.includes('admin') || isVenueStaff(actor, venue);
}

/** An unpublished venue exists only for those who manage it. */
export async function getVisibleVenue({ database }: AppContext, actor: Actor, venueId: string): Promise<VenueRow> {
  const [venue] = await prepareVenueQuery(database).execute({ venueId });
  if (!venue || !(venue.isPublished || canManageVenue(actor, venue))) throw createNotFoundError('Venue', venueId);
  return venue;
}

export async function getManagedVenue(context: AppContext, actor: Actor, venueId: string): Promise<VenueRow> {
  const venue = await getVisibleVenue(context, actor, venueId);
  if (!canManageVenue(actor, venue))
    throw new ApiError('forbidden', `User ${actor.id} is not staff of venue ${venueId}`);
  return venue;
}

/** Orders and bookings name customers, so unlike the menu they are closed to admins. */
export async function getStaffedVenue(context: AppContext, actor: Actor, venueId: string): Promise<VenueRow> {
  return getManagedVenue(context, { ...actor, roles: actor.roles.filter((role) => role === 'staff') }, venueId);
}

/** Serialises the transactions that change a venue's cover, menu or bookings. */
export async function lockVenue({ database }: TransactionContext, venueId: string): Promise<VenueRow> {
  return getOnlyRow(await database.select().from(venues).where(eq(venues.id, venueId)).for('no key update'));
}
