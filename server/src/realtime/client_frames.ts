import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { AppContext } from '../context/app_context.ts';
import type { Caller } from '../context/caller.ts';
import { ApiError, createFieldError, errorCodeSchema } from '../http/api_error.ts';
import type { RateLimiter } from '../http/rate_limits.ts';
import { parseInput } from '../http/route.ts';
import type { Frame } from './event_bus.ts';
import { defineServerEvent, type ClientEvent, type EventContract } from './events.ts';
import { sendFrameText } from './socket_registry.ts';

/** Echoed to its sender. Browsers hide protocol pings, so a client detects a dead connection with this frame. */
export const heartbeatEvent: EventContract = { type: 'heartbeat', data: z.object({}) };

/** The answer to a client frame that was refused. */
export const frameErrorEvent = defineServerEvent('error', z.object({ code: errorCodeSchema, detail: z.string() }));

/** With this many frames waiting, the socket is not read, so that a fast sender cannot fill the memory. */
const MAX_PENDING_FRAME_COUNT = 32;

const frameSchema = z.object({ type: z.string(), data: z.unknown() });

export interface ClientFrameOptions {
  context: AppContext;
  clientEvents: ClientEvent[];
  rateLimiter: RateLimiter;
}

function parseFrame(frameText: string): Frame {
  try {
    return parseInput(frameSchema, JSON.parse(frameText));
  } catch {
    throw new ApiError('validation_failed', 'A frame must be a JSON object with type and data');
  }
}

/** Handles the frames of one socket in the order of their arrival. */
export function receiveFrames(socket: WebSocket, caller: Caller, options: ClientFrameOptions): void {
  const { context, clientEvents, rateLimiter } = options;
  let lastFrame = Promise.resolve();
  let pendingFrameCount = 0;

  async function dispatchFrame(frameText: string): Promise<void> {
    await rateLimiter.consumePoint('user', caller.id);
    const frame = parseFrame(frameText);
    if (frame.type === heartbeatEvent.type) {
      sendFrameText(socket, JSON.stringify({ type: heartbeatEvent.type, data: {} }));
      return;
    }
    const event = clientEvents.find(({ type }) => type === frame.type);
    if (!event) throw createFieldError('validation_failed', 'type', `Unknown event ${frame.type}`);
    await event.handleFrame(context, caller, frame.data);
  }

  function reportFailure(error: unknown): void {
    if (!(error instanceof ApiError)) context.logger.error({ err: error }, 'Client frame failed');
    const { code, message } = error instanceof ApiError ? error : new ApiError('internal_error', 'The frame failed');
    sendFrameText(socket, JSON.stringify({ type: frameErrorEvent.type, data: { code, detail: message } }));
  }

  socket.on('message', (frameBytes: Buffer) => {
    // After a sign-out the socket is closing, and a client that ignores the close frame can still write to it.
    if (socket.readyState !== socket.OPEN) return;
    pendingFrameCount += 1;
    if (pendingFrameCount >= MAX_PENDING_FRAME_COUNT) socket.pause();
    lastFrame = lastFrame.then(async () => {
      await dispatchFrame(frameBytes.toString()).catch(reportFailure);
      pendingFrameCount -= 1;
      if (pendingFrameCount === 0 && socket.isPaused) socket.resume();
    });
  });
}
