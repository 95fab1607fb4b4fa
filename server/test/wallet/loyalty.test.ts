import { describe, expect, it } from 'vitest';
import { calculateCashback, getEarnedLevel } from '../../src/modules/loyalty/loyalty_rules.ts';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, placeOrder, requestStatus } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, getBalance } from '../support/user_factories.ts';

const server = await startTestServer();

describe('cashback', () => {
  it.each([
    [1000, 0, 'silver', 10],
    [1000, 0, 'gold', 20],
    [1000, 0, 'platinum', 30],
    [1099, 100, 'silver', 9],
  ])('on subtotal %i less discount %i at %s is %i', (subtotal, discount, level, expected) => {
    expect(calculateCashback(subtotal, discount, level)).toBe(expected);
  });

  it('is credited on delivery, without the fee', async () => {
    const scenario = await createScenario(server, { venue: { deliveryFee: 500 } });
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'delivered');
    const { items } = await getBody(scenario.customer.get('/wallet/transactions'));
    expect(items).toMatchObject([{ kind: 'cashback', amount: 10, refId: order.id }]);
  });

  it('is credited once when delivery is reported five times', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    const courier = await advanceOrder(scenario, order, 'on_the_way');
    await Promise.all(Array.from({ length: 5 }, () => requestStatus(courier, order, 'delivered')));
    expect(await getBody(scenario.customer.get('/wallet'))).toMatchObject({ balance: 10, completedOrders: 1 });
  });

  it('follows the level at order time', async () => {
    const scenario = await createScenario(server, { customer: { completedOrders: 19 }, cart: { mode: 'pickup' } });
    const orders = [await placeOrder(scenario), await placeOrder(scenario)];
    for (const order of orders) await advanceOrder(scenario, order, 'picked_up');
    expect(await getBalance(scenario.customer)).toBe(20);
  });
});

describe('level', () => {
  it.each([
    ['silver', 19, 'silver'],
    ['silver', 20, 'gold'],
    ['gold', 49, 'gold'],
    ['gold', 50, 'platinum'],
    ['platinum', 3, 'platinum'],
  ])('goes from %s at %i orders to %s', (currentLevel, completedOrders, expected) => {
    expect(getEarnedLevel(currentLevel, completedOrders)).toBe(expected);
  });

  it('rises with the twentieth completed order', async () => {
    const scenario = await createScenario(server, { customer: { completedOrders: 19 } });
    await advanceOrder(scenario, await placeOrder(scenario), 'delivered');
    expect(await getBody(scenario.customer.get('/wallet'))).toMatchObject({
      level: 'gold',
      cashbackPct: 2,
      nextLevel: { level: 'platinum' },
    });
  });
});

describe('wallet adjustment', () => {
  it('cannot take the balance below 0', async () => {
    const agent = await createUser(server, { roles: ['agent'] });
    const user = await createUser(server);
    const response = await agent.post(`/users/${user.id}/wallet-adjustments`, { amount: -1, reason: 'Correction' });
    expect(response.body.code).toBe('insufficient_balance');
  });

  it("is refused for the agent's own wallet, in any letter case of the id", async () => {
    const agent = await createUser(server, { roles: ['agent'] });
    const response = await agent.post(`/users/${agent.id.toUpperCase()}/wallet-adjustments`, {
      amount: 100,
      reason: 'Bonus',
    });
    expect(response.status).toBe(403);
  });
});
