import { differenceInSeconds, min } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { processDueRows } from '../../jobs/job.ts';
import { publishEvent } from '../../realtime/events.ts';
import { isFriend } from '../friends/friend_access.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { postMessage } from '../rooms/message_posting.ts';
import type { NoticeType } from '../rooms/room_tables.ts';
import { getUserRow } from '../users/user_queries.ts';
import { callEndEvent } from './call_events.ts';
import { isUnended, matchCallsOf } from './call_queries.ts';
import { calls, type CallEndReason, type CallRow } from './call_tables.ts';

const NOTICE_BY_END_REASON: Record<CallEndReason, NoticeType> = {
  completed: 'call_completed',
  dropped: 'call_completed',
  declined: 'call_declined',
  missed: 'call_missed',
  busy: 'call_missed',
};

async function notifyMissedCall(context: AppContext, call: CallRow): Promise<void> {
  if (!(await isFriend(context, call.calleeId, call.callerId))) return;
  const { name } = await getUserRow(context, call.callerId);
  await notifyUsers(context, [call.calleeId], {
    kind: 'missed_call',
    title: 'Missed video call',
    body: `${name} tried to call you.`,
    path: `/chats/${call.roomId}`,
  });
}

/** Ends a locked call, and leaves its line in the chat. Without `reason` it was cut short: missed or dropped. */
export async function finishCall(
  transaction: TransactionContext,
  call: CallRow,
  reason: CallEndReason = call.status === 'ringing' ? 'missed' : 'dropped',
): Promise<CallRow> {
  if (call.status === 'ended') return call;
  const changes = { status: 'ended', endReason: reason } as const;
  await transaction.database.update(calls).set(changes).where(eq(calls.id, call.id));
  await publishEvent(transaction, callEndEvent, [call.callerId, call.calleeId], { callId: call.id, reason });

  const notice = NOTICE_BY_END_REASON[reason];
  const endedAt = min([transaction.clock.getNow(), call.expiresAt]);
  const callSeconds = call.answeredAt && differenceInSeconds(endedAt, call.answeredAt);
  await postMessage(transaction, { roomId: call.roomId, senderId: call.callerId, notice, callSeconds });
  if (notice === 'call_missed') await notifyMissedCall(transaction, call);
  return { ...call, ...changes };
}

/** Ends the call of `userId`, or with `peerId` only one between the two. */
export async function interruptCalls(transaction: TransactionContext, userId: string, peerId = userId): Promise<void> {
  const isTarget = and(isUnended, matchCallsOf([userId]), matchCallsOf([peerId]));
  const unendedCalls = await transaction.database.select().from(calls).where(isTarget).for('no key update');
  for (const call of unendedCalls) await finishCall(transaction, call);
}

export function expireCalls(context: AppContext): Promise<void> {
  const isDue = and(isUnended, lte(calls.expiresAt, context.clock.getNow()));
  return processDueRows(
    context,
    ({ database }) => database.select().from(calls).where(isDue).limit(1).for('no key update', { skipLocked: true }),
    async (transaction, call) => {
      await finishCall(transaction, call);
    },
  );
}
