import { z } from 'zod';
import { amountSchema, createTextSchema, idSchema } from '../../http/common_schemas.ts';
import { paymentSchema, refundSchema } from '../payments/payment_schemas.ts';

export const orderPaymentSchema = paymentSchema
  .pick({ id: true, userId: true, method: true, walletAmount: true, chargeAmount: true, createdAt: true })
  .extend({
    payerName: z.string(),
    isChargeCollected: z.boolean(),
    refundableAmount: z.int(),
  })
  .meta({ id: 'OrderPayment' });
export type OrderPayment = z.infer<typeof orderPaymentSchema>;

export const agentRefundSchema = z.object({
  amount: amountSchema.min(1),
  reason: createTextSchema(300).min(1),
  paymentId: idSchema.optional().describe('Required when several people have paid'),
});
export type AgentRefund = z.infer<typeof agentRefundSchema>;

export const failingRefundSchema = refundSchema
  .extend({
    orderId: z.string().nullable().describe('Null when the capture never funded an order'),
    payerName: z.string(),
    failureCount: z.int(),
    lastFailure: z.string().nullable(),
    canSettle: z.boolean().describe('False while an attempt may still have paid the refund out'),
  })
  .meta({ id: 'FailingRefund' });
export type FailingRefund = z.infer<typeof failingRefundSchema>;
