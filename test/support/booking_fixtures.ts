import { createScenario } from './api_fixtures';

/** Creates a scenario whose customer has asked for a table for 4 in two days. */
export async function createBooking(serverUrl) {
  const scenario = await createScenario(serverUrl, { venue: { acceptsBookings: true, tableDiscountPct: 15 } });
  const { api } = scenario.customer;
  const at = new Date(Date.parse((await api.get('/config')).now) + 48 * 3_600_000).toISOString();
  return { ...scenario, booking: await api.post('/bookings', { venueId: scenario.venue.id, at, partySize: 4 }) };
}
