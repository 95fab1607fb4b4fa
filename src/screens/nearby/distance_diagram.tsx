import { getGreatCircleBearing, toRad } from 'geolib';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Tag } from '@/components/visuals/tag';
import { RADII, SPACING } from '@/constants/layout';
import type { NearbyUser } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import type { Position } from '@/lib/device/location';
import { formatDistance } from '@/lib/format/distance_format';
import { clusterItems, type Cluster } from '@/utils/clustering';
import { ClusterMarker, getClusterLabel, MARKER_SIZE, OwnPositionMarker } from './people_markers';

const RING_FRACTIONS = [0.5, 1];
/** Keeps people in the viewer's own cell clear of the centre. */
const INNER_RADIUS = 34;

export interface NearbyViewProps {
  position: Position;
  people: NearbyUser[];
  onSelect: (people: Cluster<NearbyUser>) => void;
}

function getSquareStyle(size: number): ViewStyle {
  return { width: size, height: size };
}

/** The map without tiles: avatars on rings by distance and bearing, with north at the top. */
export function DistanceDiagram({
  position,
  people,
  radiusMeters,
  onSelect,
}: NearbyViewProps & { radiusMeters: number }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState(0);
  const outerRadius = Math.max(INNER_RADIUS, (size - MARKER_SIZE) / 2);
  const toRadius = (fraction: number): number => INNER_RADIUS + (outerRadius - INNER_RADIUS) * fraction;

  function getOffset(person: NearbyUser): { x: number; y: number } {
    const bearing = toRad(getGreatCircleBearing(position, person));
    const radius = toRadius(person.distanceMeters / radiusMeters);
    return { x: radius * Math.sin(bearing), y: -radius * Math.cos(bearing) };
  }

  function isOverlapping(firstPerson: NearbyUser, secondPerson: NearbyUser): boolean {
    const [first, second] = [getOffset(firstPerson), getOffset(secondPerson)];
    return Math.hypot(first.x - second.x, first.y - second.y) < MARKER_SIZE;
  }

  return (
    <GradientView gradient="peach" style={styles.ground}>
      <View
        style={styles.diagram}
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        {RING_FRACTIONS.map((fraction) => (
          <View key={fraction} style={[styles.ring, getSquareStyle(2 * toRadius(fraction))]}>
            <View style={styles.ringFill} />
            <AppText variant="tab" color="onPrimaryContainer" allowFontScaling={false}>
              {formatDistance(radiusMeters * fraction)}
            </AppText>
          </View>
        ))}
        <Tag label="North" icon="arrow-up" tone="primary" style={styles.compass} />
        <OwnPositionMarker />
        {clusterItems(people, isOverlapping).map((cluster) => {
          const { x, y } = getOffset(cluster[0]);
          return (
            <View
              key={cluster[0].id}
              style={{ position: 'absolute', transform: [{ translateX: x }, { translateY: y }] }}
            >
              <Touchable label={getClusterLabel(cluster)} onPress={() => onSelect(cluster)}>
                <ClusterMarker people={cluster} />
              </Touchable>
            </View>
          );
        })}
      </View>
    </GradientView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ground: { flex: 1, padding: SPACING.sm, paddingBottom: SPACING.xl },
  diagram: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', alignItems: 'center', paddingTop: SPACING.xs },
  ringFill: { position: 'absolute', inset: 0, borderRadius: RADII.full, backgroundColor: colors.brand, opacity: 0.12 },
  compass: { position: 'absolute', top: 0, right: 0 },
}));
