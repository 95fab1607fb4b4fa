import { z } from 'zod';
import { problemSchema } from '../../http/api_error.ts';
import { instantSchema } from '../../http/common_schemas.ts';
import { PAYMENT_METHODS } from './payment_methods.ts';
import { PAYMENT_STATUSES, REFUND_DESTINATIONS, REFUND_STATUSES } from './payment_tables.ts';

export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });
export const paymentStatusSchema = z.enum(PAYMENT_STATUSES).meta({ id: 'PaymentStatus' });

export const paymentSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    orderId: z.string().nullable(),
    method: paymentMethodSchema,
    status: paymentStatusSchema,
    walletAmount: z.int(),
    chargeAmount: z.int(),
    isChargeCollected: z.boolean().describe('On a payment that is not `paid`, the charge is being refunded'),
    approvalUrl: z.string().nullable(),
    failure: problemSchema.pick({ code: true, detail: true, parameters: true }).nullable(),
    deadlineAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Payment' });

export const refundSchema = z
  .object({
    id: z.string(),
    paymentId: z.string(),
    userId: z.string(),
    amount: z.int(),
    destination: z.enum(REFUND_DESTINATIONS),
    status: z.enum(REFUND_STATUSES),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Refund' });
export type Refund = z.infer<typeof refundSchema>;
