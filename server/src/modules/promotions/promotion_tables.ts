import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { LEVELS } from '../loyalty/loyalty_rules.ts';
import { orders } from '../orders/order_tables.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';

export const PROMOTION_CODE_CONSTRAINT = 'promotions_code_unique';

export const promotions = pgTable(
  'promotions',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    /** Upper case. */
    code: text().notNull().unique(PROMOTION_CODE_CONSTRAINT),
    title: text().notNull(),
    discountPct: integer(),
    discountAmount: defineMoneyColumn(),
    maxDiscount: defineMoneyColumn(),
    minSubtotal: defineMoneyColumn().notNull().default(0),
    minLevel: text({ enum: LEVELS }).notNull().default('silver'),
    studentOnly: boolean().notNull().default(false),
    venueId: uuid().references(() => venues.id),
    startsAt: defineInstantColumn(),
    endsAt: defineInstantColumn(),
    maxRedemptions: integer(),
    maxRedemptionsPerUser: integer(),
    redemptionCount: integer().notNull().default(0),
    isActive: boolean().notNull().default(true),
  },
  (table) => [check('promotions_one_discount', sql`num_nonnulls(${table.discountPct}, ${table.discountAmount}) = 1`)],
);

export type PromotionRow = typeof promotions.$inferSelect;

/** The uses that stand. Cancelling an order deletes its row. */
export const promotionRedemptions = pgTable(
  'promotion_redemptions',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    promotionId: uuid()
      .notNull()
      .references(() => promotions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId, table.promotionId)],
);
