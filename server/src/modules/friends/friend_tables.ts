import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

/** One row for each pair, with the lower id first, so that two crossing requests meet in the same row. */
export const friendships = pgTable(
  'friendships',
  {
    userA: uuid()
      .notNull()
      .references(() => users.id),
    userB: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: ['pending', 'accepted'] }).notNull(),
    requestedBy: uuid().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index().on(table.userB),
    check('friendships_pair_order', sql`${table.userA} < ${table.userB}`),
  ],
);

/** A block ends the pair's friendship, so friends are never blocked. */
export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
