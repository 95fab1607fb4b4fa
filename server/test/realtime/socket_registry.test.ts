import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { SocketRegistry } from '../../src/realtime/socket_registry.ts';

async function connectClient(clientOptions) {
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(socketServer, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${socketServer.address().port}`, clientOptions);
  const [[serverSocket]] = await Promise.all([once(socketServer, 'connection'), once(client, 'open')]);
  onTestFinished(() => {
    client.terminate();
    socketServer.close();
  });
  const registry = new SocketRegistry();
  registry.addSocket(serverSocket, { id: 'user', sessionId: 'session', roles: [] });
  return { registry, client, serverSocket };
}

it('keeps a socket that answers pings', async () => {
  const { registry, serverSocket } = await connectClient();
  registry.checkHeartbeats();
  await once(serverSocket, 'pong');
  registry.checkHeartbeats();
  expect(serverSocket.readyState).toBe(WebSocket.OPEN);
});

it('drops a socket that misses a ping', async () => {
  const { registry, client } = await connectClient({ autoPong: false });
  registry.checkHeartbeats();
  await once(client, 'ping');
  registry.checkHeartbeats();
  expect((await once(client, 'close'))[0]).toBe(1006);
});

it('drops a client that stops reading before it has 2 MB buffered', async () => {
  const { registry, client, serverSocket } = await connectClient();
  const message = { kind: 'frame', userIds: ['user'], frame: { type: 'test', data: 'x'.repeat(60_000) } };
  let maxBufferedBytes = 0;
  client.pause();
  for (let index = 0; index < 1_000 && serverSocket.readyState === WebSocket.OPEN; index += 1) {
    maxBufferedBytes = Math.max(maxBufferedBytes, serverSocket.bufferedAmount);
    registry.handleMessage(message);
  }
  expect(serverSocket.readyState).not.toBe(WebSocket.OPEN);
  expect(maxBufferedBytes).toBeLessThan(2 * 1024 * 1024);
});
