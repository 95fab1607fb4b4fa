import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lt } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { publishEvent } from '../../realtime/events.ts';
import { recordAgentAction } from '../moderation/audit_service.ts';
import { refundChangedEvent } from '../payments/payment_events.ts';
import { getPaymentRow } from '../payments/payment_service.ts';
import { payments, refunds } from '../payments/payment_tables.ts';
import { creditRefund } from '../payments/refund_service.ts';
import { users } from '../users/user_tables.ts';
import type { FailingRefund } from './refund_schemas.ts';

export const isFailingRefund = and(isNotNull(refunds.nextAttemptAt), gt(refunds.failureCount, 0));

export async function listFailingRefunds({ database }: AppContext, query: PageQuery): Promise<Page<FailingRefund>> {
  const { beforeId, rowLimit } = getNewestFirstBounds(query);
  const rows = await database
    .select({ ...getTableColumns(refunds), userId: payments.userId, orderId: payments.orderId, payerName: users.name })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(users, eq(users.id, payments.userId))
    .where(and(isFailingRefund, lt(refunds.id, beforeId)))
    .orderBy(desc(refunds.id))
    .limit(rowLimit);
  return toPage(
    rows.map((row) => ({ ...row, canSettle: row.requestId === null })),
    query.limit,
  );
}

/** Pays a refund into the wallet instead. PayPal must have refused its last attempt, or the payer could get both. */
export function settleRefundToWallet(context: AppContext, agent: Actor, refundId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const [refund] = await database.select().from(refunds).where(eq(refunds.id, refundId));
    if (!refund) throw createNotFoundError('Refund', refundId);
    const payment = await getPaymentRow(transaction, refund.paymentId);
    if (payment.userId === agent.id) throw new ApiError('forbidden', 'An agent cannot settle their own refund');

    const { rowCount } = await database
      .update(refunds)
      .set({ destination: 'wallet', status: 'completed', nextAttemptAt: null, settledById: agent.id })
      .where(and(eq(refunds.id, refundId), isFailingRefund, isNull(refunds.requestId)));
    if (rowCount === 0) {
      throw new ApiError('refund_not_settleable', `Refund ${refundId} is completed, or PayPal may still complete it`);
    }
    await creditRefund(transaction, { payment, amount: refund.amount, reason: refund.reason, actorId: agent.id });
    await recordAgentAction(transaction, {
      agentId: agent.id,
      action: 'refund_settled',
      userId: payment.userId,
      orderId: payment.orderId,
      amount: refund.amount,
      reason: refund.reason,
    });
    await publishEvent(transaction, refundChangedEvent, [payment.userId], { paymentId: payment.id });
  });
}
