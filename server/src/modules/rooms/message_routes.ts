import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../http/common_schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { defineClientEvent } from '../../realtime/events.ts';
import { messageInputSchema, messageListQuerySchema, messageSchema, sequenceSchema } from './message_schemas.ts';
import { sendMessage } from './message_sending.ts';
import { announceTyping, listMessages, markRoomRead } from './message_service.ts';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/rooms/:id/messages',
    operationId: 'listMessages',
    summary: "List a room's messages, newest first",
    access: 'user',
    params: idParamsSchema,
    query: messageListQuerySchema,
    result: createPageSchema(messageSchema),
    handler: ({ context, caller, params, query }) => listMessages(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/rooms/:id/messages',
    operationId: 'sendMessage',
    summary: 'Send text, a photo or a card',
    access: 'user',
    params: idParamsSchema,
    body: messageInputSchema,
    result: messageSchema,
    status: 201,
    handler: ({ context, caller, params, body }) => sendMessage(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/rooms/:id/read',
    operationId: 'markRoomRead',
    summary: 'Mark the messages up to a sequence number as read',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ sequence: sequenceSchema }),
    handler: ({ context, caller, params, body }) => markRoomRead(context, caller, params.id, body.sequence),
  }),
];

export const typingClientEvent = defineClientEvent({
  type: 'typing',
  data: z.object({ roomId: idSchema }),
  handler: ({ context, caller, data }) => announceTyping(context, caller, data.roomId),
});
