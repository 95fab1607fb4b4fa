import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';
import { orders } from './order_tables.ts';

export const SHARE_STATUSES = ['requested', 'paid', 'declined', 'expired'] as const;

/** What each participant of a split order owes. The amounts of an order sum to its total. */
export const splitShares = pgTable(
  'split_shares',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amount: defineMoneyColumn().notNull(),
    status: text({ enum: SHARE_STATUSES }).notNull(),
    paidAt: defineInstantColumn(),
    /** 0 is the organiser. */
    sortIndex: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.userId] }),
    index().on(table.userId, table.orderId),
    check('split_shares_amount_not_negative', sql`${table.amount} >= 0`),
  ],
);

export type ShareRow = typeof splitShares.$inferSelect;
export type ShareAmount = Pick<ShareRow, 'userId' | 'amount'>;
