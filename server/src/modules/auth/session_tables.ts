import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);
