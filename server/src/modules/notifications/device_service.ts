import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { devices } from './notification_tables.ts';

/** A session has one token, and a token one session: the account that last registered it gets its pushes. */
export async function registerDevice({ database }: AppContext, sessionId: string, pushToken: string): Promise<void> {
  await database.delete(devices).where(and(eq(devices.sessionId, sessionId), ne(devices.pushToken, pushToken)));
  await database
    .insert(devices)
    .values({ pushToken, sessionId })
    .onConflictDoUpdate({ target: devices.pushToken, set: { sessionId } });
}
