import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { findIncomingCall } from './call_queries.ts';
import { callSchema } from './call_schemas.ts';
import { acceptCall, endCall, keepCallAlive, startCall } from './call_service.ts';

const callProgressSchema = callSchema.pick({ id: true, status: true, endReason: true }).meta({ id: 'CallProgress' });

export const callRoutes = [
  defineRoute({
    method: 'post',
    path: '/calls',
    operationId: 'startCall',
    summary: 'Call the friend in a direct room, or answer them if they are calling',
    access: 'user',
    body: z.object({ roomId: idSchema }),
    result: callSchema,
    status: 201,
    handler: ({ context, caller, body }) => startCall(context, caller, body.roomId),
  }),
  defineRoute({
    method: 'get',
    path: '/calls/incoming',
    operationId: 'findIncomingCall',
    summary: 'Get the call that is ringing for the caller',
    access: 'user',
    result: z.object({ call: callSchema.nullable() }),
    handler: async ({ context, caller }) => ({ call: await findIncomingCall(context, caller.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/calls/:id/accept',
    operationId: 'acceptCall',
    summary: 'Answer a call on this device',
    access: 'user',
    params: idParamsSchema,
    result: callProgressSchema,
    handler: ({ context, caller, params }) => acceptCall(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/calls/:id/end',
    operationId: 'endCall',
    summary: 'Cancel, decline or hang up a call',
    access: 'user',
    params: idParamsSchema,
    result: callProgressSchema,
    handler: ({ context, caller, params }) => endCall(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/calls/:id/keep-alive',
    operationId: 'keepCallAlive',
    summary: "Extend an active call by 90 seconds, and get any call's status",
    access: 'user',
    params: idParamsSchema,
    result: callProgressSchema,
    handler: ({ context, caller, params }) => keepCallAlive(context, caller, params.id),
  }),
];
