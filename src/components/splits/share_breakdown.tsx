import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { summarizeLines } from '@/components/orders/order_labels';
import { AmountRow } from '@/components/orders/price_breakdown';
import { AppText } from '@/components/visuals/app_text';
import type { Order, SplitShare } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';

interface ShareBreakdownProps {
  order: Order;
  share: SplitShare;
}

function describeRemainder({ deliveryFee, discount }: Order): string {
  if (deliveryFee > 0) return discount > 0 ? 'Your part of the fee and discount' : 'Your part of the delivery fee';
  return discount > 0 ? 'Your part of the discount' : 'Rounding';
}

/** The server's amount decides. These rows only explain it, and the last one makes them add up to it. */
function listShareParts({ order, share }: ShareBreakdownProps): { label: string; amount: number }[] {
  const lineParts = order.items
    .filter(({ participantIds }) => participantIds?.includes(share.userId) ?? true)
    .map((line) => {
      const payerCount = line.participantIds?.length ?? order.shares?.length ?? 1;
      const label = summarizeLines([line]) + (payerCount > 1 ? `, shared by ${payerCount}` : '');
      return { label, amount: Math.round((line.unitPrice * line.qty) / payerCount) };
    });
  const remainder = lineParts.reduce((rest, { amount }) => rest - amount, share.amount);
  return remainder === 0 ? lineParts : [...lineParts, { label: describeRemainder(order), amount: remainder }];
}

/** What a share pays for. */
export function ShareBreakdown({ order, share }: ShareBreakdownProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <Card gap="sm">
      {order.splitType === 'by_item' ? (
        listShareParts({ order, share }).map((part, index) => <AmountRow key={index} {...part} />)
      ) : (
        <>
          <AppText variant="rowTitle">{summarizeLines(order.items)}</AppText>
          <AppText color="secondaryText">{`${formatMoney(order.total)} split equally between ${order.shares?.length}`}</AppText>
        </>
      )}
      <AmountRow label="Your share" amount={share.amount} isTotal />
    </Card>
  );
}
