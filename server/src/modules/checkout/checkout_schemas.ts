import { z } from 'zod';
import { amountSchema, createTextSchema, idSchema, instantInputSchema } from '../../http/common_schemas.ts';
import { MAX_OPTION_COUNT, optionIdSchema } from '../menus/menu_schemas.ts';
import { orderDetailSchema, orderModeSchema, shareSchema } from '../orders/order_schemas.ts';
import { orderLineSchema } from '../orders/order_snapshot_schemas.ts';
import { paymentMethodSchema, paymentSchema } from '../payments/payment_schemas.ts';
import { promoCodeSchema } from '../promotions/promotion_schemas.ts';
import { participantIdsSchema, splitRequestSchema } from '../splits/split_schemas.ts';

export const MAX_LINE_COUNT = 100;
export const MAX_LINE_QUANTITY = 99;

export const cartLineSchema = z.object({
  itemId: idSchema,
  qty: z.int().min(1).max(MAX_LINE_QUANTITY),
  optionIds: z.array(optionIdSchema).max(MAX_OPTION_COUNT).optional(),
  participantIds: participantIdsSchema.optional().describe('Who pays for it in a split by item; everyone by default'),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const returnTargetSchema = z.enum(['app', 'browser']);
export type ReturnTarget = z.infer<typeof returnTargetSchema>;

export const paymentChoiceSchema = z.object({
  paymentMethod: paymentMethodSchema,
  walletAmount: amountSchema.optional().describe('The most to take from the wallet; capped at what the caller owes'),
  returnTo: returnTargetSchema.optional().describe("Where PayPal's page leads back to; `browser` by default"),
});
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

export const cartSchema = z.object({
  venueId: idSchema,
  mode: orderModeSchema,
  items: z.array(cartLineSchema).min(1).max(MAX_LINE_COUNT),
  addressId: idSchema.optional(),
  scheduledFor: instantInputSchema.optional(),
  promoCode: promoCodeSchema.optional(),
  split: splitRequestSchema.optional(),
  groupOrderId: idSchema.optional().describe('Checks out a locked group order, whose lines `items` must repeat'),
  walletAmount: paymentChoiceSchema.shape.walletAmount,
  kitchenNote: createTextSchema(500).optional(),
  courierNote: createTextSchema(500).optional(),
});
export type Cart = z.infer<typeof cartSchema>;

export const orderRequestSchema = cartSchema.extend({
  ...paymentChoiceSchema.shape,
  expectedTotal: amountSchema.describe('The total that the user saw; any other total refuses the order'),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const quoteSchema = z
  .object({
    items: z.array(orderLineSchema),
    subtotal: z.int(),
    deliveryFee: z.int(),
    discount: z.int(),
    walletUsed: z.int(),
    total: z.int(),
    cashbackAmount: z.int(),
    shares: z
      .array(shareSchema.pick({ userId: true, amount: true }))
      .optional()
      .describe("The caller's comes first"),
  })
  .meta({ id: 'Quote' });

export const checkoutResultSchema = z
  .object({ payment: paymentSchema, order: orderDetailSchema.optional() })
  .meta({ id: 'CheckoutResult' });
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;
