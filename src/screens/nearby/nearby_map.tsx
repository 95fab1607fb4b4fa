import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MapMarker } from '@/components/map/map_types';
import { MapView } from '@/components/map/map_view';
import type { NearbyUser } from '@/generated/api';
import { clusterItems } from '@/utils/clustering';
import { DistanceDiagram, type NearbyViewProps } from './distance_diagram';
import { ClusterMarker, getClusterLabel, OwnPositionMarker } from './people_markers';

const MIN_RADIUS_METERS = 1_000;

function isInSameCell(first: NearbyUser, second: NearbyUser): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Frames everyone in `people`, which is ordered by distance. */
export function NearbyMap(props: NearbyViewProps): ReactElement {
  const { position, people, onSelect } = props;
  const radiusMeters =
    Math.max(1, Math.ceil((people.at(-1)?.distanceMeters ?? 0) / MIN_RADIUS_METERS)) * MIN_RADIUS_METERS;
  const clusterMarkers = clusterItems(people, isInSameCell).map((cluster): MapMarker => {
    const [{ id, lat, lng }] = cluster;
    return {
      id,
      lat,
      lng,
      label: getClusterLabel(cluster),
      content: <ClusterMarker people={cluster} />,
      onPress: () => onSelect(cluster),
    };
  });
  return (
    <MapView
      center={position}
      radiusMeters={radiusMeters}
      markers={[{ ...position, id: 'own', label: 'You', content: <OwnPositionMarker /> }, ...clusterMarkers]}
      style={StyleSheet.absoluteFill}
      noTilesView={<DistanceDiagram {...props} radiusMeters={radiusMeters} />}
    />
  );
}
