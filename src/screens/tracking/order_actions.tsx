import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { useCancelOrderMutation, type Order } from '@/generated/api';
import { useCartActions } from '@/hooks/use_cart_actions';
import { useFeedback } from '@/hooks/use_feedback';

export function OrderActions({ order }: { order: Order }): ReactElement | null {
  const { requestConfirmation, showError } = useFeedback();
  const { repeatOrder } = useCartActions();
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
  return order.etaAt === null ? <Button label="Reorder" icon="repeat" onPress={() => repeatOrder(order)} /> : null;
}
