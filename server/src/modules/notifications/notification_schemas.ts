import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/common_schemas.ts';
import { NOTIFICATION_KINDS } from './notification_kinds.ts';

export const notificationContentSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' }),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The screen of the app that the notification opens'),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = notificationContentSchema
  .extend({ id: z.string(), isRead: z.boolean(), createdAt: instantSchema })
  .meta({ id: 'UserNotification' });
export type UserNotification = z.infer<typeof notificationSchema>;

export const notificationReadSchema = z.object({ lastId: idSchema.describe('The newest notification that was shown') });

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const deviceSchema = z.object({ pushToken: createTextSchema(255).min(1) });
