import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { publishEvent } from '../../realtime/events.ts';
import { rewardReferral } from '../referrals/referral_service.ts';
import { accountChangedEvent } from '../users/user_events.ts';
import { getUserRow, lockUser } from '../users/user_queries.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import { getEarnedLevel } from './loyalty_rules.ts';

interface CompletedOrder {
  id: string;
  userId: string;
  cashbackAmount: number;
}

/** Users are locked in the order of their ids, and a first order also credits the referrer. */
async function lockCustomer(transaction: TransactionContext, userId: string): Promise<UserRow> {
  const { referredBy, completedOrders } = await getUserRow(transaction, userId);
  if (completedOrders === 0 && referredBy !== null && referredBy < userId) await lockUser(transaction, referredBy);
  return lockUser(transaction, userId);
}

/** Counts the order towards the customer's level, and credits its cashback and any referral reward. */
export async function rewardCompletedOrder(transaction: TransactionContext, order: CompletedOrder): Promise<void> {
  const user = await lockCustomer(transaction, order.userId);
  const completedOrders = user.completedOrders + 1;
  await transaction.database
    .update(users)
    .set({ completedOrders, level: getEarnedLevel(user.level, completedOrders) })
    .where(eq(users.id, user.id));
  await postWalletTransaction(transaction, {
    userId: user.id,
    amount: order.cashbackAmount,
    kind: 'cashback',
    refId: order.id,
  });
  if (completedOrders === 1) await rewardReferral(transaction, user.id);
  // The ledger announces the change only when it posts an amount.
  if (order.cashbackAmount === 0) await publishEvent(transaction, accountChangedEvent, [user.id], {});
}
