import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stacks';
import { APPEARANCE_BY_STATUS, formatEta, isOrderCompleted } from '@/components/orders/order_labels';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import type { OrderDetail } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';

function describeStatus({ status, mode, venue, scheduledFor, courierName, shortCode, timeline }: OrderDetail): string {
  const reason = timeline.at(-1)?.reason;
  switch (status) {
    case 'awaiting_split':
      return `${venue.name} gets the order once every share is paid.`;
    case 'placed':
      return scheduledFor
        ? `Scheduled. ${venue.name} will confirm nearer the time.`
        : `Waiting for ${venue.name} to accept.`;
    case 'accepted':
      return `${venue.name} has accepted your order.`;
    case 'preparing':
      return `${venue.name} is preparing your order.`;
    case 'ready':
      if (mode === 'pickup') return `Give the code ${shortCode} at the counter.`;
      return courierName ? `Packed and waiting for ${courierName}.` : "Packed. We're finding you a courier.";
    case 'on_the_way':
      return 'Your order is on its way to you.';
    case 'delivered':
    case 'picked_up':
      return 'Tuck in and enjoy!';
    case 'cancelled':
      return reason ?? 'This order was cancelled.';
    case 'rejected':
      return reason ? `${venue.name} couldn't take this order: ${reason}` : `${venue.name} didn't answer in time.`;
  }
}

export function OrderHeadline({ order }: { order: OrderDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const eta = formatEta(order, useNow());
  return (
    <Column gap="md" aria-live="polite">
      <Column gap="xs">
        <AppText variant="amount" role="heading" aria-level={2}>
          {eta ?? APPEARANCE_BY_STATUS[order.status].label}
        </AppText>
        <AppText color="secondaryText">{describeStatus(order)}</AppText>
      </Column>
      {eta !== null && order.cashDue > 0 && (
        <Notice tone="neutral" icon="cash-outline" message={`Have ${formatMoney(order.cashDue)} ready in cash`} />
      )}
      {isOrderCompleted(order) && order.cashbackAmount > 0 && (
        <Notice
          tone="success"
          icon="sparkles"
          message={`${formatMoney(order.cashbackAmount)} cashback added to your wallet`}
        />
      )}
      {order.refunds.map((refund) => (
        <Notice
          key={refund.id}
          tone="success"
          icon="arrow-undo"
          message={`${formatMoney(refund.amount)} refunded to your wallet`}
        />
      ))}
    </Column>
  );
}
