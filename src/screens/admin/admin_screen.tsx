import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { GradientTile, TileGrid } from '@/components/work/gradient_tile';
import { WorkBanner } from '@/components/work/work_banner';
import { useGetAdminOverviewQuery } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';

export function AdminScreen(): ReactElement {
  const formatMoney = useMoneyFormatter();
  const query = useGetAdminOverviewQuery();
  return (
    <Screen title="Admin">
      <QueryView query={query} skeleton={<ScreenSkeleton bannerHeight={140} />}>
        {({ today, publishedVenueCount }) => (
          <ScrollContent onRefresh={query.refetch}>
            <WorkBanner
              subtitle="Here's how Tuckin is doing."
              gradient="sky"
              illustration="worldMap"
              figures={[
                { label: 'Orders today', value: today.orderCount },
                { label: 'Sales today', value: formatMoney(today.sales) },
                { label: 'Live venues', value: publishedVenueCount },
              ]}
            />
            <TileGrid>
              <GradientTile
                title="Venues"
                description="Create, publish and staff"
                gradient="peach"
                illustration="convenienceStore"
                onPress={() => router.push('/admin/venues')}
              />
              <GradientTile
                title="Roles"
                description="Who may do what"
                gradient="mint"
                illustration="locked"
                onPress={() => router.push('/admin/roles')}
              />
              <GradientTile
                title="Promotions"
                description="Codes and their limits"
                gradient="lilac"
                illustration="partyPopper"
                onPress={() => router.push('/admin/promotions')}
              />
              <GradientTile
                title="Exports"
                description="Sales and courier cash"
                gradient="sky"
                illustration="receipt"
                onPress={() => router.push('/admin/exports')}
              />
            </TileGrid>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
