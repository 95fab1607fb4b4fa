import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { FindCaller } from '../context/caller.ts';
import { receiveFrames, type ClientFrameOptions } from './client_frames.ts';
import { SocketRegistry } from './socket_registry.ts';

const MAX_FRAME_BYTES = 64 * 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;

interface SocketServerOptions extends ClientFrameOptions {
  findCaller: FindCaller;
}

/** Reads the subprotocols `["bearer", token]`: browsers cannot set headers, and URLs get logged. */
function readSessionToken(request: IncomingMessage): string | undefined {
  return request.headers['sec-websocket-protocol']?.match(/^bearer, *(\S+)$/)?.[1];
}

function refuseUpgrade(stream: Duplex, status: number): void {
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
}

/** Serves `/ws` on `httpServer`, and returns the function that stops it. */
export function attachSocketServer(httpServer: Server, options: SocketServerOptions): () => void {
  const { eventBus, logger } = options.context;
  const registry = new SocketRegistry();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => 'bearer',
  });

  function logSocketError(error: Error): void {
    logger.debug({ err: error }, 'Socket failed');
  }

  async function upgradeConnection(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const sessionToken = readSessionToken(request);
    const caller = sessionToken ? await options.findCaller(sessionToken) : undefined;
    if (!caller) return refuseUpgrade(stream, 401);
    if (!eventBus.isConnected()) return refuseUpgrade(stream, 503);

    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', logSocketError);
      registry.addSocket(socket, caller);
      receiveFrames(socket, caller, options);
    });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', logSocketError);
    upgradeConnection(request, stream, head).catch((error: unknown) => {
      logger.error({ err: error }, 'Socket upgrade failed');
      refuseUpgrade(stream, 503);
    });
  });
  eventBus.addSubscriber(registry);
  const heartbeatTimer = setInterval(() => registry.checkHeartbeats(), HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    socketServer.close();
    registry.terminateSockets();
  };
}
