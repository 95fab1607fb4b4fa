import { getDistance } from 'geolib';
import type { AppContext } from '../../context/app_context.ts';
import type { Position } from '../../http/common_schemas.ts';
import { NEARBY_RADIUS_METERS } from '../discovery/nearby_expressions.ts';
import { getNextLevel } from '../loyalty/loyalty_rules.ts';
import { getUserRow } from '../users/user_queries.ts';
import type { UserRow } from '../users/user_tables.ts';
import { listPromotionRecords, type PromotionRecord } from './promotion_queries.ts';
import { findCartRefusal, findCustomerRefusal, toPromoCodeError, type PromotionCustomer } from './promotion_rules.ts';
import type { Promotion } from './promotion_schemas.ts';
import { isEligibleStudent } from './student_eligibility.ts';

function toCustomer({ clock, config }: AppContext, user: UserRow): PromotionCustomer {
  return { level: user.level, isStudent: isEligibleStudent(user, clock.getNow(), config.timeZone) };
}

async function listUsablePromotions(context: AppContext, user: UserRow): Promise<PromotionRecord[]> {
  const customer = toCustomer(context, user);
  const now = context.clock.getNow();
  const records = await listPromotionRecords(context, { filter: 'running', userId: user.id });
  return records.filter((promotion) => !findCustomerRefusal(promotion, customer, now));
}

export async function listOfferedPromotions(
  context: AppContext,
  userId: string,
  { lat, lng }: Partial<Position>,
): Promise<Promotion[]> {
  const usablePromotions = await listUsablePromotions(context, await getUserRow(context, userId));
  if (lat === undefined || lng === undefined) return usablePromotions;
  return usablePromotions.filter(
    ({ venuePosition }) => !venuePosition || getDistance(venuePosition, { lat, lng }) <= NEARBY_RADIUS_METERS,
  );
}

export async function listNextLevelPromotions(context: AppContext, userId: string): Promise<Promotion[]> {
  const user = await getUserRow(context, userId);
  const level = getNextLevel(user.level);
  if (!level) return [];
  const usablePromotions = await listUsablePromotions(context, { ...user, level });
  return usablePromotions.filter(({ minLevel }) => minLevel === level);
}

/** Returns the promotion of `code`, or throws the reason why it does not apply to this user and cart. */
export async function getApplicablePromotion(
  context: AppContext,
  user: UserRow,
  code: string,
  cart: { venueId: string; subtotal: number },
): Promise<PromotionRecord> {
  const [promotion] = await listPromotionRecords(context, { filter: 'code', userId: user.id, code });
  if (!promotion) throw toPromoCodeError({ code: 'promotion_unknown', detail: `No promotion has the code ${code}` });

  const refusal =
    findCustomerRefusal(promotion, toCustomer(context, user), context.clock.getNow()) ??
    findCartRefusal(promotion, cart.venueId, cart.subtotal);
  if (refusal) throw toPromoCodeError(refusal);
  return promotion;
}
