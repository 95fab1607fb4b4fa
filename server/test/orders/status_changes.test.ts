import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, getOrder, placeOrder, requestStatus } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, creditWallet, getBalance } from '../support/user_factories.ts';

const server = await startTestServer();

async function placeWalletOrder(scenario) {
  await creditWallet(server, scenario.customer, 300);
  return placeOrder(scenario, { walletAmount: 300 });
}

async function listQueue({ staff, venue }) {
  return (await getBody(staff.get(`/venues/${venue.id}/orders`))).items;
}

describe('transitions', () => {
  it('are recorded in the timeline', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'delivered');
    const { timeline } = await getOrder(scenario.customer, order);
    expect(timeline.map(({ status }) => status)).toEqual([
      'placed',
      'accepted',
      'preparing',
      'ready',
      'on_the_way',
      'delivered',
    ]);
  });

  it('cannot skip a status', async () => {
    const scenario = await createScenario(server);
    expect((await requestStatus(scenario.staff, await placeOrder(scenario), 'ready')).body.code).toBe(
      'invalid_transition',
    );
  });

  it.each(['picked_up', 'on_the_way'])('do not let staff set a ready delivery to %s', async (status) => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'ready');
    expect((await requestStatus(scenario.staff, order, status)).body.code).toBe('invalid_transition');
  });

  it('need a reason for a rejection', async () => {
    const scenario = await createScenario(server);
    expect((await requestStatus(scenario.staff, await placeOrder(scenario), 'rejected')).body.errors).toMatchObject([
      { field: 'reason' },
    ]);
  });

  it('do not let the customer cancel an accepted order', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'accepted');
    expect((await scenario.customer.post(`/orders/${order.id}/cancel`)).body.code).toBe('invalid_transition');
  });

  it('let an agent cancel an order that is on the way', async () => {
    const scenario = await createScenario(server);
    const agent = await createUser(server, { roles: ['agent'] });
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'on_the_way');
    expect((await getBody(agent.post(`/orders/${order.id}/cancel`, { reason: 'Flat tyre' }))).status).toBe('cancelled');
  });

  it('reach the customer over the socket', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    const socket = await scenario.customer.openSocket();
    await advanceOrder(scenario, order, 'accepted');
    expect(await socket.waitForFrame('order.status')).toEqual({ orderId: order.id, status: 'accepted' });
  });
});

it('estimates arrival as the preparation time plus 1.3 times the distance at 18 km/h', async () => {
  const scenario = await createScenario(server);
  const order = await getBody(
    requestStatus(scenario.staff, await placeOrder(scenario), 'accepted', { preparationMinutes: 10 }),
  );
  expect(order.etaAt).toBe('2027-03-01T12:14:00.000Z');
});

describe('the wallet part is refunded', () => {
  it('when the customer cancels', async () => {
    const scenario = await createScenario(server);
    const order = await placeWalletOrder(scenario);
    await getBody(scenario.customer.post(`/orders/${order.id}/cancel`));
    expect(await getBalance(scenario.customer)).toBe(300);
  });

  it('when staff reject', async () => {
    const scenario = await createScenario(server);
    await getBody(requestStatus(scenario.staff, await placeWalletOrder(scenario), 'rejected', { reason: 'Too busy' }));
    expect(await getBalance(scenario.customer)).toBe(300);
  });

  it('when nobody answers for 15 minutes', async () => {
    const scenario = await createScenario(server);
    const order = await placeWalletOrder(scenario);
    await server.advanceMinutes(15);
    expect(await getOrder(scenario.customer, order)).toMatchObject({
      status: 'rejected',
      refunds: [{ amount: 300, destination: 'wallet' }],
    });
  });

  it('once when a cancellation races a rejection', async () => {
    const scenario = await createScenario(server);
    const order = await placeWalletOrder(scenario);
    await Promise.all([
      scenario.customer.post(`/orders/${order.id}/cancel`),
      requestStatus(scenario.staff, order, 'rejected', { reason: 'Too busy' }),
    ]);
    expect(await getBalance(scenario.customer)).toBe(300);
  });
});

describe('a scheduled order', () => {
  const AT_TWO = { scheduledFor: '2027-03-01T14:00:00Z' };

  it('is hidden from staff 46 minutes before its time', async () => {
    const scenario = await createScenario(server);
    await placeOrder(scenario, AT_TWO);
    await server.advanceMinutes(74);
    expect(await listQueue(scenario)).toEqual([]);
  });

  it('is in the queue 45 minutes before its time, without any job', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario, AT_TWO);
    server.clock.setNow('2027-03-01T13:15:00Z');
    expect(await listQueue(scenario)).toMatchObject([{ id: order.id }]);
  });

  it('is announced to staff on its release', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario, AT_TWO);
    const socket = await scenario.staff.openSocket();
    await server.advanceMinutes(75);
    expect(await socket.waitForFrame('order.status')).toEqual({ orderId: order.id, status: 'placed' });
  });

  it('gives staff 15 minutes from the opening when it is released earlier', async () => {
    const scenario = await createScenario(server, {
      venue: { openingHours: [{ day: 1, open: '14:00', close: '22:00' }] },
    });
    expect((await placeOrder(scenario, AT_TWO)).answerDueAt).toBe('2027-03-01T14:15:00.000Z');
  });
});

describe('rating', () => {
  async function createPickedUpOrder() {
    const scenario = await createScenario(server, { cart: { mode: 'pickup' } });
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'picked_up');
    return { ...scenario, order };
  }

  it('appears on the venue', async () => {
    const { customer, order, venue } = await createPickedUpOrder();
    await getBody(customer.post(`/orders/${order.id}/rating`, { rating: 4 }));
    expect(await getBody(customer.get(`/venues/${venue.id}`))).toMatchObject({ rating: 4, ratingCount: 1 });
  });

  it('is refused a second time', async () => {
    const { customer, order } = await createPickedUpOrder();
    await getBody(customer.post(`/orders/${order.id}/rating`, { rating: 4 }));
    expect((await customer.post(`/orders/${order.id}/rating`, { rating: 1 })).body.code).toBe('order_not_rateable');
  });
});
