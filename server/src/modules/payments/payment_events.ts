import { z } from 'zod';
import { defineServerEvent } from '../../realtime/events.ts';
import { paymentStatusSchema } from './payment_schemas.ts';

export const paymentStatusEvent = defineServerEvent(
  'payment.status',
  z.object({ paymentId: z.string(), status: paymentStatusSchema }),
);

/** A refund to the user was issued or completed. */
export const refundChangedEvent = defineServerEvent('refund.changed', z.object({ paymentId: z.string() }));
