import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/scroll_content';
import { PushPrompt } from '@/components/notifications/push_prompt';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { WorkBanner } from '@/components/work/work_banner';
import { useListVenueOrdersQuery, type StaffVenue } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { OrderBoard } from './order_board';
import { VenueShortcuts } from './venue_shortcuts';

export function VenueDashboard({ venue }: { venue: StaffVenue }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const orderQuery = useListVenueOrdersQuery({ id: venue.id });
  return (
    <ScrollContent isFullWidth onRefresh={orderQuery.refetch}>
      <WorkBanner
        subtitle={venue.name}
        gradient="peach"
        illustration="cooking"
        figures={[
          { label: 'Orders today', value: venue.today.orderCount },
          { label: 'Sales today', value: formatMoney(venue.today.sales) },
        ]}
      />
      <VenueShortcuts venueId={venue.id} />
      <PushPrompt benefit="Hear about new orders when Tuckin is closed." isPersistent />
      <QueryView query={orderQuery} skeleton={<RowsSkeleton />}>
        {({ items }) => <OrderBoard orders={items} />}
      </QueryView>
    </ScrollContent>
  );
}
