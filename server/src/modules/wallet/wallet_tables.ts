import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const WALLET_TRANSACTION_KINDS = ['cashback', 'referral', 'payment', 'refund', 'adjustment'] as const;

export const walletTransactions = pgTable(
  'wallet_transactions',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amount: defineMoneyColumn().notNull(),
    kind: text({ enum: WALLET_TRANSACTION_KINDS }).notNull(),
    /** The order of a cashback, payment or refund; the invitee of a referral; an adjustment's own id. */
    refId: uuid().notNull(),
    reason: text(),
    /** The agent who made an adjustment. */
    actorId: uuid().references(() => users.id),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    // An order can be refunded in parts; everything else happens once.
    uniqueIndex('wallet_transactions_once')
      .on(table.userId, table.kind, table.refId)
      .where(sql`${table.kind} <> 'refund'`),
    check('wallet_transactions_amount_not_zero', sql`${table.amount} <> 0`),
  ],
);
