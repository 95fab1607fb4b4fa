import { eq, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { lockPromotionRecord } from './promotion_queries.ts';
import { findLimitRefusal, toPromoCodeError } from './promotion_rules.ts';
import { promotionRedemptions, promotions } from './promotion_tables.ts';

type Redemption = typeof promotionRedemptions.$inferInsert;

async function changeRedemptionCount(
  { database }: TransactionContext,
  promotionId: string,
  step: 1 | -1,
): Promise<void> {
  await database
    .update(promotions)
    .set({ redemptionCount: sql`${promotions.redemptionCount} + ${step}` })
    .where(eq(promotions.id, promotionId));
}

/** Counts one use. The limits are checked again under a lock, since a concurrent order may have taken the last one. */
export async function redeemPromotion(transaction: TransactionContext, redemption: Redemption): Promise<void> {
  const refusal = findLimitRefusal(await lockPromotionRecord(transaction, redemption.userId, redemption.promotionId));
  if (refusal) throw toPromoCodeError(refusal);
  await transaction.database.insert(promotionRedemptions).values(redemption);
  await changeRedemptionCount(transaction, redemption.promotionId, 1);
}

/** Gives back the use that an order made, if it made one. */
export async function releasePromotion(transaction: TransactionContext, orderId: string): Promise<void> {
  const [redemption] = await transaction.database
    .delete(promotionRedemptions)
    .where(eq(promotionRedemptions.orderId, orderId))
    .returning();
  if (redemption) await changeRedemptionCount(transaction, redemption.promotionId, -1);
}
