import { createFieldError, type ApiError, type Problem } from '../../http/api_error.ts';
import { LEVELS, type Level } from '../loyalty/loyalty_rules.ts';
import type { PromotionRecord } from './promotion_queries.ts';
import type { PromotionRow } from './promotion_tables.ts';

export interface PromotionCustomer {
  level: Level;
  isStudent: boolean;
}

type Refusal = Pick<Problem, 'code' | 'detail' | 'parameters'>;

export function toPromoCodeError({ code, detail, parameters }: Refusal): ApiError {
  return createFieldError(code, 'promoCode', detail, parameters);
}

export function findLimitRefusal(promotion: PromotionRecord): Refusal | undefined {
  const { maxRedemptions, maxRedemptionsPerUser } = promotion;
  if (maxRedemptionsPerUser !== null && promotion.ownRedemptionCount >= maxRedemptionsPerUser) {
    return { code: 'promotion_already_used', detail: `maxRedemptionsPerUser ${maxRedemptionsPerUser} is reached` };
  }
  if (maxRedemptions !== null && promotion.redemptionCount >= maxRedemptions) {
    return { code: 'promotion_exhausted', detail: `maxRedemptions ${maxRedemptions} is reached` };
  }
  return undefined;
}

/** Why `customer` cannot use the promotion on any cart, or undefined when it is on offer to them. */
export function findCustomerRefusal(
  promotion: PromotionRecord,
  customer: PromotionCustomer,
  now: Date,
): Refusal | undefined {
  const { startsAt, endsAt, minLevel } = promotion;
  if (!promotion.isActive || (endsAt && endsAt <= now)) {
    return { code: 'promotion_ended', detail: `${promotion.code} is inactive or past endsAt` };
  }
  if (startsAt && now < startsAt) {
    return { code: 'promotion_not_started', detail: `startsAt is ${startsAt.toISOString()}` };
  }
  if (LEVELS.indexOf(customer.level) < LEVELS.indexOf(minLevel)) {
    return { code: 'promotion_level_required', detail: `minLevel is ${minLevel}`, parameters: { minLevel } };
  }
  if (promotion.studentOnly && !customer.isStudent) {
    return { code: 'promotion_student_only', detail: 'Expected studentStatus verified and a future studentExpiry' };
  }
  return findLimitRefusal(promotion);
}

export function findCartRefusal(promotion: PromotionRecord, venueId: string, subtotal: number): Refusal | undefined {
  const { minSubtotal, venueName } = promotion;
  if (venueName !== null && promotion.venueId !== venueId) {
    return { code: 'promotion_other_venue', detail: `venueId is ${promotion.venueId}`, parameters: { venueName } };
  }
  if (subtotal < minSubtotal) {
    return {
      code: 'promotion_below_minimum',
      detail: `subtotal ${subtotal} is below minSubtotal ${minSubtotal}`,
      parameters: { missingAmount: minSubtotal - subtotal },
    };
  }
  return undefined;
}

/** A discount never exceeds the subtotal, so it never pays the delivery fee. */
export function calculateDiscount(
  { discountAmount, discountPct, maxDiscount }: PromotionRow,
  subtotal: number,
): number {
  const discount = discountAmount ?? Math.floor((subtotal * (discountPct ?? 0)) / 100);
  return Math.min(discount, maxDiscount ?? subtotal, subtotal);
}
