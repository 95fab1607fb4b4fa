import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { sessions } from '../auth/session_tables.ts';
import { users } from '../users/user_tables.ts';
import { NOTIFICATION_KINDS } from './notification_kinds.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    path: text().notNull(),
    deduplicationKey: text(),
    isRead: boolean().notNull().default(false),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    uniqueIndex().on(table.userId, table.deduplicationKey),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
  ],
);

/** A push token belongs to a session, so whatever ends the session removes the token. */
export const devices = pgTable(
  'devices',
  {
    pushToken: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
);

/** Pushes that Expo has accepted and whose receipt is still to be read. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    pushToken: text().notNull(),
    sentAt: defineInstantColumn().notNull(),
    checkDueAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.checkDueAt)],
);
