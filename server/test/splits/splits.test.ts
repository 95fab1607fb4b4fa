import { describe, expect, it } from 'vitest';
import { expireSplits } from '../../src/modules/splits/split_service.ts';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, getOrder, placeOrder, requestOrder, requestQuote } from '../support/order_factories.ts';
import { addPayPalFault, listPayPalAmounts } from '../support/payment_factories.ts';
import { createSplitScenario, payShareByCard, requestSharePayment } from '../support/split_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, getBalance } from '../support/user_factories.ts';

const server = await startTestServer();

async function startSplit() {
  const scenario = await createSplitScenario(server);
  return { ...scenario, order: await placeOrder(scenario, { paymentMethod: 'wallet' }) };
}

async function createPaidSplit() {
  const split = await startSplit();
  await Promise.all(split.friends.map((friend) => getBody(requestSharePayment(friend, split.order))));
  return split;
}

function listBalances({ customer, friends }) {
  return Promise.all([customer, ...friends].map(getBalance));
}

async function listQueuedStatuses({ staff, venue }) {
  return (await getBody(staff.get(`/venues/${venue.id}/orders`))).items.map(({ status }) => status);
}

function assignItem({ cart }, participantIds) {
  return { split: { ...cart.split, type: 'by_item' }, items: [{ ...cart.items[0], participantIds }] };
}

describe('a split', () => {
  it('is quoted with each amount', async () => {
    const { shares } = await getBody(requestQuote(await createSplitScenario(server)));
    expect(shares.map(({ amount }) => amount)).toEqual([334, 333, 333]);
  });

  it("starts with the organiser's share paid", async () => {
    const split = await startSplit();
    expect(split.order.shares.map(({ status }) => status)).toEqual(['paid', 'requested', 'requested']);
    expect(await listBalances(split)).toEqual([1666, 2000, 2000]);
  });

  it('sends each friend split.request and a push', async () => {
    const scenario = await createSplitScenario(server);
    const [friend] = scenario.friends;
    const socket = await friend.openSocket();
    const order = await placeOrder(scenario, { paymentMethod: 'wallet' });
    expect(await socket.waitForFrame('split.request')).toMatchObject({ orderId: order.id, amount: 333 });
    expect(server.context.pushSender.pushes.findLast(({ userId }) => userId === friend.id).body).toContain('$3.33');
  });

  it("is among a friend's unfinished orders", async () => {
    const { friends, order } = await startSplit();
    expect((await getBody(friends[0].get('/orders', { isUnfinishedOnly: true }))).items).toMatchObject([
      { id: order.id },
    ]);
  });

  it('is hidden from the venue while a share is unpaid', async () => {
    const split = await startSplit();
    await getBody(requestSharePayment(split.friends[0], split.order));
    expect(await listQueuedStatuses(split)).toEqual([]);
  });

  it('reaches the venue when the last two shares are paid together', async () => {
    expect(await listQueuedStatuses(await createPaidSplit())).toEqual(['placed']);
  });

  it('is placed at once when the other shares are 0', async () => {
    const scenario = await createSplitScenario(server);
    const fields = { ...assignItem(scenario, [scenario.customer.id]), paymentMethod: 'wallet' };
    expect((await placeOrder(scenario, fields)).status).toBe('placed');
  });

  it('gives its cashback to the organiser', async () => {
    const split = await createPaidSplit();
    await advanceOrder(split, split.order, 'delivered');
    expect(await listBalances(split)).toEqual([1676, 1667, 1667]);
  });

  it('shows a friend the ETA, but no address, phone or courier position', async () => {
    const split = await createPaidSplit();
    const courier = await advanceOrder(split, split.order, 'on_the_way');
    await getBody(courier.put('/me/courier-position', { lat: split.venue.lat, lng: split.venue.lng }));
    expect(await getOrder(split.friends[0], split.order)).toMatchObject({
      etaAt: expect.any(String),
      address: null,
      customerPhone: null,
      courierLat: null,
    });
  });

  it('hides the name of a participant from someone they have blocked', async () => {
    const { friends, order } = await startSplit();
    await getBody(friends[1].put(`/blocks/${friends[0].id}`));
    const { shares } = await getOrder(friends[0], order);
    expect(shares.map(({ user }) => user.name)).toEqual(['Ada Test', 'Ada Test', 'Someone']);
  });

  it("needs paymentId for an agent's refund", async () => {
    const { order } = await createPaidSplit();
    const agent = await createUser(server, { roles: ['agent'] });
    const response = await agent.post(`/orders/${order.id}/refunds`, { amount: 100, reason: 'Late' });
    expect(response.body.errors).toMatchObject([{ field: 'paymentId' }]);
  });
});

describe('a split is refused', () => {
  it('in cash', async () => {
    expect((await requestOrder(await createSplitScenario(server))).body.code).toBe('split_cash_not_allowed');
  });

  it('with someone who is not a friend', async () => {
    const split = { type: 'equal', friendIds: [(await createUser(server)).id] };
    const response = await requestQuote(await createSplitScenario(server), { split });
    expect(response.body.errors).toMatchObject([{ field: 'split.friendIds' }]);
  });

  it('with a line for someone outside it', async () => {
    const scenario = await createSplitScenario(server);
    const response = await requestQuote(scenario, assignItem(scenario, [scenario.staff.id]));
    expect(response.body.errors).toMatchObject([{ field: 'items.0.participantIds' }]);
  });
});

describe('a share', () => {
  it('cannot be paid in cash', async () => {
    const { friends, order } = await startSplit();
    const response = await requestSharePayment(friends[0], order, { paymentMethod: 'cash' });
    expect(response.body.code).toBe('split_cash_not_allowed');
  });

  it('is debited once by five concurrent payments', async () => {
    const { friends, order } = await startSplit();
    await Promise.all(Array.from({ length: 5 }, () => requestSharePayment(friends[0], order)));
    expect(await getBalance(friends[0])).toBe(1667);
  });

  it('cannot be paid after 15 minutes, even before the job runs', async () => {
    const { friends, order } = await startSplit();
    server.clock.advanceSeconds(900);
    expect((await requestSharePayment(friends[0], order)).body.code).toBe('share_closed');
  });

  it('is not found by a stranger', async () => {
    const { staff, order } = await startSplit();
    expect((await staff.post(`/splits/${order.id}/decline`)).status).toBe(404);
  });
});

describe('a failed split', () => {
  it('refunds each payer by their own method after a decline', async () => {
    const split = await startSplit();
    const { payment } = await payShareByCard(split.friends[0], split.order, { walletAmount: 33 });
    expect((await getBody(split.friends[1].post(`/splits/${split.order.id}/decline`))).status).toBe('cancelled');
    expect(listPayPalAmounts(server, payment)).toEqual([300, -300]);
    expect(await listBalances(split)).toEqual([2000, 2000, 2000]);
  });

  it('marks the unpaid shares expired after 15 minutes', async () => {
    const { customer, order } = await startSplit();
    await server.advanceMinutes(15);
    expect(await getOrder(customer, order)).toMatchObject({
      status: 'cancelled',
      shares: [{ status: 'paid' }, { status: 'expired' }, { status: 'expired' }],
    });
  });

  it('refunds a capture that lands after the cancellation', async () => {
    const { friends, order } = await startSplit();
    addPayPalFault(server, 'capture', 'error_after');
    const { payment } = await payShareByCard(friends[0], order);
    await getBody(friends[1].post(`/splits/${order.id}/decline`));
    await server.advanceMinutes(1);
    expect(listPayPalAmounts(server, payment)).toEqual([333, -333]);
  });
});

it('the last payment and the expiry have one winner', async () => {
  const contextAtDeadline = { ...server.context, clock: { getNow: () => new Date('2027-03-01T12:15:00Z') } };
  const splits = await Promise.all(Array.from({ length: 8 }, startSplit));
  for (const { friends, order } of splits) await getBody(requestSharePayment(friends[0], order));

  await Promise.all([
    ...splits.map(({ friends, order }) => requestSharePayment(friends[1], order)),
    expireSplits(contextAtDeadline),
  ]);

  for (const split of splits) {
    const { status } = await getOrder(split.customer, split.order);
    expect({ status, balances: await listBalances(split) }).toBeOneOf([
      { status: 'placed', balances: [1666, 1667, 1667] },
      { status: 'cancelled', balances: [2000, 2000, 2000] },
    ]);
  }
});

it("pages a friend's own and shared orders in one sequence", async () => {
  const scenario = await createSplitScenario(server);
  const friendScenario = { ...scenario, customer: scenario.friends[0] };
  const ownFields = { mode: 'pickup', split: undefined };
  const orders = [
    await placeOrder(friendScenario, ownFields),
    await placeOrder(scenario, { paymentMethod: 'wallet' }),
    await placeOrder(friendScenario, ownFields),
  ];
  const firstPage = await getBody(scenario.friends[0].get('/orders', { limit: 2 }));
  const secondPage = await getBody(scenario.friends[0].get('/orders', { limit: 2, cursor: firstPage.nextCursor }));
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(orders.map(({ id }) => id).reverse());
});
