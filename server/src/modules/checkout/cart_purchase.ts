import type { TransactionContext } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { createFieldError } from '../../http/api_error.ts';
import { lockGroupOrder } from '../group_orders/group_order_access.ts';
import { recordGroupActivity } from '../group_orders/group_order_updates.ts';
import { insertOrder } from '../orders/order_creation.ts';
import type { Purchase } from '../payments/purchase.ts';
import { redeemPromotion } from '../promotions/redemption_service.ts';
import { assertMethodSuitsSplit, requestShares } from '../splits/split_service.ts';
import { priceCart } from './cart_pricing.ts';
import type { OrderRequest } from './checkout_schemas.ts';

export async function prepareCartPurchase(
  transaction: TransactionContext,
  userId: string,
  orderRequest: OrderRequest,
  requestedAt?: Date,
): Promise<Purchase> {
  const { paymentMethod, expectedTotal, groupOrderId } = orderRequest;
  if (groupOrderId) await lockGroupOrder(transaction, groupOrderId);
  if (orderRequest.split) assertMethodSuitsSplit(paymentMethod);
  const walletAmount = paymentMethod === 'wallet' ? expectedTotal : orderRequest.walletAmount;
  const cart = { ...orderRequest, walletAmount };
  const { venue, draft, promotion, amountDue } = await priceCart(transaction, userId, cart, requestedAt);
  const { total } = draft;
  if (total !== expectedTotal) {
    throw createFieldError('price_changed', 'expectedTotal', `${expectedTotal} differs from total ${total}`, { total });
  }

  return {
    userId,
    orderRequest,
    walletAmount: draft.walletUsed,
    chargeAmount: amountDue - draft.walletUsed,
    async fulfil(method) {
      const orderId = createId();
      const order = await insertOrder(transaction, venue, { ...draft, id: orderId, paymentMethod: method });
      if (promotion) await redeemPromotion(transaction, { promotionId: promotion.id, userId, orderId });
      if (groupOrderId) await recordGroupActivity(transaction, groupOrderId, { status: 'ordered', orderId });
      await requestShares(transaction, order);
      return orderId;
    },
  };
}
