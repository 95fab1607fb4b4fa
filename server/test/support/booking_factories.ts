import { getBody } from './api_client.ts';
import { createUser } from './user_factories.ts';
import { createVenue } from './venue_factories.ts';

export function createBookableVenue(server, fields = {}) {
  return createVenue(server, { acceptsBookings: true, tableDiscountPct: 15, seatCapacity: 10, ...fields });
}

/** Asks for a table for 4 at 16:00 on the test clock's day, unless `fields` says otherwise. */
export function requestBooking(user, venue, fields = {}) {
  return user.post('/bookings', { venueId: venue.id, at: '2027-03-01T16:00:00Z', partySize: 4, ...fields });
}

export async function createBooking(server, fields = {}) {
  const venue = await createBookableVenue(server);
  const host = await createUser(server);
  const booking = await getBody(requestBooking(host, venue, fields));
  return { venue, staff: venue.staff, host, booking, path: `/bookings/${booking.id}` };
}
