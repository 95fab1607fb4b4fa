export const DEFAULT_PREPARATION_MINUTES = 20;

/** Streets are about this much longer than the straight line. */
const DETOUR_FACTOR = 1.3;
const COURIER_METERS_PER_MINUTE = 18_000 / 60;

export function estimateTravelMinutes(straightLineMeters: number): number {
  return Math.ceil((straightLineMeters * DETOUR_FACTOR) / COURIER_METERS_PER_MINUTE);
}

/** Compares whole metres, as the venue list does in SQL. */
export function isWithinDeliveryRadius(venue: { deliveryRadiusKm: number }, distanceMeters: number): boolean {
  return distanceMeters <= Math.round(venue.deliveryRadiusKm * 1000);
}
