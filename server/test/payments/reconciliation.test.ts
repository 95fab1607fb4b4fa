import { describe, expect, it } from 'vitest';
import { createScenario, requestOrder } from '../support/order_factories.ts';
import {
  addPayPalFault,
  confirmPayment,
  listPayPalAmounts,
  payByCard,
  resolvePendingAtPayPal,
} from '../support/payment_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { creditWallet } from '../support/user_factories.ts';

const server = await startTestServer();

async function payWithCaptureFault(fault, walletAmount = 0) {
  const scenario = await createScenario(server);
  if (walletAmount > 0) await creditWallet(server, scenario.customer, walletAmount);
  addPayPalFault(server, 'capture', fault);
  const { payment } = await payByCard(scenario, { walletAmount });

  async function getOutcome() {
    const { status, failure } = (await confirmPayment(scenario.customer, payment)).payment;
    return { outcome: failure?.code ?? status, amounts: listPayPalAmounts(server, payment) };
  }
  return { scenario, payment, getOutcome };
}

describe('a capture with an unknown outcome', () => {
  it.each(['error', 'error_after', 'pending'])('leaves the payment capturing after the fault %s', async (fault) => {
    expect((await payWithCaptureFault(fault)).payment.status).toBe('capturing');
  });

  it.each(['error', 'error_after'])('is charged once and paid by the job after the fault %s', async (fault) => {
    const { getOutcome } = await payWithCaptureFault(fault);
    await server.advanceMinutes(1);
    expect(await getOutcome()).toEqual({ outcome: 'paid', amounts: [1000] });
  });

  it('refuses another checkout', async () => {
    const { scenario } = await payWithCaptureFault('pending');
    expect((await requestOrder(scenario)).body.code).toBe('payment_in_progress');
  });

  it('fails after 2 minutes', async () => {
    const { getOutcome } = await payWithCaptureFault('pending');
    await server.advanceMinutes(2);
    expect(await getOutcome()).toEqual({ outcome: 'payment_timed_out', amounts: [] });
  });

  it('is not sent again after 2 minutes', async () => {
    const { getOutcome } = await payWithCaptureFault('error');
    await server.advanceMinutes(2);
    expect(await getOutcome()).toEqual({ outcome: 'payment_timed_out', amounts: [] });
  });

  it('is refunded when it lands days later', async () => {
    const { getOutcome } = await payWithCaptureFault('pending');
    await server.advanceMinutes(3 * 24 * 60);
    resolvePendingAtPayPal(server, 'COMPLETED');
    await server.advanceMinutes(1);
    expect(await getOutcome()).toEqual({ outcome: 'payment_timed_out', amounts: [1000, -1000] });
  });

  it('is declined when PayPal fails it', async () => {
    const { getOutcome } = await payWithCaptureFault('pending');
    resolvePendingAtPayPal(server, 'FAILED');
    await server.advanceMinutes(1);
    expect(await getOutcome()).toEqual({ outcome: 'payment_declined', amounts: [] });
  });

  it('is refunded when the wallet part was spent meanwhile', async () => {
    const { scenario, getOutcome } = await payWithCaptureFault('error_after', 300);
    await creditWallet(server, scenario.customer, -1);
    await server.advanceMinutes(1);
    expect(await getOutcome()).toEqual({ outcome: 'insufficient_balance', amounts: [700, -700] });
  });
});

it('a repeat of a request obtains the approval URL that PayPal failed to give', async () => {
  const scenario = await createScenario(server);
  const sendRequest = () => requestOrder(scenario, { paymentMethod: 'card' }).set('Idempotency-Key', 'key-1');
  addPayPalFault(server, 'create', 'error_after');
  expect((await sendRequest()).body.code).toBe('provider_unavailable');
  expect((await sendRequest()).body.payment.approvalUrl).toMatch(/checkoutnow/);
});
