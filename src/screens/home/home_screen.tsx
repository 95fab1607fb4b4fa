import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AddressGate } from '@/components/addresses/address_gate';
import { CartButton } from '@/components/cart/cart_button';
import { RoundButton } from '@/components/controls/round_button';
import { FloatingDock } from '@/components/layout/floating_dock';
import { TabScreen } from '@/components/layout/tab_screen';
import { useListOrdersQuery } from '@/generated/api';
import { useLayout } from '@/hooks/use_layout';
import { ActiveOrderCard } from './active_order_card';
import { AddressPill } from './address_pill';
import { HomeFeed } from './home_feed';

export function HomeScreen(): ReactElement {
  const { tabBarInset } = useLayout();
  const activeOrders = useListOrdersQuery({ isUnfinishedOnly: true }).data?.items ?? [];
  const [soonestOrder] = [...activeOrders].sort((first, second) =>
    String(first.etaAt).localeCompare(String(second.etaAt)),
  );

  return (
    <TabScreen
      title={<AddressPill />}
      actions={
        <RoundButton
          icon="receipt-outline"
          label="Your orders"
          badgeCount={activeOrders.length}
          onPress={() => router.push('/orders')}
        />
      }
    >
      <AddressGate>{({ lat, lng }) => <HomeFeed lat={lat} lng={lng} />}</AddressGate>
      <FloatingDock bottomInset={tabBarInset}>
        {soonestOrder && <ActiveOrderCard order={soonestOrder} />}
        <CartButton />
      </FloatingDock>
    </TabScreen>
  );
}
