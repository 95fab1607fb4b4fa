import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { recordGroupActivity } from '../group_orders/group_order_updates.ts';
import { rewardCompletedOrder } from '../loyalty/loyalty_service.ts';
import { recordAgentAction } from '../moderation/audit_service.ts';
import { markCashCollected } from '../payments/payment_service.ts';
import { refundOrder } from '../payments/refund_service.ts';
import { releasePromotion } from '../promotions/redemption_service.ts';
import { DEFAULT_PREPARATION_MINUTES } from '../venues/delivery_rules.ts';
import { venues } from '../venues/venue_tables.ts';
import { getOrderRoles, isReleasedToVenue } from './order_access.ts';
import { announceOrder } from './order_announcements.ts';
import { calculateDeadlines } from './order_deadlines.ts';
import { lockOrderRecord, type OrderRecord } from './order_queries.ts';
import type { StatusChange } from './order_schemas.ts';
import { orders, orderStatusChanges, type OrderRow } from './order_tables.ts';
import { isAborted, isCompleted, isFinished, listNextStatuses, type OrderRole } from './order_transitions.ts';
import { expireRequestedShares } from './share_queries.ts';

/** Who makes a change. `id` is null for the server. */
interface ChangeAuthor {
  id: string | null;
  roles: OrderRole[];
}

export const SYSTEM_AUTHOR: ChangeAuthor = { id: null, roles: ['system'] };

function assertChangeIsAllowed(order: OrderRow, author: ChangeAuthor, { status, reason }: StatusChange): void {
  if (!listNextStatuses(order, author.roles).includes(status)) {
    const roleNames = author.roles.join(', ');
    throw new ApiError(
      'invalid_transition',
      `Role ${roleNames} cannot change a ${order.mode} order from ${order.status} to ${status}`,
    );
  }
  const isAbortedByOther = isAborted(status) && !author.roles.includes('system') && author.id !== order.userId;
  if (isAbortedByOther && !reason)
    throw createFieldError('validation_failed', 'reason', `Required for status ${status}`);
}

async function getChangedColumns(
  { database }: AppContext,
  order: OrderRow,
  change: StatusChange,
  now: Date,
): Promise<Partial<OrderRow>> {
  // The courier's position is stored only while the order is on the way.
  const columns: Partial<OrderRow> = {
    status: change.status,
    statusChangedAt: now,
    courierLat: null,
    courierLng: null,
  };
  if (change.status === 'placed') {
    const venue = getOnlyRow(await database.select().from(venues).where(eq(venues.id, order.venueId)));
    Object.assign(columns, calculateDeadlines(venue, now, order.scheduledFor));
  }
  if (change.status === 'accepted') {
    columns.preparationDueAt = addMinutes(now, change.preparationMinutes ?? DEFAULT_PREPARATION_MINUTES);
  }
  if (isFinished(change.status)) columns.pickupPoint = null;
  if (isAborted(change.status) && !isReleasedToVenue(order, now)) columns.releaseAt = null;
  return columns;
}

async function abortSplit(transaction: TransactionContext, { id, groupOrderId }: OrderRow): Promise<void> {
  await expireRequestedShares(transaction, id);
  if (groupOrderId) await recordGroupActivity(transaction, groupOrderId, { status: 'open' });
}

/** Changes the status of a locked order, together with the rewards or refunds that follow from it. */
export async function applyStatusChange(
  transaction: TransactionContext,
  record: OrderRecord,
  author: ChangeAuthor,
  change: StatusChange,
): Promise<void> {
  assertChangeIsAllowed(record.order, author, change);
  const { database, clock } = transaction;
  const now = clock.getNow();
  const changedColumns = await getChangedColumns(transaction, record.order, change, now);
  const order = { ...record.order, ...changedColumns };

  await database.update(orders).set(changedColumns).where(eq(orders.id, order.id));
  await database
    .insert(orderStatusChanges)
    .values({ orderId: order.id, status: order.status, actorId: author.id, reason: change.reason, createdAt: now });

  if (isCompleted(order.status)) {
    await markCashCollected(transaction, order.id);
    await rewardCompletedOrder(transaction, order);
  }
  if (isAborted(order.status)) {
    if (record.order.status === 'awaiting_split') await abortSplit(transaction, order);
    await releasePromotion(transaction, order.id);
    await refundOrder(transaction, order.id);
  }
  await announceOrder(transaction, { ...record, order });
}

export function changeOrderStatus(
  context: AppContext,
  actor: Actor,
  orderId: string,
  change: StatusChange,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const record = await lockOrderRecord(transaction, orderId);
    const roles = getOrderRoles(actor, record, context.clock.getNow());
    await applyStatusChange(transaction, record, { id: actor.id, roles }, change);
    if (change.status === 'cancelled' && roles.includes('agent')) {
      const { userId } = record.order;
      await recordAgentAction(transaction, {
        agentId: actor.id,
        action: 'order_cancelled',
        userId,
        orderId,
        reason: change.reason,
      });
    }
  });
}
