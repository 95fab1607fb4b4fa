import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import type { OrderMode, PaymentMethod, Quote } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { PAYMENT_METHOD_NAMES } from './order_labels';

interface AmountRowProps {
  label: string;
  amount: number;
  /** Shown instead of an amount of zero. */
  zeroText?: string;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, zeroText, isTotal }: AmountRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const variant = isTotal ? 'section' : 'body';
  return (
    <Row>
      <AppText variant={variant} color={isTotal ? 'text' : 'secondaryText'} isFlexible>
        {label}
      </AppText>
      <AppText variant={variant} color={amount < 0 ? 'success' : 'text'} isTabular>
        {amount === 0 && zeroText ? zeroText : formatMoney(amount)}
      </AppText>
    </Row>
  );
}

interface PriceBreakdownProps {
  prices: Pick<Quote, 'subtotal' | 'deliveryFee' | 'discount' | 'walletUsed' | 'total'>;
  mode: OrderMode;
  paymentMethod: PaymentMethod;
  /** The part of the total that `walletUsed` and `paymentMethod` cover. Null when several people have paid. */
  amountDue: number | null;
}

export function PriceBreakdown({ prices, mode, paymentMethod, amountDue }: PriceBreakdownProps): ReactElement {
  const { subtotal, deliveryFee, discount, walletUsed, total } = prices;
  return (
    <Column gap="sm">
      <AmountRow label="Subtotal" amount={subtotal} />
      {discount > 0 && <AmountRow label="Discount" amount={-discount} />}
      {mode === 'delivery' && <AmountRow label="Delivery fee" amount={deliveryFee} zeroText="Free" />}
      <AmountRow label="Total" amount={total} isTotal />
      {amountDue !== null && amountDue < total && <AmountRow label="Your share" amount={amountDue} isTotal />}
      {amountDue !== null && walletUsed > 0 && <AmountRow label="From wallet" amount={walletUsed} />}
      {amountDue !== null && walletUsed > 0 && walletUsed < amountDue && (
        <AmountRow label={PAYMENT_METHOD_NAMES[paymentMethod]} amount={amountDue - walletUsed} />
      )}
    </Column>
  );
}
