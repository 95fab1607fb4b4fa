import { computeDestinationPoint } from 'geolib';
import { getBody } from './api_client.ts';
import { createUser } from './user_factories.ts';

export const ALWAYS_OPEN = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' }));

let positionCount = 0;

/** A position over 30 km from every other one, so that tests which share a database are never near each other. */
export function createIsolatedPosition() {
  positionCount += 1;
  return { lat: 51.5, lng: -170 + positionCount * 0.5 };
}

export function movePosition(position, distanceMeters, bearingDegrees = 0) {
  const { latitude, longitude } = computeDestinationPoint(position, distanceMeters, bearingDegrees, 6_378_137);
  return { lat: latitude, lng: longitude };
}

/** Creates a venue that is always open, with `staff` as its one staff member. */
export async function createVenue(server, fields = {}) {
  const admin = await createUser(server, { roles: ['admin'] });
  const staff = await createUser(server, { roles: ['staff'] });
  const venue = await getBody(
    admin.post('/venues', {
      name: 'Test Kitchen',
      type: 'restaurant',
      cuisines: ['Italian'],
      ...createIsolatedPosition(),
      addressLine: '1 Market Street',
      areaName: 'Old Town',
      timeZone: 'UTC',
      openingHours: ALWAYS_OPEN,
      deliveryRadiusKm: 5,
      deliveryFee: 0,
      minOrder: 0,
      staffIds: [staff.id],
      ...fields,
    }),
  );
  return { ...venue, staff };
}

export function createMenuItem(venue, fields = {}) {
  return getBody(
    venue.staff.post(`/venues/${venue.id}/menu-items`, {
      category: 'Mains',
      name: 'Margherita',
      price: 1000,
      ...fields,
    }),
  );
}
