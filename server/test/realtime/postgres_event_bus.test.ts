import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { createApiClient, getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer({ eventBus: 'postgres' });
const peer = await server.startPeer();

function waitUntilPeerListens() {
  return vi.waitUntil(() => peer.context.eventBus.isConnected(), { timeout: 10_000 });
}

beforeEach(async () => {
  await waitUntilPeerListens();
});

function openPeerSocket(user) {
  return createApiClient(peer.url, user.token).openSocket();
}

function publishFrame(user, type, data) {
  return server.context.eventBus.publishMessage({ kind: 'frame', userIds: [user.id], frame: { type, data } });
}

/** Ends the LISTEN connections to this file's database, and returns the code with which `socket` closes. */
async function cutListenConnections({ socket }) {
  const closing = once(socket, 'close');
  await server.database.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );
  return (await closing)[0];
}

it('delivers an event to a socket on another instance', async () => {
  const user = await createUser(server);
  const socket = await openPeerSocket(user);
  await publishFrame(user, 'test', 'hello');
  expect(await socket.waitForFrame('test')).toBe('hello');
});

it('delivers a payload over the NOTIFY limit, ahead of a later event', async () => {
  const user = await createUser(server);
  const socket = await openPeerSocket(user);
  await publishFrame(user, 'large', '🍕'.repeat(3_000));
  await publishFrame(user, 'small', 'hello');
  await socket.waitForFrame('small');
  expect(socket.frames.map(({ data }) => data)).toEqual(['🍕'.repeat(3_000), 'hello']);
});

it('closes a socket on another instance at sign-out', async () => {
  const user = await createUser(server);
  const closing = once((await openPeerSocket(user)).socket, 'close');
  await getBody(user.delete('/auth/session'));
  expect((await closing)[0]).toBe(4401);
});

it('closes its sockets when the LISTEN connection is lost', async () => {
  expect(await cutListenConnections(await openPeerSocket(await createUser(server)))).toBe(1012);
});

it('delivers again once the LISTEN connection is back', async () => {
  const user = await createUser(server);
  await cutListenConnections(await openPeerSocket(user));
  await waitUntilPeerListens();
  const socket = await openPeerSocket(user);
  await publishFrame(user, 'test', 'hello');
  expect(await socket.waitForFrame('test')).toBe('hello');
});
