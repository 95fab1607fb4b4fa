import type { AppContext } from '../context/app_context.ts';

export const LEASE_BATCH_SIZE = 20;

/**
 * Handles due rows whose handling calls a provider, and so cannot hold a lock. `leaseRows` moves the due time of a
 * batch into the future, which keeps other instances off it and makes a row due again after a failure or a crash.
 */
export async function processLeasedRows<Row extends { id: string }>(
  context: AppContext,
  leaseRows: (context: AppContext) => Promise<Row[]>,
  handleRow: (context: AppContext, row: Row) => Promise<void>,
): Promise<void> {
  let rows: Row[];
  do {
    rows = await leaseRows(context);
    await Promise.all(
      rows.map((row) =>
        handleRow(context, row).catch((error: unknown) => {
          context.logger.error({ err: error, rowId: row.id }, 'Leased row failed');
        }),
      ),
    );
  } while (rows.length === LEASE_BATCH_SIZE);
}
