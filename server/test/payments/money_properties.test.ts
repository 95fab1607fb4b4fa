import fc from 'fast-check';
import { expect, it } from 'vitest';
import { drainJobs, listMoneyViolations } from '../support/money_audit.ts';
import { requestOrder, requestStatus } from '../support/order_factories.ts';
import {
  addPayPalFault,
  approvePayment,
  clearPayPalFaults,
  resolvePendingAtPayPal,
} from '../support/payment_factories.ts';
import { createSplitScenario, requestSharePayment } from '../support/split_factories.ts';
import { startTestServer } from '../support/test_server.ts';

const server = await startTestServer();

/** Any step may be refused, but none may fail on the server. */
async function sendRequest(request) {
  const { status, body } = await request;
  expect(status).toBeLessThan(500);
  return body;
}

async function followPayment(payer, request, { followUp }) {
  const { payment } = await sendRequest(request);
  if (payment?.status !== 'awaiting_approval' || followUp === 'abandon') return;
  await approvePayment(payment);
  if (followUp !== 'approve') await sendRequest(payer.post(`/payments/${payment.id}/${followUp}`));
}

function defineOrderAction(act) {
  return async (scenario, step) => {
    const { items } = await sendRequest(scenario.customer.get('/orders', { isUnfinishedOnly: true }));
    if (items.length > 0) await act(scenario, items[step.index % items.length], step);
  };
}

const ACTION_BY_NAME = {
  order: (scenario, step) =>
    followPayment(scenario.customer, requestOrder(scenario, { ...step.choice, split: undefined }), step),
  split: (scenario, step) => followPayment(scenario.customer, requestOrder(scenario, step.choice), step),
  payShares: defineOrderAction(({ friends }, order, step) =>
    Promise.all(friends.map((friend) => followPayment(friend, requestSharePayment(friend, order, step.choice), step))),
  ),
  decline: defineOrderAction(({ friends }, order) => sendRequest(friends[0].post(`/splits/${order.id}/decline`))),
  cancel: defineOrderAction(({ customer }, order) => sendRequest(customer.post(`/orders/${order.id}/cancel`))),
  reject: defineOrderAction(({ staff }, order) =>
    sendRequest(requestStatus(staff, order, 'rejected', { reason: 'Busy' })),
  ),
  complete: defineOrderAction(async ({ staff }, order) => {
    for (const status of ['accepted', 'preparing', 'ready', 'picked_up'])
      await sendRequest(requestStatus(staff, order, status));
  }),
  resolvePending: (_scenario, { index }) => resolvePendingAtPayPal(server, index % 2 ? 'COMPLETED' : 'FAILED'),
  wait: (_scenario, { minutes }) => server.advanceMinutes(minutes),
};

const stepArbitrary = fc.record({
  action: fc.oneof(fc.constantFrom('order', 'split', 'wait'), fc.constantFrom(...Object.keys(ACTION_BY_NAME))),
  choice: fc.record({ paymentMethod: fc.constantFrom('card', 'paypal', 'wallet', 'cash'), walletAmount: fc.nat(400) }),
  followUp: fc.constantFrom('confirm', 'confirm', 'confirm', 'approve', 'cancel', 'abandon'),
  fault: fc.option(
    fc.tuple(fc.constantFrom('capture', 'refund'), fc.constantFrom('decline', 'pending', 'error', 'error_after')),
    { freq: 2 },
  ),
  index: fc.nat(9),
  minutes: fc.constantFrom(0.5, 1, 3, 16),
});

it(
  'no sequence of orders, faults, cancellations and completions loses or doubles money',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const scenario = await createSplitScenario(server, { cart: { mode: 'pickup' } });
      for (const step of steps) {
        if (step.fault) addPayPalFault(server, ...step.fault);
        await ACTION_BY_NAME[step.action](scenario, step);
        clearPayPalFaults(server);
      }
      await drainJobs(server);
      expect(await listMoneyViolations(server)).toEqual([]);
    });
    await fc.assert(property, { seed: 20270301, numRuns: 30 });
  },
);
