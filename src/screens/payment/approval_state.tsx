import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll_content';
import { PAYMENT_METHOD_NAMES } from '@/components/orders/order_labels';
import { AmountRow } from '@/components/orders/price_breakdown';
import { Countdown } from '@/components/payments/countdown';
import { EmptyState } from '@/components/states/empty_state';
import { AppText } from '@/components/visuals/app_text';
import { useCancelPaymentMutation, type Payment } from '@/generated/api';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { requestApproval } from '@/services/checkout_service';

function describeNextStep({ approvalUrl, method }: Payment): string {
  if (approvalUrl === null) return "PayPal didn't answer when this payment started. Cancel it and try again.";
  const step = method === 'card' ? "Enter your card on PayPal's secure page." : 'Sign in to PayPal and approve it.';
  return `${step} Nothing is charged until you do.`;
}

export function ApprovalState({ payment }: { payment: Payment }): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const [cancelPayment, { isLoading: isCancelling }] = useCancelPaymentMutation();
  const footer = (
    <>
      <Button
        label={payment.method === 'card' ? 'Enter card details' : 'Continue to PayPal'}
        icon="lock-closed"
        isDisabled={payment.approvalUrl === null}
        onPress={() => dispatch(requestApproval(payment)).catch(showError)}
      />
      <Button
        label="Cancel payment"
        variant="text"
        isBusy={isCancelling}
        onPress={() => cancelPayment({ id: payment.id }).unwrap().catch(showError)}
      />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      <EmptyState illustration="creditCard" title="Waiting for your approval" hint={describeNextStep(payment)} />
      <Card gap="sm">
        {payment.walletAmount > 0 && <AmountRow label="From wallet" amount={payment.walletAmount} />}
        <AmountRow label={PAYMENT_METHOD_NAMES[payment.method]} amount={payment.chargeAmount} isTotal />
        {payment.deadlineAt !== null && (
          <AppText variant="secondary" isTabular>
            Expires in <Countdown deadline={payment.deadlineAt} />
          </AppText>
        )}
      </Card>
    </ScrollContent>
  );
}
