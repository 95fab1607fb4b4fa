import type { AppContext } from '../../context/app_context.ts';
import { publishEvent } from '../../realtime/events.ts';
import { listCourierIdsNear } from '../couriers/courier_status_service.ts';
import { announceGroupOrder } from '../group_orders/group_order_updates.ts';
import { isReleasedToVenue } from './order_access.ts';
import { courierJobsChangedEvent, orderStatusEvent } from './order_events.ts';
import {
  notifyAssignedCourier,
  notifyNearbyCouriers,
  notifyOrderCustomers,
  notifyOrderStaff,
} from './order_notifications.ts';
import type { OrderRecord } from './order_queries.ts';
import { listParticipantIds } from './share_queries.ts';

/** Tells everyone who follows the order that it changed. */
export async function announceOrder(
  context: AppContext,
  { order, venue }: Pick<OrderRecord, 'order' | 'venue'>,
): Promise<void> {
  const customerIds = await listParticipantIds(context, order);
  const staffIds = isReleasedToVenue(order, context.clock.getNow()) ? venue.staffIds : [];
  const recipientIds = [...customerIds, ...staffIds];
  if (order.courierId) recipientIds.push(order.courierId);
  await publishEvent(context, orderStatusEvent, recipientIds, { orderId: order.id, status: order.status });
  if (order.groupOrderId) await announceGroupOrder(context, order.groupOrderId);
  await notifyOrderCustomers(context, order, customerIds);
  await notifyOrderStaff(context, order, staffIds);
  await notifyAssignedCourier(context, order);

  const hasBeenOffered = order.mode === 'delivery' && order.preparationDueAt !== null;
  if (hasBeenOffered && order.status !== 'on_the_way' && order.status !== 'delivered') {
    const courierIds = await listCourierIdsNear(context, venue);
    await publishEvent(context, courierJobsChangedEvent, courierIds, {});
    await notifyNearbyCouriers(context, order, courierIds);
  }
}
