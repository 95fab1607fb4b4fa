import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { subHours, subMinutes } from 'date-fns';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Caller, FindCaller } from '../../context/caller.ts';
import { definePreparedQuery, matchAnyOf } from '../../db/query_helpers.ts';
import { disconnectSockets } from '../../realtime/events.ts';
import { users } from '../users/user_tables.ts';
import { sessions } from './session_tables.ts';

const IDLE_TIMEOUT_HOURS = 30 * 24;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const TOUCH_INTERVAL_MINUTES = 10;

const prepareSessionQuery = definePreparedQuery((database) =>
  database
    .select({
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      id: users.id,
      roles: users.roles,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        matchAnyOf(sessions.tokenHash, sql.placeholder('tokenHashes')),
        gt(sessions.lastUsedAt, sql.placeholder('idleCutoff')),
        isNull(users.suspendedAt),
      ),
    )
    .prepare('sessions_by_token_hashes'),
);

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession({ database, clock }: AppContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({ userId, tokenHash: hash('sha256', token), lastUsedAt: clock.getNow() });
  return token;
}

async function findCallers(
  { database, clock }: AppContext,
  tokens: readonly string[],
): Promise<(Caller | undefined)[]> {
  const now = clock.getNow();
  const tokenHashes = tokens.map((token) => hash('sha256', token));
  const rows = await prepareSessionQuery(database).execute({
    tokenHashes,
    idleCutoff: subHours(now, IDLE_TIMEOUT_HOURS),
  });

  const touchCutoff = subMinutes(now, TOUCH_INTERVAL_MINUTES);
  await Promise.all(
    rows
      .filter(({ lastUsedAt }) => lastUsedAt < touchCutoff)
      .map(({ sessionId }) => database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId))),
  );

  const callerByTokenHash = new Map(
    rows.map(({ tokenHash, id, roles, sessionId }) => [tokenHash, { id, roles, sessionId }]),
  );
  return tokenHashes.map((tokenHash) => callerByTokenHash.get(tokenHash));
}

/** Requests that arrive in one turn of the event loop share a query. No result outlives its request. */
export function createCallerFinder(context: AppContext): FindCaller {
  const loader = new DataLoader((tokens: readonly string[]) => findCallers(context, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return (sessionToken) => loader.load(sessionToken);
}

export async function revokeSession(context: AppContext, caller: Caller): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, caller.sessionId));
  await disconnectSockets(context, caller.id, caller.sessionId);
}

export async function deleteIdleSessions(context: AppContext): Promise<void> {
  const idleCutoff = subHours(context.clock.getNow(), IDLE_TIMEOUT_HOURS);
  const idleSessions = await context.database.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff)).returning();
  for (const session of idleSessions) await disconnectSockets(context, session.userId, session.id);
}
