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
