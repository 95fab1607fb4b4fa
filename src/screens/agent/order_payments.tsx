import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import type { Choice } from '@/components/controls/choice';
import { Section } from '@/components/layout/section';
import { PAYMENT_METHOD_NAMES } from '@/components/orders/order_labels';
import { ListRow } from '@/components/rows/list_row';
import { QueryView } from '@/components/states/query_view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useListOrderPaymentsQuery, type OrderDetail, type OrderPayment, type Refund } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useCreateRefundMutation } from '@/repositories/agent_repository';
import { getFirstName, joinFacts } from '@/utils/text';
import { AmountSheet, type AmountRequest } from './amount_sheet';

/** Order events go to those who work on the order, so an agent's view of it polls. */
export const ORDER_REFRESH_INTERVAL_MS = 10_000;

/** Everything that is left, then one of each dish. Dishes of the same price share a choice. */
function suggestRefunds({ items }: OrderDetail, { refundableAmount }: OrderPayment): Choice<number>[] {
  const prices = [...new Set(items.map(({ unitPrice }) => unitPrice))].filter(
    (price) => price > 0 && price < refundableAmount,
  );
  const dishChoices = prices.map((price) => ({
    value: price,
    label: items.flatMap(({ name, unitPrice }) => (unitPrice === price ? name : [])).join(' or '),
  }));
  return [{ value: refundableAmount, label: 'Full refund' }, ...dishChoices];
}

function RefundSheet({
  order,
  payment,
  onClose,
}: {
  order: OrderDetail;
  payment: OrderPayment;
  onClose: () => void;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { showMessage } = useFeedback();
  const [createRefund] = useCreateRefundMutation();

  async function refundPayment({ idempotencyKey, ...refund }: AmountRequest): Promise<void> {
    await createRefund({
      id: order.id,
      'idempotency-key': idempotencyKey,
      body: { ...refund, paymentId: payment.id },
    }).unwrap();
    showMessage(`Refund of ${formatMoney(refund.amount)} issued`);
  }

  return (
    <AmountSheet
      title={`Refund ${getFirstName(payment.payerName)}`}
      confirmLabel="Issue refund"
      suggestedAmounts={suggestRefunds(order, payment)}
      onSubmit={refundPayment}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {`Up to ${formatMoney(payment.refundableAmount)} can go back ${payment.method === 'cash' ? 'to their wallet' : 'the way it came'}.`}
      </AppText>
    </AmountSheet>
  );
}

function RefundRow({ refund: { amount, destination, status, reason } }: { refund: Refund }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const isPending = status === 'pending';
  return (
    <ListRow
      leading={
        <IconBadge icon={isPending ? 'time' : 'arrow-undo'} tone={isPending ? 'primary' : 'success'} size={36} />
      }
      title={`${formatMoney(amount)} ${isPending ? 'on its way back' : 'refunded'}`}
      subtitle={joinFacts(destination === 'wallet' ? 'To the wallet' : 'Through PayPal', reason)}
    />
  );
}

export function OrderPayments({ order }: { order: OrderDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const query = useListOrderPaymentsQuery({ id: order.id }, { pollingInterval: ORDER_REFRESH_INTERVAL_MS });
  const [refundedPayment, setRefundedPayment] = useState<OrderPayment | null>(null);

  function renderPayment(payment: OrderPayment): ReactElement {
    const { payerName, method, chargeAmount, walletAmount, isChargeCollected, refundableAmount } = payment;
    const charge = `${PAYMENT_METHOD_NAMES[method]} ${formatMoney(chargeAmount)}${isChargeCollected ? '' : ', not collected'}`;
    return (
      <ListRow
        key={payment.id}
        variant="tile"
        title={payerName}
        subtitle={joinFacts(chargeAmount > 0 && charge, walletAmount > 0 && `Wallet ${formatMoney(walletAmount)}`)}
        trailing={
          refundableAmount > 0 && (
            <Button
              label="Refund"
              accessibilityLabel={`Refund ${payerName}`}
              isCompact
              onPress={() => setRefundedPayment(payment)}
            />
          )
        }
      />
    );
  }

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={68} radius="tile" />
    </Skeleton>
  );
  return (
    <Section title="Payments">
      <QueryView query={query} skeleton={skeleton}>
        {({ items }) => items.map(renderPayment)}
      </QueryView>
      {order.refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
      {refundedPayment && (
        <RefundSheet order={order} payment={refundedPayment} onClose={() => setRefundedPayment(null)} />
      )}
    </Section>
  );
}
