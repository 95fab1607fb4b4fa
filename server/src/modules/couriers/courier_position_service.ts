import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Position } from '../../http/common_schemas.ts';
import { publishEvent } from '../../realtime/events.ts';
import { estimateArrival } from '../orders/order_eta.ts';
import { courierPositionEvent } from '../orders/order_events.ts';
import { orders } from '../orders/order_tables.ts';
import { onDutyCouriers } from './courier_tables.ts';

/**
 * Stores the position and shows it to the customers whose orders are on the way. It never puts a courier on duty,
 * so a late update from a background task cannot undo going off duty.
 */
export async function reportCourierPosition(
  context: AppContext,
  courierId: string,
  { lat, lng }: Position,
): Promise<{ isOnDuty: boolean }> {
  const { database, clock } = context;
  const { rowCount } = await database
    .update(onDutyCouriers)
    .set({ lat, lng })
    .where(eq(onDutyCouriers.userId, courierId));
  if (rowCount === 0) return { isOnDuty: false };

  const carriedOrders = await database
    .update(orders)
    .set({ courierLat: lat, courierLng: lng })
    .where(and(eq(orders.courierId, courierId), eq(orders.status, 'on_the_way')))
    .returning();
  for (const order of carriedOrders) {
    const etaAt = estimateArrival(order, { lat, lng }, clock.getNow());
    await publishEvent(context, courierPositionEvent, [order.userId], { orderId: order.id, lat, lng, etaAt });
  }
  return { isOnDuty: true };
}
