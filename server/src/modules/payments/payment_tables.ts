import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import type { Problem } from '../../http/api_error.ts';
import { orders } from '../orders/order_tables.ts';
import { users } from '../users/user_tables.ts';
import { PAYMENT_METHODS } from './payment_methods.ts';

export const OPEN_PAYMENT_STATUSES = ['awaiting_approval', 'capturing'] as const;
export const PAYMENT_STATUSES = [...OPEN_PAYMENT_STATUSES, 'paid', 'failed', 'cancelled', 'expired'] as const;
export const REFUND_DESTINATIONS = ['wallet', 'card', 'paypal'] as const;
export const REFUND_STATUSES = ['pending', 'completed'] as const;

/** One payer's contribution to an order: `walletAmount` from the wallet, and `chargeAmount` by `method`. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until the payment of a cart has created its order. */
    orderId: uuid().references(() => orders.id),
    /** The cart and the total that the payer agreed to, kept while PayPal's approval is outstanding. */
    orderRequest: jsonb(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull().default('paid'),
    failure: jsonb().$type<Pick<Problem, 'code' | 'detail' | 'parameters'>>(),
    walletAmount: defineMoneyColumn().notNull(),
    chargeAmount: defineMoneyColumn().notNull(),
    /** Cash is collected when the order completes, and a card or PayPal charge when it is captured. */
    isChargeCollected: boolean().notNull().default(false),
    refundedWalletAmount: defineMoneyColumn().notNull().default(0),
    refundedChargeAmount: defineMoneyColumn().notNull().default(0),
    paypalOrderId: text(),
    approvalUrl: text(),
    captureId: text(),
    /** When the payment ends if it is still in its open status. */
    deadlineAt: defineInstantColumn(),
    /** When PayPal is next asked about the payment. Null once no capture can follow. */
    nextCheckAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index()
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
    uniqueIndex('payments_one_open_per_user')
      .on(table.userId)
      .where(sql`${table.status} in ('awaiting_approval', 'capturing')`),
    uniqueIndex('payments_one_per_capture')
      .on(table.captureId)
      .where(sql`${table.captureId} is not null`),
    check('payments_wallet_refund_range', sql`${table.refundedWalletAmount} between 0 and ${table.walletAmount}`),
    check('payments_charge_refund_range', sql`${table.refundedChargeAmount} between 0 and ${table.chargeAmount}`),
    check('payments_paid_has_order', sql`${table.status} <> 'paid' or ${table.orderId} is not null`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    amount: defineMoneyColumn().notNull(),
    destination: text({ enum: REFUND_DESTINATIONS }).notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    reason: text(),
    /** The agent who issued the refund. Null when it follows from a cancellation or a failed payment. */
    actorId: uuid().references(() => users.id),
    /** The agent who redirected the refund to the wallet. */
    settledById: uuid().references(() => users.id),
    /** The `PayPal-Request-Id` of an attempt that may have moved money. Only a refusal clears it. */
    requestId: uuid(),
    paypalRefundId: text(),
    failureCount: integer().notNull().default(0),
    lastFailure: text(),
    nextAttemptAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.paymentId),
    index()
      .on(table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
    check('refunds_amount_positive', sql`${table.amount} > 0`),
    check('refunds_pending_is_retried', sql`(${table.status} = 'pending') = (${table.nextAttemptAt} is not null)`),
  ],
);

export type RefundRow = typeof refunds.$inferSelect;
