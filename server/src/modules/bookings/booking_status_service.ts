import { subHours } from 'date-fns';
import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError } from '../../http/api_error.ts';
import { processDueRows } from '../../jobs/job.ts';
import { announceBooking, type AnnouncementTitles } from './booking_announcements.ts';
import { listBookingRecords, lockBookingRecord, toBooking, type BookingRecord } from './booking_queries.ts';
import { ACTIVE_STATUSES, type BookingStatus } from './booking_rules.ts';
import type { StaffDecision } from './booking_schemas.ts';
import { bookings } from './booking_tables.ts';

/** An hour before cancelling closes, so that the reminder can still be acted on. */
const REMINDER_LEAD_HOURS = 3;

const TITLES_BY_STATUS: Partial<Record<BookingStatus, AnnouncementTitles>> = {
  confirmed: { host: 'Your table is confirmed', guests: 'Your table is confirmed' },
  declined: { host: 'No table this time', guests: 'No table this time' },
  cancelled: { guests: 'Booking cancelled', staff: 'Booking cancelled' },
};

async function applyStatus(
  transaction: TransactionContext,
  record: BookingRecord,
  { status, reason }: StaffDecision,
): Promise<void> {
  const remindAt = subHours(record.booking.at, REMINDER_LEAD_HOURS);
  const needsReminder = status === 'confirmed' && remindAt > transaction.clock.getNow();
  await transaction.database
    .update(bookings)
    .set({
      status,
      declineReason: (status === 'declined' && reason) || null,
      remindAt: needsReminder ? remindAt : null,
    })
    .where(eq(bookings.id, record.booking.id));
  await announceBooking(transaction, record, TITLES_BY_STATUS[status]);
}

export function decideBooking(
  context: AppContext,
  staff: Actor,
  bookingId: string,
  decision: StaffDecision,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockBookingRecord(transaction, staff, bookingId);
    if (!toBooking(transaction, staff, record).nextStatuses.includes(decision.status)) {
      throw new ApiError(
        'invalid_transition',
        `The caller cannot change a booking from ${record.booking.status} to ${decision.status}`,
      );
    }
    await applyStatus(transaction, record, decision);
  });
}

export function cancelBooking(context: AppContext, host: Actor, bookingId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockBookingRecord(transaction, host, bookingId);
    const { userId, status, canCancel, cancellableUntil } = toBooking(transaction, host, record);
    if (userId !== host.id) throw new ApiError('forbidden', `Only the host can cancel booking ${bookingId}`);
    if (!ACTIVE_STATUSES.includes(status))
      throw new ApiError('invalid_transition', `A booking with status ${status} cannot be cancelled`);
    if (!canCancel)
      throw new ApiError('booking_cancellation_closed', `Cancellation closed at ${cancellableUntil.toISOString()}`);
    await applyStatus(transaction, record, { status: 'cancelled' });
  });
}

/** For a host whose account is being deleted, so the cancellation deadline does not apply. */
export async function cancelUpcomingBookings(transaction: TransactionContext, host: Actor): Promise<void> {
  const isUpcoming = and(inArray(bookings.status, ACTIVE_STATUSES), gt(bookings.at, transaction.clock.getNow()));
  const upcomingBookings = await transaction.database
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.userId, host.id), isUpcoming));
  for (const { id } of upcomingBookings) {
    await applyStatus(transaction, await lockBookingRecord(transaction, host, id), { status: 'cancelled' });
  }
}

function processDueBookings(
  context: AppContext,
  isDue: SQL | undefined,
  handleBooking: (transaction: TransactionContext, record: BookingRecord) => Promise<void>,
): Promise<void> {
  return processDueRows(
    context,
    ({ database }) =>
      database
        .select({ bookingId: bookings.id })
        .from(bookings)
        .where(isDue)
        .limit(1)
        .for('no key update', { skipLocked: true }),
    async (transaction, row) =>
      handleBooking(transaction, getOnlyRow(await listBookingRecords(transaction, 'id', row))),
  );
}

export function declineUnansweredBookings(context: AppContext): Promise<void> {
  const isDue = and(eq(bookings.status, 'requested'), lte(bookings.at, context.clock.getNow()));
  return processDueBookings(context, isDue, (transaction, record) =>
    applyStatus(transaction, record, { status: 'declined' }),
  );
}

export function sendBookingReminders(context: AppContext): Promise<void> {
  return processDueBookings(context, lte(bookings.remindAt, context.clock.getNow()), async (transaction, record) => {
    await transaction.database.update(bookings).set({ remindAt: null }).where(eq(bookings.id, record.booking.id));
    await announceBooking(transaction, record, { host: 'Your table is coming up', guests: 'Your table is coming up' });
  });
}
