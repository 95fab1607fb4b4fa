import { and, desc, eq, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { lockRow, type TransactionContext } from '../../context/transaction.ts';
import { definePreparedQueryVariants, extendRow } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { matchUnblocked } from '../friends/friend_conditions.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { orderVenueColumns } from '../orders/order_queries.ts';
import { users } from '../users/user_tables.ts';
import { isVenueStaff } from '../venues/venue_access.ts';
import { venues, type VenueRow } from '../venues/venue_tables.ts';
import {
  ACTIVE_STATUSES,
  getCancellationDeadline,
  isCancellable,
  isUpcoming,
  listStaffStatuses,
  SEATING_MINUTES,
} from './booking_rules.ts';
import type { Booking } from './booking_schemas.ts';
import { bookingGuests, bookings, type BookingRow } from './booking_tables.ts';

export interface BookingRecord {
  booking: BookingRow;
  venue: Pick<VenueRow, keyof typeof orderVenueColumns | 'name'>;
  hostName: string;
  isViewerGuest: boolean;
}

const viewerId = sql.placeholder('viewerId');

/** An invitation ends when the guest or the host blocks the other. */
const isViewerGuest = sql<boolean>`(
  ${bookings.id} = any(array(select booking_id from ${bookingGuests} where user_id = ${viewerId}))
  and ${matchUnblocked(viewerId, bookings.userId)}
)`;

const isStillAhead = sql`${inArray(bookings.status, ACTIVE_STATUSES)}
  and ${bookings.at} + make_interval(mins => ${SEATING_MINUTES}) > ${sql.placeholder('now')}`;
const isAtVenue = eq(bookings.venueId, sql.placeholder('venueId'));

const CONDITION_BY_FILTER = {
  id: eq(bookings.id, sql.placeholder('bookingId')),
  viewer: or(eq(bookings.userId, viewerId), isViewerGuest),
  venueRequests: and(isAtVenue, eq(bookings.status, 'requested')),
  venueDay: and(isAtVenue, gte(bookings.at, sql.placeholder('start')), lt(bookings.at, sql.placeholder('end'))),
} satisfies Record<string, SQL | undefined>;

type BookingFilter = keyof typeof CONDITION_BY_FILTER;

const prepareRecordQuery = definePreparedQueryVariants((database, filter: BookingFilter) =>
  database
    .select({
      booking: bookings,
      venue: { ...orderVenueColumns, name: venues.name },
      hostName: users.name,
      isViewerGuest,
    })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(CONDITION_BY_FILTER[filter])
    .orderBy(sql`case when ${isStillAhead} then ${bookings.at} end`, desc(bookings.at), bookings.id)
    .limit(sql.placeholder('rowLimit'))
    .offset(sql.placeholder('offset')),
);

/** Lists upcoming bookings, soonest first, then the others, latest first. `values` fills the filter's placeholders. */
export function listBookingRecords(
  { database, clock }: AppContext,
  filter: BookingFilter,
  values: Record<string, unknown>,
): Promise<BookingRecord[]> {
  return prepareRecordQuery(database, filter).execute({
    now: clock.getNow(),
    viewerId: null,
    rowLimit: null,
    offset: 0,
    ...values,
  });
}

/** Throws `not_found` unless `actor` is the booking's host, one of its guests, or staff of its venue. */
export async function getBookingRecord(context: AppContext, actor: Actor, bookingId: string): Promise<BookingRecord> {
  const [record] = await listBookingRecords(context, 'id', { bookingId, viewerId: actor.id });
  const isVisible =
    record && (record.booking.userId === actor.id || record.isViewerGuest || isVenueStaff(actor, record.venue));
  if (!isVisible) throw createNotFoundError('Booking', bookingId);
  return record;
}

export async function lockBookingRecord(
  transaction: TransactionContext,
  actor: Actor,
  bookingId: string,
): Promise<BookingRecord> {
  await lockRow(transaction, bookings, bookingId);
  return getBookingRecord(transaction, actor, bookingId);
}

export function toBooking(
  { config, clock }: AppContext,
  actor: Actor,
  { booking, venue, hostName }: BookingRecord,
): Booking {
  const now = clock.getNow();
  const isHost = booking.userId === actor.id;
  const isStaff = isVenueStaff(actor, venue);
  return extendRow(booking, {
    hostName,
    venue: extendRow(venue, { coverThumbnailUrl: getPublicMediaUrl(config, venue.coverMediaId, 'thumbnail') }),
    note: isHost || isStaff ? booking.note : null,
    isUpcoming: isUpcoming(booking, now),
    cancellableUntil: getCancellationDeadline(booking.at),
    canCancel: isHost && isCancellable(booking, now),
    nextStatuses: isStaff ? listStaffStatuses(booking, now) : [],
  });
}
