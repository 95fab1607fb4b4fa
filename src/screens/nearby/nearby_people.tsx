import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { Sheet } from '@/components/overlays/sheet';
import { PersonRow } from '@/components/people/person_row';
import { ProfileLinkRow } from '@/components/people/profile_link_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { RADII, SPACING } from '@/constants/layout';
import type { NearbyUser } from '@/generated/api';
import { useLayout } from '@/hooks/use_layout';
import { createThemedStyles } from '@/hooks/use_theme';
import type { Position } from '@/lib/device/location';
import { formatDistance } from '@/lib/format/distance_format';
import { useNearbyUserPagesInfiniteQuery } from '@/repositories/nearby_repository';
import { flattenPages } from '@/repositories/paging';
import { joinFacts } from '@/utils/text';
import { NearbyMap } from './nearby_map';

const PANEL_WIDTH = 400;

function describeDistance({ distanceMeters, relationship }: NearbyUser): string {
  return joinFacts(
    relationship === 'friend' && 'Friend',
    distanceMeters === 0 ? 'In your area' : `About ${formatDistance(distanceMeters)} away`,
  );
}

/** The map, with the same people listed below it on a phone and beside it on a desktop. */
export function NearbyPeople({ position, listHeader }: { position: Position; listHeader: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isDesktop, tabBarInset } = useLayout();
  const query = useNearbyUserPagesInfiniteQuery(position);
  const [selectedCluster, setSelectedCluster] = useState<NearbyUser[] | null>(null);

  function openProfile({ id }: NearbyUser): void {
    setSelectedCluster(null);
    router.push(`/users/${id}`);
  }

  return (
    <Column isFlexible style={isDesktop && styles.sideBySide}>
      <View style={styles.map}>
        <NearbyMap
          position={position}
          people={flattenPages(query.data?.pages ?? [])}
          onSelect={(cluster) => (cluster.length > 1 ? setSelectedCluster(cluster) : openProfile(cluster[0]))}
        />
      </View>
      <View style={isDesktop ? styles.sidePanel : styles.bottomPanel}>
        <PagedList
          // A new position keeps the last list on screen while it loads.
          query={{ ...query, currentData: query.data }}
          header={listHeader}
          renderItem={(person) => <ProfileLinkRow person={person} subtitle={describeDistance(person)} />}
          skeleton={<RowsSkeleton leading="avatar" />}
          emptyState={
            <EmptyState
              illustration="worldMap"
              title="Nobody nearby right now"
              hint="People within 5 km appear here when they choose to."
            />
          }
          bottomInset={tabBarInset}
        />
      </View>
      {selectedCluster && (
        <Sheet title={`${selectedCluster.length} people here`} onClose={() => setSelectedCluster(null)}>
          <Column gap="sm">
            {selectedCluster.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                subtitle={describeDistance(person)}
                onPress={() => openProfile(person)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sideBySide: { flexDirection: 'row' },
  map: { flex: 4, overflow: 'hidden' },
  sidePanel: { width: PANEL_WIDTH },
  bottomPanel: {
    flex: 5,
    marginTop: -RADII.banner,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
    backgroundColor: colors.background,
  },
}));
