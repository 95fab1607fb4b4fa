import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket that records its frames and closes when the test ends. */
async function openSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl}/ws`, ['bearer', token]);
  const frames = [];
  socket.on('message', (frameBytes) => frames.push(JSON.parse(frameBytes)));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
  return {
    socket,
    frames,
    sendFrame: (type, data) => socket.send(JSON.stringify({ type, data })),
    waitForFrame: (type) => vi.waitUntil(() => frames.find((frame) => frame.type === type)?.data, { timeout: 10_000 }),
  };
}

/** Sends requests as the holder of `token`. Each POST gets a new idempotency key unless the test sets one. */
export function createApiClient(serverUrl, token) {
  const agent = supertest.agent(serverUrl);
  if (token) agent.auth(token, { type: 'bearer' });
  return {
    token,
    get: (path, query = {}) => agent.get(path).query(query),
    post: (path, body) => agent.post(path).set('Idempotency-Key', randomUUID()).send(body),
    put: (path, body) => agent.put(path).send(body),
    patch: (path, body) => agent.patch(path).send(body),
    delete: (path) => agent.delete(path),
    openSocket: () => openSocket(serverUrl, token),
  };
}

/** Returns the body of a request that must succeed. */
export async function getBody(request) {
  const response = await request;
  if (!response.ok) throw new Error(`${request.method} ${request.url} answered ${response.status}: ${response.text}`);
  return response.body;
}
