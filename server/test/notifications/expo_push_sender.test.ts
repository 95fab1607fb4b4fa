import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { devices, pushTickets } from '../../src/modules/notifications/notification_tables.ts';
import { getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUniqueName, createUser, signIn } from '../support/user_factories.ts';

const DATA = { kind: 'order', path: '/orders', channelId: 'orders' };
const UNREGISTERED = { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } };

const answerSend = vi.fn((messages, response) =>
  response.json({ data: messages.map(() => ({ status: 'ok', id: createUniqueName() })) }),
);
const getReceipt = vi.fn(() => ({ status: 'ok' }));
const pushApi = express()
  .use(express.json())
  .post('/--/api/v2/push/send', (request, response) => answerSend(request.body, response))
  .post('/--/api/v2/push/getReceipts', (request, response) =>
    response.json({ data: Object.fromEntries(request.body.ids.map((id) => [id, getReceipt(id)])) }),
  )
  .listen(0, '127.0.0.1');
await once(pushApi, 'listening');
afterAll(() => pushApi.close());

// The SDK reads its address when it is first imported.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${pushApi.address().port}`);
const { Expo } = await import('expo-server-sdk');
const { ExpoPushSender } = await import('../../src/modules/notifications/expo_push_sender.ts');

const server = await startTestServer();
const sender = new ExpoPushSender(new Expo({ retryMinTimeout: 1 }), server.context);

beforeEach(async () => {
  vi.resetAllMocks();
  await server.database.delete(pushTickets);
  await server.database.delete(devices);
});

async function registerDevice(user, pushToken = `ExponentPushToken[${createUniqueName()}]`) {
  await getBody(user.post('/devices', { pushToken }));
  return { ...user, pushToken };
}

async function createDeviceOwner() {
  return registerDevice(await createUser(server));
}

function sendPush(user) {
  return sender.send(user.id, 'Title', 'Body', DATA);
}

function listSentMessages() {
  return answerSend.mock.calls.flatMap(([messages]) => messages);
}

async function checkReceiptsAfter(minutes) {
  server.clock.advanceSeconds(minutes * 60);
  await sender.checkReceipts();
}

it('sends a call invite with high priority, its channel and its time to live', async () => {
  const user = await createDeviceOwner();
  await sender.send(user.id, 'Ada', 'Calling', { kind: 'call', path: '/chats/1', channelId: 'calls', ttlSeconds: 45 });
  expect(listSentMessages()).toEqual([
    {
      to: user.pushToken,
      title: 'Ada',
      body: 'Calling',
      data: { kind: 'call', path: '/chats/1' },
      channelId: 'calls',
      ttl: 45,
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it("sends to each of a user's devices", async () => {
  const phone = await createDeviceOwner();
  const tablet = await registerDevice(await signIn(server, phone.accountName));
  await sendPush(phone);
  expect(new Set(listSentMessages().map(({ to }) => to))).toEqual(new Set([phone.pushToken, tablet.pushToken]));
});

it('batches concurrent pushes, 100 to a request', async () => {
  const user = await createDeviceOwner();
  await Promise.all(Array.from({ length: 130 }, () => sendPush(user)));
  expect(new Set(answerSend.mock.calls.map(([messages]) => messages.length))).toEqual(new Set([100, 30]));
});

it('keeps a long message under 4,096 bytes', async () => {
  const user = await createDeviceOwner();
  await sender.send(user.id, 'Title', '🍕'.repeat(2_000), DATA);
  expect(Buffer.byteLength(JSON.stringify(listSentMessages()[0]))).toBeLessThan(4_096);
});

it.each([429, 503])('retries after status %i', async (status) => {
  answerSend.mockImplementationOnce((_messages, response) => response.sendStatus(status));
  await sendPush(await createDeviceOwner());
  expect(answerSend).toHaveBeenCalledTimes(2);
});

it('does not retry a refused request', async () => {
  answerSend.mockImplementation((_messages, response) => response.sendStatus(400));
  await expect(sendPush(await createDeviceOwner())).rejects.toThrow('status code 400');
  expect(answerSend).toHaveBeenCalledTimes(1);
});

it('leaves a malformed token out of the request', async () => {
  const user = await createDeviceOwner();
  const otherUser = await registerDevice(await createUser(server), 'not-an-expo-token');
  await Promise.all([sendPush(user), sendPush(otherUser)]);
  expect(listSentMessages()).toMatchObject([{ to: user.pushToken }]);
});

it('removes a token that a ticket reports as unregistered', async () => {
  answerSend.mockImplementation((_messages, response) => response.json({ data: [UNREGISTERED] }));
  await sendPush(await createDeviceOwner());
  expect(await server.database.$count(devices)).toBe(0);
});

it('removes a token that a receipt reports as unregistered', async () => {
  getReceipt.mockReturnValue(UNREGISTERED);
  await sendPush(await createDeviceOwner());
  await checkReceiptsAfter(15);
  expect(await server.database.$count(devices)).toBe(0);
});

it('asks for no receipt within 15 minutes', async () => {
  await sendPush(await createDeviceOwner());
  await checkReceiptsAfter(14);
  expect(getReceipt).not.toHaveBeenCalled();
});

it('asks for a missing receipt until it arrives', async () => {
  getReceipt.mockReturnValueOnce(undefined);
  await sendPush(await createDeviceOwner());
  for (const minutes of [15, 15, 15]) await checkReceiptsAfter(minutes);
  expect(getReceipt).toHaveBeenCalledTimes(2);
});

it('sends nothing to a device that signed out', async () => {
  const user = await createDeviceOwner();
  await getBody(user.delete('/auth/session'));
  await sendPush(user);
  expect(listSentMessages()).toEqual([]);
});

it('sends the next account on a device no push of the last', async () => {
  const lastUser = await createDeviceOwner();
  await registerDevice(await createUser(server), lastUser.pushToken);
  await sendPush(lastUser);
  expect(listSentMessages()).toEqual([]);
});
