import { subMinutes } from 'date-fns';
import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction } from '../../context/transaction.ts';
import type { Position } from '../../http/common_schemas.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { estimateArrival } from '../orders/order_eta.ts';
import { orders, type OrderRow } from '../orders/order_tables.ts';
import { UNFINISHED_STATUSES } from '../orders/order_transitions.ts';
import { postMessage } from '../rooms/message_posting.ts';
import { venues } from '../venues/venue_tables.ts';
import { announceTicket, listResponsibleAgentIds } from './ticket_events.ts';
import { ensureOpenTicket } from './ticket_service.ts';
import { orderEscalations, type EscalationCause } from './ticket_tables.ts';

const COURIER_TIMEOUT_MINUTES = 15;
const OVERDUE_MINUTES = 60;

const TITLE_BY_CAUSE: Record<EscalationCause, string> = {
  order_without_courier: 'Still looking for a courier',
  order_overdue: 'An order is running late',
};

function listUnescalatedOrders(
  { database }: AppContext,
  cause: EscalationCause,
  condition: SQL | undefined,
): Promise<{ order: OrderRow; venue: Position }[]> {
  return database
    .select({ order: orders, venue: { lat: venues.lat, lng: venues.lng } })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .leftJoin(orderEscalations, and(eq(orderEscalations.orderId, orders.id), eq(orderEscalations.cause, cause)))
    .where(and(condition, isNull(orderEscalations.orderId)));
}

function escalateOrder(context: AppContext, order: OrderRow, cause: EscalationCause): Promise<void> {
  return runTransaction(context, async (transaction) => {
    // Of the instances that found the order, only the one that inserts this row goes on.
    const { rowCount } = await transaction.database
      .insert(orderEscalations)
      .values({ orderId: order.id, cause })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    const ticket = await ensureOpenTicket(transaction, order.userId, order.id);
    await postMessage(transaction, { roomId: ticket.roomId, senderId: null, notice: cause });
    await announceTicket(transaction, ticket);
    const notification = { kind: 'support', title: TITLE_BY_CAUSE[cause] } as const;
    await notifyUsers(transaction, [order.userId], {
      ...notification,
      body: `We've asked our support team to look at your order from ${order.venueName}.`,
      path: `/chats/${ticket.roomId}`,
    });
    await notifyUsers(transaction, await listResponsibleAgentIds(transaction, ticket), {
      ...notification,
      body: `Order ${order.shortCode} from ${order.venueName} needs an agent.`,
      path: `/agent/tickets/${ticket.id}`,
    });
  });
}

export async function escalateOrdersWithoutCourier(context: AppContext): Promise<void> {
  const isWaiting = and(
    eq(orders.status, 'ready'),
    eq(orders.mode, 'delivery'),
    isNull(orders.courierId),
    lte(orders.statusChangedAt, subMinutes(context.clock.getNow(), COURIER_TIMEOUT_MINUTES)),
  );
  for (const { order } of await listUnescalatedOrders(context, 'order_without_courier', isWaiting)) {
    await escalateOrder(context, order, 'order_without_courier');
  }
}

/** The live ETA moves with the clock and is never missed, so an order is measured against its ETA at acceptance. */
export async function escalateOverdueOrders(context: AppContext): Promise<void> {
  const cutoff = subMinutes(context.clock.getNow(), OVERDUE_MINUTES);
  const mayBeOverdue = and(inArray(orders.status, UNFINISHED_STATUSES), lte(orders.preparationDueAt, cutoff));
  for (const { order, venue } of await listUnescalatedOrders(context, 'order_overdue', mayBeOverdue)) {
    const acceptedOrder: OrderRow = { ...order, status: 'accepted', courierLat: null, courierLng: null };
    const promisedAt = estimateArrival(acceptedOrder, venue, order.createdAt);
    if (promisedAt && promisedAt <= cutoff) await escalateOrder(context, order, 'order_overdue');
  }
}
