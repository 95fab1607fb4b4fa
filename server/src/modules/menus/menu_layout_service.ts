import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getManagedVenue, lockVenue } from '../venues/venue_access.ts';
import type { MenuItem, MenuMove } from './menu_schemas.ts';
import { listMenuItems } from './menu_service.ts';
import { menuItems } from './menu_tables.ts';

/** Returns the menu in display order, with other changes to it held back until the commit. */
export async function lockMenu(transaction: TransactionContext, actor: Actor, venueId: string): Promise<MenuItem[]> {
  await getManagedVenue(transaction, actor, venueId);
  await lockVenue(transaction, venueId);
  await transaction.database
    .select({ id: menuItems.id })
    .from(menuItems)
    .where(eq(menuItems.venueId, venueId))
    .for('no key update');
  return listMenuItems(transaction, actor, venueId);
}

/** Moves `element` one step. At the end of the list it stays where it is. */
function moveElement(elements: string[], element: string, direction: MenuMove['direction']): string[] {
  const index = elements.indexOf(element);
  if (index === -1) throw createNotFoundError('Menu entry', element);
  return elements.toSpliced(index, 1).toSpliced(Math.max(0, index + (direction === 'up' ? -1 : 1)), 0, element);
}

function listMovedItemIds(menu: MenuItem[], { category, itemId, direction }: MenuMove): string[] {
  const itemIdsByCategory = new Map<string, string[]>(menu.map((item) => [item.category, []]));
  for (const item of menu) itemIdsByCategory.get(item.category)?.push(item.id);

  let categories = [...itemIdsByCategory.keys()];
  if (itemId) itemIdsByCategory.set(category, moveElement(itemIdsByCategory.get(category) ?? [], itemId, direction));
  else categories = moveElement(categories, category, direction);
  return categories.flatMap((name) => itemIdsByCategory.get(name) ?? []);
}

export function moveMenuEntry(context: AppContext, actor: Actor, venueId: string, move: MenuMove): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const itemIds = listMovedItemIds(await lockMenu(transaction, actor, venueId), move);
    await transaction.database.execute(sql`
      update ${menuItems} set sort_index = ordered.sort_index
      from unnest(${sql.param(itemIds)}::uuid[]) with ordinality as ordered(id, sort_index)
      where ${menuItems.id} = ordered.id and ${menuItems.sortIndex} <> ordered.sort_index
    `);
  });
}

export async function renameCategory(
  context: AppContext,
  actor: Actor,
  venueId: string,
  names: { category: string; newName: string },
): Promise<void> {
  await getManagedVenue(context, actor, venueId);
  const { rowCount } = await context.database
    .update(menuItems)
    .set({ category: names.newName })
    .where(and(eq(menuItems.venueId, venueId), eq(menuItems.category, names.category)));
  if (rowCount === 0) throw createNotFoundError('Category', names.category);
}
