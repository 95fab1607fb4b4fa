import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { OrderCardHeader } from '@/components/orders/order_card_header';
import { formatMinutesUntil } from '@/components/orders/order_labels';
import { OrderLines } from '@/components/orders/order_lines';
import { Notice } from '@/components/states/notice';
import { Tag } from '@/components/visuals/tag';
import type { Order } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { formatTime } from '@/lib/format/date_format';
import { StaffOrderActions } from './staff_order_actions';

function describeTiming({ status, mode, answerDueAt, preparationDueAt, courierName, venue }: Order, now: Date): string {
  if (status === 'placed' && answerDueAt) return `Answer within ${formatMinutesUntil(answerDueAt, now)}`;
  if (status === 'on_the_way') return `Left with ${courierName}`;
  if (status !== 'ready' && preparationDueAt) return `Due at ${formatTime(preparationDueAt, venue.timeZone)}`;
  if (mode === 'pickup') return 'Waiting for the customer';
  return `Waiting for ${courierName ?? 'a courier'}`;
}

export function StaffOrderCard({ order }: { order: Order }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const now = useNow();
  const isPickup = order.mode === 'pickup';
  return (
    <Card role="group" aria-label={`Order ${order.shortCode}`}>
      <OrderCardHeader order={order} status={describeTiming(order, now)} />
      <Row gap="xs" isWrapping>
        <Tag tone="primary" icon={isPickup ? 'walk' : 'bicycle'} label={isPickup ? 'Pickup' : 'Delivery'} />
        {order.scheduledFor !== null && (
          <Tag tone="student" icon="time" label={`For ${formatTime(order.scheduledFor, order.venue.timeZone)}`} />
        )}
        <Tag tone="success" icon="cash" label={order.cashDue > 0 ? `${formatMoney(order.cashDue)} cash` : 'Paid'} />
        {order.isAddressApproximate && <Tag tone="error" icon="location" label="Approximate address" />}
      </Row>
      <Divider />
      <OrderLines lines={order.items} />
      {order.kitchenNote !== null && <Notice icon="chatbox-ellipses" message={order.kitchenNote} />}
      <StaffOrderActions order={order} />
    </Card>
  );
}
