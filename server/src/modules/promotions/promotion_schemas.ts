import { z } from 'zod';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/common_schemas.ts';
import { levelSchema } from '../users/user_schemas.ts';

const MAX_REDEMPTION_LIMIT = 1_000_000_000;

export const promoCodeSchema = createTextSchema(40).toUpperCase();

export const promotionSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    title: z.string(),
    discountPct: z.int().nullable(),
    discountAmount: z.int().nullable(),
    maxDiscount: z.int().nullable(),
    minSubtotal: z.int(),
    minLevel: levelSchema,
    studentOnly: z.boolean(),
    venueId: z.string().nullable(),
    venueName: z.string().nullable(),
    startsAt: instantSchema.nullable(),
    endsAt: instantSchema.nullable(),
  })
  .meta({ id: 'Promotion' });
export type Promotion = z.infer<typeof promotionSchema>;

export const managedPromotionSchema = promotionSchema
  .extend({
    maxRedemptions: z.int().nullable(),
    maxRedemptionsPerUser: z.int().nullable(),
    redemptionCount: z.int(),
    isActive: z.boolean(),
  })
  .meta({ id: 'ManagedPromotion' });
export type ManagedPromotion = z.infer<typeof managedPromotionSchema>;

const redemptionLimitSchema = z.int().min(1).max(MAX_REDEMPTION_LIMIT).nullish();

export const promotionInputSchema = z.object({
  code: promoCodeSchema.regex(/^\S+$/, 'Expected at least one character and no spaces'),
  title: createTextSchema(80).min(1),
  discountPct: z.int().min(1).max(100).nullish().describe('Exactly one of `discountPct` and `discountAmount` is set'),
  discountAmount: amountSchema.min(1).nullish(),
  maxDiscount: amountSchema.min(1).nullish(),
  minSubtotal: amountSchema.optional(),
  minLevel: levelSchema.optional(),
  studentOnly: z.boolean().optional(),
  venueId: idSchema.nullish(),
  startsAt: instantInputSchema.nullish(),
  endsAt: instantInputSchema.nullish(),
  maxRedemptions: redemptionLimitSchema,
  maxRedemptionsPerUser: redemptionLimitSchema,
  isActive: z.boolean().optional(),
});
export type PromotionInput = z.infer<typeof promotionInputSchema>;
