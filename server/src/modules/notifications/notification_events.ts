import { z } from 'zod';
import { defineServerEvent } from '../../realtime/events.ts';
import { notificationContentSchema } from './notification_schemas.ts';

export const notificationEvent = defineServerEvent('notification', notificationContentSchema);

/** The user read their notifications on one of their devices. */
export const notificationReadEvent = defineServerEvent('notification.read', z.object({}));
