import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { lockUser } from '../users/user_queries.ts';
import { users } from '../users/user_tables.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import { getEarnedLevel } from './loyalty_rules.ts';

interface CompletedOrder {
  id: string;
  userId: string;
  cashbackAmount: number;
}

/** Counts the order towards the customer's level and credits its cashback. */
export async function rewardCompletedOrder(transaction: TransactionContext, order: CompletedOrder): Promise<void> {
  const user = await lockUser(transaction, order.userId);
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
}
