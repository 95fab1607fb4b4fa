import type { Response } from 'express';
import { idParamsSchema, instantSchema } from '../../http/common_schemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idempotencyHeadersSchema, toIdempotentRequest } from '../idempotency/idempotency_service.ts';
import { getVisibleVenue } from '../venues/venue_access.ts';
import { priceCart } from './cart_pricing.ts';
import {
  cartSchema,
  checkoutResultSchema,
  orderRequestSchema,
  paymentChoiceSchema,
  quoteSchema,
  type CheckoutResult,
} from './checkout_schemas.ts';
import { payShare, placeOrder } from './checkout_service.ts';
import { listOrderSlots } from './schedule_rules.ts';

const checkoutContent = { 'application/json': { schema: checkoutResultSchema } };
const checkoutResponses = {
  201: { description: 'Paid: `order` is set', content: checkoutContent },
  202: { description: 'Not paid: the payer approves at `payment.approvalUrl`', content: checkoutContent },
};

function setCheckoutStatus(response: Response, result: CheckoutResult): CheckoutResult {
  response.status(result.order ? 201 : 202);
  return result;
}

export const checkoutRoutes = [
  defineRoute({
    method: 'get',
    path: '/venues/:id/order-slots',
    operationId: 'listOrderSlots',
    summary: 'List the times for which an order can be scheduled',
    access: 'user',
    params: idParamsSchema,
    result: createPageSchema(instantSchema),
    async handler({ context, caller, params }) {
      const venue = await getVisibleVenue(context, caller, params.id);
      return toSinglePage(listOrderSlots(venue, context.clock.getNow()));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orders/quote',
    operationId: 'quoteOrder',
    summary: 'Price a cart, or say why it cannot be ordered',
    access: 'user',
    body: cartSchema,
    result: quoteSchema,
    handler: async ({ context, caller, body }) => (await priceCart(context, caller.id, body)).draft,
  }),
  defineRoute({
    method: 'post',
    path: '/orders',
    operationId: 'createOrder',
    summary: 'Place an order',
    access: 'user',
    headers: idempotencyHeadersSchema,
    body: orderRequestSchema,
    result: checkoutResultSchema,
    openApi: { responses: checkoutResponses },
    async handler(call) {
      const { context, caller, body, response } = call;
      return setCheckoutStatus(response, await placeOrder(context, caller, toIdempotentRequest(call), body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/splits/:id/pay',
    operationId: 'payShare',
    summary: "Pay the caller's share of a split order",
    access: 'user',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: paymentChoiceSchema,
    result: checkoutResultSchema,
    openApi: { responses: checkoutResponses },
    async handler(call) {
      const { context, caller, params, body, response } = call;
      return setCheckoutStatus(response, await payShare(context, caller, toIdempotentRequest(call), params.id, body));
    },
  }),
];
