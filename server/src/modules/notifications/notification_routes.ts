import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { registerDevice } from './device_service.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './notification_list_service.ts';
import { deviceSchema, notificationReadSchema, notificationSchema, unreadCountSchema } from './notification_schemas.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices',
    operationId: 'registerDevice',
    summary: "Register the push token of this session's device",
    access: 'user',
    body: deviceSchema,
    handler: ({ context, caller, body }) => registerDevice(context, caller.sessionId, body.pushToken),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    access: 'user',
    query: pageQuerySchema,
    result: createPageSchema(notificationSchema),
    handler: ({ context, caller, query }) => listNotifications(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'countUnreadNotifications',
    summary: "Count the caller's unread notifications",
    access: 'user',
    result: unreadCountSchema,
    handler: ({ context, caller }) => countUnreadNotifications(context, caller.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark a notification and all earlier ones as read',
    access: 'user',
    body: notificationReadSchema,
    handler: ({ context, caller, body }) => markNotificationsRead(context, caller.id, body.lastId),
  }),
];
