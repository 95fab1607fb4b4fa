import { z } from 'zod';
import { instantSchema } from '../../http/common_schemas.ts';
import { defineServerEvent } from '../../realtime/events.ts';
import { orderStatusSchema } from './order_schemas.ts';

/** The order's status, courier or refunds changed. */
export const orderStatusEvent = defineServerEvent(
  'order.status',
  z.object({ orderId: z.string(), status: orderStatusSchema }),
);

export const courierPositionEvent = defineServerEvent(
  'courier.pos',
  z.object({ orderId: z.string(), lat: z.number(), lng: z.number(), etaAt: instantSchema.nullable() }),
);

/** A delivery near an on-duty courier became available or was taken. */
export const courierJobsChangedEvent = defineServerEvent('courier.jobs', z.object({}));
