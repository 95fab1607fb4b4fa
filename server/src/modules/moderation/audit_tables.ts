import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { orders } from '../orders/order_tables.ts';
import { users } from '../users/user_tables.ts';

export const AUDIT_ACTIONS = [
  'order_refunded',
  'order_cancelled',
  'refund_settled',
  'wallet_adjusted',
  'user_suspended',
  'user_reinstated',
  'content_removed',
  'report_dismissed',
] as const;

/** What agents have done to accounts and orders. Rows are only ever added. */
export const auditRecords = pgTable(
  'audit_records',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** The user whom the action affected. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid().references(() => orders.id),
    amount: defineMoneyColumn(),
    reason: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.orderId)],
);
