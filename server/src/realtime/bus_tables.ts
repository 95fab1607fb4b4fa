import { json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../db/columns.ts';
import type { BusMessage } from './event_bus.ts';

/** Messages that exceed the NOTIFY payload limit. The notification carries the id. */
export const oversizedBusMessages = pgTable('oversized_bus_messages', {
  id: uuid().primaryKey(),
  message: json().$type<BusMessage>().notNull(),
  createdAt: defineInstantColumn().notNull().defaultNow(),
});
