import type { Position } from './location';

let positionHandler: ((position: Position) => Promise<void>) | undefined;
let watchId: number | undefined;

export function setCourierPositionHandler(handlePosition: (position: Position) => Promise<void>): void {
  positionHandler = handlePosition;
}

/** A browser reports positions only while the page is open. */
export async function startCourierTracking(): Promise<void> {
  watchId ??= navigator.geolocation.watchPosition(
    ({ coords }) => positionHandler?.({ lat: coords.latitude, lng: coords.longitude }),
    null,
    { enableHighAccuracy: true },
  );
}

export async function stopCourierTracking(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}
