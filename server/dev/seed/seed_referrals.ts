import type { AppContext } from '../../src/context/app_context.ts';
import { createReferral } from '../../src/modules/referrals/referral_service.ts';
import { getUserRow } from '../../src/modules/users/user_queries.ts';
import type { SeededAccounts } from './seed_accounts.ts';

/** Runs before the order history, in which Priya's first order pays both rewards. */
export async function seedReferrals(context: AppContext, accounts: SeededAccounts): Promise<void> {
  const { referralCode } = await getUserRow(context, accounts.friend.id);
  await createReferral(context, accounts.priya.id, referralCode);
}
