import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { useCancelOrderMutation, type Order } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useCartActions } from '@/hooks/use_cart_actions';
import { useFeedback } from '@/hooks/use_feedback';

export function OrderActions({ order }: { order: Order }): ReactElement | null {
  const { requestConfirmation, showError } = useFeedback();
  const { repeatOrder, restoreSplit } = useCartActions();
  const isOrganiser = order.userId === useAccount().id;
  const [cancelOrder, { isLoading: isCancelling }] = useCancelOrderMutation();

  async function cancelWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this order?',
      message: "Anything you've paid goes back the way it came.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed) await cancelOrder({ id: order.id, body: {} }).unwrap().catch(showError);
  }

  if (order.nextStatuses.includes('cancelled'))
    return <Button label="Cancel order" variant="danger" isBusy={isCancelling} onPress={cancelWithConsent} />;
  const isFailedSplit = order.status === 'cancelled' && order.shares?.some(({ status }) => status !== 'paid');
  if (isFailedSplit && order.groupOrderId) {
    return (
      <Button
        label="Back to the group cart"
        icon="people"
        onPress={() => router.dismissTo(`/group-orders/${order.groupOrderId}`)}
      />
    );
  }
  if (isFailedSplit && isOrganiser)
    return <Button label="Restore cart" icon="bag-handle" onPress={() => restoreSplit(order)} />;
  return order.etaAt === null ? <Button label="Reorder" icon="repeat" onPress={() => repeatOrder(order)} /> : null;
}
