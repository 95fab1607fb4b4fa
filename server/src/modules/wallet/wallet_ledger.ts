import { and, eq, gte, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { ApiError } from '../../http/api_error.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { publishEvent } from '../../realtime/events.ts';
import { accountChangedEvent } from '../users/user_events.ts';
import { users } from '../users/user_tables.ts';
import { walletTransactions } from './wallet_tables.ts';

type LedgerEntry = Omit<typeof walletTransactions.$inferInsert, 'createdAt'>;

const prepareBalanceUpdate = definePreparedQuery((database) => {
  const newBalance = sql`${users.walletBalance} + ${sql.placeholder('amount')}`;
  return database
    .update(users)
    .set({ walletBalance: newBalance })
    .where(and(eq(users.id, sql.placeholder('userId')), gte(newBalance, 0)))
    .prepare('update_wallet_balance');
});

/** The only writer of `walletBalance`, which therefore equals the sum of the ledger. An amount of 0 posts nothing. */
export async function postWalletTransaction(transaction: TransactionContext, entry: LedgerEntry): Promise<void> {
  if (entry.amount === 0) return;
  const { database, clock } = transaction;

  const { rowCount } = await prepareBalanceUpdate(database).execute(entry);
  if (rowCount === 0) {
    throw new ApiError('insufficient_balance', `The wallet balance of user ${entry.userId} is below ${-entry.amount}`);
  }
  await database.insert(walletTransactions).values({ ...entry, createdAt: clock.getNow() });
  await publishEvent(transaction, accountChangedEvent, [entry.userId], {});
}
