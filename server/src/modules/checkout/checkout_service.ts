import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { createFieldError } from '../../http/api_error.ts';
import { createResourceOnce, type IdempotentRequest } from '../idempotency/idempotency_service.ts';
import { insertOrder } from '../orders/order_creation.ts';
import { getOrderDetail } from '../orders/order_service.ts';
import { listPaymentMethods, recordPayment } from '../payments/payment_service.ts';
import { priceCart } from './cart_pricing.ts';
import type { CheckoutResult, OrderRequest } from './checkout_schemas.ts';

export async function placeOrder(
  context: AppContext,
  customer: Actor,
  idempotentRequest: IdempotentRequest,
  { paymentMethod: chosenMethod, expectedTotal, ...cart }: OrderRequest,
): Promise<CheckoutResult> {
  if (!listPaymentMethods().includes(chosenMethod)) {
    throw createFieldError('validation_failed', 'paymentMethod', `${chosenMethod} is not offered`);
  }
  const walletAmount = chosenMethod === 'wallet' ? expectedTotal : cart.walletAmount;

  const orderId = await createResourceOnce(context, idempotentRequest, async (transaction, id) => {
    const { venue, draft } = await priceCart(transaction, customer.id, { ...cart, walletAmount });
    if (draft.total !== expectedTotal) {
      throw createFieldError('price_changed', 'expectedTotal', `${expectedTotal} differs from total ${draft.total}`, {
        total: draft.total,
      });
    }
    const chargeAmount = draft.total - draft.walletUsed;
    const method = chargeAmount === 0 ? 'wallet' : chosenMethod;
    await insertOrder(transaction, venue, { ...draft, id, paymentMethod: method });
    await recordPayment(transaction, {
      userId: customer.id,
      orderId: id,
      method,
      walletAmount: draft.walletUsed,
      chargeAmount,
    });
  });
  return { order: await getOrderDetail(context, customer, orderId) };
}
