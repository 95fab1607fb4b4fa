import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { approvePayment } from '../support/payment_factories.ts';

const RETRY_OPTIONS = { timeout: 90_000, interval: 200 };
const REQUEST_TIMEOUT_MS = 30_000;

/** What users do, with a client that retries as the app does. It notes everything that a server acknowledged. */
export class Workload {
  /** A checkout is tagged through its kitchen note. One that was refused or failed must have made no order. */
  orderCountByTag = new Map();
  statusByOrderId = new Map();
  paidShareKeys = [];
  messageTexts = [];
  requestCount = 0;
  answerCount = 0;

  constructor(cluster) {
    this.cluster = cluster;
  }

  /** Repeats a request, with one idempotency key and on alternating instances, until it gets a verdict. */
  sendRequest(user, path, body = {}) {
    const headers = {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
    };
    return vi.waitFor(async () => {
      this.requestCount += 1;
      const { url } = this.cluster.instances[this.requestCount % this.cluster.instances.length];
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body), signal });
      const result = await response.json();
      if (response.status >= 500) throw new Error(`POST ${path} answered ${response.status}`);
      this.answerCount += 1;
      return result;
    }, RETRY_OPTIONS);
  }

  /** Takes a payment to its final status, and returns the order if it was paid. */
  async completePayment(payer, path, body) {
    const { payment, order } = await this.sendRequest(payer, path, body);
    if (payment?.status !== 'awaiting_approval') return order;
    await approvePayment(payment);
    return vi.waitFor(async () => {
      const result = await this.sendRequest(payer, `/payments/${payment.id}/confirm`);
      const { status } = result.payment;
      if (['awaiting_approval', 'capturing'].includes(status))
        throw new Error(`Payment ${payment.id} is still ${status}`);
      return result.order;
    }, RETRY_OPTIONS);
  }

  async checkOut({ customer, cart }, { choice }, split) {
    const tag = randomUUID();
    const body = { ...cart, ...choice, split, kitchenNote: tag, expectedTotal: 1000 };
    const order = await this.completePayment(customer, '/orders', body);
    this.orderCountByTag.set(tag, order ? 1 : 0);
    return order;
  }

  async finishOrder(user, path, body) {
    const order = await this.sendRequest(user, path, body);
    if (order.id) this.statusByOrderId.set(order.id, order.status);
  }

  async cancelOrder(scenario, operation) {
    const order = await this.checkOut(scenario, operation);
    if (order) await this.finishOrder(scenario.customer, `/orders/${order.id}/cancel`);
  }

  async completeOrder(scenario, operation) {
    const order = await this.checkOut(scenario, operation);
    if (!order) return;
    const path = `/orders/${order.id}/status`;
    for (const status of ['accepted', 'preparing', 'ready']) await this.sendRequest(scenario.staff, path, { status });
    await this.finishOrder(scenario.staff, path, { status: 'picked_up' });
  }

  async payShare(payer, order, choice) {
    if (await this.completePayment(payer, `/splits/${order.id}/pay`, choice))
      this.paidShareKeys.push(`${order.id}:${payer.id}`);
  }

  async splitBill(scenario, operation) {
    const order = await this.checkOut(scenario, operation, scenario.cart.split);
    if (!order) return;
    const [firstFriend, secondFriend] = scenario.friends;
    await Promise.all([
      this.payShare(firstFriend, order, operation.choice),
      operation.isDeclined
        ? this.finishOrder(secondFriend, `/splits/${order.id}/decline`)
        : this.payShare(secondFriend, order, operation.choice),
    ]);
  }

  async sendMessage({ customer, room }) {
    const text = randomUUID();
    await this.sendRequest(customer, `/rooms/${room.id}/messages`, { clientMessageId: text, text });
    this.messageTexts.push(text);
  }
}
