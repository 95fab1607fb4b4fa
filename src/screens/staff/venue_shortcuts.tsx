import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { GradientTile, TileGrid } from '@/components/work/gradient_tile';
import { PauseRow } from '@/components/work/pause_row';
import { useGetVenueQuery, useListVenueBookingsQuery } from '@/generated/api';

export function VenueShortcuts({ venueId }: { venueId: string }): ReactElement {
  const venue = useGetVenueQuery({ id: venueId }).currentData;
  const requestCount = useListVenueBookingsQuery({ id: venueId }).currentData?.items.length;
  return (
    <Column gap="sm">
      <TileGrid>
        <GradientTile
          title="Menu"
          gradient="mint"
          illustration="pizza"
          onPress={() => router.push(`/manage/${venueId}/menu`)}
        />
        <GradientTile
          title="Tables"
          gradient="lilac"
          illustration="plate"
          badgeCount={requestCount}
          onPress={() => router.push(`/staff/bookings?venueId=${venueId}`)}
        />
        <GradientTile
          title="Venue"
          gradient="sky"
          illustration="convenienceStore"
          onPress={() => router.push(`/manage/${venueId}`)}
        />
      </TileGrid>
      {venue && (
        <SettingsGroup>
          <PauseRow venue={venue} />
        </SettingsGroup>
      )}
    </Column>
  );
}
