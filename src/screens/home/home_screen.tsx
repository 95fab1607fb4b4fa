import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AddressGate } from '@/components/addresses/address_gate';
import { CartButton } from '@/components/cart/cart_button';
import { RoundButton } from '@/components/controls/round_button';
import { FloatingDock } from '@/components/layout/floating_dock';
import { TabScreen } from '@/components/layout/tab_screen';
import { useListOrdersQuery } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useLayout } from '@/hooks/use_layout';
import { findRequestedShare } from '@/utils/shares';
import { ActiveOrderCard } from './active_order_card';
import { AddressPill } from './address_pill';
import { HomeFeed } from './home_feed';
import { ShareRequestCard } from './share_request_card';

export function HomeScreen(): ReactElement {
  const { tabBarInset } = useLayout();
  const activeOrders = useListOrdersQuery({ isUnfinishedOnly: true }).data?.items ?? [];
  const account = useAccount();
  const unpaidOrder = activeOrders.find((order) => findRequestedShare(order, account.id));
  const requestedShare = unpaidOrder && findRequestedShare(unpaidOrder, account.id);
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
        {requestedShare && <ShareRequestCard order={unpaidOrder} share={requestedShare} />}
        {!requestedShare && soonestOrder && <ActiveOrderCard order={soonestOrder} />}
        <CartButton />
      </FloatingDock>
    </TabScreen>
  );
}
