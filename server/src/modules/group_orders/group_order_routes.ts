import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../http/common_schemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { changeOwnLine, removeMember, setOwnReadiness } from './group_member_service.ts';
import {
  activeGroupOrderSchema,
  groupOrderInputSchema,
  groupOrderSchema,
  hostStatusSchema,
  lineChangeSchema,
} from './group_order_schemas.ts';
import { setGroupOrderStatus, startGroupOrder } from './group_order_service.ts';
import { getGroupOrder, listActiveGroupOrders } from './group_order_views.ts';

export const groupOrderRoutes = [
  defineRoute({
    method: 'post',
    path: '/group-orders',
    operationId: 'createGroupOrder',
    summary: 'Open a shared cart, and post its card in a room',
    access: 'user',
    body: groupOrderInputSchema,
    result: groupOrderSchema,
    status: 201,
    handler: async ({ context, caller, body }) =>
      getGroupOrder(context, caller.id, await startGroupOrder(context, caller, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/rooms/:id/group-orders',
    operationId: 'listActiveGroupOrders',
    summary: "List a room's open and locked group orders",
    access: 'user',
    params: idParamsSchema,
    result: createPageSchema(activeGroupOrderSchema),
    handler: async ({ context, caller, params }) =>
      toSinglePage(await listActiveGroupOrders(context, caller.id, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/group-orders/:id',
    operationId: 'getGroupOrder',
    summary: 'Get a group order with the progress of its order',
    access: 'user',
    params: idParamsSchema,
    result: groupOrderSchema,
    handler: ({ context, caller, params }) => getGroupOrder(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/group-orders/:id/lines',
    operationId: 'changeGroupOrderLine',
    summary: "Change the quantity of one of the caller's own lines, joining if needed",
    access: 'user',
    params: idParamsSchema,
    body: lineChangeSchema,
    handler: ({ context, caller, params, body }) => changeOwnLine(context, caller.id, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/group-orders/:id/readiness',
    operationId: 'setGroupOrderReadiness',
    summary: 'Say whether the caller has finished choosing',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ isReady: z.boolean() }),
    handler: ({ context, caller, params, body }) => setOwnReadiness(context, caller.id, params.id, body.isReady),
  }),
  defineRoute({
    method: 'delete',
    path: '/group-orders/:id/members/:userId',
    operationId: 'removeGroupOrderMember',
    summary: 'Leave a group order or, as its host, remove a member',
    access: 'user',
    params: idParamsSchema.extend({ userId: idSchema }),
    handler: ({ context, caller, params }) => removeMember(context, caller.id, params.id, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/group-orders/:id/status',
    operationId: 'setGroupOrderStatus',
    summary: 'As the host, lock the cart for checkout, reopen it or close it',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ status: hostStatusSchema }),
    handler: ({ context, caller, params, body }) => setGroupOrderStatus(context, caller.id, params.id, body.status),
  }),
];
