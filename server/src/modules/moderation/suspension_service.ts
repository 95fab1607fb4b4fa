import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { ApiError } from '../../http/api_error.ts';
import { disconnectSockets } from '../../realtime/events.ts';
import { sessions } from '../auth/session_tables.ts';
import { interruptCalls } from '../calls/call_ending.ts';
import { setCourierStatus } from '../couriers/courier_status_service.ts';
import { listFriendIds } from '../friends/friend_access.ts';
import { announceFriendChange } from '../friends/friend_events.ts';
import { lockUser } from '../users/user_queries.ts';
import { users } from '../users/user_tables.ts';
import { recordAgentAction } from './audit_service.ts';

interface SuspensionChange {
  agentId: string;
  userId: string;
  reason: string;
}

async function setSuspendedAt(
  transaction: TransactionContext,
  change: SuspensionChange,
  suspendedAt: Date | null,
): Promise<void> {
  await transaction.database.update(users).set({ suspendedAt }).where(eq(users.id, change.userId));
  await recordAgentAction(transaction, { ...change, action: suspendedAt ? 'user_suspended' : 'user_reinstated' });
  await announceFriendChange(transaction, await listFriendIds(transaction, change.userId));
}

/** Signs the user out everywhere and hides them. An admin cannot be suspended, so an agent cannot lock them out. */
export async function suspendUser(transaction: TransactionContext, change: SuspensionChange): Promise<void> {
  const user = await lockUser(transaction, change.userId);
  if (user.id === change.agentId || user.roles.includes('admin')) {
    throw new ApiError('forbidden', `User ${user.id} is the caller or an admin, and cannot be suspended`);
  }
  if (user.suspendedAt) return;
  await setSuspendedAt(transaction, change, transaction.clock.getNow());
  await interruptCalls(transaction, user.id);
  await setCourierStatus(transaction, user.id, { isOnDuty: false });
  await transaction.database.delete(sessions).where(eq(sessions.userId, user.id));
  await disconnectSockets(transaction, user.id);
}

export async function reinstateUser(transaction: TransactionContext, change: SuspensionChange): Promise<void> {
  const user = await lockUser(transaction, change.userId);
  if (user.suspendedAt) await setSuspendedAt(transaction, change, null);
}
