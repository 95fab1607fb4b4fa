import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createScenario, placeOrder, requestOrder } from '../support/order_factories.ts';
import {
  approvePayment,
  confirmPayment,
  listPayPalAmounts,
  payByCard,
  startPayment,
} from '../support/payment_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, creditWallet, getBalance } from '../support/user_factories.ts';

const server = await startTestServer();
const serverWithoutPayPal = await startTestServer({ providers: { payPalClient: undefined } });

async function listOrders({ customer }) {
  return (await getBody(customer.get('/orders'))).items;
}

describe('a card payment', () => {
  it('answers 202 with an approval URL', async () => {
    const response = await requestOrder(await createScenario(server), { paymentMethod: 'card' });
    expect(response).toMatchObject({
      status: 202,
      body: { payment: { status: 'awaiting_approval', approvalUrl: expect.stringMatching(/^http/) } },
    });
  });

  it('reserves nothing before its approval', async () => {
    const scenario = await createScenario(server);
    await creditWallet(server, scenario.customer, 300);
    await confirmPayment(scenario.customer, await startPayment(scenario, { walletAmount: 300 }));
    expect(await getBalance(scenario.customer)).toBe(300);
    expect(await listOrders(scenario)).toEqual([]);
  });

  it('charges 200 of a total of 500 when the wallet pays 300', async () => {
    const scenario = await createScenario(server, { item: { price: 500 } });
    await creditWallet(server, scenario.customer, 300);
    const { payment, order } = await payByCard(scenario, { walletAmount: 300, expectedTotal: 500 });
    expect(order).toMatchObject({ status: 'placed', walletUsed: 300, paymentMethod: 'card' });
    expect(listPayPalAmounts(server, payment)).toEqual([200]);
    expect(await getBalance(scenario.customer)).toBe(0);
  });

  it('that is declined leaves no order', async () => {
    const scenario = await createScenario(server, { item: { price: 20_000 } });
    const { payment } = await payByCard(scenario, { expectedTotal: 20_000 });
    expect(payment).toMatchObject({ status: 'failed', failure: { code: 'payment_declined' } });
    expect(await listOrders(scenario)).toEqual([]);
  });

  it.each([3, 20])('makes one order and one charge of %i concurrent repeats', async (repeatCount) => {
    const scenario = await createScenario(server);
    const [{ payment }] = await Promise.all(
      Array.from({ length: repeatCount }, async () => {
        const request = requestOrder(scenario, { paymentMethod: 'card' }).set('Idempotency-Key', 'key-1');
        const result = await getBody(request);
        await approvePayment(result.payment);
        return confirmPayment(scenario.customer, result.payment);
      }),
    );
    expect(await listOrders(scenario)).toHaveLength(1);
    expect(listPayPalAmounts(server, payment)).toEqual([1000]);
  });

  it('keeps a slot that was 30 minutes ahead when the payment started', async () => {
    const scenario = await createScenario(server);
    const payment = await startPayment(scenario, { scheduledFor: '2027-03-01T12:30:00.000Z' });
    server.clock.advanceSeconds(300);
    await approvePayment(payment);
    expect((await confirmPayment(scenario.customer, payment)).order.scheduledFor).toBe('2027-03-01T12:30:00.000Z');
  });

  it.each(['confirm', 'cancel'])('is not found by another user who tries to %s it', async (action) => {
    const payment = await startPayment(await createScenario(server));
    const stranger = await createUser(server);
    expect((await stranger.post(`/payments/${payment.id}/${action}`)).status).toBe(404);
  });

  it('is found again by its idempotency key', async () => {
    const scenario = await createScenario(server);
    const { payment } = await getBody(
      requestOrder(scenario, { paymentMethod: 'card' }).set('Idempotency-Key', 'key-1'),
    );
    expect((await getBody(scenario.customer.get('/checkout-attempts/key-1'))).payment.id).toBe(payment.id);
  });
});

describe('an approval', () => {
  it('is confirmed by the return URL', async () => {
    const scenario = await createScenario(server);
    await fetch(await approvePayment(await startPayment(scenario)));
    expect(await listOrders(scenario)).toHaveLength(1);
  });

  it('leads back into the phone app by a deep link', async () => {
    const payment = await startPayment(await createScenario(server), { returnTo: 'app' });
    const response = await fetch(await approvePayment(payment), { redirect: 'manual' });
    expect(response.headers.get('Location')).toBe(`tuckin://payments/${payment.id}`);
  });

  it('is confirmed by the job when the payer never returns', async () => {
    const scenario = await createScenario(server);
    await approvePayment(await startPayment(scenario));
    await server.advanceMinutes(1);
    expect(await listOrders(scenario)).toHaveLength(1);
  });
});

describe('a payment charges nothing', () => {
  async function approveAfter(interfere) {
    const scenario = await createScenario(server);
    const startedPayment = await startPayment(scenario);
    await interfere(scenario, startedPayment);
    await approvePayment(startedPayment);
    const { payment } = await confirmPayment(scenario.customer, startedPayment);
    return { outcome: payment.failure?.code ?? payment.status, amounts: listPayPalAmounts(server, payment) };
  }

  it('after 15 minutes', async () => {
    expect(await approveAfter(() => server.clock.advanceSeconds(900))).toEqual({ outcome: 'expired', amounts: [] });
  });

  it('once it is cancelled in the app', async () => {
    const result = await approveAfter(({ customer }, { id }) => getBody(customer.post(`/payments/${id}/cancel`)));
    expect(result).toEqual({ outcome: 'cancelled', amounts: [] });
  });

  it("once it is cancelled on PayPal's page", async () => {
    const result = await approveAfter((_scenario, { approvalUrl }) => fetch(`${approvalUrl}/cancel`));
    expect(result).toEqual({ outcome: 'cancelled', amounts: [] });
  });

  it('once another checkout has started', async () => {
    expect(await approveAfter((scenario) => placeOrder(scenario))).toEqual({ outcome: 'cancelled', amounts: [] });
  });

  it('when the price changed during the approval', async () => {
    const result = await approveAfter(({ staff, item }) => staff.patch(`/menu-items/${item.id}`, { price: 1100 }));
    expect(result).toEqual({ outcome: 'price_changed', amounts: [] });
  });

  it('when the venue closed during the approval', async () => {
    const result = await approveAfter(({ staff, venue }) => staff.patch(`/venues/${venue.id}`, { isPaused: true }));
    expect(result).toEqual({ outcome: 'venue_closed', amounts: [] });
  });
});

describe('without PayPal credentials', () => {
  it('only cash and wallet are offered', async () => {
    expect((await getBody(serverWithoutPayPal.anonymous.get('/config'))).paymentMethods).toEqual(['cash', 'wallet']);
  });

  it('a card is refused', async () => {
    const response = await requestOrder(await createScenario(serverWithoutPayPal), { paymentMethod: 'card' });
    expect(response.body.errors).toMatchObject([{ field: 'paymentMethod' }]);
  });
});
