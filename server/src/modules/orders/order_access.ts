import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { extendRow } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { toUserSummary } from '../users/user_summary.ts';
import { isVenueStaff } from '../venues/venue_access.ts';
import { estimateArrival } from './order_eta.ts';
import type { OrderRecord } from './order_queries.ts';
import type { Order, SplitShare } from './order_schemas.ts';
import type { OrderRow } from './order_tables.ts';
import { isCompleted, isFinished, listNextStatuses, type OrderRole } from './order_transitions.ts';
import type { ShareRecord } from './share_queries.ts';

const HIDDEN_USER = { name: 'Someone', username: '', avatarMediaId: null };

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

/** A block hides who pays a share, but not the share, so that the bill still adds up. */
function toShare(context: AppContext, viewerId: string, share: ShareRecord): SplitShare {
  const user = share.hiddenFromIds.includes(viewerId) ? { ...HIDDEN_USER, id: share.userId } : share.user;
  return { ...share, user: toUserSummary(context, viewerId, user) };
}

/** The order as `actor` may see it. This is the one place that decides who sees phone, address and position. */
export function toOrder(context: AppContext, actor: Actor, record: OrderRecord): Order {
  const { config, clock } = context;
  const { order, venue, customer, courierName } = record;
  const now = clock.getNow();
  const roles = getOrderRoles(actor, record, now);
  const isUnfinished = !isFinished(order.status);

  const seesEverything = roles.includes('customer') || roles.includes('agent');
  const seesAddress = seesEverything || (roles.includes('courier') && isUnfinished);
  const seesPhone = seesAddress || (roles.includes('staff') && isUnfinished);
  const seesShares = order.splitType !== null && (seesEverything || roles.includes('participant'));
  const shares = seesShares ? record.shares.map((share) => toShare(context, actor.id, share)) : undefined;
  const address = seesAddress ? order.address : null;

  return extendRow(order, {
    venue: extendRow(venue, {
      name: order.venueName,
      coverThumbnailUrl: getPublicMediaUrl(config, venue.coverMediaId, 'thumbnail'),
    }),
    customerName: shares?.[0]?.user.name ?? customer.name,
    customerPhone: seesPhone ? customer.phone : null,
    address,
    addressId: address?.id ?? null,
    isAddressApproximate: order.address?.isApproximate ?? false,
    courierNote: seesAddress ? order.courierNote : null,
    courierName,
    courierLat: seesEverything ? order.courierLat : null,
    courierLng: seesEverything ? order.courierLng : null,
    shares,
    cashDue: calculateCashDue(order),
    etaAt: estimateArrival(order, venue, now),
    canRate: roles.includes('customer') && isCompleted(order.status) && order.rating === null,
    nextStatuses: listNextStatuses(order, roles),
  });
}
