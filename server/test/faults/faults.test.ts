// `npm test` makes a short run of this, and `npm run test:faults` the full one.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { PAYPAL_FAULTS } from '../../dev/fakes/paypal/fake_paypal_api.ts';
import { createApiClient, getBody } from '../support/api_client.ts';
import { drainJobs, listMoneyViolations } from '../support/money_audit.ts';
import { addPayPalFault, resolvePendingAtPayPal } from '../support/payment_factories.ts';
import { sendText } from '../support/room_factories.ts';
import { createSplitScenario } from '../support/split_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { creditWallet } from '../support/user_factories.ts';
import { ServerCluster } from './server_cluster.ts';
import { Workload } from './workload.ts';
import { listWriteViolations } from './write_audit.ts';

const ROUND_COUNT = import.meta.env.MODE === 'full' ? 24 : 2;
const OPERATIONS_PER_ROUND = 100;
const ROUND_TIMEOUT_MS = 120_000;
const CLIENT_COUNT = 16;
const SEED = Number(process.env.FAULT_SEED ?? 20270301);

const operationArbitrary = fc.record({
  name: fc.constantFrom('checkOut', 'cancelOrder', 'completeOrder', 'splitBill', 'sendMessage'),
  choice: fc.record({ paymentMethod: fc.constantFrom('card', 'paypal', 'wallet'), walletAmount: fc.nat(300) }),
  isDeclined: fc.boolean(),
  payPalFault: fc.oneof(
    { weight: 7, arbitrary: fc.constant(null) },
    fc.tuple(fc.constantFrom('capture', 'capture', 'refund', 'create'), fc.constantFrom(...PAYPAL_FAULTS)),
  ),
});

/** A round kills an instance before one of its operations, and cuts the database connections before another. */
const roundArbitrary = fc.record({
  operations: fc.array(operationArbitrary, { minLength: OPERATIONS_PER_ROUND, maxLength: OPERATIONS_PER_ROUND }),
  killIndex: fc.integer({ min: CLIENT_COUNT, max: OPERATIONS_PER_ROUND - 1 }),
  cutIndex: fc.integer({ min: CLIENT_COUNT, max: OPERATIONS_PER_ROUND - 1 }),
});

const server = await startTestServer();
const cluster = new ServerCluster(server);
const workload = new Workload(cluster);

async function createClientScenario() {
  const scenario = await createSplitScenario(server, { cart: { mode: 'pickup' } });
  for (const user of [scenario.customer, ...scenario.friends]) await creditWallet(server, user, 1_000_000);
  const room = await getBody(scenario.customer.post('/rooms', { memberIds: scenario.cart.split.friendIds }));
  return { ...scenario, room };
}

async function runRound(scenarios, { operations, killIndex, cutIndex }) {
  await cluster.startMissingInstances();
  const sharedQueue = operations.entries();
  await Promise.all(
    scenarios.map(async (scenario) => {
      for (const [index, operation] of sharedQueue) {
        if (index === killIndex) await cluster.killOldestInstance();
        if (index === cutIndex) await cluster.cutConnections();
        if (operation.payPalFault) addPayPalFault(server, ...operation.payPalFault);
        await workload[operation.name](scenario, operation);
      }
    }),
  );
  resolvePendingAtPayPal(server, 'COMPLETED');
}

function summarizeRun() {
  const transactions = server.context.fakePayPal.account.listCompletedTransactions();
  return {
    seed: SEED,
    operations: ROUND_COUNT * OPERATIONS_PER_ROUND,
    killsAndCuts: ROUND_COUNT,
    failedRequests: workload.requestCount - workload.answerCount,
    checkouts: workload.orderCountByTag.size,
    orders: [...workload.orderCountByTag.values()].filter(Boolean).length,
    paidShares: workload.paidShareKeys.length,
    messages: workload.messageTexts.length,
    captures: transactions.filter(({ type }) => type === 'capture').length,
    refunds: transactions.filter(({ type }) => type === 'refund').length,
  };
}

beforeAll(async () => {
  const scenarios = await Promise.all(Array.from({ length: CLIENT_COUNT }, createClientScenario));
  const rounds = fc.sample(roundArbitrary, { seed: SEED, numRuns: ROUND_COUNT, unbiased: true });
  for (const round of rounds) await runRound(scenarios, round);
  await cluster.stopInstances();
  await drainJobs(server);
  if (import.meta.env.MODE === 'full') console.table(summarizeRun());
}, ROUND_COUNT * ROUND_TIMEOUT_MS);

afterAll(() => cluster.stopInstances());

it('most checkouts succeed despite the faults', () => {
  const { orders, checkouts } = summarizeRun();
  expect(orders).toBeGreaterThan(checkouts / 2);
});

it('every acknowledged write exists once', async () => {
  expect(await listWriteViolations(server.database, workload)).toEqual([]);
});

it('no money is lost, doubled or stuck', async () => {
  expect(await listMoneyViolations(server)).toEqual([]);
});

it('no instance exits by itself', () => {
  expect(cluster.crashCount).toBe(0);
});

it('events cross instances again after their LISTEN connections are cut', async () => {
  const { customer, friends, room } = await createClientScenario();
  await cluster.startMissingInstances();
  await cluster.cutConnections();
  const [firstInstance, secondInstance] = cluster.instances;

  await vi.waitFor(
    async () => {
      const socket = await createApiClient(firstInstance.url, friends[0].token).openSocket();
      await sendText(createApiClient(secondInstance.url, customer.token), room, 'Still here');
      expect((await socket.waitForFrame('message')).text).toBe('Still here');
    },
    { timeout: 40_000 },
  );
});
