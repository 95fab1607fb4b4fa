import { and, eq, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { sessions } from '../auth/session_tables.ts';
import { devices } from './notification_tables.ts';

/** A session has one token, and a token one session: the account that last registered it gets its pushes. */
export async function registerDevice({ database }: AppContext, sessionId: string, pushToken: string): Promise<void> {
  await database.delete(devices).where(and(eq(devices.sessionId, sessionId), ne(devices.pushToken, pushToken)));
  // Selected from the session, so that nothing is inserted after a concurrent sign-out.
  const device = database
    .select({ pushToken: sql<string>`${pushToken}`.as('push_token'), sessionId: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  await database.insert(devices).select(device).onConflictDoUpdate({ target: devices.pushToken, set: { sessionId } });
}
