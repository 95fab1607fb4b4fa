import { and, eq, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { publishEvent } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { announceOrder } from '../orders/order_announcements.ts';
import { SPLIT_TIMEOUT_MINUTES } from '../orders/order_deadlines.ts';
import { processDueOrders } from '../orders/order_jobs.ts';
import { lockOrderRecord, type OrderRecord } from '../orders/order_queries.ts';
import { applyStatusChange, SYSTEM_AUTHOR } from '../orders/order_status_service.ts';
import { orders, type OrderRow } from '../orders/order_tables.ts';
import { listShares } from '../orders/share_queries.ts';
import { splitShares, type ShareRow } from '../orders/share_tables.ts';
import type { PaymentMethod } from '../payments/payment_methods.ts';
import { calculateWalletUse, type Purchase } from '../payments/purchase.ts';
import { formatAmount } from '../system/currency.ts';
import { getUserRow } from '../users/user_queries.ts';
import { splitRequestEvent } from './split_events.ts';

export function assertMethodSuitsSplit(paymentMethod: PaymentMethod): void {
  if (paymentMethod === 'cash') {
    throw createFieldError('split_cash_not_allowed', 'paymentMethod', 'Expected wallet, card or paypal for a split');
  }
}

/** Asks each participant of a new order who owes something to pay. */
export async function requestShares(context: AppContext, order: OrderRow): Promise<void> {
  const { id: orderId, splitDueAt: dueAt } = order;
  if (!dueAt) return;
  const organiser = await getUserRow(context, order.userId);
  const shares = await listShares(context, [order]);
  for (const { userId, amount } of shares.filter(({ status }) => status === 'requested')) {
    const price = formatAmount(amount, context.config.currencyCode);
    await publishEvent(context, splitRequestEvent, [userId], { orderId, amount, dueAt });
    await notifyUsers(context, [userId], {
      kind: 'split',
      title: `${organiser.name} is splitting a bill with you`,
      body: `Your share at ${order.venueName} is ${price}. You have ${SPLIT_TIMEOUT_MINUTES} minutes to pay.`,
      path: `/orders/${orderId}`,
    });
  }
}

/** Locks the order and returns the share of `userId`, which must still be requested and in time. */
async function lockOpenShare(
  transaction: TransactionContext,
  userId: string,
  orderId: string,
): Promise<{ record: OrderRecord; share: ShareRow }> {
  const record = await lockOrderRecord(transaction, orderId);
  const share = record.shares.find((candidate) => candidate.userId === userId);
  if (!share) throw createNotFoundError('Split', orderId);

  const { splitDueAt } = record.order;
  if (share.status !== 'requested' || !splitDueAt || splitDueAt <= transaction.clock.getNow()) {
    throw new ApiError('share_closed', `The share in order ${orderId} is not requested, or is past splitDueAt`);
  }
  return { record, share };
}

async function updateShare(
  { database }: TransactionContext,
  share: ShareRow,
  changes: Partial<ShareRow>,
): Promise<void> {
  await database
    .update(splitShares)
    .set(changes)
    .where(and(eq(splitShares.orderId, share.orderId), eq(splitShares.userId, share.userId)));
}

export async function prepareSharePurchase(
  transaction: TransactionContext,
  userId: string,
  orderId: string,
  choice: { paymentMethod: PaymentMethod; walletAmount?: number },
): Promise<Purchase> {
  const { record, share } = await lockOpenShare(transaction, userId, orderId);
  assertMethodSuitsSplit(choice.paymentMethod);
  const { walletBalance } = await getUserRow(transaction, userId);
  const offeredAmount = choice.paymentMethod === 'wallet' ? share.amount : choice.walletAmount;
  const walletAmount = calculateWalletUse(share.amount, walletBalance, offeredAmount);

  return {
    userId,
    orderId,
    walletAmount,
    chargeAmount: share.amount - walletAmount,
    async fulfil() {
      await updateShare(transaction, share, { status: 'paid', paidAt: transaction.clock.getNow() });
      await transaction.database
        .update(orders)
        .set({ walletUsed: sql`${orders.walletUsed} + ${walletAmount}` })
        .where(eq(orders.id, orderId));
      const isLastShare = record.shares.every((other) => other.userId === userId || other.status === 'paid');
      if (isLastShare) await applyStatusChange(transaction, record, SYSTEM_AUTHOR, { status: 'placed' });
      else await announceOrder(transaction, record);
      return orderId;
    },
  };
}

export function declineShare(context: AppContext, userId: string, orderId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { record, share } = await lockOpenShare(transaction, userId, orderId);
    await updateShare(transaction, share, { status: 'declined' });
    await applyStatusChange(transaction, record, { ...SYSTEM_AUTHOR, id: userId }, { status: 'cancelled' });
  });
}

export function expireSplits(context: AppContext): Promise<void> {
  const isDue = and(eq(orders.status, 'awaiting_split'), lte(orders.splitDueAt, context.clock.getNow()));
  return processDueOrders(context, isDue, (transaction, record) =>
    applyStatusChange(transaction, record, SYSTEM_AUTHOR, { status: 'cancelled' }),
  );
}
