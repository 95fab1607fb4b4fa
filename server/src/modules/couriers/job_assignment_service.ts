import { eq } from 'drizzle-orm';
import { getDistance } from 'geolib';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { announceOrder } from '../orders/order_announcements.ts';
import { listOrderRecords, lockOrderRecord, type OrderRecord } from '../orders/order_queries.ts';
import { orders } from '../orders/order_tables.ts';
import { IN_KITCHEN_STATUSES } from '../orders/order_transitions.ts';
import { lockUser } from '../users/user_queries.ts';
import { findOnDutyPosition, JOB_RADIUS_METERS } from './courier_status_service.ts';

export const MAX_ASSIGNED_ORDER_COUNT = 2;

async function setOrderCourier(
  transaction: TransactionContext,
  record: OrderRecord,
  courierId: string | null,
): Promise<void> {
  await transaction.database.update(orders).set({ courierId }).where(eq(orders.id, record.order.id));
  await announceOrder(transaction, { ...record, order: { ...record.order, courierId } });
}

export function assignOrder(context: AppContext, courierId: string, orderId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockOrderRecord(transaction, orderId);
    const { order, venue } = record;
    if (order.courierId === courierId) return;

    // The lock serialises this courier's concurrent requests, so that the duty status and the count below hold.
    await lockUser(transaction, courierId);
    const position = await findOnDutyPosition(transaction, courierId);
    if (!position) throw new ApiError('courier_off_duty', `Courier ${courierId} is not on duty`);
    const isOnOffer =
      order.mode === 'delivery' && order.courierId === null && IN_KITCHEN_STATUSES.includes(order.status);
    if (!isOnOffer || getDistance(position, venue) > JOB_RADIUS_METERS) {
      throw new ApiError('job_unavailable', `Order ${orderId} is not on offer to courier ${courierId}`);
    }

    const assignedOrders = await listOrderRecords(transaction, 'courierQueue', courierId);
    if (assignedOrders.length >= MAX_ASSIGNED_ORDER_COUNT) {
      throw new ApiError('job_limit_reached', `A courier holds at most ${MAX_ASSIGNED_ORDER_COUNT} orders`);
    }
    await setOrderCourier(transaction, record, courierId);
  });
}

export function releaseOrder(context: AppContext, courierId: string, orderId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockOrderRecord(transaction, orderId);
    if (record.order.courierId !== courierId) throw createNotFoundError('Order', orderId);
    if (!IN_KITCHEN_STATUSES.includes(record.order.status)) {
      throw new ApiError('invalid_transition', `An order with status ${record.order.status} cannot be released`);
    }
    await setOrderCourier(transaction, record, null);
  });
}
