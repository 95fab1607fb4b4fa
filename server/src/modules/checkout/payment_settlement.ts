import { addMinutes, addSeconds } from 'date-fns';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { ApiError } from '../../http/api_error.ts';
import { isPastDeadline, lockPayment, toPaymentFailure, transitionPayment } from '../payments/payment_service.ts';
import type { PaymentRow } from '../payments/payment_tables.ts';
import { completePurchase, type Purchase } from '../payments/purchase.ts';
import { issueRefunds } from '../payments/refund_service.ts';
import { prepareSharePurchase } from '../splits/split_service.ts';
import { prepareCartPurchase } from './cart_purchase.ts';
import { orderRequestSchema } from './checkout_schemas.ts';
import { CAPTURE_TIMEOUT_MINUTES, CHECK_INTERVAL_SECONDS } from './payment_timeouts.ts';

export function createTimeoutError(): ApiError {
  return new ApiError('payment_timed_out', `PayPal confirmed no capture within ${CAPTURE_TIMEOUT_MINUTES} minutes`);
}

/** Validates again what `payment` is for. Throws an `ApiError` when that can no longer be bought for its amounts. */
async function preparePurchaseAgain(transaction: TransactionContext, payment: PaymentRow): Promise<Purchase> {
  const { userId, orderId, method: paymentMethod, walletAmount } = payment;
  if (orderId) return prepareSharePurchase(transaction, userId, orderId, { paymentMethod, walletAmount });

  const orderRequest = orderRequestSchema.parse(payment.orderRequest);
  const purchase = await prepareCartPurchase(transaction, userId, orderRequest, payment.createdAt);
  if (purchase.walletAmount !== walletAmount || purchase.chargeAmount !== payment.chargeAmount) {
    throw new ApiError('price_changed', `The amounts of payment ${payment.id} no longer match its cart`, {
      parameters: { total: orderRequest.expectedTotal },
    });
  }
  return purchase;
}

/** Returns true to the one caller who may capture an approved payment. A refused purchase fails it uncharged. */
export async function claimPayment(context: AppContext, payment: PaymentRow): Promise<boolean> {
  try {
    return await runTransaction(context, async (transaction) => {
      await preparePurchaseAgain(transaction, payment);
      const now = context.clock.getNow();
      return transitionPayment(transaction, payment, {
        status: 'capturing',
        deadlineAt: addMinutes(now, CAPTURE_TIMEOUT_MINUTES),
        nextCheckAt: addSeconds(now, CHECK_INTERVAL_SECONDS),
      });
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await transitionPayment(context, payment, {
      status: 'failed',
      failure: toPaymentFailure(error),
      nextCheckAt: null,
    });
    return false;
  }
}

/** Makes a capture fund its purchase or, when that is no longer possible, refunds it. A repeat does nothing. */
export async function settleCapture(context: AppContext, payment: PaymentRow, captureId: string): Promise<void> {
  const captureColumns = { captureId, isChargeCollected: true, nextCheckAt: null };

  async function fundPurchase(transaction: TransactionContext): Promise<void> {
    if (payment.status !== 'capturing') throw createTimeoutError();
    const purchase = await preparePurchaseAgain(transaction, payment);
    const lockedPayment = await lockPayment(transaction, payment.id);
    if (lockedPayment.status !== 'capturing' || isPastDeadline(transaction, lockedPayment)) throw createTimeoutError();
    const orderId = await completePurchase(transaction, purchase, payment.method);
    await transitionPayment(transaction, lockedPayment, { ...captureColumns, status: 'paid', orderId });
  }

  async function refundCapture(transaction: TransactionContext, refusal: ApiError): Promise<void> {
    const lockedPayment = await lockPayment(transaction, payment.id);
    if (lockedPayment.captureId !== null) return;
    const failure = lockedPayment.failure ?? toPaymentFailure(refusal);
    await transitionPayment(transaction, lockedPayment, { ...captureColumns, status: 'failed', failure });
    const capturedPayment = { ...lockedPayment, ...captureColumns };
    await issueRefunds(transaction, [{ payment: capturedPayment, amount: payment.chargeAmount }]);
  }

  try {
    await runTransaction(context, fundPurchase);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await runTransaction(context, (transaction) => refundCapture(transaction, error));
  }
}
