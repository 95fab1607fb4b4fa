import { hash, randomBytes } from 'node:crypto';
import { subHours, subMinutes } from 'date-fns';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Caller } from '../../context/caller.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { disconnectSockets } from '../../realtime/events.ts';
import { users } from '../users/user_tables.ts';
import { sessions } from './session_tables.ts';

const IDLE_TIMEOUT_HOURS = 30 * 24;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const TOUCH_INTERVAL_MINUTES = 10;

const prepareSessionQuery = definePreparedQuery((database) =>
  database
    .select({ id: users.id, roles: users.roles, sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, sql.placeholder('idleCutoff')),
        isNull(users.suspendedAt),
      ),
    )
    .prepare('session_by_token_hash'),
);

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession({ database, clock }: AppContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({ userId, tokenHash: hash('sha256', token), lastUsedAt: clock.getNow() });
  return token;
}

export async function findSessionCaller({ database, clock }: AppContext, token: string): Promise<Caller | undefined> {
  const now = clock.getNow();
  const [session] = await prepareSessionQuery(database).execute({
    tokenHash: hash('sha256', token),
    idleCutoff: subHours(now, IDLE_TIMEOUT_HOURS),
  });
  if (!session) return undefined;

  const { lastUsedAt, ...caller } = session;
  if (lastUsedAt < subMinutes(now, TOUCH_INTERVAL_MINUTES)) {
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, caller.sessionId));
  }
  return caller;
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
