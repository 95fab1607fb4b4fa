import { z } from 'zod';
import { instantSchema, positionSchema } from '../../http/common_schemas.ts';
import { orderSchema } from '../orders/order_schemas.ts';

export const courierStatusInputSchema = z.discriminatedUnion('isOnDuty', [
  positionSchema.extend({ isOnDuty: z.literal(true) }),
  z.object({ isOnDuty: z.literal(false) }),
]);
export type CourierStatusInput = z.infer<typeof courierStatusInputSchema>;

/** A delivery on offer. It names no customer and no address until the courier takes it. */
export const jobOfferSchema = z
  .object({
    orderId: z.string(),
    venueName: z.string(),
    venueAddressLine: z.string(),
    venueCoverUrl: z.string().nullable(),
    pickupDistanceMeters: z.int(),
    deliveryDistanceMeters: z.int(),
    isAddressApproximate: z.boolean(),
    itemCount: z.int(),
    cashDue: z.int(),
    isReady: z.boolean(),
    preparationDueAt: instantSchema.nullable(),
  })
  .meta({ id: 'JobOffer' });
export type JobOffer = z.infer<typeof jobOfferSchema>;

export const courierJobsSchema = z
  .object({
    isOnDuty: z.boolean(),
    canTakeJob: z.boolean(),
    assignedOrders: z.array(orderSchema.extend({ canRelease: z.boolean() }).meta({ id: 'AssignedOrder' })),
    offers: z.array(jobOfferSchema),
    today: z.object({ deliveryCount: z.int(), cashCollected: z.int() }),
  })
  .meta({ id: 'CourierJobs' });
export type CourierJobs = z.infer<typeof courierJobsSchema>;
