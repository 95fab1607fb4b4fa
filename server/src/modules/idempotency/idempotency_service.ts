import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError } from '../../http/api_error.ts';
import { idempotencyKeys } from './idempotency_tables.ts';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(255).optional().describe('A repeat with this key returns the first result'),
});

export interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: string;
}

interface IdempotentCall {
  caller: Actor;
  request: Request;
  headers: z.infer<typeof idempotencyHeadersSchema>;
  body: unknown;
}

/** A call without the header gets a key of its own, and so repeats nothing. */
export function toIdempotentRequest({ caller, request, headers, body }: IdempotentCall): IdempotentRequest {
  return {
    userId: caller.id,
    key: headers['idempotency-key'] ?? createId(),
    requestHash: hash('sha256', JSON.stringify([request.path, body])),
  };
}

/**
 * Runs `createResource` at most once per key, and returns the id that it was given. The key is stored in the
 * same transaction: a concurrent repeat waits for the commit, and a refused request leaves its key unused.
 */
export function createResourceOnce(
  context: AppContext,
  request: IdempotentRequest,
  createResource: (transaction: TransactionContext, resourceId: string) => Promise<void>,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const resourceId = createId();
    const { rowCount } = await database
      .insert(idempotencyKeys)
      .values({ ...request, resourceId })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await createResource(transaction, resourceId);
      return resourceId;
    }

    const isSameKey = and(eq(idempotencyKeys.userId, request.userId), eq(idempotencyKeys.key, request.key));
    const firstRequest = getOnlyRow(await database.select().from(idempotencyKeys).where(isSameKey));
    if (firstRequest.requestHash !== request.requestHash) {
      throw new ApiError('idempotency_key_reused', `Idempotency-Key ${request.key} was used with another request`);
    }
    return firstRequest.resourceId;
  });
}
