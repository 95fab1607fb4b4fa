import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { isOrderCompleted } from '@/components/orders/order_labels';
import type { Order } from '@/generated/api';
import { useAppDispatch } from '@/hooks/use_app_store';
import { orderTagged } from '@/store/post_draft_slice';

/** Offers to post a completed order, with its venue and dishes already tagged. */
export function PostOrderButton({ order }: { order: Order }): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!isOrderCompleted(order)) return null;

  function startPost(): void {
    dispatch(orderTagged(order));
    router.push('/new-post');
  }

  return <Button label="Post this meal" icon="camera-outline" variant="tonal" onPress={startPost} />;
}
