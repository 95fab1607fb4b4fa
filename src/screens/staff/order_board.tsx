import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { EmptyState } from '@/components/states/empty_state';
import { AppText } from '@/components/visuals/app_text';
import { CountBadge } from '@/components/visuals/count_badge';
import type { Order, OrderStatus } from '@/generated/api';
import { useLayout } from '@/hooks/use_layout';
import { StaffOrderCard } from './staff_order_card';

const LANES: { title: string; statuses: OrderStatus[] }[] = [
  { title: 'New', statuses: ['placed'] },
  { title: 'In progress', statuses: ['accepted', 'preparing'] },
  { title: 'Ready', statuses: ['ready', 'on_the_way'] },
];

/** Three columns from tablet width; on a phone, the lanes that have orders, one below the other. */
export function OrderBoard({ orders }: { orders: Order[] }): ReactElement {
  const { isTablet } = useLayout();
  if (orders.length === 0)
    return (
      <EmptyState
        illustration="bellhopBell"
        title="No orders right now"
        hint="Keep this screen open. It chimes when one comes in."
      />
    );

  const lanes = LANES.map(({ title, statuses }) => ({
    title,
    laneOrders: orders.filter(({ status }) => statuses.includes(status)),
  }));
  return (
    <Column gap="lg" style={isTablet && { flexDirection: 'row' }}>
      {lanes
        .filter(({ laneOrders }) => isTablet || laneOrders.length > 0)
        .map(({ title, laneOrders }) => (
          <Column key={title} isFlexible={isTablet}>
            <Section title={title} action={<CountBadge count={laneOrders.length} />}>
              {laneOrders.map((order) => (
                <StaffOrderCard key={order.id} order={order} />
              ))}
              {laneOrders.length === 0 && (
                <Card>
                  <AppText variant="secondary" align="center">
                    All clear
                  </AppText>
                </Card>
              )}
            </Section>
          </Column>
        ))}
    </Column>
  );
}
