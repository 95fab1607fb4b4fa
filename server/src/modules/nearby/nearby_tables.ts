import type { SQL } from 'drizzle-orm';
import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.ts';
import { defineEarthPointColumn, toEarthPoint } from '../../db/geography.ts';
import { users } from '../users/user_tables.ts';

/** The centre of a user's map cell. A row exists only while the user is visible on the map. */
export const mapPositions = pgTable(
  'map_positions',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    expiresAt: defineInstantColumn().notNull(),
    earthPoint: defineEarthPointColumn().generatedAlwaysAs((): SQL => toEarthPoint(mapPositions.lat, mapPositions.lng)),
  },
  (table) => [index().using('gist', table.earthPoint), index().on(table.expiresAt)],
);
