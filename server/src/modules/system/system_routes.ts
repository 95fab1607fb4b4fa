import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/api_error.ts';
import { instantSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { paymentMethodSchema } from '../payments/payment_schemas.ts';
import { listPaymentMethods } from '../payments/payment_service.ts';
import { REFERRAL_REWARD } from '../referrals/referral_service.ts';
import { getMinorUnitDigits } from './currency.ts';

const configSchema = z
  .object({
    currencyCode: z.string(),
    minorUnitDigits: z.int(),
    timeZone: z.string(),
    paymentMethods: z.array(paymentMethodSchema),
    referralReward: z.int(),
    termsUrl: z.string().optional(),
    privacyUrl: z.string().optional(),
    contactUrl: z.string().optional(),
    now: instantSchema.describe("The server's time, for countdowns on a device whose clock is wrong"),
  })
  .meta({ id: 'Config' });

export const systemRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether this instance can serve requests',
    access: 'public',
    result: z.object({ status: z.literal('ok') }),
    async handler({ context }) {
      await context.database.execute(sql`select 1`).catch((cause: unknown) => {
        throw new ApiError('provider_unavailable', 'The database is unreachable', { cause });
      });
      if (!context.eventBus.isConnected()) throw new ApiError('provider_unavailable', 'The event bus is disconnected');
      return { status: 'ok' as const };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/config',
    operationId: 'getConfig',
    summary: "Get the deployment's currency, payment methods and legal links",
    access: 'public',
    result: configSchema,
    handler: ({ context }) => ({
      currencyCode: context.config.currencyCode,
      minorUnitDigits: getMinorUnitDigits(context.config.currencyCode),
      timeZone: context.config.timeZone,
      paymentMethods: listPaymentMethods(context),
      referralReward: REFERRAL_REWARD,
      ...context.config.legalLinks,
      now: context.clock.getNow(),
    }),
  }),
];
