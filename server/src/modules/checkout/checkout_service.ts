import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { createFieldError } from '../../http/api_error.ts';
import { createResourceOnce, type IdempotentRequest } from '../idempotency/idempotency_service.ts';
import { getOrderDetail } from '../orders/order_service.ts';
import { getOwnPayment, getPaymentRow, listPaymentMethods } from '../payments/payment_service.ts';
import type { PaymentRow } from '../payments/payment_tables.ts';
import type { Purchase } from '../payments/purchase.ts';
import { prepareSharePurchase } from '../splits/split_service.ts';
import { prepareCartPurchase } from './cart_purchase.ts';
import type { CheckoutResult, OrderRequest, PaymentChoice } from './checkout_schemas.ts';
import { ensurePayPalOrder, startPayment } from './payment_start.ts';

async function toCheckoutResult(context: AppContext, payer: Actor, payment: PaymentRow): Promise<CheckoutResult> {
  if (payment.status !== 'paid' || payment.orderId === null) return { payment };
  return { payment, order: await getOrderDetail(context, payer, payment.orderId) };
}

export async function getCheckoutResult(context: AppContext, payer: Actor, paymentId: string): Promise<CheckoutResult> {
  return toCheckoutResult(context, payer, await getOwnPayment(context, payer.id, paymentId));
}

async function payForPurchase(
  context: AppContext,
  payer: Actor,
  request: IdempotentRequest,
  { paymentMethod, returnTo }: PaymentChoice,
  preparePurchase: (transaction: TransactionContext) => Promise<Purchase>,
): Promise<CheckoutResult> {
  if (!listPaymentMethods(context).includes(paymentMethod)) {
    throw createFieldError('validation_failed', 'paymentMethod', `${paymentMethod} is not offered`);
  }
  const paymentId = await createResourceOnce(context, request, async (transaction, id) =>
    startPayment(transaction, id, await preparePurchase(transaction), paymentMethod),
  );
  const payment = await ensurePayPalOrder(context, await getPaymentRow(context, paymentId), returnTo);
  return toCheckoutResult(context, payer, payment);
}

export function payShare(
  context: AppContext,
  payer: Actor,
  request: IdempotentRequest,
  orderId: string,
  choice: PaymentChoice,
): Promise<CheckoutResult> {
  return payForPurchase(context, payer, request, choice, (transaction) =>
    prepareSharePurchase(transaction, payer.id, orderId, choice),
  );
}

export function placeOrder(
  context: AppContext,
  customer: Actor,
  request: IdempotentRequest,
  orderRequest: OrderRequest,
): Promise<CheckoutResult> {
  return payForPurchase(context, customer, request, orderRequest, (transaction) =>
    prepareCartPurchase(transaction, customer.id, orderRequest),
  );
}
