import './message_event_polyfill';
import ReconnectingWebSocket from 'partysocket/ws';
import type { ClientEvent, ServerEvent } from '@/generated/api';

const HEARTBEAT_INTERVAL_MS = 20_000;
const CLOSE_CODE_SIGNED_OUT = 4401;
/** The random part keeps the devices of a restarted server from all returning at once. */
const BACKOFF_OPTIONS = {
  minReconnectionDelay: 300 + Math.random() * 400,
  maxReconnectionDelay: 10_000,
  reconnectionDelayGrowFactor: 1.6,
  connectionTimeout: 15_000,
};

interface RealtimeHandlers {
  onEvent: (event: ServerEvent) => void;
  /** Events sent before this call were missed. */
  onOpen: () => void;
  onSignedOut: () => void;
}

/** Holds the device's one socket. It reconnects with backoff, and queues outgoing events while it is down. */
export class RealtimeClient {
  private socket: ReconnectingWebSocket | undefined;
  private token: string | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private isAwaitingHeartbeat = false;

  constructor(
    private readonly apiUrl: string,
    private readonly handlers: RealtimeHandlers,
  ) {}

  openSocket(token: string): void {
    this.closeSocket();
    const socket = new ReconnectingWebSocket(
      `${this.apiUrl.replace(/^http/, 'ws')}/ws`,
      ['bearer', token],
      BACKOFF_OPTIONS,
    );
    socket.onopen = () => {
      this.isAwaitingHeartbeat = false;
      this.handlers.onOpen();
    };
    socket.onmessage = ({ data }) => {
      this.isAwaitingHeartbeat = false;
      const event: ServerEvent = JSON.parse(data);
      if (event.type !== 'heartbeat') this.handlers.onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_SIGNED_OUT) this.handlers.onSignedOut();
    };
    this.socket = socket;
    this.token = token;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  closeSocket(): void {
    clearInterval(this.heartbeatTimer);
    this.socket?.close();
    this.socket = undefined;
    this.token = undefined;
  }

  /** Skips the backoff delay, for when the network or the app has just come back. */
  reconnectIfClosed(): void {
    if (!this.socket || !this.token || this.isOpen()) return;
    // partysocket's `reconnect` does nothing while it waits out a delay, so a new socket takes over the queue.
    const queuedFrames = this.socket.drainQueuedMessages();
    this.openSocket(this.token);
    for (const frame of queuedFrames) this.socket.send(frame);
  }

  sendEvent(event: ClientEvent): void {
    this.socket?.send(JSON.stringify(event));
  }

  isOpen(): boolean {
    return this.socket?.readyState === ReconnectingWebSocket.OPEN;
  }

  private checkHeartbeat(): void {
    if (!this.isOpen()) return;
    if (this.isAwaitingHeartbeat) {
      this.socket?.reconnect();
      return;
    }
    this.isAwaitingHeartbeat = true;
    this.sendEvent({ type: 'heartbeat', data: {} });
  }
}
