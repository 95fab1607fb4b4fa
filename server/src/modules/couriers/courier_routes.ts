import { z } from 'zod';
import { idParamsSchema, positionSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { orderDetailSchema } from '../orders/order_schemas.ts';
import { getOrderDetail } from '../orders/order_service.ts';
import { reportCourierPosition } from './courier_position_service.ts';
import { courierJobsSchema, courierStatusInputSchema } from './courier_schemas.ts';
import { setCourierStatus } from './courier_status_service.ts';
import { assignOrder, releaseOrder } from './job_assignment_service.ts';
import { getCourierJobs } from './job_list_service.ts';

const dutySchema = z.object({ isOnDuty: z.boolean() });

export const courierRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/courier-status',
    operationId: 'setCourierStatus',
    summary: 'Go on duty at a position, or go off duty',
    access: ['courier'],
    body: courierStatusInputSchema,
    result: dutySchema,
    async handler({ context, caller, body }) {
      await setCourierStatus(context, caller.id, body);
      return body.isOnDuty ? reportCourierPosition(context, caller.id, body) : body;
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/courier-position',
    operationId: 'reportCourierPosition',
    summary: 'Report a position while on duty',
    access: ['courier'],
    body: positionSchema,
    result: dutySchema,
    handler: ({ context, caller, body }) => reportCourierPosition(context, caller.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/courier-jobs',
    operationId: 'getCourierJobs',
    summary: "Get the caller's deliveries and the 20 nearest on offer within 10 km",
    access: ['courier'],
    result: courierJobsSchema,
    handler: ({ context, caller }) => getCourierJobs(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/assign',
    operationId: 'assignOrder',
    summary: 'Take a delivery',
    access: ['courier'],
    params: idParamsSchema,
    result: orderDetailSchema,
    async handler({ context, caller, params }) {
      await assignOrder(context, caller.id, params.id);
      return getOrderDetail(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/release',
    operationId: 'releaseOrder',
    summary: 'Give a delivery back before collecting it',
    access: ['courier'],
    params: idParamsSchema,
    handler: ({ context, caller, params }) => releaseOrder(context, caller.id, params.id),
  }),
];
