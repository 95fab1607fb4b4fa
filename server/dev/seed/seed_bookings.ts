import { addHours, startOfHour } from 'date-fns';
import type { AppContext } from '../../src/context/app_context.ts';
import type { Actor } from '../../src/context/caller.ts';
import { createId } from '../../src/db/columns.ts';
import { decideBooking } from '../../src/modules/bookings/booking_status_service.ts';
import { requestBooking } from '../../src/modules/bookings/seat_service.ts';
import type { SeededAccounts } from './seed_accounts.ts';
import type { SeededVenue } from './seed_venues.ts';

const DINNER_HOUR_UTC = 19;

/** A confirmed table for the customer, and a request that waits for the staff account. */
export async function seedBookings(
  context: AppContext,
  accounts: SeededAccounts,
  venues: SeededVenue[],
): Promise<void> {
  const venue = venues.find(({ staff, acceptsBookings }) => staff === accounts.staff && acceptsBookings);
  if (!venue) throw new Error('The staff account runs no venue with acceptsBookings');
  const venueId = venue.id;

  function requestDinner(host: Actor, daysAhead: number, partySize: number, note: string): Promise<string> {
    const now = context.clock.getNow();
    const at = addHours(startOfHour(now), daysAhead * 24 + DINNER_HOUR_UTC - now.getUTCHours());
    return requestBooking(
      context,
      host,
      { userId: host.id, key: createId(), requestHash: '' },
      { venueId, at, partySize, note },
    );
  }

  await decideBooking(
    context,
    accounts.staff,
    await requestDinner(accounts.customer, 3, 4, 'By the window if you can'),
    { status: 'confirmed' },
  );
  await requestDinner(accounts.noor, 1, 6, "It's a birthday");
}
