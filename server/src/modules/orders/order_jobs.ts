import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { processDueRows } from '../../jobs/job.ts';
import { announceOrder } from './order_announcements.ts';
import { getOrderRecord, type OrderRecord } from './order_queries.ts';
import { applyStatusChange, SYSTEM_AUTHOR } from './order_status_service.ts';
import { orders } from './order_tables.ts';

/** Calls `handleOrder` with each order that matches `isDue`, locked, in a transaction of its own. */
export function processDueOrders(
  context: AppContext,
  isDue: SQL | undefined,
  handleOrder: (transaction: TransactionContext, record: OrderRecord) => Promise<void>,
): Promise<void> {
  return processDueRows(
    context,
    ({ database }) =>
      database.select({ id: orders.id }).from(orders).where(isDue).limit(1).for('no key update', { skipLocked: true }),
    async (transaction, { id }) => handleOrder(transaction, await getOrderRecord(transaction, id)),
  );
}

/** The staff queue shows a scheduled order from `releaseAt` by itself; this job only tells staff to look. */
export function announceReleasedOrders(context: AppContext): Promise<void> {
  const isDue = and(
    eq(orders.status, 'placed'),
    eq(orders.isReleaseAnnounced, false),
    lte(orders.releaseAt, context.clock.getNow()),
  );
  return processDueOrders(context, isDue, async (transaction, record) => {
    await transaction.database.update(orders).set({ isReleaseAnnounced: true }).where(eq(orders.id, record.order.id));
    await announceOrder(transaction, record);
  });
}

export function rejectUnansweredOrders(context: AppContext): Promise<void> {
  const isDue = and(eq(orders.status, 'placed'), lte(orders.answerDueAt, context.clock.getNow()));
  return processDueOrders(context, isDue, (transaction, record) =>
    applyStatusChange(transaction, record, SYSTEM_AUTHOR, { status: 'rejected' }),
  );
}
