import { z } from 'zod';
import { createPageSchema, toSinglePage } from '../../../src/http/pagination.ts';
import { defineRoute, type Route } from '../../../src/http/route.ts';
import type { FakePayPal } from './fake_paypal.ts';
import { PAYPAL_FAULTS } from './fake_paypal_api.ts';

const transactionTypeSchema = z.enum(['capture', 'refund']);

export function createFakePayPalRoutes({ account, faultQueues }: FakePayPal): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/paypal/transactions',
      operationId: 'listPayPalTransactions',
      summary: 'List the completed captures and refunds of the fake PayPal',
      access: 'public',
      result: createPageSchema(z.object({ type: transactionTypeSchema, amount: z.int() })),
      handler: () => toSinglePage(account.listCompletedTransactions()),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/paypal/faults',
      operationId: 'addPayPalFault',
      summary: 'Make the next capture or refund of the fake PayPal go wrong',
      access: 'public',
      body: z.object({ operation: transactionTypeSchema, fault: z.enum(PAYPAL_FAULTS) }),
      handler({ body }) {
        faultQueues[body.operation].push(body.fault);
      },
    }),
  ];
}
