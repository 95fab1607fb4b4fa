import type { WebSocket } from 'ws';
import type { Caller } from '../context/caller.ts';
import type { BusMessage, BusSubscriber } from './event_bus.ts';

const CLOSE_CODE_RESTART = 1012;
const CLOSE_CODE_SIGNED_OUT = 4401;
const MAX_BUFFERED_BYTES = 1024 * 1024;

interface Connection {
  socket: WebSocket;
  sessionId: string;
  hasAnsweredPing: boolean;
}

/** The sockets that are connected to this instance, by user. */
export class SocketRegistry implements BusSubscriber {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  addSocket(socket: WebSocket, caller: Caller): void {
    const connection: Connection = { socket, sessionId: caller.sessionId, hasAnsweredPing: true };
    const connections = this.connectionsByUserId.get(caller.id) ?? new Set();
    this.connectionsByUserId.set(caller.id, connections.add(connection));

    socket.on('pong', () => {
      connection.hasAnsweredPing = true;
    });
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByUserId.delete(caller.id);
    });
  }

  handleMessage(message: BusMessage): void {
    if (message.kind === 'disconnect') {
      for (const { socket, sessionId } of this.listConnections([message.userId])) {
        if (!message.sessionId || message.sessionId === sessionId) socket.close(CLOSE_CODE_SIGNED_OUT);
      }
      return;
    }
    const frameText = JSON.stringify(message.frame);
    for (const { socket } of this.listConnections(message.userIds)) sendFrameText(socket, frameText);
  }

  /** Clients refetch when they reconnect, which recovers whatever the bus lost. */
  handleInterruption(): void {
    for (const { socket } of this.listConnections()) socket.close(CLOSE_CODE_RESTART);
  }

  /** Drops the sockets that did not answer the previous ping, and pings the others. */
  checkHeartbeats(): void {
    for (const connection of this.listConnections()) {
      if (connection.hasAnsweredPing) connection.socket.ping();
      else connection.socket.terminate();
      connection.hasAnsweredPing = false;
    }
  }

  terminateSockets(): void {
    for (const { socket } of this.listConnections()) socket.terminate();
  }

  private listConnections(userIds = [...this.connectionsByUserId.keys()]): Connection[] {
    return userIds.flatMap((userId) => [...(this.connectionsByUserId.get(userId) ?? [])]);
  }
}

/** A client that reads too slowly is dropped, and catches up over REST when it reconnects. */
export function sendFrameText(socket: WebSocket, frameText: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frameText);
}
