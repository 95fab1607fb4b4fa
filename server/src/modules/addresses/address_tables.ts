import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    line: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    note: text(),
    isApproximate: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);
