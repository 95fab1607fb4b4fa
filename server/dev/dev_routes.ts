import { z } from 'zod';
import { instantSchema } from '../src/http/common_schemas.ts';
import { createPageSchema, toSinglePage } from '../src/http/pagination.ts';
import { defineRoute, type Route } from '../src/http/route.ts';
import { advanceClockAndRunJobs, type DevContext } from './dev_context.ts';
import { createFakePayPalRoutes } from './fakes/paypal/fake_paypal_routes.ts';

const MAX_ADVANCE_SECONDS = 20 * 365 * 24 * 3600;

export function createDevRoutes(context: DevContext): Route[] {
  return [
    ...createFakePayPalRoutes(context.fakePayPal),
    defineRoute({
      method: 'get',
      path: '/dev/pushes',
      operationId: 'listPushes',
      summary: 'List the recorded pushes, oldest first',
      access: 'public',
      result: createPageSchema(
        z.object({ userId: z.string(), title: z.string(), body: z.string(), data: z.unknown() }),
      ),
      handler: () => toSinglePage(context.pushSender.pushes),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'advanceClock',
      summary: "Move the server's clock and run the due jobs",
      access: 'public',
      body: z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) }),
      result: z.object({ now: instantSchema }),
      async handler({ body }) {
        await advanceClockAndRunJobs(context, body.advanceSeconds);
        return { now: context.clock.getNow() };
      },
    }),
  ];
}
