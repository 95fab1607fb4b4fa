import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idempotencyHeadersSchema, toIdempotentRequest } from '../idempotency/idempotency_service.ts';
import { orderDetailSchema } from '../orders/order_schemas.ts';
import { getOrderDetail } from '../orders/order_service.ts';
import { listOrderPayments, refundAsAgent } from './agent_refund_service.ts';
import { listFailingRefunds, settleRefundToWallet } from './failing_refund_service.ts';
import { agentRefundSchema, failingRefundSchema, orderPaymentSchema } from './refund_schemas.ts';

export const refundRoutes = [
  defineRoute({
    method: 'get',
    path: '/orders/:id/payments',
    operationId: 'listOrderPayments',
    summary: 'List the payments of an order, each with what can still be refunded',
    access: ['agent'],
    params: idParamsSchema,
    result: createPageSchema(orderPaymentSchema),
    handler: async ({ context, params }) => toSinglePage(await listOrderPayments(context, params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/refunds',
    operationId: 'createRefund',
    summary: "Refund part or all of a payment to the payer's original method",
    access: ['agent'],
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: agentRefundSchema,
    result: orderDetailSchema,
    status: 201,
    async handler(call) {
      await refundAsAgent(call.context, toIdempotentRequest(call), call.params.id, call.body);
      return getOrderDetail(call.context, call.caller, call.params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/refunds/failing',
    operationId: 'listFailingRefunds',
    summary: 'List the card and PayPal refunds whose attempts have failed, newest first',
    access: ['agent'],
    query: pageQuerySchema,
    result: createPageSchema(failingRefundSchema),
    handler: ({ context, query }) => listFailingRefunds(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/refunds/:id/settle',
    operationId: 'settleRefund',
    summary: "Pay a refund that PayPal refuses into the payer's wallet",
    access: ['agent'],
    params: idParamsSchema,
    handler: ({ context, caller, params }) => settleRefundToWallet(context, caller, params.id),
  }),
];
