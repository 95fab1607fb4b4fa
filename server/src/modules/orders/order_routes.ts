import { z } from 'zod';
import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  cancellationSchema,
  orderDetailSchema,
  orderListQuerySchema,
  orderSchema,
  statusChangeSchema,
} from './order_schemas.ts';
import { getOrderDetail, listOwnOrders, listVenueQueue, rateOrder } from './order_service.ts';
import { changeOrderStatus } from './order_status_service.ts';

export const orderRoutes = [
  defineRoute({
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: "List the caller's orders, newest first",
    access: 'user',
    query: orderListQuerySchema,
    result: createPageSchema(orderSchema),
    handler: ({ context, caller, query }) => listOwnOrders(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/venues/:id/orders',
    operationId: 'listVenueOrders',
    summary: "List a venue's unfinished orders, oldest first",
    access: ['staff'],
    params: idParamsSchema,
    result: createPageSchema(orderSchema),
    handler: async ({ context, caller, params }) => toSinglePage(await listVenueQueue(context, caller, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    operationId: 'getOrder',
    summary: 'Get an order with its timeline and refunds',
    access: 'user',
    params: idParamsSchema,
    result: orderDetailSchema,
    handler: ({ context, caller, params }) => getOrderDetail(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/status',
    operationId: 'changeOrderStatus',
    summary: 'Move an order to its next status',
    access: ['staff', 'courier'],
    params: idParamsSchema,
    body: statusChangeSchema,
    result: orderDetailSchema,
    async handler({ context, caller, params, body }) {
      await changeOrderStatus(context, caller, params.id, body);
      return getOrderDetail(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    operationId: 'cancelOrder',
    summary: 'Cancel and refund an order: as its customer while it is placed, or as an agent until it is finished',
    access: 'user',
    params: idParamsSchema,
    body: cancellationSchema,
    result: orderDetailSchema,
    async handler({ context, caller, params, body }) {
      await changeOrderStatus(context, caller, params.id, { ...body, status: 'cancelled' });
      return getOrderDetail(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/rating',
    operationId: 'rateOrder',
    summary: 'Rate a completed order, once',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ rating: z.int().min(1).max(5) }),
    handler: ({ context, caller, params, body }) => rateOrder(context, caller, params.id, body.rating),
  }),
];
