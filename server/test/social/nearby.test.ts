import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { getDistance } from 'geolib';
import { describe, expect, it } from 'vitest';
import { toCellCenter } from '../../src/modules/nearby/map_cells.ts';
import { mapPositions } from '../../src/modules/nearby/nearby_tables.ts';
import { getBody } from '../support/api_client.ts';
import { listIds, showOnMap } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { createIsolatedPosition, movePosition } from '../support/venue_factories.ts';

const server = await startTestServer();

async function createVisibleUser(position = createIsolatedPosition()) {
  const user = await createUser(server);
  await showOnMap(user, position);
  return { ...user, position };
}

async function listNearbyIds(position) {
  return listIds(await createUser(server), '/users/nearby', position);
}

function listStoredPositions(user) {
  return server.database
    .select({ lat: mapPositions.lat, lng: mapPositions.lng })
    .from(mapPositions)
    .where(eq(mapPositions.userId, user.id));
}

describe('a cell', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  it('has its centre within 500 m of each of its points, anywhere on Earth', () => {
    fc.assert(
      fc.property(
        positions,
        (position) => void expect(getDistance(position, toCellCenter(position))).toBeLessThan(500),
      ),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it.each([0, 45, 70])('is about 500 m wide at latitude %i', (lat) => {
    const center = toCellCenter({ lat, lng: 10 });
    expect(getDistance(center, toCellCenter(movePosition(center, 300, 90)))).toBeCloseTo(500, -1);
  });

  it('is all that is stored', async () => {
    const user = await createVisibleUser({ lat: 0.0001, lng: 0.0044 });
    expect(await listStoredPositions(user)).toEqual([{ lat: 0.00225, lng: 0.00225 }]);
  });

  it('is all that queries from many points reveal', async () => {
    const center = toCellCenter(createIsolatedPosition());
    const user = await createVisibleUser(movePosition(center, 330, 45));
    const viewer = await createUser(server);
    const origins = [100, 900, 4_700, 4_950, 5_050, 5_300].flatMap((distance) =>
      [0, 45, 135, 180, 225, 315].map((bearing) => movePosition(center, distance, bearing)),
    );
    const queryAllOrigins = () => Promise.all(origins.map((origin) => getBody(viewer.get('/users/nearby', origin))));

    const answersForOneCorner = await queryAllOrigins();
    await getBody(user.put('/me/location', movePosition(center, 330, 225)));
    expect(new Set(answersForOneCorner.map(({ items }) => items.length))).toEqual(new Set([0, 1]));
    expect(await queryAllOrigins()).toEqual(answersForOneCorner);
  });
});

describe('visibility', () => {
  it('is off by default, and no position is stored', async () => {
    const user = await createUser(server);
    await getBody(user.put('/me/location', createIsolatedPosition()));
    expect(await listStoredPositions(user)).toEqual([]);
  });

  it('erases the position when it is turned off', async () => {
    const user = await createVisibleUser();
    await getBody(user.patch('/me', { mapVisible: false }));
    await getBody(user.patch('/me', { mapVisible: true }));
    expect(await listNearbyIds(user.position)).toEqual([]);
  });

  it('ends an hour after the last location update, whatever else the user does', async () => {
    const user = await createVisibleUser();
    server.clock.advanceSeconds(3599);
    await getBody(user.patch('/me', { mapVisible: true }));
    expect(await listNearbyIds(user.position)).toEqual([user.id]);

    server.clock.advanceSeconds(1);
    expect(await listNearbyIds(user.position)).toEqual([]);
  });

  it('lasts another hour after a location update', async () => {
    const user = await createVisibleUser();
    server.clock.advanceSeconds(3000);
    await getBody(user.put('/me/location', user.position));
    server.clock.advanceSeconds(3000);
    expect(await listNearbyIds(user.position)).toEqual([user.id]);
  });

  it('leaves no stored position once it has ended', async () => {
    const user = await createVisibleUser();
    await server.advanceMinutes(60);
    expect(await listStoredPositions(user)).toEqual([]);
  });
});

describe('the nearby list', () => {
  it('has the other users within 5 km, nearest first', async () => {
    const viewer = await createVisibleUser();
    await createVisibleUser(movePosition(viewer.position, 6_000));
    const farUser = await createVisibleUser(movePosition(viewer.position, 4_000));
    const nearUser = await createVisibleUser(movePosition(viewer.position, 1_000));
    expect(await listIds(viewer, '/users/nearby', viewer.position)).toEqual([nearUser.id, farUser.id]);
  });

  it('pages through users who share a cell', async () => {
    const first = await createVisibleUser();
    const second = await createVisibleUser(first.position);
    const viewer = await createUser(server);
    const { nextCursor } = await getBody(viewer.get('/users/nearby', { ...first.position, limit: 1 }));
    expect(await listIds(viewer, '/users/nearby', { ...first.position, cursor: nextCursor })).toEqual([second.id]);
  });

  it('reaches across the antimeridian', async () => {
    const user = await createVisibleUser({ lat: -16.8, lng: 179.995 });
    expect(await listNearbyIds({ lat: -16.8, lng: -179.995 })).toEqual([user.id]);
  });
});
