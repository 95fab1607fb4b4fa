import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, getOrder, placeOrder, requestStatus } from '../support/order_factories.ts';
import { addPayPalFault, listPayPalAmounts, payByCard, resolvePendingAtPayPal } from '../support/payment_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, creditWallet, getBalance } from '../support/user_factories.ts';

const server = await startTestServer();

function createAgent() {
  return createUser(server, { roles: ['agent'] });
}

/** An order of 500: 300 from the wallet and 200 by card. */
async function createPaidOrder(overrides = {}) {
  const scenario = await createScenario(server, { item: { price: 500 }, ...overrides });
  await creditWallet(server, scenario.customer, 300);
  return { ...scenario, ...(await payByCard(scenario, { walletAmount: 300, expectedTotal: 500 })) };
}

async function cancelWithRefundFault(fault) {
  const paidOrder = await createPaidOrder();
  addPayPalFault(server, 'refund', fault);
  const { refunds } = await getBody(paidOrder.customer.post(`/orders/${paidOrder.order.id}/cancel`));
  return { ...paidOrder, refund: refunds.find(({ destination }) => destination === 'card') };
}

function requestRefund(agent, order, amount) {
  return agent.post(`/orders/${order.id}/refunds`, { amount, reason: 'Cold food' });
}

describe('an aborted order', () => {
  it('is refunded once when the customer cancels while staff reject', async () => {
    const { customer, staff, order, payment } = await createPaidOrder();
    const responses = await Promise.all([
      customer.post(`/orders/${order.id}/cancel`),
      requestStatus(staff, order, 'rejected', { reason: 'Too busy' }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getBalance(customer)).toBe(300);
    expect(listPayPalAmounts(server, payment)).toEqual([200, -200]);
  });

  it('shows its refunds when the venue never answered', async () => {
    const { customer, order } = await createPaidOrder();
    await server.advanceMinutes(15);
    expect((await getOrder(customer, order)).refunds).toMatchObject([
      { amount: 200, destination: 'card', status: 'completed' },
      { amount: 300, destination: 'wallet', status: 'completed' },
    ]);
  });

  it('refunds only the remainder after a partial refund', async () => {
    const { customer, order, payment } = await createPaidOrder();
    await getBody(requestRefund(await createAgent(), order, 150));
    await getBody(customer.post(`/orders/${order.id}/cancel`));
    expect(listPayPalAmounts(server, payment)).toEqual([200, -150, -50]);
  });
});

describe('a card refund', () => {
  it.each(['decline', 'error', 'error_after', 'pending'])('is completed once after the fault %s', async (fault) => {
    const { customer, order, payment, refund } = await cancelWithRefundFault(fault);
    expect(refund.status).toBe('pending');
    resolvePendingAtPayPal(server, 'COMPLETED');
    await server.advanceMinutes(1);
    expect((await getOrder(customer, order)).refunds[0].status).toBe('completed');
    expect(listPayPalAmounts(server, payment)).toEqual([200, -200]);
  });

  it('of a part is not doubled when its answer is lost', async () => {
    const { order, payment } = await createPaidOrder();
    addPayPalFault(server, 'refund', 'error_after');
    await getBody(requestRefund(await createAgent(), order, 50));
    await server.advanceMinutes(1);
    expect(listPayPalAmounts(server, payment)).toEqual([200, -50]);
  });
});

describe("an agent's refund", () => {
  it('lowers the refundable remainder', async () => {
    const { order } = await createPaidOrder();
    const agent = await createAgent();
    await getBody(requestRefund(agent, order, 350));
    expect((await getBody(agent.get(`/orders/${order.id}/payments`))).items).toMatchObject([{ refundableAmount: 150 }]);
  });

  it('has one winner when two agents refund the whole payment', async () => {
    const { customer, order, payment } = await createPaidOrder();
    const agents = [await createAgent(), await createAgent()];
    const responses = await Promise.all(agents.map((agent) => requestRefund(agent, order, 500)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await getBalance(customer)).toBe(300);
    expect(listPayPalAmounts(server, payment)).toEqual([200, -200]);
  });

  it('of cash is refused before the order completes', async () => {
    const order = await placeOrder(await createScenario(server));
    expect((await requestRefund(await createAgent(), order, 1)).body.code).toBe('refund_exceeds_payment');
  });

  it('of collected cash goes to the wallet, with its reason', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    await advanceOrder(scenario, order, 'delivered');
    const { refunds } = await getBody(requestRefund(await createAgent(), order, 400));
    expect(refunds).toMatchObject([{ amount: 400, destination: 'wallet', reason: 'Cold food' }]);
  });

  it('of their own payment is forbidden', async () => {
    const { customer, order } = await createPaidOrder({ customer: { roles: ['agent'] } });
    expect((await requestRefund(customer, order, 100)).status).toBe(403);
  });

  it('cannot be obtained by cancelling their own accepted order', async () => {
    const { customer, staff, order } = await createPaidOrder({ customer: { roles: ['agent'] } });
    await getBody(requestStatus(staff, order, 'accepted'));
    expect((await customer.post(`/orders/${order.id}/cancel`, { reason: 'Mine' })).status).toBe(409);
  });
});

describe('a failing refund', () => {
  it("is listed with PayPal's reason", async () => {
    const { refund } = await cancelWithRefundFault('decline');
    const { items } = await getBody((await createAgent()).get('/refunds/failing'));
    expect(items[0]).toMatchObject({ id: refund.id, lastFailure: 'REFUND_FAILED_INSUFFICIENT_FUNDS', canSettle: true });
  });

  it('is paid once, to the wallet, when two agents settle it', async () => {
    const { customer, payment, refund } = await cancelWithRefundFault('decline');
    const agents = [await createAgent(), await createAgent()];
    await Promise.all(agents.map((agent) => agent.post(`/refunds/${refund.id}/settle`)));
    await server.advanceMinutes(60);
    expect(await getBalance(customer)).toBe(500);
    expect(listPayPalAmounts(server, payment)).toEqual([200]);
  });

  it('cannot be settled while PayPal may have paid it', async () => {
    const { refund } = await cancelWithRefundFault('error_after');
    const agent = await createAgent();
    expect((await agent.post(`/refunds/${refund.id}/settle`)).body.code).toBe('refund_not_settleable');
  });
});
