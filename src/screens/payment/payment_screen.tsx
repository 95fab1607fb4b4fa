import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { QueryView } from '@/components/states/query_view';
import { api, useConfirmPaymentQuery } from '@/generated/api';
import { useAppSelector } from '@/hooks/use_app_store';
import { playHaptic } from '@/lib/device/haptics';
import { isPaymentOpen } from '@/services/checkout_service';
import { selectPaymentAttempt } from '@/store/checkout_slice';
import { ApprovalState } from './approval_state';
import { ProgressState } from './progress_state';
import { UnpaidState } from './unpaid_state';

const POLLING_INTERVAL_MS = 5_000;

export function PaymentScreen(): ReactElement {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  // The attempt is removed when the payment ends, and its path is needed after that.
  const [checkoutPath] = useState(useAppSelector((state) => selectPaymentAttempt(state, paymentId)?.path));
  const result = api.endpoints.confirmPayment.useQueryState({ id: paymentId }).currentData;
  const isOpen = result !== undefined && isPaymentOpen(result.payment);
  const query = useConfirmPaymentQuery({ id: paymentId }, { pollingInterval: isOpen ? POLLING_INTERVAL_MS : 0 });

  const orderId = result?.order?.id;
  useFocusEffect(
    useCallback(() => {
      if (!orderId) return;
      playHaptic('success');
      router.dismissTo(`/orders/${orderId}`);
    }, [orderId]),
  );

  return (
    <Screen title="Payment">
      <QueryView query={query} skeleton={<ProgressState title="Checking your payment" hint="One moment." />}>
        {({ payment }) => {
          if (payment.status === 'awaiting_approval') return <ApprovalState payment={payment} />;
          if (payment.status === 'capturing' || payment.status === 'paid') {
            return (
              <ProgressState
                title="Confirming payment"
                hint="This can take up to two minutes. There's no need to pay again."
              />
            );
          }
          return <UnpaidState payment={payment} checkoutPath={checkoutPath} />;
        }}
      </QueryView>
    </Screen>
  );
}
