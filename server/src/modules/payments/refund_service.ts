import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runAfterCommit, type TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { publishEvent } from '../../realtime/events.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import { refundChangedEvent } from './payment_events.ts';
import { isChargedByPayPal } from './payment_methods.ts';
import type { Refund } from './payment_schemas.ts';
import { payments, refunds, type PaymentRow, type RefundRow } from './payment_tables.ts';
import { sendDueRefunds } from './refund_delivery.ts';

interface RefundRequest extends Partial<Pick<RefundRow, 'reason' | 'actorId'>> {
  /** Locked, by itself or through its order. */
  payment: PaymentRow;
  amount: number;
}

const prepareRefundListQuery = definePreparedQuery((database) =>
  database
    .select({ ...getTableColumns(refunds), userId: payments.userId })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(payments.orderId, sql.placeholder('orderId')))
    .orderBy(refunds.id)
    .prepare('refunds_by_order'),
);

export function listRefunds({ database }: AppContext, orderId: string): Promise<Refund[]> {
  return prepareRefundListQuery(database).execute({ orderId });
}

/** The payments that fund an order, in the order in which their payers must be locked. */
export function listPaidPayments({ database }: AppContext, orderId: string): Promise<PaymentRow[]> {
  return database
    .select()
    .from(payments)
    .where(and(eq(payments.orderId, orderId), eq(payments.status, 'paid')))
    .orderBy(payments.userId);
}

function getRefundableCharge(payment: PaymentRow): number {
  return payment.isChargeCollected ? payment.chargeAmount - payment.refundedChargeAmount : 0;
}

/** What the payer of a `paid` payment has handed over and not been given back. */
export function getRefundableAmount(payment: PaymentRow): number {
  return getRefundableCharge(payment) + payment.walletAmount - payment.refundedWalletAmount;
}

export function creditRefund(transaction: TransactionContext, { payment, ...entry }: RefundRequest): Promise<void> {
  const refId = payment.orderId ?? payment.id;
  return postWalletTransaction(transaction, { ...entry, userId: payment.userId, kind: 'refund', refId });
}

/** Takes `amount` from the charge first and then from the wallet part. Cash returns to the wallet. */
async function recordRefund(transaction: TransactionContext, request: RefundRequest): Promise<void> {
  const { database, clock } = transaction;
  const { payment, amount, ...audit } = request;
  const { method } = payment;
  const chargePart = Math.min(amount, getRefundableCharge(payment));
  const row = { ...audit, paymentId: payment.id, createdAt: clock.getNow() };

  await database
    .update(payments)
    .set({
      refundedChargeAmount: sql`${payments.refundedChargeAmount} + ${chargePart}`,
      refundedWalletAmount: sql`${payments.refundedWalletAmount} + ${amount - chargePart}`,
    })
    .where(eq(payments.id, payment.id));

  if (isChargedByPayPal(method) && chargePart > 0) {
    await database
      .insert(refunds)
      .values({ ...row, amount: chargePart, destination: method, status: 'pending', nextAttemptAt: row.createdAt });
  }
  const walletCredit = isChargedByPayPal(method) ? amount - chargePart : amount;
  if (walletCredit > 0) {
    await database.insert(refunds).values({ ...row, amount: walletCredit, destination: 'wallet', status: 'completed' });
    await creditRefund(transaction, { ...request, amount: walletCredit });
  }
  await publishEvent(transaction, refundChangedEvent, [payment.userId], { paymentId: payment.id });
}

/** Writes the refunds in `transaction`, and sends PayPal its part of them after the commit. */
export async function issueRefunds(transaction: TransactionContext, requests: RefundRequest[]): Promise<void> {
  for (const request of requests.filter(({ amount }) => amount > 0)) await recordRefund(transaction, request);

  const paymentIds = requests.filter(({ payment }) => payment.captureId !== null).map(({ payment }) => payment.id);
  if (paymentIds.length > 0) await runAfterCommit(transaction, (context) => sendDueRefunds(context, paymentIds));
}

/** Returns to each payer of a locked order what they have paid and not yet been refunded. */
export async function refundOrder(transaction: TransactionContext, orderId: string): Promise<void> {
  const paidPayments = await listPaidPayments(transaction, orderId);
  await issueRefunds(
    transaction,
    paidPayments.map((payment) => ({ payment, amount: getRefundableAmount(payment) })),
  );
}
