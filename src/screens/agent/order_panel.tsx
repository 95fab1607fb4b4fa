import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stacks';
import { OrderCardHeader } from '@/components/orders/order_card_header';
import { OrderReceipt } from '@/components/orders/order_receipt';
import { OrderTimeline } from '@/components/orders/order_timeline';
import { ReasonSheet } from '@/components/overlays/reason_sheet';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { useCancelOrderMutation, useGetOrderQuery, type Order } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { ORDER_REFRESH_INTERVAL_MS, OrderPayments } from './order_payments';

function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const { showError } = useFeedback();
  const [cancelOrder, { isLoading }] = useCancelOrderMutation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label="Cancel order" variant="danger" isCompact onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ReasonSheet
          title={`Cancel order ${order.shortCode}?`}
          explanation="Everyone who paid is refunded. The customer sees your reason."
          suggestedReasons={['The customer asked', 'No courier is available', "The venue can't make it"]}
          confirmLabel="Cancel and refund"
          isBusy={isLoading}
          onConfirm={(reason) =>
            cancelOrder({ id: order.id, body: { reason } })
              .unwrap()
              .then(() => setIsAsking(false), showError)
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function OrderFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={18} color="primary" />
      <AppText isFlexible>{text}</AppText>
    </Row>
  );
}

function OrderSummary({ order }: { order: Order }): ReactElement {
  return (
    <Card>
      <OrderCardHeader order={order} />
      <OrderFact icon="storefront-outline" text={order.venue.name} />
      <OrderFact icon="location-outline" text={order.address?.line ?? 'Pickup at the venue'} />
      {order.mode === 'delivery' && <OrderFact icon="bicycle-outline" text={order.courierName ?? 'No courier'} />}
      <Row isWrapping>
        <Button
          label="Customer"
          icon="person-outline"
          variant="neutral"
          isCompact
          onPress={() => router.push(`/agent/users/${order.userId}`)}
        />
        {order.nextStatuses.includes('cancelled') && <CancelOrderButton order={order} />}
      </Row>
    </Card>
  );
}

/** An order with its payments and timeline, and what an agent can do about it. */
export function OrderPanel({ orderId }: { orderId: string }): ReactElement {
  const query = useGetOrderQuery({ id: orderId }, { pollingInterval: ORDER_REFRESH_INTERVAL_MS });
  return (
    <QueryView query={query} skeleton={<RowsSkeleton bannerHeight={180} />}>
      {(order) => (
        <>
          <OrderSummary order={order} />
          <OrderPayments order={order} />
          <Section title="Timeline">
            <OrderTimeline timeline={order.timeline} mode={order.mode} timeZone={order.venue.timeZone} />
          </Section>
          <OrderReceipt order={order} />
        </>
      )}
    </QueryView>
  );
}
