import { sql, type SQL } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { ROLES } from '../../context/caller.ts';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { LEVELS } from '../loyalty/loyalty_rules.ts';

export const STUDENT_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export const USERNAME_CONSTRAINT = 'users_username_unique';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    googleSubject: text().unique('users_google_subject_unique'),
    name: text().notNull(),
    username: text().notNull().unique(USERNAME_CONSTRAINT),
    /** E.164. Null until onboarding is finished. */
    phone: text(),
    bio: text(),
    avatarMediaId: uuid(),
    roles: text({ enum: ROLES }).array().notNull().default([]),
    level: text({ enum: LEVELS }).notNull().default('silver'),
    completedOrders: integer().notNull().default(0),
    walletBalance: defineMoneyColumn().notNull().default(0),
    referralCode: text().notNull().unique('users_referral_code_unique'),
    referredBy: uuid().references((): AnyPgColumn => users.id),
    studentStatus: text({ enum: STUDENT_STATUSES }).notNull().default('none'),
    /** A calendar date, `YYYY-MM-DD`. */
    studentExpiry: date(),
    mapVisible: boolean().notNull().default(false),
    suspendedAt: defineInstantColumn(),
    /** A deleted account keeps its row, without personal data, for its orders and ledger. */
    deletedAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
    searchText: text().generatedAlwaysAs((): SQL => sql`to_search_text(array[${users.name}, ${users.username}])`),
  },
  (table) => [
    index().on(table.referredBy),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
    index('users_agent_index')
      .on(table.id)
      .where(sql`'agent' = any(${table.roles})`),
    check('users_wallet_balance_not_negative', sql`${table.walletBalance} >= 0`),
  ],
);

export type UserRow = typeof users.$inferSelect;
