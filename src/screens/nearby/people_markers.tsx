import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/visuals/avatar';
import { CountBadge } from '@/components/visuals/count_badge';
import { MIN_TOUCH_SIZE, RADII, SUBTLE_SHADOW } from '@/constants/layout';
import type { NearbyUser } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import type { Cluster } from '@/utils/clustering';

export const MARKER_SIZE = MIN_TOUCH_SIZE;
const BORDER_WIDTH = 2;

export function getClusterLabel([firstPerson, ...otherPeople]: Cluster<NearbyUser>): string {
  return `${firstPerson.name}${otherPeople.length > 0 ? ` and ${otherPeople.length} more` : ''} on the map`;
}

/** One marker for everyone who would otherwise overlap. A friend has an orange border. */
export function ClusterMarker({ people }: { people: Cluster<NearbyUser> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles.cluster, people[0].relationship === 'friend' && styles.friend]}>
      <Avatar person={people[0]} size={MARKER_SIZE - 2 * BORDER_WIDTH} />
      {people.length > 1 && <CountBadge count={people.length} style={styles.badge} />}
    </View>
  );
}

export function OwnPositionMarker(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  cluster: { backgroundColor: colors.thumb, boxShadow: SUBTLE_SHADOW },
  friend: { backgroundColor: colors.brand },
  // Android clips a map marker to its bounds, so the badge stays inside them.
  badge: { position: 'absolute', top: 0, right: 0 },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.onMedia,
    backgroundColor: colors.brand,
    boxShadow: SUBTLE_SHADOW,
  },
}));
