import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/common_schemas.ts';
import { cartLineSchema, MAX_LINE_QUANTITY } from '../checkout/checkout_schemas.ts';
import { orderSchema, orderVenueSchema, shareSchema } from '../orders/order_schemas.ts';
import { orderLineSchema } from '../orders/order_snapshot_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { GROUP_ORDER_STATUSES } from './group_order_tables.ts';

const memberSchema = z
  .object({
    user: userSummarySchema,
    lines: z.array(orderLineSchema),
    subtotal: z.int(),
    isReady: z.boolean(),
    shareStatus: shareSchema.shape.status.optional().describe('Set once the cart is ordered'),
  })
  .meta({ id: 'GroupOrderMember' });

const orderProgressSchema = orderSchema.pick({
  id: true,
  status: true,
  mode: true,
  scheduledFor: true,
  etaAt: true,
  splitType: true,
  splitDueAt: true,
});

export const groupOrderSchema = z
  .object({
    id: z.string(),
    roomId: z.string(),
    hostId: z.string(),
    venue: orderVenueSchema,
    status: z.enum(GROUP_ORDER_STATUSES),
    members: z.array(memberSchema).describe('The host comes first'),
    subtotal: z.int(),
    order: orderProgressSchema.nullable().describe('The latest order; a failed split unless `status` is `ordered`'),
    closesAt: instantSchema,
  })
  .meta({ id: 'GroupOrder' });
export type GroupOrder = z.infer<typeof groupOrderSchema>;

export const activeGroupOrderSchema = z.object({ id: z.string(), venueName: z.string() });
export type ActiveGroupOrder = z.infer<typeof activeGroupOrderSchema>;

export const groupOrderInputSchema = z.object({ roomId: idSchema, venueId: idSchema });
export type GroupOrderInput = z.infer<typeof groupOrderInputSchema>;

export const hostStatusSchema = z.enum(['open', 'locked', 'closed']);
export type HostStatus = z.infer<typeof hostStatusSchema>;

export const lineChangeSchema = cartLineSchema.pick({ itemId: true, optionIds: true }).extend({
  qtyChange: z
    .int()
    .min(-MAX_LINE_QUANTITY)
    .max(MAX_LINE_QUANTITY)
    .describe('A difference, so that concurrent changes add up'),
});
export type LineChange = z.infer<typeof lineChangeSchema>;
