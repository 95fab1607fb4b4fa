import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { orders } from '../orders/order_tables.ts';
import { users } from '../users/user_tables.ts';
import { PAYMENT_METHODS } from './payment_methods.ts';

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
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    walletAmount: defineMoneyColumn().notNull(),
    chargeAmount: defineMoneyColumn().notNull(),
    /** Cash is collected when the order completes. */
    isChargeCollected: boolean().notNull().default(false),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    check('payments_amounts_not_negative', sql`${table.walletAmount} >= 0 and ${table.chargeAmount} >= 0`),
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
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.paymentId), check('refunds_amount_positive', sql`${table.amount} > 0`)],
);
