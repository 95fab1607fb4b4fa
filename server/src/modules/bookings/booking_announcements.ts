import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import { defineServerEvent, publishEvent } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import type { BookingRecord } from './booking_queries.ts';
import { bookingGuests } from './booking_tables.ts';

export const bookingChangedEvent = defineServerEvent('booking.changed', z.object({ bookingId: z.string() }));

/** The titles of the notifications to send. An audience without a title only has its screens refreshed. */
export interface AnnouncementTitles {
  host?: string;
  guests?: string;
  staff?: string;
}

export async function announceBooking(
  context: AppContext,
  { booking, venue }: Pick<BookingRecord, 'booking' | 'venue'>,
  titles: AnnouncementTitles = {},
): Promise<void> {
  const guests = await context.database.select().from(bookingGuests).where(eq(bookingGuests.bookingId, booking.id));
  const guestIds = guests.map(({ userId }) => userId);
  await publishEvent(context, bookingChangedEvent, [booking.userId, ...guestIds, ...venue.staffIds], {
    bookingId: booking.id,
  });

  const body = `${venue.name}, ${format(booking.at, "EEE d MMM 'at' HH:mm", { in: tz(venue.timeZone) })}, table for ${booking.partySize}`;
  const path = `/bookings/${booking.id}`;
  const audiences = [
    { title: titles.host, userIds: [booking.userId], path },
    {
      title: titles.guests,
      userIds: guests.filter(({ reply }) => reply !== 'declined').map(({ userId }) => userId),
      path,
    },
    { title: titles.staff, userIds: venue.staffIds, path: `/staff/bookings?venueId=${venue.id}` },
  ];
  for (const audience of audiences) {
    if (audience.title)
      await notifyUsers(context, audience.userIds, {
        kind: 'booking',
        title: audience.title,
        body,
        path: audience.path,
      });
  }
}
