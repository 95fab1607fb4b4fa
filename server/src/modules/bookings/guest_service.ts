import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { ApiError } from '../../http/api_error.ts';
import { matchVisibleTo } from '../friends/friend_conditions.ts';
import { postMessage } from '../rooms/message_posting.ts';
import { findOrCreateRoom } from '../rooms/room_service.ts';
import { getUserRow } from '../users/user_queries.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { announceBooking } from './booking_announcements.ts';
import { getBookingRecord, lockBookingRecord, toBooking } from './booking_queries.ts';
import { isUpcoming } from './booking_rules.ts';
import type { BookingDetail, GuestReply } from './booking_schemas.ts';
import { bookingGuests, type BookingRow } from './booking_tables.ts';

/** The host takes one seat, and so does each guest who has not declined. */
async function countOpenSeats({ database }: AppContext, booking: BookingRow): Promise<number> {
  const guestCount = await database.$count(
    bookingGuests,
    and(eq(bookingGuests.bookingId, booking.id), ne(bookingGuests.reply, 'declined')),
  );
  return booking.partySize - 1 - guestCount;
}

/** Call it after changing the guests of a locked booking; the error rolls the change back. */
async function assertGuestsFit(context: AppContext, booking: BookingRow): Promise<void> {
  if (!isUpcoming(booking, context.clock.getNow()))
    throw new ApiError('invalid_transition', `Booking ${booking.id} is not upcoming`);
  if ((await countOpenSeats(context, booking)) < 0) {
    throw new ApiError('booking_guest_limit_reached', `The host and guests exceed partySize ${booking.partySize}`);
  }
}

async function listGuests(context: AppContext, viewerId: string, bookingId: string): Promise<BookingDetail['guests']> {
  const rows = await context.database
    .select({ ...userSummaryColumns, reply: bookingGuests.reply })
    .from(bookingGuests)
    .innerJoin(users, eq(users.id, bookingGuests.userId))
    .where(and(eq(bookingGuests.bookingId, bookingId), matchVisibleTo(viewerId)))
    .orderBy(users.name);
  return rows.map((row) => ({ ...toUserSummary(context, viewerId, row), reply: row.reply }));
}

/** Staff see the booking, but not who is invited. */
export async function getBookingDetail(context: AppContext, actor: Actor, bookingId: string): Promise<BookingDetail> {
  const record = await getBookingRecord(context, actor, bookingId);
  const booking = toBooking(context, actor, record);
  const isHost = booking.userId === actor.id;
  return {
    ...booking,
    guests: isHost || record.isViewerGuest ? await listGuests(context, actor.id, bookingId) : [],
    openSeatCount: isHost && booking.isUpcoming ? await countOpenSeats(context, record.booking) : 0,
  };
}

/** Adds friends to the booking, and posts its card in their chat with the host. */
export function inviteGuests(context: AppContext, host: Actor, bookingId: string, friendIds: string[]): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockBookingRecord(transaction, host, bookingId);
    if (record.booking.userId !== host.id)
      throw new ApiError('forbidden', `Only the host can invite to booking ${bookingId}`);
    const memberIds = friendIds.filter((friendId) => friendId !== host.id);
    const roomId = await findOrCreateRoom(transaction, host.id, { memberIds });

    const { rowCount } = await transaction.database
      .insert(bookingGuests)
      .values(memberIds.map((userId) => ({ bookingId, userId })))
      .onConflictDoNothing();
    if (rowCount === 0) return;
    await assertGuestsFit(transaction, record.booking);
    await postMessage(transaction, { roomId, senderId: host.id, card: { type: 'booking', id: bookingId } });
    await announceBooking(transaction, record);
  });
}

export function replyToInvitation(
  context: AppContext,
  guest: Actor,
  bookingId: string,
  reply: GuestReply,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockBookingRecord(transaction, guest, bookingId);
    if (!record.isViewerGuest)
      throw new ApiError('forbidden', `User ${guest.id} is not a guest of booking ${bookingId}`);

    const { rowCount } = await transaction.database
      .update(bookingGuests)
      .set({ reply })
      .where(
        and(eq(bookingGuests.bookingId, bookingId), eq(bookingGuests.userId, guest.id), ne(bookingGuests.reply, reply)),
      );
    if (rowCount === 0) return;
    await assertGuestsFit(transaction, record.booking);
    const { name } = await getUserRow(transaction, guest.id);
    await announceBooking(transaction, record, {
      host: reply === 'going' ? `${name} is coming` : `${name} can't make it`,
    });
  });
}
