import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { rooms } from '../rooms/room_tables.ts';
import { users } from '../users/user_tables.ts';

export const CALL_STATUSES = ['ringing', 'active', 'ended'] as const;

export const CALL_END_REASONS = ['completed', 'declined', 'missed', 'busy', 'dropped'] as const;
export type CallEndReason = (typeof CALL_END_REASONS)[number];

export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    callerId: uuid()
      .notNull()
      .references(() => users.id),
    calleeId: uuid()
      .notNull()
      .references(() => users.id),
    /** The sessions of the two devices in the call. Only they may signal. */
    callerSessionId: uuid().notNull(),
    calleeSessionId: uuid(),
    status: text({ enum: CALL_STATUSES }).notNull().default('ringing'),
    endReason: text({ enum: CALL_END_REASONS }),
    answeredAt: defineInstantColumn(),
    /** When a ringing call is missed, or an active one that neither device keeps alive is dropped. */
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.callerId)
      .where(sql`${table.status} <> 'ended'`),
    index()
      .on(table.calleeId)
      .where(sql`${table.status} <> 'ended'`),
  ],
);

export type CallRow = typeof calls.$inferSelect;
