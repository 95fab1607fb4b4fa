import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stacks';
import { APPEARANCE_BY_STATUS, formatEta, isOrderCompleted } from '@/components/orders/order_labels';
import { Countdown } from '@/components/payments/countdown';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import type { OrderDetail } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { getFirstName } from '@/utils/text';
import { RefundNotice } from './refund_notice';
import { useTrackedOrder } from './use_tracked_order';

function describeCancellation({ shares = [] }: OrderDetail): string {
  const declinedShare = shares.find(({ status }) => status === 'declined');
  if (declinedShare) return `${getFirstName(declinedShare.user.name)} declined a share, so the order wasn't sent.`;
  if (shares.some(({ status }) => status === 'expired')) return "Not everyone paid in time, so the order wasn't sent.";
  return 'This order was cancelled.';
}

function describeStatus(order: OrderDetail): string {
  const { status, mode, venue, scheduledFor, courierName, timeline } = order;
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
      if (mode === 'pickup') return `Packed and waiting for you at ${venue.name}.`;
      return courierName ? `Packed and waiting for ${courierName}.` : "Packed. We're finding you a courier.";
    case 'on_the_way':
      return 'Your order is on its way to you.';
    case 'delivered':
    case 'picked_up':
      return 'Tuck in and enjoy!';
    case 'cancelled':
      return reason ?? describeCancellation(order);
    case 'rejected':
      return reason ? `${venue.name} couldn't take this order: ${reason}` : `${venue.name} didn't answer in time.`;
  }
}

export function OrderHeadline({ order }: { order: OrderDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const eta = formatEta(useTrackedOrder(order), useNow());
  const isOwnOrder = order.userId === useAccount().id;
  const splitDueAt = order.status === 'awaiting_split' ? order.splitDueAt : null;
  return (
    <Column gap="md" aria-live={splitDueAt ? 'off' : 'polite'}>
      <Column gap="xs">
        <AppText variant="amount" role="heading" aria-level={2} isTabular={splitDueAt !== null}>
          {splitDueAt ? (
            <>
              <Countdown deadline={splitDueAt} /> left to pay
            </>
          ) : (
            (eta ?? APPEARANCE_BY_STATUS[order.status].label)
          )}
        </AppText>
        <AppText color="secondaryText">{describeStatus(order)}</AppText>
      </Column>
      {isOwnOrder && eta !== null && order.cashDue > 0 && (
        <Notice tone="neutral" icon="cash-outline" message={`Have ${formatMoney(order.cashDue)} ready in cash`} />
      )}
      {isOwnOrder && isOrderCompleted(order) && order.cashbackAmount > 0 && (
        <Notice
          tone="success"
          icon="sparkles"
          message={`${formatMoney(order.cashbackAmount)} cashback added to your wallet`}
        />
      )}
      {order.refunds.map((refund) => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
    </Column>
  );
}
