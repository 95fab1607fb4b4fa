import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createBookableVenue, createBooking, requestBooking } from '../support/booking_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();
const user = await createUser(server);

describe('a request', () => {
  it.each([
    [{ partySize: 0 }, 'validation_failed'],
    [{ partySize: 21 }, 'validation_failed'],
    [{ at: '2027-03-01T11:30:00Z' }, 'booking_time_unavailable'],
    [{ at: '2027-03-31T12:30:00Z' }, 'booking_time_unavailable'],
    [{ expectedDiscountPct: 20 }, 'booking_discount_changed'],
  ])('with %j is refused with %s', async (fields, expectedCode) => {
    expect((await requestBooking(user, await createBookableVenue(server), fields)).body.code).toBe(expectedCode);
  });

  it.each([
    [{ openingHours: [{ day: 1, open: '10:00', close: '16:00' }] }, 'booking_time_unavailable'],
    [{ acceptsBookings: false }, 'bookings_not_accepted'],
  ])('at a venue with %j is refused with %s', async (venueFields, expectedCode) => {
    expect((await requestBooking(user, await createBookableVenue(server, venueFields))).body.code).toBe(expectedCode);
  });

  it('keeps its discount when the venue changes it', async () => {
    const { venue, staff, path } = await createBooking(server);
    await getBody(staff.patch(`/venues/${venue.id}`, { tableDiscountPct: 5 }));
    expect((await getBody(staff.get(path))).discountPct).toBe(15);
  });

  it('makes one booking when it is repeated with its key', async () => {
    const venue = await createBookableVenue(server);
    const [first, second] = await Promise.all(
      [1, 2].map(() => getBody(requestBooking(user, venue).set('Idempotency-Key', 'key-1'))),
    );
    expect(second.id).toBe(first.id);
  });

  it('is declined at its start time when nobody answered', async () => {
    const { host, path } = await createBooking(server);
    await server.advanceMinutes(240);
    expect((await getBody(host.get(path))).status).toBe('declined');
  });
});

describe('with 8 of 10 seats booked at 16:00', () => {
  it.each([
    ['14:30', 201],
    ['15:00', 409],
    ['16:30', 409],
    ['17:30', 201],
  ])('a party of 4 at %s gets %i', async (time, expectedStatus) => {
    const { venue } = await createBooking(server, { partySize: 8 });
    expect((await requestBooking(user, venue, { at: `2027-03-01T${time}:00Z` })).status).toBe(expectedStatus);
  });

  it('the slots from 15:00 to 17:00 are full for a party of 4', async () => {
    const { venue } = await createBooking(server, { partySize: 8 });
    const { items } = await getBody(
      user.get(`/venues/${venue.id}/booking-slots`, { date: '2027-03-01', partySize: 4 }),
    );
    expect(items.filter(({ isAvailable }) => !isAvailable).map(({ at }) => at.slice(11, 16))).toEqual([
      '15:00',
      '15:30',
      '16:00',
      '16:30',
      '17:00',
    ]);
  });

  it('one of five concurrent couples gets the last seats', async () => {
    const { venue } = await createBooking(server, { partySize: 8 });
    const responses = await Promise.all(Array.from({ length: 5 }, () => requestBooking(user, venue, { partySize: 2 })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  it('a cancellation frees the seats', async () => {
    const { venue, host, path } = await createBooking(server, { partySize: 8 });
    await getBody(host.post(`${path}/cancel`));
    expect((await requestBooking(user, venue)).status).toBe(201);
  });
});

it('seats a party between two others that never overlap each other', async () => {
  const { venue } = await createBooking(server, { partySize: 6, at: '2027-03-01T15:00:00Z' });
  await getBody(requestBooking(user, venue, { partySize: 6, at: '2027-03-01T17:00:00Z' }));
  expect((await requestBooking(user, venue)).status).toBe(201);
});

it.each([
  ['2027-03-01T14:00:00Z', 200],
  ['2027-03-01T14:00:01Z', 409],
])('answers the cancellation of a 16:00 booking at %s with %i', async (now, expectedStatus) => {
  const { host, path } = await createBooking(server);
  server.clock.setNow(now);
  expect((await host.post(`${path}/cancel`)).status).toBe(expectedStatus);
});

describe('staff', () => {
  it('complete a confirmed booking', async () => {
    const { staff, path } = await createBooking(server);
    await getBody(staff.post(`${path}/status`, { status: 'confirmed' }));
    expect((await getBody(staff.post(`${path}/status`, { status: 'completed' }))).status).toBe('completed');
  });

  it('cannot confirm a cancelled booking', async () => {
    const { staff, host, path } = await createBooking(server);
    await getBody(host.post(`${path}/cancel`));
    expect((await staff.post(`${path}/status`, { status: 'confirmed' })).body.code).toBe('invalid_transition');
  });

  it('of another venue cannot see a booking', async () => {
    const { path } = await createBooking(server);
    const { staff } = await createBookableVenue(server);
    expect((await staff.get(path)).status).toBe(404);
  });

  it("find a booking on its day in the venue's time zone", async () => {
    const venue = await createBookableVenue(server, { timeZone: 'Asia/Tokyo' });
    const { id } = await getBody(requestBooking(user, venue));
    expect(
      (await getBody(venue.staff.get(`/venues/${venue.id}/bookings`, { date: '2027-03-02' }))).items,
    ).toMatchObject([{ id }]);
  });
});

it('reminds the host of a confirmed booking once', async () => {
  const { staff, host, path } = await createBooking(server);
  await getBody(staff.post(`${path}/status`, { status: 'confirmed' }));
  await server.advanceMinutes(60);
  await server.advanceMinutes(10);
  const { items } = await getBody(host.get('/notifications'));
  expect(items.map(({ title }) => title)).toEqual(['Your table is coming up', 'Your table is confirmed']);
});

it('lists upcoming bookings first, soonest at the top', async () => {
  const { venue, host, booking: cancelled, path } = await createBooking(server);
  await getBody(host.post(`${path}/cancel`));
  const later = await getBody(requestBooking(host, venue, { at: '2027-03-05T19:00:00Z' }));
  const sooner = await getBody(requestBooking(host, venue, { at: '2027-03-02T19:00:00Z' }));
  expect((await getBody(host.get('/bookings'))).items.map(({ id }) => id)).toEqual([sooner.id, later.id, cancelled.id]);
});
