import { z } from 'zod';
import { createTextSchema, instantSchema, queryBooleanSchema } from '../../http/common_schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { paymentMethodSchema, refundSchema } from '../payments/payment_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { venueSchema } from '../venues/venue_schemas.ts';
import { orderAddressSchema, orderLineSchema } from './order_snapshot_schemas.ts';
import { SPLIT_TYPES } from './order_tables.ts';
import { ORDER_MODES, ORDER_STATUSES } from './order_transitions.ts';
import { SHARE_STATUSES } from './share_tables.ts';

export const orderModeSchema = z.enum(ORDER_MODES).meta({ id: 'OrderMode' });
export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' });

export const orderVenueSchema = venueSchema
  .pick({
    id: true,
    name: true,
    type: true,
    cuisines: true,
    coverThumbnailUrl: true,
    addressLine: true,
    lat: true,
    lng: true,
    timeZone: true,
  })
  .meta({ id: 'OrderVenue' });

export const shareSchema = z
  .object({
    orderId: z.string(),
    userId: z.string(),
    user: userSummarySchema,
    amount: z.int(),
    status: z.enum(SHARE_STATUSES),
    paidAt: instantSchema.nullable(),
  })
  .meta({ id: 'SplitShare' });
export type SplitShare = z.infer<typeof shareSchema>;

export const orderSchema = z
  .object({
    id: z.string(),
    shortCode: z.string(),
    userId: z.string(),
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    venueId: z.string(),
    venue: orderVenueSchema,
    items: z.array(orderLineSchema),
    mode: orderModeSchema,
    scheduledFor: instantSchema.nullable(),
    addressId: z.string().nullable(),
    address: orderAddressSchema.nullable(),
    isAddressApproximate: z.boolean(),
    kitchenNote: z.string().nullable(),
    courierNote: z.string().nullable(),
    subtotal: z.int(),
    deliveryFee: z.int(),
    discount: z.int(),
    promoCode: z.string().nullable(),
    walletUsed: z.int(),
    total: z.int(),
    cashDue: z.int().describe('What the customer pays in cash at the handover'),
    cashbackAmount: z.int(),
    paymentMethod: paymentMethodSchema,
    status: orderStatusSchema,
    statusChangedAt: instantSchema,
    splitType: z.enum(SPLIT_TYPES).nullable(),
    splitDueAt: instantSchema.nullable(),
    shares: z.array(shareSchema).optional().describe('Of a split order, for its participants and agents'),
    groupOrderId: z.string().nullable(),
    answerDueAt: instantSchema.nullable(),
    preparationDueAt: instantSchema.nullable(),
    etaAt: instantSchema.nullable(),
    courierId: z.string().nullable(),
    courierName: z.string().nullable(),
    courierLat: z.number().nullable(),
    courierLng: z.number().nullable(),
    rating: z.int().nullable(),
    canRate: z.boolean(),
    nextStatuses: z.array(orderStatusSchema).describe('The statuses that the caller may set now'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

const timelineEntrySchema = z
  .object({ status: orderStatusSchema, reason: z.string().nullable(), createdAt: instantSchema })
  .meta({ id: 'TimelineEntry' });

export const orderDetailSchema = orderSchema
  .extend({ timeline: z.array(timelineEntrySchema), refunds: z.array(refundSchema) })
  .meta({ id: 'OrderDetail' });
export type OrderDetail = z.infer<typeof orderDetailSchema>;

export const orderListQuerySchema = pageQuerySchema.extend({ isUnfinishedOnly: queryBooleanSchema.default(false) });
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const cancellationSchema = z.object({
  reason: createTextSchema(300).optional().describe('Required for a rejection, and for a cancellation by an agent'),
});

export const statusChangeSchema = cancellationSchema.extend({
  status: orderStatusSchema,
  preparationMinutes: z.int().min(1).max(240).optional().describe('With `accepted`; 20 by default'),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;
