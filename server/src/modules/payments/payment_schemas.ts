import { z } from 'zod';
import { instantSchema } from '../../http/common_schemas.ts';
import { PAYMENT_METHODS } from './payment_methods.ts';
import { REFUND_DESTINATIONS, REFUND_STATUSES } from './payment_tables.ts';

export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });

export const refundSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    amount: z.int(),
    destination: z.enum(REFUND_DESTINATIONS),
    status: z.enum(REFUND_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: 'Refund' });
export type Refund = z.infer<typeof refundSchema>;
