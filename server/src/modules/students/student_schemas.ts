import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/common_schemas.ts';
import { MAX_NAME_LENGTH } from '../users/user_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { CLAIM_STATUSES } from './student_tables.ts';

export const cardScanSchema = z
  .object({ name: z.string().nullable(), school: z.string().nullable(), expiry: z.iso.date().nullable() })
  .meta({ id: 'CardScan', description: 'A field that could not be read with certainty is null' });
export type CardScan = z.infer<typeof cardScanSchema>;

export const studentClaimSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    imageUrl: z.string().nullable().describe('Null once the claim is decided'),
    name: z.string(),
    school: z.string(),
    expiry: z.iso.date(),
    status: z.enum(CLAIM_STATUSES),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'StudentClaim' });
export type StudentClaim = z.infer<typeof studentClaimSchema>;

export const pendingClaimSchema = studentClaimSchema.extend({ user: userSummarySchema }).meta({ id: 'PendingClaim' });
export type PendingClaim = z.infer<typeof pendingClaimSchema>;

export const studentVerificationSchema = z
  .object({
    eligibleUntil: z.iso.date().nullable().describe('Null unless student promotions apply now'),
    latestClaim: studentClaimSchema.nullable(),
  })
  .meta({ id: 'StudentVerification' });
export type StudentVerification = z.infer<typeof studentVerificationSchema>;

export const claimInputSchema = z.object({
  mediaId: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  school: createTextSchema(120).min(1),
  expiry: z.iso.date().refine((date) => date.startsWith('20'), 'Expected a year from 2000 to 2099'),
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const claimDecisionSchema = z.object({
  status: z.enum(['verified', 'rejected']),
  reason: createTextSchema(300).optional().describe('Shown to the user with a rejection'),
});
export type ClaimDecision = z.infer<typeof claimDecisionSchema>;
