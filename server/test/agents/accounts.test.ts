import { once } from 'node:events';
import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer();
const agent = await createUser(server, { name: 'Ines', roles: ['agent'] });
const admin = await createUser(server, { roles: ['admin'] });
const lucia = await createUser(server, {
  name: 'Lucía Herrera',
  username: 'lucia_h',
  phone: '+442079460958',
  roles: ['courier'],
});

function requestSuspension(user) {
  return agent.post(`/accounts/${user.id}/suspend`, { reason: 'Spam' });
}

async function listAuditRecords(user) {
  return (await getBody(agent.get('/audit-records', { userId: user.id }))).items;
}

it.each(['lucia herrera', '@Lucia_H', '020 7946 0958', '+44 (20) 7946-0958'])(
  'finds an account by "%s"',
  async (query) => {
    expect((await getBody(agent.get('/accounts', { query }))).items).toMatchObject([{ id: lucia.id }]);
  },
);

it('gives an admin roles but no phone number', async () => {
  expect((await getBody(admin.get('/accounts', { query: 'lucia' }))).items).toEqual([
    {
      id: lucia.id,
      name: 'Lucía Herrera',
      username: 'lucia_h',
      avatarUrl: null,
      roles: ['courier'],
      isSuspended: false,
    },
  ]);
});

it('does not let an admin search by phone number', async () => {
  expect((await getBody(admin.get('/accounts', { query: '+442079460958' }))).items).toEqual([]);
});

it.each([
  ['short code', (order) => `#${order.shortCode.toLowerCase()}`],
  ['id', (order) => order.id],
  ['customer', (_order, customer) => customer.username],
])('finds an order by its %s', async (_field, getQuery) => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  const { items } = await getBody(agent.get('/orders/search', { query: getQuery(order, scenario.customer) }));
  expect(items).toMatchObject([{ id: order.id }]);
});

it("closes a suspended user's socket", async () => {
  const user = await createUser(server);
  const closing = once((await user.openSocket()).socket, 'close');
  await getBody(requestSuspension(user));
  expect((await closing)[0]).toBe(4401);
});

it('keeps a suspended user from signing in', async () => {
  const user = await createUser(server);
  await getBody(requestSuspension(user));
  await expect(signIn(server, user.accountName)).rejects.toThrow('account_suspended');
});

it('hides a suspended user from others', async () => {
  const user = await createUser(server);
  await getBody(requestSuspension(user));
  expect((await lucia.get(`/users/${user.id}`)).status).toBe(404);
});

it('lets a reinstated user in, but not with their old session', async () => {
  const user = await createUser(server);
  await getBody(requestSuspension(user));
  await getBody(agent.post(`/accounts/${user.id}/reinstate`, { reason: 'Appeal upheld' }));
  expect((await signIn(server, user.accountName)).id).toBe(user.id);
  expect((await user.get('/me')).status).toBe(401);
});

it.each([
  ['themselves', agent],
  ['an admin', admin],
])('does not let an agent suspend %s', async (_description, user) => {
  expect((await requestSuspension(user)).status).toBe(403);
});

it('audits a repeated suspension once', async () => {
  const user = await createUser(server);
  await Promise.all([getBody(requestSuspension(user)), getBody(requestSuspension(user))]);
  expect(await listAuditRecords(user)).toMatchObject([{ action: 'user_suspended', agentName: 'Ines', reason: 'Spam' }]);
});

it('audits a wallet adjustment', async () => {
  const user = await createUser(server);
  await getBody(agent.post(`/users/${user.id}/wallet-adjustments`, { amount: 250, reason: 'Goodwill' }));
  expect(await listAuditRecords(user)).toMatchObject([{ action: 'wallet_adjusted', amount: 250, reason: 'Goodwill' }]);
});

it('audits a refund', async () => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  await advanceOrder(scenario, order, 'delivered');
  await getBody(agent.post(`/orders/${order.id}/refunds`, { amount: 400, reason: 'Cold' }));
  expect(await listAuditRecords(scenario.customer)).toMatchObject([
    { action: 'order_refunded', orderId: order.id, amount: 400, reason: 'Cold' },
  ]);
});

it("audits an agent's cancellation, but not the customer's", async () => {
  const scenario = await createScenario(server);
  await getBody(scenario.customer.post(`/orders/${(await placeOrder(scenario)).id}/cancel`));
  await getBody(agent.post(`/orders/${(await placeOrder(scenario)).id}/cancel`, { reason: 'Venue closed' }));
  expect(await listAuditRecords(scenario.customer)).toMatchObject([
    { action: 'order_cancelled', reason: 'Venue closed' },
  ]);
});
