import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const REPORT_TARGET_TYPES = ['user', 'post', 'message'] as const;
export const REPORT_STATUSES = ['open', 'dismissed', 'content_removed', 'user_suspended'] as const;

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** The target itself, or its author. */
    reportedUserId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    /** The bio, caption or message text at the time of the report. */
    excerpt: text(),
    /** The avatar, photo or video at the time of the report. Its owner may have deleted it since. */
    mediaId: uuid(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.status, table.id),
    uniqueIndex('reports_open_once')
      .on(table.reporterId, table.targetId)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
