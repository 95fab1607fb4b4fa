import { z } from 'zod';
import { instantSchema } from '../../http/common_schemas.ts';
import { defineServerEvent } from '../../realtime/events.ts';

export const splitRequestEvent = defineServerEvent(
  'split.request',
  z.object({ orderId: z.string(), amount: z.int(), dueAt: instantSchema }),
);
