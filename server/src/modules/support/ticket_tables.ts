import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { orders } from '../orders/order_tables.ts';
import { rooms } from '../rooms/room_tables.ts';
import { users } from '../users/user_tables.ts';

export const TICKET_STATUSES = ['open', 'closed'] as const;

const ESCALATION_CAUSES = ['order_without_courier', 'order_overdue'] as const;
export type EscalationCause = (typeof ESCALATION_CAUSES)[number];

/** A user has one ticket for each order and one for everything else. Asking again reopens it. */
export const supportTickets = pgTable(
  'support_tickets',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid().references(() => orders.id),
    roomId: uuid()
      .notNull()
      .unique('support_tickets_room_id_unique')
      .references(() => rooms.id),
    status: text({ enum: TICKET_STATUSES }).notNull().default('open'),
    agentId: uuid().references(() => users.id),
    createdAt: defineInstantColumn().notNull(),
    closedAt: defineInstantColumn(),
  },
  (table) => [
    unique('support_tickets_subject_unique').on(table.userId, table.orderId).nullsNotDistinct(),
    index().on(table.status, table.closedAt),
  ],
);

export type TicketRow = typeof supportTickets.$inferSelect;

/** The delays that have opened a ticket, so that each does so once. */
export const orderEscalations = pgTable(
  'order_escalations',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    cause: text({ enum: ESCALATION_CAUSES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.cause] })],
);
