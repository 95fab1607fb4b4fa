import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/user_tables.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** The id of what the first request created. */
    resourceId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
