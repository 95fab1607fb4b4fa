import { runTransaction } from '../../context/transaction.ts';
import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { unreadCountSchema } from '../notifications/notification_schemas.ts';
import { countUnreadMessages, getRoom, listRooms } from './room_list_service.ts';
import { memberIdsSchema, roomInputSchema, roomNameSchema, roomSchema } from './room_schemas.ts';
import { addGroupMembers, findOrCreateRoom, leaveGroup, renameGroup } from './room_service.ts';

export const roomRoutes = [
  defineRoute({
    method: 'get',
    path: '/rooms',
    operationId: 'listRooms',
    summary: "List the caller's rooms, most recently active first",
    access: 'user',
    query: pageQuerySchema,
    result: createPageSchema(roomSchema),
    handler: ({ context, caller, query }) => listRooms(context, caller.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/rooms',
    operationId: 'openRoom',
    summary: 'Find or create the room with some friends; a name always creates a group',
    access: 'user',
    body: roomInputSchema,
    result: roomSchema,
    status: 201,
    async handler({ context, caller, body }) {
      const roomId = await runTransaction(context, (transaction) => findOrCreateRoom(transaction, caller.id, body));
      return getRoom(context, caller, roomId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/rooms/unread-count',
    operationId: 'countUnreadMessages',
    summary: "Count the unread messages in all of the caller's rooms",
    access: 'user',
    result: unreadCountSchema,
    handler: ({ context, caller }) => countUnreadMessages(context, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/rooms/:id',
    operationId: 'getRoom',
    summary: 'Get a room with its members',
    access: 'user',
    params: idParamsSchema,
    result: roomSchema,
    handler: ({ context, caller, params }) => getRoom(context, caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/rooms/:id',
    operationId: 'renameGroup',
    summary: 'Name a group',
    access: 'user',
    params: idParamsSchema,
    body: roomNameSchema,
    handler: ({ context, caller, params, body }) => renameGroup(context, caller, params.id, body.name),
  }),
  defineRoute({
    method: 'post',
    path: '/rooms/:id/members',
    operationId: 'addGroupMembers',
    summary: "Add some of the caller's friends to a group",
    access: 'user',
    params: idParamsSchema,
    body: memberIdsSchema,
    handler: ({ context, caller, params, body }) => addGroupMembers(context, caller, params.id, body.memberIds),
  }),
  defineRoute({
    method: 'post',
    path: '/rooms/:id/leave',
    operationId: 'leaveGroup',
    summary: 'Leave a group',
    access: 'user',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => leaveGroup(context, caller, params.id),
  }),
];
