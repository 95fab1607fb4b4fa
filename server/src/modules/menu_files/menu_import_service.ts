import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { ApiError } from '../../http/api_error.ts';
import { lockMenu } from '../menus/menu_layout_service.ts';
import { selectNextSortIndex } from '../menus/menu_service.ts';
import { menuItems } from '../menus/menu_tables.ts';
import { getMinorUnitDigits } from '../system/currency.ts';
import { planImport, type ImportPlan } from './import_plan.ts';
import type { MenuImport, RowError } from './menu_file_schemas.ts';
import { readMenuTable } from './menu_table.ts';

const MAX_LISTED_ROW_COUNT = 100;

/** One statement, so that the time grows only with the number of rows. New items follow the existing ones. */
async function writeChanges(
  { database }: TransactionContext,
  venueId: string,
  changes: ImportPlan['changes'],
): Promise<void> {
  const changesJson = JSON.stringify(changes.map((change, rowIndex) => ({ ...change, rowIndex })));
  await database.execute(sql`
    insert into ${menuItems} (id, venue_id, category, name, price, description, available, allergens, options, option_groups, sort_index)
    select id, ${venueId}, category, name, price, description, available, allergens, options, "optionGroups",
      "rowIndex" + ${selectNextSortIndex(venueId)}
    from jsonb_to_recordset(${changesJson}) as change(
      id uuid, category text, name text, price bigint, description text, available boolean,
      allergens jsonb, options jsonb, "optionGroups" jsonb, "rowIndex" integer
    )
    on conflict (id) do update set
      name = excluded.name, price = excluded.price, description = excluded.description, available = excluded.available,
      allergens = excluded.allergens, options = excluded.options, option_groups = excluded.option_groups
  `);
}

function createRowsError(rowErrors: RowError[]): ApiError {
  const errors = rowErrors.map(({ row, column, code, value }) => ({
    field: `rows.${row}.${column ?? 'cells'}`,
    message: `${code} ${JSON.stringify(value)}`,
  }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError('menu_file_invalid_rows', `Nothing was imported. ${detail}`, { errors });
}

/** Imports all rows or none. A dry run writes nothing, and reports row errors in its result instead of refusing. */
export function importMenu(
  context: AppContext,
  actor: Actor,
  venueId: string,
  fileBytes: Uint8Array,
  isDryRun: boolean,
): Promise<MenuImport> {
  const { rows, ignoredColumns } = readMenuTable(fileBytes);
  return runTransaction(context, async (transaction) => {
    const menu = await lockMenu(transaction, actor, venueId);
    const { changes, unchangedCount, errors } = planImport(rows, menu, getMinorUnitDigits(context.config.currencyCode));
    const listedErrors = errors.slice(0, MAX_LISTED_ROW_COUNT);
    if (!isDryRun) {
      if (errors.length > 0) throw createRowsError(listedErrors);
      await writeChanges(transaction, venueId, changes);
    }
    const createdCount = changes.filter(({ isNew }) => isNew).length;
    return {
      createdCount,
      updatedCount: changes.length - createdCount,
      unchangedCount,
      errorCount: errors.length,
      errors: listedErrors,
      ignoredColumns,
      changes: changes.slice(0, MAX_LISTED_ROW_COUNT),
    };
  });
}
