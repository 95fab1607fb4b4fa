import { Linking } from 'react-native';
import type { Position } from './location';

/** Hands the route to Google Maps or the browser. `destination` is a position, or an address as text. */
export function openDirections(destination: Position | string): Promise<void> {
  const destinationText = typeof destination === 'string' ? destination : `${destination.lat},${destination.lng}`;
  return Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destinationText)}`);
}

export function openDialer(phoneNumber: string): Promise<void> {
  return Linking.openURL(`tel:${phoneNumber}`);
}
