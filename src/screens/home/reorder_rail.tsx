import type { ReactElement } from 'react';
import { Rail } from '@/components/layout/rail';
import { Section } from '@/components/layout/section';
import { RailCard } from '@/components/rows/rail_card';
import { isOrderCompleted, summarizeLines } from '@/components/orders/order_labels';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useListOrdersQuery, type Order, type VenueType } from '@/generated/api';
import { useCartActions } from '@/hooks/use_cart_actions';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';

/** The latest completed order at each venue of `type`. */
function selectRepeatableOrders(orders: Order[], type: VenueType): Order[] {
  const completedOrders = orders.filter((order) => isOrderCompleted(order) && order.venue.type === type);
  return completedOrders.filter((order) => order === completedOrders.find(({ venueId }) => venueId === order.venueId));
}

export function ReorderRail({ type }: { type: VenueType }): ReactElement | null {
  const { repeatOrder } = useCartActions();
  const orders = selectRepeatableOrders(useListOrdersQuery({}).data?.items ?? [], type);
  if (orders.length === 0) return null;

  return (
    <Section title="Order again">
      <Rail>
        {orders.map((order) => (
          <RailCard
            key={order.id}
            label={`Order again from ${order.venue.name}`}
            title={order.venue.name}
            subtitle={summarizeLines(order.items)}
            pictureUrl={order.venue.coverThumbnailUrl}
            illustration={getVenueIllustration(order.venue)}
            trailing={<IconBadge icon="repeat" size={32} />}
            onPress={() => repeatOrder(order)}
          />
        ))}
      </Rail>
    </Section>
  );
}
