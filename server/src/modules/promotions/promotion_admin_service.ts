import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { isConstraintViolation } from '../../db/query_helpers.ts';
import { createFieldError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { getVisibleVenue } from '../venues/venue_access.ts';
import { getPromotionRecord, listPromotionRecords, lockPromotionRecord } from './promotion_queries.ts';
import type { ManagedPromotion, PromotionInput } from './promotion_schemas.ts';
import { PROMOTION_CODE_CONSTRAINT, promotions } from './promotion_tables.ts';

async function assertTermsAreValid(context: AppContext, admin: Actor, terms: PromotionInput): Promise<void> {
  if (Boolean(terms.discountPct) === Boolean(terms.discountAmount)) {
    throw createFieldError(
      'validation_failed',
      'discountPct',
      'Expected exactly one of discountPct and discountAmount',
    );
  }
  if (terms.startsAt && terms.endsAt && terms.endsAt <= terms.startsAt) {
    throw createFieldError('validation_failed', 'endsAt', 'Expected an instant after startsAt');
  }
  if (terms.venueId) await getVisibleVenue(context, admin, terms.venueId);
}

function rethrowSaveError(error: unknown): never {
  if (!isConstraintViolation(error, PROMOTION_CODE_CONSTRAINT)) throw error;
  throw createFieldError('promotion_code_taken', 'code', 'Another promotion has this code');
}

export async function listAllPromotions(
  context: AppContext,
  admin: Actor,
  query: PageQuery,
): Promise<Page<ManagedPromotion>> {
  const bounds = getNewestFirstBounds(query);
  return toPage(await listPromotionRecords(context, { filter: 'page', userId: admin.id, ...bounds }), query.limit);
}

export async function createPromotion(
  context: AppContext,
  admin: Actor,
  input: PromotionInput,
): Promise<ManagedPromotion> {
  await assertTermsAreValid(context, admin, input);
  const id = createId();
  await context.database
    .insert(promotions)
    .values({ ...input, id })
    .catch(rethrowSaveError);
  return getPromotionRecord(context, admin.id, id);
}

export function updatePromotion(
  context: AppContext,
  admin: Actor,
  promotionId: string,
  changes: Partial<PromotionInput>,
): Promise<ManagedPromotion> {
  return runTransaction(context, async (transaction) => {
    const promotion = await lockPromotionRecord(transaction, admin.id, promotionId);
    await assertTermsAreValid(transaction, admin, { ...promotion, ...changes });
    // Setting `title` keeps the statement valid when `changes` is empty.
    await transaction.database
      .update(promotions)
      .set({ title: promotion.title, ...changes })
      .where(eq(promotions.id, promotionId))
      .catch(rethrowSaveError);
    return getPromotionRecord(transaction, admin.id, promotionId);
  });
}
