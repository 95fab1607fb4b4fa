import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppConfig } from '../../context/app_config.ts';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { replaceMedia } from '../media/media_attachment.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { getManagedVenue, getVisibleVenue } from '../venues/venue_access.ts';
import { venues } from '../venues/venue_tables.ts';
import { buildOptions } from './menu_options.ts';
import type { MenuItem, MenuItemInput } from './menu_schemas.ts';
import { menuItems, type MenuItemRow } from './menu_tables.ts';

const displayColumns = {
  id: menuItems.id,
  venueId: menuItems.venueId,
  category: menuItems.category,
  name: menuItems.name,
  description: menuItems.description,
  price: menuItems.price,
  allergens: menuItems.allergens,
  options: menuItems.options,
  optionGroups: menuItems.optionGroups,
  available: menuItems.available,
  photoMediaId: menuItems.photoMediaId,
};

const prepareMenuQuery = definePreparedQuery((database) =>
  database
    .select({ row: selectAsJson(displayColumns), isPublished: venues.isPublished })
    .from(menuItems)
    .innerJoin(venues, eq(venues.id, menuItems.venueId))
    .where(and(eq(menuItems.venueId, sql.placeholder('venueId')), isNull(menuItems.archivedAt)))
    .orderBy(menuItems.sortIndex, menuItems.id)
    .prepare('menu_by_venue'),
);

function toMenuItem(config: AppConfig, row: Pick<MenuItemRow, keyof typeof displayColumns>): MenuItem {
  return Object.assign(row, {
    photoUrl: getPublicMediaUrl(config, row.photoMediaId, 'full'),
    photoThumbnailUrl: getPublicMediaUrl(config, row.photoMediaId, 'thumbnail'),
  });
}

/** Lists the menu in display order: the items of a category are adjacent. */
export async function listMenuItems(context: AppContext, actor: Actor, venueId: string): Promise<MenuItem[]> {
  const rows = await prepareMenuQuery(context.database).execute({ venueId });
  // Anyone may read a published menu, so only an unpublished or empty one needs a second query.
  if (!rows[0]?.isPublished) await getVisibleVenue(context, actor, venueId);
  const itemsByCategory = new Map<string, MenuItem[]>();
  for (const { row } of rows) {
    const categoryItems = itemsByCategory.get(row.category) ?? [];
    categoryItems.push(toMenuItem(context.config, row));
    itemsByCategory.set(row.category, categoryItems);
  }
  return [...itemsByCategory.values()].flat();
}

export function selectNextSortIndex(venueId: string): SQL {
  return sql`(select coalesce(max(sort_index) + 1, 0) from ${menuItems} where venue_id = ${venueId})`;
}

function replaceItemPhoto(
  transaction: TransactionContext,
  actor: Actor,
  previousMediaId: string | null,
  mediaId?: string | null,
): Promise<void> {
  return replaceMedia(transaction, previousMediaId, {
    mediaId,
    uploaderId: actor.id,
    purpose: 'menu',
    field: 'photoMediaId',
  });
}

export function createMenuItem(
  context: AppContext,
  actor: Actor,
  venueId: string,
  input: MenuItemInput,
): Promise<MenuItem> {
  return runTransaction(context, async (transaction) => {
    await getManagedVenue(transaction, actor, venueId);
    await replaceItemPhoto(transaction, actor, null, input.photoMediaId);
    const rows = await transaction.database
      .insert(menuItems)
      .values({
        ...input,
        venueId,
        options: buildOptions(input.options ?? [], input.optionGroups ?? [], []),
        sortIndex: selectNextSortIndex(venueId),
      })
      .returning();
    return toMenuItem(context.config, getOnlyRow(rows));
  });
}

export async function getMenuItem(context: AppContext, actor: Actor, itemId: string): Promise<MenuItem> {
  const [item] = await context.database.select().from(menuItems).where(eq(menuItems.id, itemId));
  if (!item || item.archivedAt) throw createNotFoundError('Menu item', itemId);
  await getVisibleVenue(context, actor, item.venueId);
  return toMenuItem(context.config, item);
}

async function lockManagedItem(transaction: TransactionContext, actor: Actor, itemId: string): Promise<MenuItemRow> {
  const [item] = await transaction.database
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.id, itemId), isNull(menuItems.archivedAt)))
    .for('no key update');
  if (!item) throw createNotFoundError('Menu item', itemId);
  await getManagedVenue(transaction, actor, item.venueId);
  return item;
}

export function updateMenuItem(
  context: AppContext,
  actor: Actor,
  itemId: string,
  changes: Partial<MenuItemInput>,
): Promise<MenuItem> {
  return runTransaction(context, async (transaction) => {
    const item = await lockManagedItem(transaction, actor, itemId);
    await replaceItemPhoto(transaction, actor, item.photoMediaId, changes.photoMediaId);
    const options = buildOptions(
      changes.options ?? item.options,
      changes.optionGroups ?? item.optionGroups,
      item.options,
    );
    const rows = await transaction.database
      .update(menuItems)
      .set({ ...changes, options })
      .where(eq(menuItems.id, itemId))
      .returning();
    return toMenuItem(context.config, getOnlyRow(rows));
  });
}

export function archiveMenuItem(context: AppContext, actor: Actor, itemId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockManagedItem(transaction, actor, itemId);
    await transaction.database
      .update(menuItems)
      .set({ archivedAt: context.clock.getNow() })
      .where(eq(menuItems.id, itemId));
  });
}
