import { z } from 'zod';
import { createTextSchema, instantSchema, signedAmountSchema } from '../../http/common_schemas.ts';
import { levelSchema } from '../users/user_schemas.ts';
import { WALLET_TRANSACTION_KINDS } from './wallet_tables.ts';

const levelTermsSchema = z.object({ level: levelSchema, minCompletedOrders: z.int(), cashbackPct: z.int() });

export const walletSchema = levelTermsSchema
  .extend({
    balance: z.int(),
    completedOrders: z.int(),
    referralCode: z.string(),
    canEnterReferralCode: z.boolean(),
    nextLevel: levelTermsSchema.nullable(),
  })
  .meta({ id: 'Wallet' });
export type Wallet = z.infer<typeof walletSchema>;

export const rewardSchema = walletSchema
  .pick({ level: true, cashbackPct: true, completedOrders: true })
  .extend({ cashbackAmount: z.int() })
  .meta({ id: 'Reward' });
export type Reward = z.infer<typeof rewardSchema>;

export const walletTransactionSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    amount: z.int(),
    kind: z.enum(WALLET_TRANSACTION_KINDS),
    refId: z.string(),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'WalletTransaction' });
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;

export const walletAdjustmentSchema = z.object({
  amount: signedAmountSchema.refine((amount) => amount !== 0, 'Expected an amount other than 0'),
  reason: createTextSchema(300).min(1),
});
export type WalletAdjustment = z.infer<typeof walletAdjustmentSchema>;
