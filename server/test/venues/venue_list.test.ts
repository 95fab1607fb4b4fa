import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createScenario, requestQuote } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { createIsolatedPosition, createMenuItem, createVenue, movePosition } from '../support/venue_factories.ts';

const server = await startTestServer();
const viewer = await createUser(server);

async function listVenues({ lat, lng }, query = {}) {
  return (await getBody(viewer.get('/venues', { lat, lng, ...query }))).items;
}

async function listVenueNames(position, query) {
  return (await listVenues(position, query)).map(({ name }) => name);
}

describe('nearby venues', () => {
  it('are ordered by true distance in any direction', async () => {
    const home = createIsolatedPosition();
    await createVenue(server, { name: 'North', ...movePosition(home, 1_100, 0) });
    await createVenue(server, { name: 'East', ...movePosition(home, 1_000, 90) });
    expect(await listVenues(home)).toMatchObject([
      { name: 'East', distanceMeters: 1_000 },
      { name: 'North', distanceMeters: 1_100 },
    ]);
  });

  it('put those that deliver before nearer pickup-only ones', async () => {
    const home = createIsolatedPosition();
    await createVenue(server, { name: 'Near', deliveryRadiusKm: 1, ...movePosition(home, 2_000) });
    await createVenue(server, { name: 'Far', ...movePosition(home, 4_000) });
    expect(await listVenues(home)).toMatchObject([
      { name: 'Far', isPickupOnly: false },
      { name: 'Near', isPickupOnly: true },
    ]);
  });

  it('end at 10 km', async () => {
    const venue = await createVenue(server);
    expect(await listVenues(movePosition(venue, 10_050, 45))).toEqual([]);
  });

  it.each([
    ['closed', { openingHours: [] }],
    ['unpublished', { isPublished: false }],
  ])('leave out a %s venue', async (_description, fields) => {
    expect(await listVenues(await createVenue(server, fields))).toEqual([]);
  });

  it.each([
    [{ type: 'grocery' }, ['Shop']],
    [{ cuisine: 'thai' }, ['Wok']],
    [{ sort: 'deliveryFee' }, ['Wok', 'Shop']],
    [{ sort: 'newest' }, ['Wok', 'Shop']],
  ])('follow the query %j', async (query, expectedNames) => {
    const home = createIsolatedPosition();
    await createVenue(server, { name: 'Shop', type: 'grocery', deliveryFee: 300, ...home });
    await createVenue(server, { name: 'Wok', cuisines: ['Thai'], ...movePosition(home, 500) });
    expect(await listVenueNames(home, query)).toEqual(expectedNames);
  });

  it('can be limited to favourites', async () => {
    const favorite = await createVenue(server, { name: 'Loved' });
    await createVenue(server, movePosition(favorite, 100));
    await getBody(viewer.put(`/venues/${favorite.id}/favorite`));
    expect(await listVenues(favorite, { isFavoriteOnly: true })).toMatchObject([{ name: 'Loved', isFavorite: true }]);
  });

  it.each([1, 2, 3, 4])('appear once each across pages of %i', async (limit) => {
    const home = createIsolatedPosition();
    for (const kilometers of [1, 2, 3, 6, 7]) {
      await createVenue(server, { name: `${kilometers} km`, ...movePosition(home, kilometers * 1000) });
    }
    const names = [];
    let cursor;
    do {
      const page = await getBody(viewer.get('/venues', { ...home, limit, cursor }));
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names).toEqual(['1 km', '2 km', '3 km', '6 km', '7 km']);
  });

  it('name an empty lat as invalid', async () => {
    expect((await viewer.get('/venues?lat=&lng=0')).body.errors).toMatchObject([{ field: 'lat' }]);
  });
});

describe('search', () => {
  it.each(['creperie', 'CRÊPERIE', 'leas', 'Léa’s  crep', 'french', 'galette'])(
    'finds a venue by %s',
    async (query) => {
      const venue = await createVenue(server, { name: "Léa's Crêperie", cuisines: ['French'] });
      await createMenuItem(venue, { name: 'Galette complète' });
      expect(await listVenueNames(venue, { query })).toEqual(["Léa's Crêperie"]);
    },
  );

  it.each(['%', '_', '\\'])('reads %s as text', async (query) => {
    expect(await listVenues(await createVenue(server), { query })).toEqual([]);
  });

  it('finds a closed venue', async () => {
    const venue = await createVenue(server, { openingHours: [] });
    expect(await listVenues(venue, { query: 'kitchen' })).toMatchObject([{ isOpen: false }]);
  });

  it('finds a dish with its venue', async () => {
    const venue = await createVenue(server);
    await createMenuItem(venue, { name: 'Crème brûlée' });
    const page = await getBody(viewer.get('/dishes', { lat: venue.lat, lng: venue.lng, query: 'creme brulee' }));
    expect(page.items).toMatchObject([{ name: 'Crème brûlée', venueName: 'Test Kitchen' }]);
  });

  it('ends the dishes at 10 km', async () => {
    const home = createIsolatedPosition();
    await createMenuItem(await createVenue(server, movePosition(home, 9_900)), { name: 'Near laksa' });
    await createMenuItem(await createVenue(server, movePosition(home, 10_100)), { name: 'Distant laksa' });
    const page = await getBody(viewer.get('/dishes', { ...home, query: 'laksa', limit: 1 }));
    expect(page).toMatchObject({ items: [{ name: 'Near laksa' }], nextCursor: null });
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isOpenOnly %s finds %i dishes of a closed venue', async (isOpenOnly, dishCount) => {
    const home = createIsolatedPosition();
    await createMenuItem(await createVenue(server, { ...home, openingHours: [] }), { name: 'Bibimbap' });
    const page = await getBody(viewer.get('/dishes', { ...home, query: 'bibimbap', isOpenOnly }));
    expect(page.items).toHaveLength(dishCount);
  });
});

it('counts the cuisines of nearby venues', async () => {
  const home = createIsolatedPosition();
  await createVenue(server, { cuisines: ['Thai', 'Noodles'], ...home });
  await createVenue(server, { cuisines: ['Thai'], ...home });
  const page = await getBody(viewer.get('/cuisines', { ...home, type: 'restaurant' }));
  expect(page.items).toEqual([
    { name: 'Thai', venueCount: 2 },
    { name: 'Noodles', venueCount: 1 },
  ]);
});

it('puts an area at the mean position of its venues', async () => {
  await createVenue(server, { areaName: 'Docks', lat: 10, lng: 20 });
  await createVenue(server, { areaName: 'Docks', lat: 11, lng: 21 });
  expect((await getBody(viewer.get('/areas'))).items).toContainEqual({
    name: 'Docks',
    lat: 10.5,
    lng: 20.5,
    venueCount: 2,
  });
});

it('agrees on "open" in the list, on the venue page and at checkout', async () => {
  const scenario = await createScenario(server);
  const { venue, staff } = scenario;
  const time = fc.constantFrom('00:00', '02:30', '09:15', '13:00', '18:00', '23:45');
  const schedules = fc.record({
    openingHours: fc.array(fc.record({ day: fc.integer({ min: 0, max: 6 }), open: time, close: time }), {
      maxLength: 10,
    }),
    timeZone: fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'),
  });
  const quarterHours = fc.integer({ min: 0, max: 7 * 96 });

  await fc.assert(
    fc.asyncProperty(schedules, quarterHours, async (schedule, quarterHour) => {
      await getBody(staff.patch(`/venues/${venue.id}`, schedule));
      server.clock.setNow('2027-03-10T00:00:00Z');
      server.clock.advanceSeconds(quarterHour * 900);
      const { isOpen } = await getBody(viewer.get(`/venues/${venue.id}`));
      expect(await listVenues(venue)).toHaveLength(isOpen ? 1 : 0);
      expect((await requestQuote(scenario)).ok).toBe(isOpen);
    }),
    { seed: 1, numRuns: 80 },
  );
});
