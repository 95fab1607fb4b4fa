import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { runDatabaseTransaction } from '../db/database.ts';
import type { AppContext } from './app_context.ts';

type SideEffect = (context: AppContext) => Promise<void>;

/** A context whose `database` is an open transaction. Functions that lock or write several rows require it. */
export interface TransactionContext extends AppContext {
  pendingSideEffects: SideEffect[];
}

export async function runTransaction<Result>(
  context: AppContext,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const pendingSideEffects: SideEffect[] = [];
  const result = await runDatabaseTransaction(context.database, (database) =>
    operation({ ...context, database, pendingSideEffects }),
  );
  for (const sideEffect of pendingSideEffects) {
    await runAfterCommit(context, sideEffect);
  }
  return result;
}

/** `NO KEY UPDATE`, the default, lets concurrent transactions insert rows that reference the locked one. */
export async function lockRow(
  { database }: TransactionContext,
  table: PgTable & { id: PgColumn },
  id: string,
  strength: 'no key update' | 'update' = 'no key update',
): Promise<void> {
  await database.select({ id: table.id }).from(table).where(eq(table.id, id)).for(strength);
}

/**
 * Runs `sideEffect` once the transaction of `context` has committed, or at once outside a transaction.
 * A failure is logged and not thrown, because the write that caused the side effect already stands.
 */
export async function runAfterCommit(context: AppContext | TransactionContext, sideEffect: SideEffect): Promise<void> {
  if ('pendingSideEffects' in context) {
    context.pendingSideEffects.push(sideEffect);
    return;
  }
  try {
    await sideEffect(context);
  } catch (error) {
    context.logger.error({ err: error }, 'Side effect failed after commit');
  }
}
