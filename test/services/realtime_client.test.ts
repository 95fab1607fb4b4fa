import { RealtimeClient } from '@/lib/realtime/realtime_client';

const TYPING_EVENT = { type: 'typing', data: { roomId: 'room' } };

let sockets;
let client;
let handlers;

class FakeWebSocket extends EventTarget {
  readyState = 0;
  sentFrames = [];

  constructor(url, protocols) {
    super();
    Object.assign(this, { url, protocols });
    sockets.push(this);
  }

  send(frameText) {
    this.sentFrames.push(JSON.parse(frameText));
  }

  close() {
    this.readyState = 3;
  }

  emitEvent(type, readyState, fields) {
    this.readyState = readyState;
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

const acceptConnection = () => sockets.at(-1).emitEvent('open', 1);
const dropConnection = (code = 1006) => sockets.at(-1).emitEvent('close', 3, { code });
const deliverFrame = (frame) => sockets.at(-1).emitEvent('message', 1, { data: JSON.stringify(frame) });

/** Fails each attempt in turn, and returns the delay before the next. */
async function failAttempts(attemptCount) {
  const delaysMs = [];
  while (delaysMs.length < attemptCount) {
    const [failureTimeMs, socketCount] = [Date.now(), sockets.length];
    dropConnection();
    while (sockets.length === socketCount) await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - failureTimeMs);
  }
  return delaysMs;
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  handlers = { onEvent: jest.fn(), onOpen: jest.fn(), onSignedOut: jest.fn() };
  client = new RealtimeClient('https://api.test', handlers);
  client.openSocket('token');
  await jest.advanceTimersByTimeAsync(0);
  acceptConnection();
});

afterEach(() => {
  client.closeSocket();
  jest.useRealTimers();
});

it('authenticates with the subprotocols', () => {
  expect(sockets).toMatchObject([{ url: 'wss://api.test/ws', protocols: ['bearer', 'token'] }]);
});

it('passes on events but not heartbeats', () => {
  deliverFrame({ type: 'heartbeat', data: {} });
  deliverFrame(TYPING_EVENT);
  expect(handlers.onEvent.mock.calls).toEqual([[TYPING_EVENT]]);
});

it('backs off from under a second to 10 seconds', async () => {
  const delaysMs = await failAttempts(12);
  expect(delaysMs[0]).toBeLessThan(1_000);
  expect(delaysMs.at(-1)).toBe(10_000);
});

it('skips the backoff when the network returns', async () => {
  await failAttempts(12);
  dropConnection();
  client.reconnectIfClosed();
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(14);
});

it('leaves no second socket behind after skipping the backoff', async () => {
  dropConnection();
  client.reconnectIfClosed();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(sockets).toHaveLength(2);
});

it('sends an event that was queued while the socket was down', async () => {
  dropConnection();
  client.sendEvent(TYPING_EVENT);
  client.reconnectIfClosed();
  await jest.advanceTimersByTimeAsync(0);
  acceptConnection();
  expect(sockets[1].sentFrames).toEqual([TYPING_EVENT]);
});

it('keeps a socket whose heartbeat is answered', async () => {
  await jest.advanceTimersByTimeAsync(20_000);
  deliverFrame({ type: 'heartbeat', data: {} });
  await jest.advanceTimersByTimeAsync(21_000);
  expect(sockets).toHaveLength(1);
});

it('replaces a socket whose heartbeat is not answered', async () => {
  await jest.advanceTimersByTimeAsync(41_000);
  expect(sockets.map(({ readyState }) => readyState)).toEqual([3, 0]);
});

it('reports a sign-out by the server', () => {
  dropConnection(4401);
  expect(handlers.onSignedOut).toHaveBeenCalledTimes(1);
});

it('defines MessageEvent where the runtime has none, as on a phone', () => {
  delete globalThis.MessageEvent;
  jest.isolateModules(() => jest.requireActual('@/lib/realtime/message_event_polyfill'));
  expect(new MessageEvent('message', { data: 'frame' }).data).toBe('frame');
});
