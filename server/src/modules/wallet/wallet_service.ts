import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { createResourceOnce, type IdempotentRequest } from '../idempotency/idempotency_service.ts';
import { getNextLevel, LEVEL_TERMS } from '../loyalty/loyalty_rules.ts';
import { recordAgentAction } from '../moderation/audit_service.ts';
import { orders } from '../orders/order_tables.ts';
import { COMPLETED_STATUSES } from '../orders/order_transitions.ts';
import { canEnterReferralCode } from '../referrals/referral_service.ts';
import { getUserRow, lockUser } from '../users/user_queries.ts';
import { postWalletTransaction } from './wallet_ledger.ts';
import type { Reward, Wallet, WalletAdjustment, WalletTransaction } from './wallet_schemas.ts';
import { walletTransactions } from './wallet_tables.ts';

const prepareTransactionListQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(walletTransactions)
    .where(
      and(
        eq(walletTransactions.userId, sql.placeholder('userId')),
        lt(walletTransactions.id, sql.placeholder('beforeId')),
      ),
    )
    .orderBy(desc(walletTransactions.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('wallet_transactions_by_user'),
);

export async function getWallet(context: AppContext, userId: string): Promise<Wallet> {
  const user = await getUserRow(context, userId);
  const { walletBalance, level, completedOrders, referralCode } = user;
  const nextLevel = getNextLevel(level);
  return {
    balance: walletBalance,
    level,
    ...LEVEL_TERMS[level],
    completedOrders,
    referralCode,
    canEnterReferralCode: canEnterReferralCode(user),
    nextLevel: nextLevel ? { level: nextLevel, ...LEVEL_TERMS[nextLevel] } : null,
  };
}

export async function getLatestReward(context: AppContext, userId: string): Promise<Reward> {
  const wallet = await getWallet(context, userId);
  const [order] = await context.database
    .select({ cashbackAmount: orders.cashbackAmount })
    .from(orders)
    .where(and(eq(orders.userId, userId), inArray(orders.status, COMPLETED_STATUSES)))
    .orderBy(desc(orders.statusChangedAt))
    .limit(1);
  return { ...wallet, cashbackAmount: order?.cashbackAmount ?? 0 };
}

export async function listWalletTransactions(
  { database }: AppContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<WalletTransaction>> {
  const rows = await prepareTransactionListQuery(database).execute({ userId, ...getNewestFirstBounds(pageQuery) });
  return toPage(rows, pageQuery.limit);
}

/** Credits or debits the wallet of `userId` on behalf of the agent who sent `request`. */
export async function adjustWallet(
  context: AppContext,
  request: IdempotentRequest,
  userId: string,
  adjustment: WalletAdjustment,
): Promise<WalletTransaction> {
  const actorId = request.userId;
  if (actorId === userId) throw new ApiError('forbidden', 'An agent cannot adjust their own wallet');

  const transactionId = await createResourceOnce(context, request, async (transaction, id) => {
    await lockUser(transaction, userId);
    await postWalletTransaction(transaction, { id, userId, kind: 'adjustment', refId: id, actorId, ...adjustment });
    await recordAgentAction(transaction, { agentId: actorId, action: 'wallet_adjusted', userId, ...adjustment });
  });
  return getOnlyRow(
    await context.database.select().from(walletTransactions).where(eq(walletTransactions.id, transactionId)),
  );
}
