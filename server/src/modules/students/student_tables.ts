import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const CLAIM_STATUSES = ['pending', 'verified', 'rejected'] as const;

export const studentClaims = pgTable(
  'student_claims',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null once the claim is decided, when the photo is deleted. */
    mediaId: uuid(),
    name: text().notNull(),
    school: text().notNull(),
    expiry: date().notNull(),
    status: text({ enum: CLAIM_STATUSES }).notNull().default('pending'),
    reason: text(),
    reviewerId: uuid().references(() => users.id),
    createdAt: defineInstantColumn().notNull(),
    decidedAt: defineInstantColumn(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.status, table.id),
    uniqueIndex('student_claims_pending_once')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type StudentClaimRow = typeof studentClaims.$inferSelect;
