import type { z } from 'zod';
import type { AppContext } from '../context/app_context.ts';
import type { Caller } from '../context/caller.ts';
import { runAfterCommit } from '../context/transaction.ts';
import { parseInput } from '../http/route.ts';

/** The `type` of a WebSocket frame and the schema of its `data`. */
export interface EventContract<Data = unknown> {
  type: string;
  data: z.ZodType<Data>;
}

export interface ClientEvent extends EventContract {
  handleFrame(context: AppContext, caller: Caller, data: unknown): Promise<void>;
}

interface ClientEventDefinition<Data> extends EventContract<Data> {
  handler: (call: { context: AppContext; caller: Caller; data: Data }) => Promise<void>;
}

/** Declares a frame that the server sends. */
export function defineServerEvent<Data>(type: string, data: z.ZodType<Data>): EventContract<Data> {
  return { type, data };
}

/** Declares a frame that a client may send. */
export function defineClientEvent<Data>({ handler, ...contract }: ClientEventDefinition<Data>): ClientEvent {
  return {
    ...contract,
    handleFrame: (context, caller, data) => handler({ context, caller, data: parseInput(contract.data, data) }),
  };
}

/** Sends `event` to every socket of `userIds`. Inside a transaction it is sent after the commit. */
export async function publishEvent<Data>(
  context: AppContext,
  event: EventContract<Data>,
  userIds: string[],
  data: NoInfer<Data>,
): Promise<void> {
  if (userIds.length === 0) return;
  const frame = { type: event.type, data: event.data.parse(data) };
  await runAfterCommit(context, ({ eventBus }) =>
    eventBus.publishMessage({ kind: 'frame', userIds: [...new Set(userIds)], frame }),
  );
}

/** Closes the sockets of `sessionId`, or all sockets of `userId`, on every instance. */
export async function disconnectSockets(context: AppContext, userId: string, sessionId?: string): Promise<void> {
  await runAfterCommit(context, ({ eventBus }) => eventBus.publishMessage({ kind: 'disconnect', userId, sessionId }));
}
