import type { SQL } from 'drizzle-orm';
import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineEarthPointColumn, toEarthPoint } from '../../db/geography.ts';
import { users } from '../users/user_tables.ts';

/** A courier has a row only while on duty, so going off duty erases the position. */
export const onDutyCouriers = pgTable(
  'on_duty_couriers',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    earthPoint: defineEarthPointColumn().generatedAlwaysAs((): SQL =>
      toEarthPoint(onDutyCouriers.lat, onDutyCouriers.lng),
    ),
  },
  (table) => [index().using('gist', table.earthPoint)],
);
