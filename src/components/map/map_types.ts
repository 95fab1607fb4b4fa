import type { ReactElement } from 'react';
import type { Position } from '@/lib/device/location';

export interface MapMarker extends Position {
  id: string;
  label: string;
  content: ReactElement;
  onPress?: () => void;
}

export interface MapContent {
  /** The map frames this circle, and again whenever it changes. */
  center: Position;
  radiusMeters: number;
  markers: MapMarker[];
  onPressPosition?: (position: Position) => void;
}

export interface GoogleMapProps extends MapContent {
  apiKey: string;
  onTilesLoaded: () => void;
  onFailure: () => void;
}
