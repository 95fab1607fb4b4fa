import { sql } from 'drizzle-orm';
import { boolean, check, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { defineEarthPointColumn } from '../../db/geography.ts';
import { PAYMENT_METHODS } from '../payments/payment_methods.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';
import type { OrderAddress, OrderLine } from './order_snapshot_schemas.ts';
import { ORDER_MODES, ORDER_STATUSES } from './order_transitions.ts';

/** In a `hosted` split the organiser pays everything, and the others follow the order with shares of 0. */
export const SPLIT_TYPES = ['equal', 'by_item', 'hosted'] as const;
export type SplitType = (typeof SPLIT_TYPES)[number];

/** Spelled out, because PostgreSQL matches a query to a partial index only by literal values. */
export const isDeliveryOnOffer = sql`(courier_id is null and mode = 'delivery' and status in ('accepted', 'preparing', 'ready'))`;

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    /** What customer, staff and courier say to each other at the counter. Not unique. */
    shortCode: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    venueName: text().notNull(),
    /** Where an unfinished order is collected, so that an index finds the nearest ones on offer. */
    pickupPoint: defineEarthPointColumn(),
    items: jsonb().$type<OrderLine[]>().notNull(),
    mode: text({ enum: ORDER_MODES }).notNull(),
    scheduledFor: defineInstantColumn(),
    address: jsonb().$type<OrderAddress>(),
    kitchenNote: text(),
    courierNote: text(),
    subtotal: defineMoneyColumn().notNull(),
    deliveryFee: defineMoneyColumn().notNull(),
    discount: defineMoneyColumn().notNull(),
    promoCode: text(),
    total: defineMoneyColumn().notNull(),
    walletUsed: defineMoneyColumn().notNull(),
    cashbackAmount: defineMoneyColumn().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    statusChangedAt: defineInstantColumn().notNull(),
    splitType: text({ enum: SPLIT_TYPES }),
    /** When an order that is still `awaiting_split` is cancelled. */
    splitDueAt: defineInstantColumn(),
    /** The shared cart that the order was checked out from. */
    groupOrderId: uuid(),
    /** When staff first see the order. Null if they never do. */
    releaseAt: defineInstantColumn(),
    isReleaseAnnounced: boolean().notNull().default(false),
    /** When an order that is still `placed` is rejected. */
    answerDueAt: defineInstantColumn(),
    /** When staff expect the order to be ready. */
    preparationDueAt: defineInstantColumn(),
    courierId: uuid().references(() => users.id),
    courierLat: doublePrecision(),
    courierLng: doublePrecision(),
    rating: integer(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.shortCode),
    index().on(table.userId, table.id),
    index().on(table.venueId, table.status),
    index().on(table.courierId, table.status),
    index().using('gist', table.pickupPoint).where(isDeliveryOnOffer),
    index().on(table.status, table.answerDueAt),
    check('orders_total', sql`${table.total} = ${table.subtotal} - ${table.discount} + ${table.deliveryFee}`),
    check('orders_discount_range', sql`${table.discount} between 0 and ${table.subtotal}`),
    check('orders_wallet_used_range', sql`${table.walletUsed} between 0 and ${table.total}`),
    check('orders_rating_range', sql`${table.rating} between 1 and 5`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

export const orderStatusChanges = pgTable(
  'order_status_changes',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    /** Null when the server made the change. */
    actorId: uuid().references(() => users.id),
    reason: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.orderId)],
);
