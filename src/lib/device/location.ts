import * as Location from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

export type PositionResult = { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission if needed, then reads the position once. */
export async function requestCurrentPosition(): Promise<PositionResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const location = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { status: 'found', position: toPosition(location) };
  } catch {
    // Location services are switched off, or the device has no fix.
    return { status: 'unavailable' };
  }
}
