import type { Order } from '@/generated/api';
import { useAppSelector } from '@/hooks/use_app_store';

/** `order` with the courier's latest position and ETA. */
export function useTrackedOrder(order: Order): Order {
  const position = useAppSelector(({ tracking }) => tracking[order.id]);
  return order.status === 'on_the_way' ? { ...order, ...position } : order;
}
