import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { ScrollContent } from '@/components/layout/scroll_content';
import { EmptyState } from '@/components/states/empty_state';
import { Notice } from '@/components/states/notice';
import type { IllustrationName } from '@/constants/illustrations';
import type { ErrorCode, Payment, PaymentStatus } from '@/generated/api';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import type { CheckoutPath } from '@/store/checkout_slice';

interface Appearance {
  title: string;
  illustration: IllustrationName;
}

const DEFAULT_APPEARANCE: Appearance = { title: "That didn't go through", illustration: 'cryingFace' };

const APPEARANCE_BY_CAUSE: Partial<Record<ErrorCode | PaymentStatus, Appearance>> = {
  cancelled: { title: 'Payment cancelled', illustration: 'shoppingBags' },
  expired: { title: 'Payment expired', illustration: 'hourglassNotDone' },
  payment_declined: { title: 'Payment declined', illustration: 'creditCard' },
  payment_timed_out: { title: 'Payment took too long', illustration: 'hourglassNotDone' },
  price_changed: { title: 'The total changed', illustration: 'receipt' },
  venue_closed: { title: "They've just closed", illustration: 'alarmClock' },
};

function describeCharge(payment: Payment, formatMoney: (amount: number) => string): string {
  if (payment.isChargeCollected) return `We're refunding the ${formatMoney(payment.chargeAmount)} that was charged.`;
  if (payment.failure?.code === 'payment_timed_out') return 'If a charge still arrives, we refund it automatically.';
  return "You haven't been charged.";
}

interface UnpaidStateProps {
  payment: Payment;
  checkoutPath: CheckoutPath | undefined;
}

export function UnpaidState({ payment, checkoutPath = '/checkout' }: UnpaidStateProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const formatError = useErrorFormatter();
  const { failure, status, orderId } = payment;
  const footer = (
    <>
      <Notice
        tone="neutral"
        icon="shield-checkmark-outline"
        message={describeCharge(payment, formatMoney) + (orderId ? '' : ' Your cart is saved.')}
      />
      <Button
        label={orderId ? 'Back to the order' : 'Back to checkout'}
        onPress={() => router.dismissTo(orderId ? `/orders/${orderId}` : checkoutPath)}
      />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      <EmptyState
        {...(APPEARANCE_BY_CAUSE[failure?.code ?? status] ?? DEFAULT_APPEARANCE)}
        hint={failure ? formatError(failure) : "You can try again whenever you're ready."}
      />
    </ScrollContent>
  );
}
