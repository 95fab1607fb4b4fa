import { z } from 'zod';
import { calendarDateSchema, idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, offsetPageQuerySchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idempotencyHeadersSchema, toIdempotentRequest } from '../idempotency/idempotency_service.ts';
import { listOwnBookings, listVenueBookings } from './booking_list_service.ts';
import {
  bookingDetailSchema,
  bookingInputSchema,
  bookingSchema,
  bookingSlotSchema,
  invitationSchema,
  replyInputSchema,
  slotQuerySchema,
  staffDecisionSchema,
} from './booking_schemas.ts';
import { cancelBooking, decideBooking } from './booking_status_service.ts';
import { getBookingDetail, inviteGuests, replyToInvitation } from './guest_service.ts';
import { listBookingSlots, requestBooking } from './seat_service.ts';

export const bookingRoutes = [
  defineRoute({
    method: 'get',
    path: '/venues/:id/booking-slots',
    operationId: 'listBookingSlots',
    summary: "List a day's booking times, and whether each has seats for the party",
    access: 'user',
    params: idParamsSchema,
    query: slotQuerySchema,
    result: createPageSchema(bookingSlotSchema),
    handler: async ({ context, caller, params, query }) =>
      toSinglePage(await listBookingSlots(context, caller, params.id, query)),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings',
    operationId: 'createBooking',
    summary: "Request a table at the venue's current discount",
    access: 'user',
    headers: idempotencyHeadersSchema,
    body: bookingInputSchema,
    result: bookingDetailSchema,
    status: 201,
    async handler(call) {
      const bookingId = await requestBooking(call.context, call.caller, toIdempotentRequest(call), call.body);
      return getBookingDetail(call.context, call.caller, bookingId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/bookings',
    operationId: 'listBookings',
    summary: 'List the bookings that the caller made or is invited to, upcoming first',
    access: 'user',
    query: offsetPageQuerySchema,
    result: createPageSchema(bookingSchema),
    handler: ({ context, caller, query }) => listOwnBookings(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/venues/:id/bookings',
    operationId: 'listVenueBookings',
    summary: "List a venue's bookings on a date, or without one its unanswered requests",
    access: ['staff'],
    params: idParamsSchema,
    query: z.object({ date: calendarDateSchema.optional() }),
    result: createPageSchema(bookingSchema),
    handler: async ({ context, caller, params, query }) =>
      toSinglePage(await listVenueBookings(context, caller, params.id, query.date)),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/:id',
    operationId: 'getBooking',
    summary: 'Get a booking with its guests',
    access: 'user',
    params: idParamsSchema,
    result: bookingDetailSchema,
    handler: ({ context, caller, params }) => getBookingDetail(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/cancel',
    operationId: 'cancelBooking',
    summary: 'Cancel a booking, until 2 hours before it',
    access: 'user',
    params: idParamsSchema,
    result: bookingDetailSchema,
    async handler({ context, caller, params }) {
      await cancelBooking(context, caller, params.id);
      return getBookingDetail(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/status',
    operationId: 'changeBookingStatus',
    summary: 'Confirm, decline or complete a booking',
    access: ['staff'],
    params: idParamsSchema,
    body: staffDecisionSchema,
    result: bookingDetailSchema,
    async handler({ context, caller, params, body }) {
      await decideBooking(context, caller, params.id, body);
      return getBookingDetail(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/guests',
    operationId: 'inviteGuests',
    summary: 'Invite friends, and post the booking in their chat',
    access: 'user',
    params: idParamsSchema,
    body: invitationSchema,
    handler: ({ context, caller, params, body }) => inviteGuests(context, caller, params.id, body.friendIds),
  }),
  defineRoute({
    method: 'put',
    path: '/bookings/:id/reply',
    operationId: 'replyToInvitation',
    summary: 'Accept or decline an invitation',
    access: 'user',
    params: idParamsSchema,
    body: replyInputSchema,
    handler: ({ context, caller, params, body }) => replyToInvitation(context, caller, params.id, body.reply),
  }),
];
