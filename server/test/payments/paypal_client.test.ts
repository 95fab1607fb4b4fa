import { expect, it, onTestFinished } from 'vitest';
import { connectToFakePayPal, startFakePayPal } from '../../dev/fakes/paypal/fake_paypal.ts';
import { createId } from '../../src/db/columns.ts';
import { toCreatedOrder, toOrderState } from '../../src/providers/paypal/paypal_responses.ts';

async function startPayPal() {
  const fakePayPal = await startFakePayPal('127.0.0.1');
  onTestFinished(fakePayPal.close);
  return fakePayPal;
}

function createOrder(client, fields = {}) {
  const urls = { returnUrl: 'http://127.0.0.1/return', cancelUrl: 'http://127.0.0.1/cancel' };
  return client.createOrder({ paymentId: createId(), amount: 1000, isGuestCheckout: false, ...urls, ...fields });
}

it.each([
  ['USD', 1699, '16.99'],
  ['USD', 5, '0.05'],
  ['JPY', 1000, '1000'],
  ['TWD', 1000, '1000'],
  ['HUF', 1000, '1000'],
])('sends %s %i as "%s"', async (currencyCode, amount, expectedValue) => {
  const { url, account } = await startPayPal();
  const { paypalOrderId } = await createOrder(connectToFakePayPal(url, currencyCode), { amount });
  expect(account.getOrder(paypalOrderId).amount.value).toBe(expectedValue);
});

it('asks for the guest page for a card', async () => {
  const { url, account } = await startPayPal();
  const { paypalOrderId } = await createOrder(connectToFakePayPal(url, 'USD'), { isGuestCheckout: true });
  expect(account.getOrder(paypalOrderId).isGuestCheckout).toBe(true);
});

it('shares one access token among requests', async () => {
  const { url, accessTokens } = await startPayPal();
  const client = connectToFakePayPal(url, 'USD');
  await Promise.all([createOrder(client), createOrder(client)]);
  await createOrder(client);
  expect(accessTokens.size).toBe(1);
});

it('replaces a revoked access token', async () => {
  const { url, accessTokens } = await startPayPal();
  const client = connectToFakePayPal(url, 'USD');
  const { paypalOrderId } = await createOrder(client);
  accessTokens.clear();
  expect(await client.getOrder(paypalOrderId)).toEqual({ status: 'unapproved' });
});

it('times out when PayPal hangs', async () => {
  const { url, faultQueues } = await startPayPal();
  faultQueues.create.push('hang');
  await expect(createOrder(connectToFakePayPal(url, 'USD', 200))).rejects.toMatchObject({
    code: 'provider_unavailable',
  });
});

it('accepts the approval link that is named approve', () => {
  const body = { id: 'ORDER', links: [{ rel: 'approve', href: 'https://paypal.test/approve' }] };
  expect(toCreatedOrder({ status: 201, body }).approvalUrl).toBe('https://paypal.test/approve');
});

it.each([
  ['COMPLETED', 'captured'],
  ['PENDING', 'pending'],
  ['DECLINED', 'declined'],
  ['FAILED', 'declined'],
])('reads a completed order whose capture is %s as %s', (status, expectedStatus) => {
  const body = {
    id: 'ORDER',
    status: 'COMPLETED',
    purchase_units: [{ payments: { captures: [{ id: 'C', status }] } }],
  };
  expect(toOrderState({ status: 201, body }).status).toBe(expectedStatus);
});
