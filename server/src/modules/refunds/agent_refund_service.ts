import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { createResourceOnce, type IdempotentRequest } from '../idempotency/idempotency_service.ts';
import { recordAgentAction } from '../moderation/audit_service.ts';
import { getOrderRecord, lockOrderRecord } from '../orders/order_queries.ts';
import { payments, type PaymentRow } from '../payments/payment_tables.ts';
import { getRefundableAmount, issueRefunds, listPaidPayments } from '../payments/refund_service.ts';
import { users } from '../users/user_tables.ts';
import type { AgentRefund, OrderPayment } from './refund_schemas.ts';

export async function listOrderPayments(context: AppContext, orderId: string): Promise<OrderPayment[]> {
  const { order } = await getOrderRecord(context, orderId);
  const rows = await context.database
    .select({ payment: payments, payerName: users.name })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.userId))
    .where(and(eq(payments.orderId, order.id), eq(payments.status, 'paid')))
    .orderBy(payments.id);
  return rows.map(({ payment, payerName }) => ({
    ...payment,
    payerName,
    refundableAmount: getRefundableAmount(payment),
  }));
}

function selectPayment(paidPayments: PaymentRow[], paymentId: string | undefined): PaymentRow {
  const [payment, ...otherPayments] = paidPayments.filter(({ id }) => paymentId === undefined || id === paymentId);
  if (!payment || otherPayments.length > 0) {
    const message = `Expected the id of one of the order's ${paidPayments.length} payments`;
    throw createFieldError('validation_failed', 'paymentId', message);
  }
  return payment;
}

/** Refunds part or all of one payment of an order, on behalf of the agent who sent `request`. */
export async function refundAsAgent(
  context: AppContext,
  request: IdempotentRequest,
  orderId: string,
  { amount, reason, paymentId }: AgentRefund,
): Promise<void> {
  const actorId = request.userId;
  await createResourceOnce(context, request, async (transaction) => {
    await lockOrderRecord(transaction, orderId);
    const payment = selectPayment(await listPaidPayments(transaction, orderId), paymentId);
    if (payment.userId === actorId) throw new ApiError('forbidden', 'An agent cannot refund their own payment');

    const refundableAmount = getRefundableAmount(payment);
    if (amount > refundableAmount) {
      const message = `${amount} exceeds the refundable remainder ${refundableAmount}`;
      throw createFieldError('refund_exceeds_payment', 'amount', message, { refundableAmount });
    }
    await issueRefunds(transaction, [{ payment, amount, reason, actorId }]);
    await recordAgentAction(transaction, {
      agentId: actorId,
      action: 'order_refunded',
      userId: payment.userId,
      orderId,
      amount,
      reason,
    });
  });
}
