import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { toUserSummary } from '../users/user_summary.ts';
import { isVenueStaff } from '../venues/venue_access.ts';
import { estimateArrival } from './order_eta.ts';
import type { OrderRecord } from './order_queries.ts';
import type { Order } from './order_schemas.ts';
import type { OrderRow } from './order_tables.ts';
import { isCompleted, isFinished, listNextStatuses, type OrderRole } from './order_transitions.ts';

export function isReleasedToVenue(order: OrderRow, now: Date): boolean {
  return order.releaseAt !== null && order.releaseAt <= now;
}

/** Throws `not_found` when `actor` has no role in the order. */
export function getOrderRoles(actor: Actor, { order, venue, shares }: OrderRecord, now: Date): OrderRole[] {
  const roles: OrderRole[] = [];
  if (order.userId === actor.id) roles.push('customer');
  else if (shares.some(({ userId }) => userId === actor.id)) roles.push('participant');
  // An agent who cancelled an order that they paid for would refund themselves.
  else if (actor.roles.includes('agent')) roles.push('agent');
  if (isVenueStaff(actor, venue) && isReleasedToVenue(order, now)) roles.push('staff');
  if (order.courierId === actor.id && actor.roles.includes('courier')) roles.push('courier');
  if (roles.length === 0) throw createNotFoundError('Order', order.id);
  return roles;
}

export function calculateCashDue(order: Pick<OrderRow, 'paymentMethod' | 'total' | 'walletUsed'>): number {
  return order.paymentMethod === 'cash' ? order.total - order.walletUsed : 0;
}

/** The order as `actor` may see it. This is the one place that decides who sees phone, address and position. */
export function toOrder(context: AppContext, actor: Actor, record: OrderRecord): Order {
  const { config, clock } = context;
  const { order, venue, customer, courierName, shares } = record;
  const now = clock.getNow();
  const roles = getOrderRoles(actor, record, now);
  const isUnfinished = !isFinished(order.status);

  const seesEverything = roles.includes('customer') || roles.includes('agent');
  const seesAddress = seesEverything || (roles.includes('courier') && isUnfinished);
  const seesPhone = seesAddress || (roles.includes('staff') && isUnfinished);
  const seesShares = shares.length > 0 && (seesEverything || roles.includes('participant'));
  const address = seesAddress ? order.address : null;

  return {
    ...order,
    venue: {
      ...venue,
      name: order.venueName,
      coverThumbnailUrl: getPublicMediaUrl(config, venue.coverMediaId, 'thumbnail'),
    },
    customerName: customer.name,
    customerPhone: seesPhone ? customer.phone : null,
    address,
    addressId: address?.id ?? null,
    isAddressApproximate: order.address?.isApproximate ?? false,
    courierNote: seesAddress ? order.courierNote : null,
    courierName,
    courierLat: seesEverything ? order.courierLat : null,
    courierLng: seesEverything ? order.courierLng : null,
    shares: seesShares
      ? shares.map((share) => ({ ...share, user: toUserSummary(context, actor.id, share.user) }))
      : undefined,
    cashDue: calculateCashDue(order),
    etaAt: estimateArrival(order, venue, now),
    canRate: roles.includes('customer') && isCompleted(order.status) && order.rating === null,
    nextStatuses: listNextStatuses(order, roles),
  };
}
