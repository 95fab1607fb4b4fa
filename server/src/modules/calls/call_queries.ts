import { and, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { lockRow, type TransactionContext } from '../../context/transaction.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getUserRow } from '../users/user_queries.ts';
import { toUserSummary } from '../users/user_summary.ts';
import type { Call } from './call_schemas.ts';
import { calls, type CallRow } from './call_tables.ts';
import { listIceServers } from './ice_servers.ts';

export const isUnended = sql`${calls.status} <> 'ended'`;

export function matchCallsOf(userIds: string[]): SQL | undefined {
  return or(inArray(calls.callerId, userIds), inArray(calls.calleeId, userIds));
}

export function getPeerId(call: CallRow, userId: string): string {
  return call.callerId === userId ? call.calleeId : call.callerId;
}

export function isDeviceInCall(call: CallRow, sessionId: string): boolean {
  return call.callerSessionId === sessionId || call.calleeSessionId === sessionId;
}

/** Throws `not_found` unless `userId` is a party to the call. */
export async function getCallRow({ database }: AppContext, userId: string, callId: string): Promise<CallRow> {
  const [call] = await database
    .select()
    .from(calls)
    .where(and(eq(calls.id, callId), matchCallsOf([userId])));
  if (!call) throw createNotFoundError('Call', callId);
  return call;
}

export async function lockCall(transaction: TransactionContext, userId: string, callId: string): Promise<CallRow> {
  await lockRow(transaction, calls, callId);
  return getCallRow(transaction, userId, callId);
}

export async function toCall(context: AppContext, viewerId: string, call: CallRow): Promise<Call> {
  const peer = await getUserRow(context, getPeerId(call, viewerId));
  return {
    ...call,
    peer: toUserSummary(context, viewerId, peer),
    iceServers: call.status === 'ended' ? [] : listIceServers(context, viewerId),
  };
}

/** The call that rings for `userId`, for a device that was not connected when it started. */
export async function findIncomingCall(context: AppContext, userId: string): Promise<Call | null> {
  const [call] = await context.database
    .select()
    .from(calls)
    .where(and(eq(calls.calleeId, userId), eq(calls.status, 'ringing'), gt(calls.expiresAt, context.clock.getNow())));
  return call ? toCall(context, userId, call) : null;
}
