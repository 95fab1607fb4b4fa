import { createReadableCode } from '../../../src/db/readable_code.ts';

const MIN_DECLINED_AMOUNT = 20_000;
const ID_LENGTH = 17;

export interface Money {
  currency_code: string;
  value: string;
}

export interface FakeOrder {
  id: string;
  status: 'PAYER_ACTION_REQUIRED' | 'APPROVED' | 'COMPLETED';
  amount: Money;
  isGuestCheckout: boolean;
  returnUrl: string;
  cancelUrl: string;
  capture?: FakeTransaction;
}

export interface FakeTransaction {
  id: string;
  type: 'capture' | 'refund';
  status: 'COMPLETED' | 'PENDING' | 'FAILED';
  amount: Money;
  /** A capture's own id, or the capture that a refund returns. */
  captureId: string;
}

export interface CompletedTransaction extends Pick<FakeTransaction, 'type' | 'captureId'> {
  amount: number;
}

/** A refusal, with PayPal's name for its reason as the message. */
export class PayPalIssue extends Error {
  constructor(
    readonly httpStatus: 404 | 422,
    issue: string,
  ) {
    super(issue);
  }
}

function toMinorUnits({ value }: Money): number {
  return Number(value.replace('.', ''));
}

/** The orders, captures and refunds of one merchant, with PayPal's rules for them. */
export class FakePayPalAccount {
  private readonly orderById = new Map<string, FakeOrder>();
  private readonly transactions: FakeTransaction[] = [];

  createOrder(fields: Omit<FakeOrder, 'id' | 'status'>): FakeOrder {
    const order: FakeOrder = { ...fields, id: createReadableCode(ID_LENGTH), status: 'PAYER_ACTION_REQUIRED' };
    this.orderById.set(order.id, order);
    return order;
  }

  getOrder(orderId: string): FakeOrder {
    const order = this.orderById.get(orderId);
    if (!order) throw new PayPalIssue(404, 'INVALID_RESOURCE_ID');
    return order;
  }

  getTransaction(transactionId: string): FakeTransaction {
    const transaction = this.transactions.find(({ id }) => id === transactionId);
    if (!transaction) throw new PayPalIssue(404, 'INVALID_RESOURCE_ID');
    return transaction;
  }

  approveOrder(orderId: string): FakeOrder {
    const order = this.getOrder(orderId);
    if (order.status === 'PAYER_ACTION_REQUIRED') order.status = 'APPROVED';
    return order;
  }

  captureOrder(orderId: string, status: FakeTransaction['status']): FakeOrder {
    const order = this.getOrder(orderId);
    if (order.status === 'COMPLETED') throw new PayPalIssue(422, 'ORDER_ALREADY_CAPTURED');
    if (order.status !== 'APPROVED') throw new PayPalIssue(422, 'ORDER_NOT_APPROVED');
    if (status === 'FAILED' || toMinorUnits(order.amount) >= MIN_DECLINED_AMOUNT) {
      throw new PayPalIssue(422, 'INSTRUMENT_DECLINED');
    }
    const id = createReadableCode(ID_LENGTH);
    order.status = 'COMPLETED';
    order.capture = { id, type: 'capture', status, amount: order.amount, captureId: id };
    this.transactions.push(order.capture);
    return order;
  }

  refundCapture(captureId: string, amount: Money, status: FakeTransaction['status']): FakeTransaction {
    const capture = this.getTransaction(captureId);
    const remainder = this.transactions
      .filter((other) => other.type === 'refund' && other.captureId === captureId && other.status !== 'FAILED')
      .reduce((rest, refund) => rest - toMinorUnits(refund.amount), toMinorUnits(capture.amount));
    if (capture.status !== 'COMPLETED') throw new PayPalIssue(422, 'PENDING_CAPTURE');
    if (remainder === 0) throw new PayPalIssue(422, 'CAPTURE_FULLY_REFUNDED');
    if (toMinorUnits(amount) > remainder) throw new PayPalIssue(422, 'REFUND_AMOUNT_EXCEEDED');
    if (status === 'FAILED') throw new PayPalIssue(422, 'REFUND_FAILED_INSUFFICIENT_FUNDS');

    const refund: FakeTransaction = { id: createReadableCode(ID_LENGTH), type: 'refund', status, amount, captureId };
    this.transactions.push(refund);
    return refund;
  }

  resolvePendingTransactions(status: 'COMPLETED' | 'FAILED'): void {
    for (const transaction of this.transactions) {
      if (transaction.status === 'PENDING') transaction.status = status;
    }
  }

  /** The money that has moved, in minor units. */
  listCompletedTransactions(): CompletedTransaction[] {
    return this.transactions
      .filter(({ status }) => status === 'COMPLETED')
      .map(({ type, amount, captureId }) => ({ type, amount: toMinorUnits(amount), captureId }));
  }
}
