import { getBody } from './api_client.ts';
import { requestOrder } from './order_factories.ts';
import { createUniqueName, createUser } from './user_factories.ts';

/** Starts a card payment of the scenario's cart, unless `fields` says otherwise. */
export async function startPayment(scenario, fields = {}) {
  return (await getBody(requestOrder(scenario, { paymentMethod: 'card', ...fields }))).payment;
}

/** Approves on PayPal's page without following its redirect, and returns the return URL. */
export async function approvePayment({ approvalUrl }) {
  return (await fetch(approvalUrl, { method: 'POST', redirect: 'manual' })).headers.get('Location');
}

export function confirmPayment(payer, payment) {
  return getBody(payer.post(`/payments/${payment.id}/confirm`));
}

/** Starts, approves and confirms a payment, and returns `{payment, order}`. */
export async function payByCard(scenario, fields = {}) {
  const payment = await startPayment(scenario, fields);
  await approvePayment(payment);
  return confirmPayment(scenario.customer, payment);
}

export function addPayPalFault(server, operation, fault) {
  server.context.fakePayPal.faultQueues[operation].push(fault);
}

export function clearPayPalFaults(server) {
  for (const faultQueue of Object.values(server.context.fakePayPal.faultQueues)) faultQueue.length = 0;
}

export function resolvePendingAtPayPal(server, status) {
  server.context.fakePayPal.account.resolvePendingTransactions(status);
}

/** The money that PayPal moved for `payment`: its capture as a positive amount, and each refund as a negative one. */
export function listPayPalAmounts(server, { approvalUrl }) {
  const { account } = server.context.fakePayPal;
  const { capture } = account.getOrder(approvalUrl.split('/').at(-1));
  return account
    .listCompletedTransactions()
    .filter(({ captureId }) => captureId === capture?.id)
    .map(({ type, amount }) => (type === 'capture' ? amount : -amount));
}

/** Creates a promotion of 100 off, unless `fields` says otherwise. */
export async function createPromotion(server, fields = {}) {
  const admin = await createUser(server, { roles: ['admin'] });
  const discount = fields.discountPct ? {} : { discountAmount: 100 };
  return getBody(admin.post('/promotions', { code: createUniqueName(), title: 'A treat', ...discount, ...fields }));
}
