import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createScenario, getOrder, placeOrder, requestOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { creditWallet, getBalance } from '../support/user_factories.ts';

const server = await startTestServer();

describe('a placed order', () => {
  it('keeps its names and prices when the menu changes', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await getBody(scenario.staff.patch(`/menu-items/${scenario.item.id}`, { name: 'Marinara', price: 5 }));
    expect((await getOrder(scenario.customer, order)).items).toMatchObject([{ name: 'Margherita', unitPrice: 1000 }]);
  });

  it('keeps its address when that is deleted', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await getBody(scenario.customer.delete(`/addresses/${scenario.address.id}`));
    expect((await getOrder(scenario.customer, order)).address.line).toBe('7 Elm Road');
  });

  it('heads the paged history', async () => {
    const scenario = await createScenario(server);
    const olderOrder = await placeOrder(scenario);
    const newerOrder = await placeOrder(scenario);
    const firstPage = await getBody(scenario.customer.get('/orders', { limit: 1 }));
    const secondPage = await getBody(scenario.customer.get('/orders', { limit: 1, cursor: firstPage.nextCursor }));
    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ id: newerOrder.id }] },
      { items: [{ id: olderOrder.id }], nextCursor: null },
    ]);
  });
});

describe('a change after the quote', () => {
  it.each([
    [{ price: 1100 }, 'price_changed'],
    [{ price: 900 }, 'price_changed'],
    [{ available: false }, 'item_unavailable'],
  ])('to the item, %j, refuses the order with %s', async (changes, expectedCode) => {
    const scenario = await createScenario(server);
    await getBody(scenario.staff.patch(`/menu-items/${scenario.item.id}`, changes));
    expect((await requestOrder(scenario)).body.code).toBe(expectedCode);
  });

  it('that pauses the venue refuses the order', async () => {
    const scenario = await createScenario(server);
    await getBody(scenario.staff.patch(`/venues/${scenario.venue.id}`, { isPaused: true }));
    expect((await requestOrder(scenario)).body.code).toBe('venue_closed');
  });
});

describe('paying from the wallet', () => {
  it('leaves the rest due in cash', async () => {
    const scenario = await createScenario(server);
    await creditWallet(server, scenario.customer, 300);
    expect(await placeOrder(scenario, { walletAmount: 300 })).toMatchObject({
      walletUsed: 300,
      cashDue: 700,
      paymentMethod: 'cash',
    });
  });

  it('makes the method wallet when it covers the total', async () => {
    const scenario = await createScenario(server);
    await creditWallet(server, scenario.customer, 1000);
    expect((await placeOrder(scenario, { walletAmount: 1000 })).paymentMethod).toBe('wallet');
  });

  it('is refused when the balance is short', async () => {
    const scenario = await createScenario(server);
    await creditWallet(server, scenario.customer, 999);
    expect((await requestOrder(scenario, { paymentMethod: 'wallet' })).body.code).toBe('insufficient_balance');
  });

  it('never overdraws under twenty concurrent orders', async () => {
    const scenario = await createScenario(server);
    await creditWallet(server, scenario.customer, 3500);
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => requestOrder(scenario, { paymentMethod: 'wallet' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(3).fill(201), ...Array(17).fill(409)]);
    expect(await getBalance(scenario.customer)).toBe(500);
  });
});

describe('an idempotency key', () => {
  it('makes twenty concurrent repeats one order', async () => {
    const scenario = await createScenario(server);
    await Promise.all(
      Array.from({ length: 20 }, () => getBody(requestOrder(scenario).set('Idempotency-Key', 'key-1'))),
    );
    expect((await getBody(scenario.customer.get('/orders'))).items).toHaveLength(1);
  });

  it('returns the first order after the item has sold out', async () => {
    const scenario = await createScenario(server);
    const first = await getBody(requestOrder(scenario).set('Idempotency-Key', 'key-1'));
    await getBody(scenario.staff.patch(`/menu-items/${scenario.item.id}`, { available: false }));
    const repeat = await getBody(requestOrder(scenario).set('Idempotency-Key', 'key-1'));
    expect(repeat.order.id).toBe(first.order.id);
  });

  it('is refused with another body', async () => {
    const scenario = await createScenario(server);
    await getBody(requestOrder(scenario).set('Idempotency-Key', 'key-1'));
    const response = await requestOrder(scenario, { mode: 'pickup' }).set('Idempotency-Key', 'key-1');
    expect(response.body.code).toBe('idempotency_key_reused');
  });
});
