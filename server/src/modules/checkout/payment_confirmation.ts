import { addHours, addSeconds } from 'date-fns';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { ApiError } from '../../http/api_error.ts';
import { LEASE_BATCH_SIZE, processLeasedRows } from '../../jobs/leased_job.ts';
import type { PayPalOrderState } from '../../providers/paypal/paypal_responses.ts';
import {
  abandonPayment,
  getPayPalClient,
  isPastDeadline,
  toPaymentFailure,
  transitionPayment,
} from '../payments/payment_service.ts';
import { OPEN_PAYMENT_STATUSES, payments, type PaymentRow } from '../payments/payment_tables.ts';
import { claimPayment, createTimeoutError, settleCapture } from './payment_settlement.ts';
import {
  CHECK_INTERVAL_SECONDS,
  LATE_CHECK_INTERVAL_SECONDS,
  PAYPAL_ORDER_LIFETIME_HOURS,
} from './payment_timeouts.ts';

type OrderState = PayPalOrderState | { status: 'unknown' };

async function callPayPal(
  context: AppContext,
  operation: 'getOrder' | 'captureOrder',
  { id: paymentId, paypalOrderId }: PaymentRow,
): Promise<OrderState> {
  if (!paypalOrderId) return { status: 'unapproved' };
  try {
    return await getPayPalClient(context)[operation](paypalOrderId);
  } catch (error) {
    context.logger.warn({ err: error, paymentId, operation }, 'PayPal left the outcome unknown');
    return { status: 'unknown' };
  }
}

async function failCapture(context: AppContext, payment: PaymentRow, error: ApiError): Promise<void> {
  const failure = toPaymentFailure(error);
  await transitionPayment(context, { ...payment, status: 'capturing' }, { status: 'failed', failure });
}

async function stopChecking({ database }: AppContext, payment: PaymentRow): Promise<void> {
  await database.update(payments).set({ nextCheckAt: null }).where(eq(payments.id, payment.id));
}

/** Acts on a final state. Any other leaves the payment to the next check. */
async function applyOrderState(context: AppContext, payment: PaymentRow, state: OrderState): Promise<void> {
  if (state.status === 'captured') await settleCapture(context, payment, state.captureId);
  if (state.status === 'declined') {
    await failCapture(context, payment, new ApiError('payment_declined', 'PayPal declined the capture'));
    await stopChecking(context, payment);
  }
}

/** Captures a payment once PayPal reports it approved. The app, the return URL and the job may all call it at once. */
export async function confirmPayment(context: AppContext, payment: PaymentRow): Promise<void> {
  if (payment.status !== 'awaiting_approval') return;
  if (isPastDeadline(context, payment)) return abandonPayment(context, payment, 'expired');

  const { status } = await callPayPal(context, 'getOrder', payment);
  if (status !== 'approved' || !(await claimPayment(context, payment))) return;
  const claimedPayment: PaymentRow = { ...payment, status: 'capturing' };
  await applyOrderState(context, claimedPayment, await callPayPal(context, 'captureOrder', payment));
}

async function reconcilePayment(context: AppContext, payment: PaymentRow): Promise<void> {
  if (payment.status === 'awaiting_approval') return confirmPayment(context, payment);

  const mayCapture = payment.status === 'capturing' && !isPastDeadline(context, payment);
  if (!mayCapture) await failCapture(context, payment, createTimeoutError());

  const state = await callPayPal(context, 'getOrder', payment);
  const hasNoCapture = state.status === 'approved' || state.status === 'unapproved';
  if (!hasNoCapture) return applyOrderState(context, payment, state);
  if (mayCapture) return applyOrderState(context, payment, await callPayPal(context, 'captureOrder', payment));
  // A capture request that timed out can still be carried out for as long as PayPal keeps the order.
  const isExpiredAtPayPal = addHours(payment.createdAt, PAYPAL_ORDER_LIFETIME_HOURS) <= context.clock.getNow();
  if (isExpiredAtPayPal) await stopChecking(context, payment);
}

function leasePayments({ database, clock }: AppContext): Promise<PaymentRow[]> {
  const now = clock.getNow();
  const dueIds = database
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.nextCheckAt, now))
    .limit(LEASE_BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  const nextCheckAt = sql`case when ${inArray(payments.status, OPEN_PAYMENT_STATUSES)}
    then ${addSeconds(now, CHECK_INTERVAL_SECONDS)}::timestamptz
    else ${addSeconds(now, LATE_CHECK_INTERVAL_SECONDS)}::timestamptz end`;
  return database
    .update(payments)
    .set({ nextCheckAt })
    .where(sql`${payments.id} = any(array(${dueIds}))`)
    .returning();
}

export function reconcilePayments(context: AppContext): Promise<void> {
  return processLeasedRows(context, leasePayments, reconcilePayment);
}
