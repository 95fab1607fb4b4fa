import { hash } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { createTextSchema } from '../../http/common_schemas.ts';
import { getUserRow } from '../users/user_queries.ts';
import { idempotencyKeys } from './idempotency_tables.ts';

export const idempotencyKeySchema = createTextSchema(255).min(1);

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.optional().describe('A repeat with this key returns the first result'),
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

function matchKey(userId: string, key: string): SQL | undefined {
  return and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
}

/** The id of what the request with `key` created. Throws `not_found` when no such request has committed. */
export async function getResourceId({ database }: AppContext, userId: string, key: string): Promise<string> {
  const [request] = await database.select().from(idempotencyKeys).where(matchKey(userId, key));
  if (!request) throw createNotFoundError('Idempotency-Key', key);
  return request.resourceId;
}

/** Inserting a key waits for a deletion of its account, and makes a later deletion wait. This sees the outcome. */
async function assertAccountExists(context: AppContext, userId: string): Promise<void> {
  const { deletedAt } = await getUserRow(context, userId);
  if (deletedAt) throw new ApiError('unauthenticated', `User ${userId} was deleted during the request`);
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
      await assertAccountExists(transaction, request.userId);
      await createResource(transaction, resourceId);
      return resourceId;
    }

    const isSameKey = matchKey(request.userId, request.key);
    const firstRequest = getOnlyRow(await database.select().from(idempotencyKeys).where(isSameKey));
    if (firstRequest.requestHash !== request.requestHash) {
      throw new ApiError('idempotency_key_reused', `Idempotency-Key ${request.key} was used with another request`);
    }
    return firstRequest.resourceId;
  });
}
