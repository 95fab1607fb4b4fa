import { addMinutes, subMilliseconds, subMinutes } from 'date-fns';
import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { createResourceOnce, type IdempotentRequest } from '../idempotency/idempotency_service.ts';
import { getDayBounds } from '../system/calendar.ts';
import { listLocalSlots } from '../venues/opening_hours.ts';
import { getVisibleVenue, lockVenue } from '../venues/venue_access.ts';
import type { VenueRow } from '../venues/venue_tables.ts';
import { announceBooking } from './booking_announcements.ts';
import {
  ACTIVE_STATUSES,
  countPeakSeats,
  isBookableTime,
  SEATING_MINUTES,
  SLOT_STEP_MINUTES,
  type SeatHold,
} from './booking_rules.ts';
import type { BookingInput, BookingSlot, SlotQuery } from './booking_schemas.ts';
import { bookings } from './booking_tables.ts';

/** The holds that overlap a seating which starts between `from` and `to`. */
function listSeatHolds({ database }: AppContext, venueId: string, from: Date, to: Date): Promise<SeatHold[]> {
  return database
    .select({ at: bookings.at, partySize: bookings.partySize })
    .from(bookings)
    .where(
      and(
        eq(bookings.venueId, venueId),
        inArray(bookings.status, ACTIVE_STATUSES),
        gt(bookings.at, subMinutes(from, SEATING_MINUTES)),
        lt(bookings.at, addMinutes(to, SEATING_MINUTES)),
      ),
    );
}

export async function listBookingSlots(
  context: AppContext,
  actor: Actor,
  venueId: string,
  { date, partySize }: SlotQuery,
): Promise<BookingSlot[]> {
  const venue = await getVisibleVenue(context, actor, venueId);
  if (!venue.acceptsBookings) return [];
  const { start, end } = getDayBounds(date, venue.timeZone);
  const holds = await listSeatHolds(context, venueId, start, end);
  return listLocalSlots(venue.timeZone, start, subMilliseconds(end, 1), SLOT_STEP_MINUTES)
    .filter((at) => isBookableTime(venue, at, context.clock.getNow()))
    .map((at) => ({ at, isAvailable: countPeakSeats(holds, at) + partySize <= venue.seatCapacity }));
}

async function assertBookable(
  context: AppContext,
  venue: VenueRow,
  { at, partySize, expectedDiscountPct }: BookingInput,
): Promise<void> {
  if (!venue.acceptsBookings)
    throw new ApiError('bookings_not_accepted', `Venue ${venue.id} has acceptsBookings false`);
  if (!isBookableTime(venue, at, context.clock.getNow())) {
    throw createFieldError(
      'booking_time_unavailable',
      'at',
      `${at.toISOString()} is not within opening hours in the next 30 days`,
    );
  }
  const discountPct = venue.tableDiscountPct;
  if (expectedDiscountPct !== undefined && expectedDiscountPct !== discountPct) {
    throw createFieldError(
      'booking_discount_changed',
      'expectedDiscountPct',
      `${expectedDiscountPct} differs from ${discountPct}`,
      { discountPct },
    );
  }
  const freeSeatCount = venue.seatCapacity - countPeakSeats(await listSeatHolds(context, venue.id, at, at), at);
  if (partySize > freeSeatCount)
    throw createFieldError('booking_full', 'partySize', `${partySize} exceeds the ${freeSeatCount} free seats`);
}

/** Returns the id of the new booking. The venue's lock lets only one of two parties take the last seats. */
export function requestBooking(
  context: AppContext,
  host: Actor,
  request: IdempotentRequest,
  input: BookingInput,
): Promise<string> {
  return createResourceOnce(context, request, async (transaction, id) => {
    await getVisibleVenue(transaction, host, input.venueId);
    const venue = await lockVenue(transaction, input.venueId);
    await assertBookable(transaction, venue, input);
    const rows = await transaction.database
      .insert(bookings)
      .values({
        ...input,
        id,
        userId: host.id,
        note: input.note || null,
        discountPct: venue.tableDiscountPct,
        status: 'requested',
        createdAt: context.clock.getNow(),
      })
      .returning();
    await announceBooking(transaction, { booking: getOnlyRow(rows), venue }, { staff: 'New table request' });
  });
}
