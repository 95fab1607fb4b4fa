import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { ApiError } from '../../http/api_error.ts';
import { orders } from '../orders/order_tables.ts';
import { UNFINISHED_STATUSES } from '../orders/order_transitions.ts';
import { splitShares } from '../orders/share_tables.ts';
import { OPEN_PAYMENT_STATUSES, payments, refunds } from '../payments/payment_tables.ts';

/** Refuses while the user is owed something or owes something, and names the first such obligation. */
export async function assertNoOpenObligation({ database }: AppContext, userId: string): Promise<void> {
  const isUnfinished = inArray(orders.status, UNFINISHED_STATUSES);
  const sharedOrderIds = database
    .select({ id: splitShares.orderId })
    .from(splitShares)
    .where(eq(splitShares.userId, userId));
  const paymentIds = database.select({ id: payments.id }).from(payments).where(eq(payments.userId, userId));
  // A failed payment that is still being checked may yet be captured, and then needs a refund.
  const isUnsettled = or(inArray(payments.status, OPEN_PAYMENT_STATUSES), isNotNull(payments.nextCheckAt));

  const countQueryByObligation = {
    order: database.$count(orders, and(eq(orders.userId, userId), isUnfinished)),
    delivery: database.$count(orders, and(eq(orders.courierId, userId), isUnfinished)),
    share: database.$count(orders, and(inArray(orders.id, sharedOrderIds), isUnfinished)),
    payment: database.$count(payments, and(eq(payments.userId, userId), isUnsettled)),
    refund: database.$count(refunds, and(inArray(refunds.paymentId, paymentIds), eq(refunds.status, 'pending'))),
  };
  for (const [obligation, countQuery] of Object.entries(countQueryByObligation)) {
    if ((await countQuery) > 0) {
      throw new ApiError('account_in_use', `User ${userId} has an open ${obligation}`, { parameters: { obligation } });
    }
  }
}
