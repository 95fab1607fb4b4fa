import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { ApiError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toPage, type Page } from '../../http/pagination.ts';
import { listRefunds } from '../payments/refund_service.ts';
import { getStaffedVenue } from '../venues/venue_access.ts';
import { venues } from '../venues/venue_tables.ts';
import { getOrderRoles, toOrder } from './order_access.ts';
import { getOrderRecord, listOrderRecords, lockOrderRecord } from './order_queries.ts';
import type { Order, OrderDetail, OrderListQuery } from './order_schemas.ts';
import { orders, orderStatusChanges } from './order_tables.ts';

const prepareTimelineQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(orderStatusChanges)
    .where(eq(orderStatusChanges.orderId, sql.placeholder('orderId')))
    .orderBy(orderStatusChanges.id)
    .prepare('order_timeline'),
);

export async function getOrderDetail(context: AppContext, actor: Actor, orderId: string): Promise<OrderDetail> {
  const record = await getOrderRecord(context, orderId);
  const order = toOrder(context, actor, record);
  const isAgent = getOrderRoles(actor, record, context.clock.getNow()).includes('agent');
  const timeline = await prepareTimelineQuery(context.database).execute({ orderId });
  const refunds = await listRefunds(context, orderId);
  return {
    ...order,
    timeline,
    refunds: refunds.filter(({ userId }) => userId === actor.id || isAgent),
  };
}

export async function listOwnOrders(context: AppContext, actor: Actor, query: OrderListQuery): Promise<Page<Order>> {
  const filter = query.isUnfinishedOnly ? 'customerUnfinished' : 'customer';
  const records = await listOrderRecords(context, filter, actor.id, getNewestFirstBounds(query));
  return toPage(
    records.map((record) => toOrder(context, actor, record)),
    query.limit,
  );
}

/** The released, unfinished orders of a venue, oldest first. */
export async function listVenueQueue(context: AppContext, actor: Actor, venueId: string): Promise<Order[]> {
  await getStaffedVenue(context, actor, venueId);
  const records = await listOrderRecords(context, 'venueQueue', venueId);
  return records.toReversed().map((record) => toOrder(context, actor, record));
}

export function rateOrder(context: AppContext, actor: Actor, orderId: string, rating: number): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const order = toOrder(transaction, actor, await lockOrderRecord(transaction, orderId));
    if (!order.canRate) {
      throw new ApiError('order_not_rateable', `Order ${orderId} is not an unrated, completed order of the caller`);
    }
    await transaction.database.update(orders).set({ rating }).where(eq(orders.id, orderId));
    await transaction.database
      .update(venues)
      .set({ ratingSum: sql`${venues.ratingSum} + ${rating}`, ratingCount: sql`${venues.ratingCount} + 1` })
      .where(eq(venues.id, order.venueId));
  });
}
