import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn, defineMoneyColumn } from '../../db/columns.ts';
import { venues } from '../venues/venue_tables.ts';
import type { MenuOption, OptionGroup } from './menu_schemas.ts';

export const menuItems = pgTable(
  'menu_items',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    category: text().notNull(),
    name: text().notNull(),
    description: text().notNull().default(''),
    price: defineMoneyColumn().notNull(),
    allergens: jsonb().$type<string[]>().notNull().default([]),
    options: jsonb().$type<MenuOption[]>().notNull().default([]),
    optionGroups: jsonb().$type<OptionGroup[]>().notNull().default([]),
    available: boolean().notNull().default(true),
    photoMediaId: uuid(),
    /** Orders items within a category, and categories by their first item. */
    sortIndex: integer().notNull(),
    archivedAt: defineInstantColumn(),
    searchText: text().generatedAlwaysAs((): SQL => sql`to_search_text(array[${menuItems.name}])`),
  },
  (table) => [
    index().on(table.venueId, table.sortIndex),
    index('menu_items_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export type MenuItemRow = typeof menuItems.$inferSelect;
