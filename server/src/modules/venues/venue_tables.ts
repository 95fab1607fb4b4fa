import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { defineEarthPointColumn, toEarthPoint } from '../../db/geography.ts';
import { users } from '../users/user_tables.ts';
import type { OpeningInterval } from './opening_hours.ts';

export const VENUE_TYPES = ['restaurant', 'grocery'] as const;

const defineMultirangeColumn = customType<{ data: string }>({ dataType: () => 'int4multirange' });

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    name: text().notNull(),
    type: text({ enum: VENUE_TYPES }).notNull(),
    description: text().notNull().default(''),
    cuisines: text().array().notNull().default([]),
    coverMediaId: uuid(),
    addressLine: text().notNull(),
    areaName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timeZone: text().notNull(),
    openingHours: jsonb().$type<OpeningInterval[]>().notNull(),
    /** `openingHours` as minutes of the week, so that SQL can filter open venues. */
    openWeekMinutes: defineMultirangeColumn().notNull(),
    isPaused: boolean().notNull().default(false),
    pausedUntil: defineInstantColumn(),
    deliveryRadiusKm: doublePrecision().notNull(),
    deliveryFee: defineMoneyColumn().notNull(),
    minOrder: defineMoneyColumn().notNull(),
    acceptsBookings: boolean().notNull().default(false),
    tableDiscountPct: integer().notNull().default(0),
    seatCapacity: integer().notNull().default(40),
    staffIds: uuid().array().notNull().default([]),
    isPublished: boolean().notNull().default(true),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    createdAt: defineInstantColumn().notNull(),
    earthPoint: defineEarthPointColumn().generatedAlwaysAs((): SQL => toEarthPoint(venues.lat, venues.lng)),
    searchText: text().generatedAlwaysAs(
      (): SQL => sql`to_search_text(array_prepend(${venues.name}, ${venues.cuisines}))`,
    ),
  },
  (table) => [index().using('gist', table.earthPoint), index().using('gin', table.staffIds)],
);

export type VenueRow = typeof venues.$inferSelect;

export const favoriteVenues = pgTable(
  'favorite_venues',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.venueId] })],
);
