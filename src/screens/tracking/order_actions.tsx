import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';

import { AdaptiveRow } from '@/components/layout/adaptive_row';
import { isOrderCompleted } from '@/components/orders/order_labels';
import type { Order } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useCartActions } from '@/hooks/use_cart_actions';
import { orderTagged } from '@/store/post_draft_slice';

/** What follows an order that has ended. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const dispatch = useAppDispatch();
  const { repeatOrder, restoreSplit } = useCartActions();
  const isOrganiser = order.userId === useAccount().id;

  function startPost(): void {
    dispatch(orderTagged(order));
    router.push('/new-post');
  }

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
  const postButton = <Button label="Post this meal" icon="camera-outline" variant="tonal" onPress={startPost} />;
  return (
    <AdaptiveRow leading={isOrderCompleted(order) && postButton}>
      <Button label="Reorder" icon="repeat" onPress={() => repeatOrder(order)} />
    </AdaptiveRow>
  );
}
