import { computeDestinationPoint } from 'geolib';
import type { Position } from '@/lib/device/location';

interface MapBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

export function getMapBounds(center: Position, radiusMeters: number): MapBounds {
  return {
    north: computeDestinationPoint(center, radiusMeters, 0).latitude,
    east: computeDestinationPoint(center, radiusMeters, 90).longitude,
    south: computeDestinationPoint(center, radiusMeters, 180).latitude,
    west: computeDestinationPoint(center, radiusMeters, 270).longitude,
  };
}
