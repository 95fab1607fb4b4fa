import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import type { OrderLine } from '../orders/order_snapshot_schemas.ts';
import { orders } from '../orders/order_tables.ts';
import { rooms } from '../rooms/room_tables.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';

export const ACTIVE_GROUP_ORDER_STATUSES = ['open', 'locked'] as const;
export const GROUP_ORDER_STATUSES = [...ACTIVE_GROUP_ORDER_STATUSES, 'ordered', 'closed'] as const;

/** A cart that the members of a room fill together. */
export const groupOrders = pgTable(
  'group_orders',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: GROUP_ORDER_STATUSES }).notNull(),
    /** Its latest order. While the cart is active again, that is a failed split. */
    orderId: uuid().references(() => orders.id),
    /** When an active cart closes, unless it changes first. */
    closesAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.roomId), index().on(table.status, table.closesAt)],
);

export type GroupOrderRow = typeof groupOrders.$inferSelect;

export const groupOrderMembers = pgTable(
  'group_order_members',
  {
    groupOrderId: uuid()
      .notNull()
      .references(() => groupOrders.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Priced when they were added, for display. Checkout prices them again. */
    lines: jsonb().$type<OrderLine[]>().notNull().default([]),
    isReady: boolean().notNull().default(false),
    joinedAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupOrderId, table.userId] })],
);

export type MemberRow = typeof groupOrderMembers.$inferSelect;
