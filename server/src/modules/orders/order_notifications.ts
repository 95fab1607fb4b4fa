import type { AppContext } from '../../context/app_context.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import type { OrderRow } from './order_tables.ts';
import { IN_KITCHEN_STATUSES, type OrderStatus } from './order_transitions.ts';

const REFUND_NOTE = "Anything you've paid goes back the way it came.";

const WORDING_BY_STATUS: Partial<Record<OrderStatus, (order: OrderRow) => { title: string; body: string }>> = {
  accepted: ({ venueName }) => ({ title: 'Order accepted', body: `${venueName} has your order.` }),
  preparing: ({ venueName }) => ({ title: 'Being prepared', body: `${venueName} is getting your order ready.` }),
  ready: ({ mode, venueName, shortCode }) =>
    mode === 'pickup'
      ? { title: 'Ready for pickup', body: `Ask for order ${shortCode} at ${venueName}.` }
      : { title: 'Packed and ready', body: `Your order is waiting for its courier at ${venueName}.` },
  on_the_way: ({ venueName }) => ({ title: 'On its way', body: `Your order has left ${venueName}.` }),
  delivered: ({ venueName }) => ({ title: 'Delivered', body: `Your order from ${venueName} is here. Tuck in!` }),
  picked_up: ({ venueName }) => ({ title: 'Picked up', body: `Enjoy your order from ${venueName}.` }),
  rejected: ({ venueName }) => ({ title: `${venueName} couldn't take your order`, body: REFUND_NOTE }),
  cancelled: ({ venueName }) => ({ title: `Your order from ${venueName} was cancelled`, body: REFUND_NOTE }),
};

// An order is announced again when its courier or refunds change, so each notification has a deduplication key.

export async function notifyOrderCustomers(context: AppContext, order: OrderRow, userIds: string[]): Promise<void> {
  const wording = WORDING_BY_STATUS[order.status]?.(order);
  if (!wording) return;
  await notifyUsers(context, userIds, {
    ...wording,
    kind: 'order',
    path: `/orders/${order.id}`,
    deduplicationKey: `order:${order.id}:${order.status}`,
  });
}

export async function notifyOrderStaff(context: AppContext, order: OrderRow, staffIds: string[]): Promise<void> {
  if (order.status !== 'placed') return;
  await notifyUsers(context, staffIds, {
    kind: 'staff_order',
    title: `New order at ${order.venueName}`,
    body: `Order ${order.shortCode} is waiting for your answer.`,
    path: `/staff?venueId=${order.venueId}`,
    deduplicationKey: `staff_order:${order.id}`,
  });
}

export async function notifyNearbyCouriers(context: AppContext, order: OrderRow, courierIds: string[]): Promise<void> {
  if (order.courierId !== null || !IN_KITCHEN_STATUSES.includes(order.status)) return;
  await notifyUsers(context, courierIds, {
    kind: 'courier_job',
    title: 'New delivery nearby',
    body: `${order.venueName} needs a courier.`,
    path: '/courier',
    deduplicationKey: `courier_job:${order.id}`,
  });
}

export async function notifyAssignedCourier(context: AppContext, order: OrderRow): Promise<void> {
  if (order.courierId === null || (order.status !== 'ready' && order.status !== 'cancelled')) return;
  await notifyUsers(context, [order.courierId], {
    kind: 'courier_job',
    title: order.status === 'ready' ? 'Ready to collect' : 'Delivery cancelled',
    body: `Order ${order.shortCode} at ${order.venueName}.`,
    path: '/courier',
    deduplicationKey: `courier_job:${order.id}:${order.status}`,
  });
}
