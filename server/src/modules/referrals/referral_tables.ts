import { sql } from 'drizzle-orm';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/user_tables.ts';

export const REFERRAL_STATUSES = ['joined', 'rewarded'] as const;

export const referrals = pgTable(
  'referrals',
  {
    inviteeId: uuid()
      .primaryKey()
      .references(() => users.id),
    referrerId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().notNull(),
    status: text({ enum: REFERRAL_STATUSES }).notNull(),
    /** A keyed hash of the invitee's Google subject. It outlasts the account, so signing up again earns nothing. */
    inviteeSubjectHash: text().notNull(),
  },
  (table) => [
    uniqueIndex('referrals_one_reward_per_subject')
      .on(table.inviteeSubjectHash)
      .where(sql`${table.status} = 'rewarded'`),
  ],
);

export type ReferralRow = typeof referrals.$inferSelect;
