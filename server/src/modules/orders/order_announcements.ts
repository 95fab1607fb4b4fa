import type { AppContext } from '../../context/app_context.ts';
import { publishEvent } from '../../realtime/events.ts';
import { listCourierIdsNear } from '../couriers/courier_status_service.ts';
import { isReleasedToVenue } from './order_access.ts';
import { courierJobsChangedEvent, orderStatusEvent } from './order_events.ts';
import type { OrderRecord } from './order_queries.ts';

/** Tells everyone who follows the order that it changed. */
export async function announceOrder(
  context: AppContext,
  { order, venue }: Pick<OrderRecord, 'order' | 'venue'>,
): Promise<void> {
  const recipientIds = [order.userId];
  if (isReleasedToVenue(order, context.clock.getNow())) recipientIds.push(...venue.staffIds);
  if (order.courierId) recipientIds.push(order.courierId);
  await publishEvent(context, orderStatusEvent, recipientIds, { orderId: order.id, status: order.status });

  const hasBeenOffered = order.mode === 'delivery' && order.preparationDueAt !== null;
  if (hasBeenOffered && order.status !== 'on_the_way' && order.status !== 'delivered') {
    await publishEvent(context, courierJobsChangedEvent, await listCourierIdsNear(context, venue), {});
  }
}
