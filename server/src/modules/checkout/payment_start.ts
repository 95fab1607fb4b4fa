import { addMinutes, addSeconds } from 'date-fns';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { ApiError } from '../../http/api_error.ts';
import { isChargedByPayPal, type PaymentMethod } from '../payments/payment_methods.ts';
import { abandonPayment, getPaymentRow, getPayPalClient } from '../payments/payment_service.ts';
import { OPEN_PAYMENT_STATUSES, payments, type PaymentRow } from '../payments/payment_tables.ts';
import { completePurchase, type Purchase } from '../payments/purchase.ts';
import type { ReturnTarget } from './checkout_schemas.ts';
import { APPROVAL_TIMEOUT_MINUTES, CHECK_INTERVAL_SECONDS } from './payment_timeouts.ts';

const prepareOpenPaymentLock = definePreparedQuery((database) =>
  database
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.userId, sql.placeholder('userId')),
        inArray(payments.status, OPEN_PAYMENT_STATUSES).inlineParams(),
      ),
    )
    .for('no key update')
    .prepare('lock_open_payment'),
);

/** A new checkout ends the payment that awaits approval, and is refused while one is being captured. */
async function supersedeOpenPayment(transaction: TransactionContext, userId: string): Promise<void> {
  const [payment] = await prepareOpenPaymentLock(transaction.database).execute({ userId });
  if (payment?.status === 'capturing') {
    throw new ApiError('payment_in_progress', `Payment ${payment.id} is being captured`);
  }
  if (payment) await abandonPayment(transaction, payment, 'cancelled');
}

/** Pays for `purchase` at once by cash or wallet, or records a payment that awaits PayPal's approval. */
export async function startPayment(
  transaction: TransactionContext,
  paymentId: string,
  purchase: Purchase,
  chosenMethod: PaymentMethod,
): Promise<void> {
  const { database, clock } = transaction;
  const { userId, walletAmount, chargeAmount } = purchase;
  const now = clock.getNow();
  const method = chargeAmount === 0 ? 'wallet' : chosenMethod;
  const payment = { id: paymentId, userId, method, walletAmount, chargeAmount, createdAt: now };

  if (!isChargedByPayPal(method)) {
    await supersedeOpenPayment(transaction, userId);
    const orderId = await completePurchase(transaction, purchase, method);
    await database.insert(payments).values({ ...payment, orderId, status: 'paid' });
    return;
  }

  // Row locks cannot make two checkouts see each other's new payment.
  await database.execute(sql`select pg_advisory_xact_lock(hashtext('open_payment'), hashtext(${userId}))`);
  await supersedeOpenPayment(transaction, userId);
  await database.insert(payments).values({
    ...payment,
    orderId: purchase.orderId,
    orderRequest: purchase.orderRequest,
    status: 'awaiting_approval',
    deadlineAt: addMinutes(now, APPROVAL_TIMEOUT_MINUTES),
    nextCheckAt: addSeconds(now, CHECK_INTERVAL_SECONDS),
  });
}

/** Gives a payment that awaits approval its PayPal order. After a failure, a repeat of the request tries again. */
export async function ensurePayPalOrder(
  context: AppContext,
  payment: PaymentRow,
  returnTo: ReturnTarget = 'browser',
): Promise<PaymentRow> {
  if (payment.status !== 'awaiting_approval' || payment.paypalOrderId) return payment;

  const paymentUrl = `${context.config.publicUrl}/payments/${payment.id}`;
  const paypalOrder = await getPayPalClient(context).createOrder({
    paymentId: payment.id,
    amount: payment.chargeAmount,
    isGuestCheckout: payment.method === 'card',
    returnUrl: `${paymentUrl}/return?returnTo=${returnTo}`,
    cancelUrl: `${paymentUrl}/return?returnTo=${returnTo}&isCancelled=true`,
  });
  await context.database
    .update(payments)
    .set(paypalOrder)
    .where(and(eq(payments.id, payment.id), isNull(payments.paypalOrderId)));
  return getPaymentRow(context, payment.id);
}
