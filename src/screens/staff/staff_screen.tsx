import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UnderlineTabs } from '@/components/controls/underline_tabs';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { useListStaffVenuesQuery } from '@/generated/api';
import { NewOrderAlert } from './new_order_alert';
import { VenueDashboard } from './venue_dashboard';

export function StaffScreen(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId?: string }>();
  return (
    <Screen title="Staff">
      <QueryView query={useListStaffVenuesQuery()} skeleton={<ScreenSkeleton bannerHeight={140} />}>
        {({ items: venues }) => {
          const venue = venues.find(({ id }) => id === venueId) ?? venues[0];
          if (!venue)
            return (
              <EmptyState
                illustration="convenienceStore"
                title="No venue yet"
                hint="Ask an admin to add you to your restaurant or shop."
              />
            );
          return (
            <>
              {venues.length > 1 && (
                <UnderlineTabs
                  label="Your venues"
                  choices={venues.map(({ id, name, newOrderIds }) => ({
                    value: id,
                    label: name,
                    badgeCount: newOrderIds.length,
                  }))}
                  value={venue.id}
                  onChange={(id) => router.setParams({ venueId: id })}
                />
              )}
              <NewOrderAlert venues={venues} />
              <VenueDashboard key={venue.id} venue={venue} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
