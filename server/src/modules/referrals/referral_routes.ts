import { z } from 'zod';
import { createTextSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { createReferral } from './referral_service.ts';
import { REFERRAL_STATUSES } from './referral_tables.ts';

/** People type a code with spaces or hyphens, and paste the whole invitation with its link. */
function extractCode(text: string): string {
  return text.match(/\/invite\/(\w+)/)?.[1] ?? text.replaceAll(/[\s-]/g, '');
}

const referralCodeSchema = createTextSchema(500).overwrite(extractCode).toUpperCase().min(1);

const referralSchema = z
  .object({ code: z.string(), referrerId: z.string(), inviteeId: z.string(), status: z.enum(REFERRAL_STATUSES) })
  .meta({ id: 'Referral' });

export const referralRoutes = [
  defineRoute({
    method: 'post',
    path: '/referrals',
    operationId: 'createReferral',
    summary: "Enter a friend's referral code, before the caller's first order completes",
    access: 'user',
    rateLimit: 'codeGuess',
    body: z.object({ referralCode: referralCodeSchema }),
    result: referralSchema,
    status: 201,
    handler: ({ context, caller, body }) => createReferral(context, caller.id, body.referralCode),
  }),
];
