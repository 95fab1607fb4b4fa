import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { AmountRow, PriceBreakdown } from '@/components/orders/price_breakdown';
import { Notice } from '@/components/states/notice';
import { useAppSelector } from '@/hooks/use_app_store';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { selectCartSubtotal } from '@/store/cart_slice';
import type { Checkout } from './use_checkout';

export function QuoteSummary({ checkout: { quote, paymentMethod } }: { checkout: Checkout }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const mode = useAppSelector((state) => state.cart.mode);
  const cartSubtotal = useAppSelector(selectCartSubtotal);
  return (
    <Card>
      {quote ? (
        <PriceBreakdown prices={quote} mode={mode} paymentMethod={paymentMethod} />
      ) : (
        <AmountRow label="Subtotal" amount={cartSubtotal} />
      )}
      {quote && quote.cashbackAmount > 0 && (
        <Notice tone="success" icon="sparkles" message={`You'll earn ${formatMoney(quote.cashbackAmount)} cashback`} />
      )}
    </Card>
  );
}
