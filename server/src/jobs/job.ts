import type { AppContext } from '../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../context/transaction.ts';

/** Handles the rows that are due. It claims them in PostgreSQL, so any number of instances may run it. */
export type Job = (context: AppContext) => Promise<void>;

/**
 * Handles due rows, one a transaction, until none is left. `claimRow` selects at most one
 * `FOR UPDATE SKIP LOCKED`, and `handleRow` must leave it no longer due.
 */
export async function processDueRows<Row>(
  context: AppContext,
  claimRow: (transaction: TransactionContext) => Promise<Row[]>,
  handleRow: (transaction: TransactionContext, row: Row) => Promise<void>,
): Promise<void> {
  let hasClaimedRow = true;
  while (hasClaimedRow) {
    hasClaimedRow = await runTransaction(context, async (transaction) => {
      const [row] = await claimRow(transaction);
      if (row) await handleRow(transaction, row);
      return row !== undefined;
    });
  }
}
