import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { PriceBreakdown } from '@/components/orders/price_breakdown';
import { Notice } from '@/components/states/notice';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { getAmountDue, type Checkout } from './use_checkout';

export function QuoteSummary({ checkout }: { checkout: Checkout }): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const { quote, cart, paymentMethod, isQuoting } = checkout;
  if (!quote)
    return isQuoting ? (
      <Skeleton>
        <SkeletonBlock height={120} radius="card" />
      </Skeleton>
    ) : null;
  return (
    <Card>
      <PriceBreakdown prices={quote} mode={cart.mode} paymentMethod={paymentMethod} amountDue={getAmountDue(quote)} />
      {quote.cashbackAmount > 0 && (
        <Notice tone="success" icon="sparkles" message={`You'll earn ${formatMoney(quote.cashbackAmount)} cashback`} />
      )}
    </Card>
  );
}
