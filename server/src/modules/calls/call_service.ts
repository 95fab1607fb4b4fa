import { addSeconds } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Caller } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { publishEvent, type EventContract } from '../../realtime/events.ts';
import { isFriend } from '../friends/friend_access.ts';
import { pushToUsers } from '../notifications/notification_service.ts';
import { getAccessibleRoom } from '../rooms/room_access.ts';
import { lockUser } from '../users/user_queries.ts';
import { finishCall } from './call_ending.ts';
import { callAcceptEvent, callInviteEvent } from './call_events.ts';
import { getCallRow, getPeerId, isDeviceInCall, isUnended, lockCall, matchCallsOf, toCall } from './call_queries.ts';
import type { Call } from './call_schemas.ts';
import { calls, type CallRow } from './call_tables.ts';

const RING_TIMEOUT_SECONDS = 45;
/** A browser runs the timers of a background tab as rarely as once a minute. */
const KEEP_ALIVE_TIMEOUT_SECONDS = 90;

async function inviteCallee(transaction: TransactionContext, call: CallRow): Promise<void> {
  const invitation = await toCall(transaction, call.calleeId, call);
  await publishEvent(transaction, callInviteEvent, [call.calleeId], invitation);
  await pushToUsers(transaction, [call.calleeId], {
    kind: 'call',
    title: invitation.peer.name,
    body: 'Incoming video call',
    path: `/chats/${call.roomId}`,
    ttlSeconds: RING_TIMEOUT_SECONDS,
  });
}

async function answerCall(transaction: TransactionContext, call: CallRow, calleeSessionId: string): Promise<CallRow> {
  const answeredAt = transaction.clock.getNow();
  const expiresAt = addSeconds(answeredAt, KEEP_ALIVE_TIMEOUT_SECONDS);
  const changes = { status: 'active', calleeSessionId, answeredAt, expiresAt } as const;
  await transaction.database.update(calls).set(changes).where(eq(calls.id, call.id));
  await publishEvent(transaction, callAcceptEvent, [call.callerId, call.calleeId], { callId: call.id });
  return { ...call, ...changes };
}

/** Returns the calls in progress of both users. One that expired, or that this device has abandoned, is ended. */
async function lockCurrentCalls(transaction: TransactionContext, caller: Caller, calleeId: string): Promise<CallRow[]> {
  const userIds = [caller.id, calleeId].toSorted();
  for (const userId of userIds) await lockUser(transaction, userId);
  const unendedCalls = await transaction.database
    .select()
    .from(calls)
    .where(and(isUnended, matchCallsOf(userIds)))
    .orderBy(calls.id)
    .for('no key update');

  const currentCalls: CallRow[] = [];
  for (const call of unendedCalls) {
    const isStale = call.expiresAt <= transaction.clock.getNow() || isDeviceInCall(call, caller.sessionId);
    if (isStale) await finishCall(transaction, call);
    else currentCalls.push(call);
  }
  return currentCalls;
}

async function placeCall(
  transaction: TransactionContext,
  caller: Caller,
  calleeId: string,
  roomId: string,
): Promise<CallRow> {
  const currentCalls = await lockCurrentCalls(transaction, caller, calleeId);
  const ownCall = currentCalls.find((call) => call.callerId === caller.id || call.calleeId === caller.id);
  // When two friends call each other at once, the later request answers the earlier call.
  if (ownCall?.status === 'ringing' && ownCall.callerId === calleeId)
    return answerCall(transaction, ownCall, caller.sessionId);
  if (ownCall) throw new ApiError('call_in_progress', `User ${caller.id} is already in call ${ownCall.id}`);

  const expiresAt = addSeconds(transaction.clock.getNow(), RING_TIMEOUT_SECONDS);
  const rows = await transaction.database
    .insert(calls)
    .values({ roomId, callerId: caller.id, callerSessionId: caller.sessionId, calleeId, expiresAt })
    .returning();
  const call = getOnlyRow(rows);
  if (currentCalls.length > 0) return finishCall(transaction, call, 'busy');
  await inviteCallee(transaction, call);
  return call;
}

export async function startCall(context: AppContext, caller: Caller, roomId: string): Promise<Call> {
  const { room, members } = await getAccessibleRoom(context, caller, roomId);
  const callee = members.find(({ id }) => id !== caller.id);
  if (room.kind !== 'direct' || !callee)
    throw createFieldError('validation_failed', 'roomId', 'Expected a direct room');
  const call = await runTransaction(context, (transaction) => placeCall(transaction, caller, callee.id, roomId));
  return toCall(context, caller.id, call);
}

/** Applies `change` to a call in progress. A call that expired, or whose parties are no longer friends, ends instead. */
function changeCall(
  context: AppContext,
  userId: string,
  callId: string,
  change: (transaction: TransactionContext, call: CallRow) => Promise<CallRow>,
): Promise<CallRow> {
  return runTransaction(context, async (transaction) => {
    const call = await lockCall(transaction, userId, callId);
    const isCurrent = call.status !== 'ended' && call.expiresAt > transaction.clock.getNow();
    const mayContinue = isCurrent && (await isFriend(transaction, userId, getPeerId(call, userId)));
    return mayContinue ? change(transaction, call) : finishCall(transaction, call);
  });
}

/** The first of the callee's devices to answer gets the call. That device may repeat the request. */
export async function acceptCall(context: AppContext, caller: Caller, callId: string): Promise<CallRow> {
  const call = await changeCall(context, caller.id, callId, async (transaction, call) => {
    if (call.calleeId !== caller.id) throw new ApiError('forbidden', `Only the callee can accept call ${callId}`);
    return call.status === 'ringing' ? answerCall(transaction, call, caller.sessionId) : call;
  });
  if (call.status === 'active' && call.calleeSessionId === caller.sessionId) return call;
  throw new ApiError('call_unavailable', `Call ${callId} has ended or was answered on another device`);
}

/** Cancels, declines or hangs up. A late decline from another device leaves an answered call running. */
export function endCall(context: AppContext, caller: Caller, callId: string): Promise<CallRow> {
  return changeCall(context, caller.id, callId, async (transaction, call) => {
    if (call.status === 'ringing')
      return finishCall(transaction, call, call.calleeId === caller.id ? 'declined' : 'missed');
    return isDeviceInCall(call, caller.sessionId) ? finishCall(transaction, call, 'completed') : call;
  });
}

export function keepCallAlive(context: AppContext, caller: Caller, callId: string): Promise<CallRow> {
  return changeCall(context, caller.id, callId, async ({ database, clock }, call) => {
    if (call.status === 'active' && isDeviceInCall(call, caller.sessionId)) {
      const expiresAt = addSeconds(clock.getNow(), KEEP_ALIVE_TIMEOUT_SECONDS);
      await database.update(calls).set({ expiresAt }).where(eq(calls.id, callId));
    }
    return call;
  });
}

export async function relaySignal<Signal extends { callId: string }>(
  context: AppContext,
  sender: Caller,
  event: EventContract<Signal>,
  signal: Signal,
): Promise<void> {
  const call = await getCallRow(context, sender.id, signal.callId);
  const peerId = getPeerId(call, sender.id);
  if (!(await isFriend(context, sender.id, peerId))) throw createNotFoundError('Call', call.id);
  if (call.status !== 'active' || !isDeviceInCall(call, sender.sessionId)) {
    throw new ApiError('call_unavailable', `Call ${call.id} is not active on this device`);
  }
  await publishEvent(context, event, [peerId], signal);
}
