import { createHmac } from 'node:crypto';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { createFieldError } from '../../http/api_error.ts';
import { publishEvent } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { formatAmount } from '../system/currency.ts';
import { accountChangedEvent } from '../users/user_events.ts';
import { getUserRow, lockUser } from '../users/user_queries.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import { referrals, type ReferralRow } from './referral_tables.ts';

export const REFERRAL_REWARD = 200;

export function canEnterReferralCode(user: UserRow): boolean {
  return user.referredBy === null && user.completedOrders === 0;
}

async function getReferrerId({ database }: AppContext, invitee: UserRow, code: string): Promise<string> {
  if (code === invitee.referralCode) {
    throw createFieldError('referral_own_code', 'referralCode', `${code} is the caller's own code`);
  }
  const [referrer] = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.referralCode, code), isNotNull(users.googleSubject), isNull(users.suspendedAt)));
  if (!referrer) throw createFieldError('referral_code_unknown', 'referralCode', `No user has the code ${code}`);
  return referrer.id;
}

/** Records who invited `inviteeId`. Entering the same code again returns the first result. */
export function createReferral(context: AppContext, inviteeId: string, code: string): Promise<ReferralRow> {
  return runTransaction(context, async (transaction) => {
    const { database, config } = transaction;
    const invitee = await lockUser(transaction, inviteeId);
    const referrerId = await getReferrerId(transaction, invitee, code);
    if (invitee.referredBy === referrerId && invitee.completedOrders === 0) {
      return getOnlyRow(await database.select().from(referrals).where(eq(referrals.inviteeId, inviteeId)));
    }

    const inviteeSubjectHash = createHmac('sha256', config.signingSecret)
      .update(`referral:${invitee.googleSubject}`)
      .digest('hex');
    const isEarlierReward = and(eq(referrals.inviteeSubjectHash, inviteeSubjectHash), eq(referrals.status, 'rewarded'));
    if (!canEnterReferralCode(invitee) || (await database.$count(referrals, isEarlierReward)) > 0) {
      const message = 'The caller has already entered a code or completed an order';
      throw createFieldError('referral_closed', 'referralCode', message);
    }

    const referral: ReferralRow = { inviteeId, referrerId, code, status: 'joined', inviteeSubjectHash };
    await database.insert(referrals).values(referral);
    await database.update(users).set({ referredBy: referrerId }).where(eq(users.id, inviteeId));
    await publishEvent(transaction, accountChangedEvent, [inviteeId], {});
    return referral;
  });
}

/** Credits both sides of the referral of `inviteeId`, once. A referrer who deleted their account gets nothing. */
export async function rewardReferral(transaction: TransactionContext, inviteeId: string): Promise<void> {
  const [referral] = await transaction.database
    .update(referrals)
    .set({ status: 'rewarded' })
    .where(and(eq(referrals.inviteeId, inviteeId), eq(referrals.status, 'joined')))
    .returning();
  if (!referral) return;

  const referrer = await getUserRow(transaction, referral.referrerId);
  const rewardedIds = referrer.googleSubject === null ? [inviteeId] : [inviteeId, referrer.id];
  for (const userId of rewardedIds) {
    await postWalletTransaction(transaction, { userId, amount: REFERRAL_REWARD, kind: 'referral', refId: inviteeId });
  }
  await notifyUsers(transaction, rewardedIds, {
    kind: 'wallet',
    title: 'Your referral reward is here',
    body: `${formatAmount(REFERRAL_REWARD, transaction.config.currencyCode)} has been added to your wallet.`,
    path: '/wallet',
  });
}
