import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';
import { BOOKING_STATUSES } from './booking_rules.ts';

export const GUEST_REPLIES = ['invited', 'going', 'declined'] as const;

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    at: defineInstantColumn().notNull(),
    partySize: integer().notNull(),
    /** The venue's discount when the booking was made. */
    discountPct: integer().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    note: text(),
    declineReason: text(),
    /** Null when no reminder is due any more. */
    remindAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.venueId, table.at),
    index().on(table.status, table.at),
    index().on(table.remindAt),
    check('bookings_party_size_range', sql`${table.partySize} between 1 and 20`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

export const bookingGuests = pgTable(
  'booking_guests',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reply: text({ enum: GUEST_REPLIES }).notNull().default('invited'),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.userId] }), index().on(table.userId)],
);
