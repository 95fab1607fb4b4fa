import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import type { PayPalClient } from '../../providers/paypal/paypal_client.ts';
import { publishEvent } from '../../realtime/events.ts';
import { paymentStatusEvent } from './payment_events.ts';
import { isChargedByPayPal, PAYMENT_METHODS, type PaymentMethod } from './payment_methods.ts';
import { payments, type PaymentRow } from './payment_tables.ts';

const preparePaymentQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(payments)
    .where(eq(payments.id, sql.placeholder('paymentId')))
    .prepare('payment_by_id'),
);

export function listPaymentMethods({ payPalClient }: AppContext): PaymentMethod[] {
  return PAYMENT_METHODS.filter((method) => payPalClient !== undefined || !isChargedByPayPal(method));
}

export function getPayPalClient({ payPalClient }: AppContext): PayPalClient {
  if (!payPalClient) throw new ApiError('provider_unavailable', 'PAYPAL_CLIENT_ID is not set');
  return payPalClient;
}

export async function getPaymentRow({ database }: AppContext, paymentId: string): Promise<PaymentRow> {
  const [payment] = await preparePaymentQuery(database).execute({ paymentId });
  if (!payment) throw createNotFoundError('Payment', paymentId);
  return payment;
}

export async function getOwnPayment(context: AppContext, userId: string, paymentId: string): Promise<PaymentRow> {
  const payment = await getPaymentRow(context, paymentId);
  if (payment.userId !== userId) throw createNotFoundError('Payment', paymentId);
  return payment;
}

export async function lockPayment({ database }: TransactionContext, paymentId: string): Promise<PaymentRow> {
  return getOnlyRow(await database.select().from(payments).where(eq(payments.id, paymentId)).for('no key update'));
}

/** Applies `changes` only if the payment still has `payment.status`, and returns whether it did. */
export async function transitionPayment(
  context: AppContext,
  payment: Pick<PaymentRow, 'id' | 'userId' | 'status'>,
  changes: Pick<PaymentRow, 'status'> & Partial<PaymentRow>,
): Promise<boolean> {
  // The stored cart holds the payer's notes, so it lasts no longer than it is needed.
  const orderRequest = changes.status === 'capturing' ? undefined : null;
  const { rowCount } = await context.database
    .update(payments)
    .set({ ...changes, orderRequest })
    .where(and(eq(payments.id, payment.id), eq(payments.status, payment.status)));
  if (rowCount === 0) return false;
  await publishEvent(context, paymentStatusEvent, [payment.userId], { paymentId: payment.id, status: changes.status });
  return true;
}

/** Ends a payment that awaits approval. Only this server captures, so PayPal need not be asked about it again. */
export async function abandonPayment(
  context: AppContext,
  payment: PaymentRow,
  status: 'cancelled' | 'expired',
): Promise<void> {
  await transitionPayment(context, { ...payment, status: 'awaiting_approval' }, { status, nextCheckAt: null });
}

export function toPaymentFailure({ code, message, parameters }: ApiError): PaymentRow['failure'] {
  return { code, detail: message, parameters };
}

export function isPastDeadline({ clock }: AppContext, { deadlineAt }: PaymentRow): boolean {
  return deadlineAt !== null && deadlineAt <= clock.getNow();
}

export async function markCashCollected({ database }: TransactionContext, orderId: string): Promise<void> {
  await database
    .update(payments)
    .set({ isChargeCollected: true })
    .where(and(eq(payments.orderId, orderId), eq(payments.method, 'cash')));
}
