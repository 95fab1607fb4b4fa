import { z } from 'zod';
import {
  calendarDateSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/common_schemas.ts';
import { orderVenueSchema } from '../orders/order_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { BOOKING_STATUSES, MAX_PARTY_SIZE } from './booking_rules.ts';
import { GUEST_REPLIES } from './booking_tables.ts';

const bookingStatusSchema = z.enum(BOOKING_STATUSES).meta({ id: 'BookingStatus' });
const guestReplySchema = z.enum(GUEST_REPLIES).meta({ id: 'GuestReply' });
export type GuestReply = z.infer<typeof guestReplySchema>;

const partySizeSchema = z.int().min(1).max(MAX_PARTY_SIZE);

export const bookingSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    hostName: z.string(),
    venueId: z.string(),
    venue: orderVenueSchema,
    at: instantSchema,
    partySize: z.int(),
    discountPct: z.int(),
    status: bookingStatusSchema,
    note: z.string().nullable().describe('Not shown to guests'),
    declineReason: z.string().nullable(),
    isUpcoming: z.boolean(),
    cancellableUntil: instantSchema,
    canCancel: z.boolean(),
    nextStatuses: z.array(bookingStatusSchema).describe('The statuses that the caller may set as staff'),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;

export const bookingDetailSchema = bookingSchema
  .extend({
    guests: z.array(userSummarySchema.extend({ reply: guestReplySchema })),
    openSeatCount: z.int().describe('How many more friends the caller may invite'),
  })
  .meta({ id: 'BookingDetail' });
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

export const bookingInputSchema = z.object({
  venueId: idSchema,
  at: instantInputSchema,
  partySize: partySizeSchema,
  note: createTextSchema(300).optional(),
  expectedDiscountPct: z
    .int()
    .min(0)
    .max(100)
    .optional()
    .describe('The discount that the user saw; any other refuses the booking'),
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const slotQuerySchema = z.object({
  date: calendarDateSchema,
  partySize: createQueryNumberSchema(partySizeSchema),
});
export type SlotQuery = z.infer<typeof slotQuerySchema>;

export const bookingSlotSchema = z.object({ at: instantSchema, isAvailable: z.boolean() }).meta({ id: 'BookingSlot' });
export type BookingSlot = z.infer<typeof bookingSlotSchema>;

export const staffDecisionSchema = z.object({ status: bookingStatusSchema, reason: createTextSchema(300).optional() });
export type StaffDecision = z.infer<typeof staffDecisionSchema>;

export const invitationSchema = z.object({
  friendIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_PARTY_SIZE - 1),
});
export const replyInputSchema = z.object({ reply: z.enum(['going', 'declined']) });
