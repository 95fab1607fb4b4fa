import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { getOffsetBounds, toOffsetPage, type OffsetPageQuery, type Page } from '../../http/pagination.ts';
import { getDayBounds } from '../system/calendar.ts';
import { getStaffedVenue } from '../venues/venue_access.ts';
import { listBookingRecords, toBooking } from './booking_queries.ts';
import type { Booking } from './booking_schemas.ts';

/** The bookings that `actor` made or is invited to. */
export async function listOwnBookings(
  context: AppContext,
  actor: Actor,
  query: OffsetPageQuery,
): Promise<Page<Booking>> {
  const records = await listBookingRecords(context, 'viewer', { viewerId: actor.id, ...getOffsetBounds(query) });
  return toOffsetPage(
    records.map((record) => toBooking(context, actor, record)),
    query,
  );
}

/** The bookings on `date` in the venue's time zone, or without a date every unanswered request. */
export async function listVenueBookings(
  context: AppContext,
  staff: Actor,
  venueId: string,
  date?: string,
): Promise<Booking[]> {
  const { timeZone } = await getStaffedVenue(context, staff, venueId);
  const records = await (date
    ? listBookingRecords(context, 'venueDay', { venueId, ...getDayBounds(date, timeZone) })
    : listBookingRecords(context, 'venueRequests', { venueId }));
  return records.map((record) => toBooking(context, staff, record));
}
