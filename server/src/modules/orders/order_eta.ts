import { addMinutes, max } from 'date-fns';
import { getDistance } from 'geolib';
import type { Position } from '../../http/common_schemas.ts';
import { DEFAULT_PREPARATION_MINUTES, estimateTravelMinutes } from '../venues/delivery_rules.ts';
import type { OrderRow } from './order_tables.ts';
import { isFinished } from './order_transitions.ts';

function estimateDeparture(order: OrderRow, now: Date): Date {
  if (order.status === 'ready' || order.status === 'on_the_way') return now;
  return order.preparationDueAt ? max([now, order.preparationDueAt]) : addMinutes(now, DEFAULT_PREPARATION_MINUTES);
}

/** When the order reaches the door, or can be picked up. Null once it is finished. */
export function estimateArrival(order: OrderRow, venuePosition: Position, now: Date): Date | null {
  if (isFinished(order.status)) return null;

  const { courierLat, courierLng, address, scheduledFor } = order;
  const origin = courierLat !== null && courierLng !== null ? { lat: courierLat, lng: courierLng } : venuePosition;
  const travelMinutes = address ? estimateTravelMinutes(getDistance(origin, address)) : 0;
  const arrival = addMinutes(estimateDeparture(order, now), travelMinutes);
  return scheduledFor && order.status !== 'on_the_way' ? max([arrival, scheduledFor]) : arrival;
}
