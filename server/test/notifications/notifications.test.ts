import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { runTransaction } from '../../src/context/transaction.ts';
import { registerDevice } from '../../src/modules/notifications/device_service.ts';
import { notifyUsers } from '../../src/modules/notifications/notification_service.ts';
import { getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();
const { pushSender } = server.context;
const CONTENT = { kind: 'wallet', title: 'Cashback', body: 'You earned some.', path: '/wallet' };

function replacePushSend(send) {
  const spy = vi.spyOn(pushSender, 'send').mockImplementation(send);
  onTestFinished(() => spy.mockRestore());
}

it('lists notifications newest first', async () => {
  const user = await createUser(server);
  await notifyUsers(server.context, [user.id], { ...CONTENT, title: 'First' });
  await notifyUsers(server.context, [user.id], { ...CONTENT, title: 'Second' });
  expect((await getBody(user.get('/notifications'))).items).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

it('records the push with the path that a tap opens', async () => {
  const user = await createUser(server);
  await notifyUsers(server.context, [user.id], CONTENT);
  expect((await getBody(server.anonymous.get('/dev/pushes'))).items).toContainEqual({
    userId: user.id,
    title: 'Cashback',
    body: 'You earned some.',
    data: { kind: 'wallet', path: '/wallet', channelId: 'activity' },
  });
});

it('keeps a notification unread that arrived after the last one shown', async () => {
  const user = await createUser(server);
  await notifyUsers(server.context, [user.id], CONTENT);
  const [shownNotification] = (await getBody(user.get('/notifications'))).items;
  await notifyUsers(server.context, [user.id], CONTENT);
  await getBody(user.post('/notifications/read', { lastId: shownNotification.id }));
  expect(await getBody(user.get('/notifications/unread-count'))).toEqual({ unreadCount: 1 });
});

it('pushes nothing when the transaction rolls back', async () => {
  const user = await createUser(server);
  const transactionResult = runTransaction(server.context, async (transaction) => {
    await notifyUsers(transaction, [user.id], CONTENT);
    throw new Error('Rollback');
  });
  await expect(transactionResult).rejects.toThrow('Rollback');
  expect(pushSender.listPushesTo(user.id)).toEqual([]);
});

it('delivers the event when the push fails', async () => {
  const user = await createUser(server);
  const socket = await user.openSocket();
  replacePushSend(() => Promise.reject(new Error('The provider is down')));
  await notifyUsers(server.context, [user.id], CONTENT);
  expect(await socket.waitForFrame('notification')).toEqual(CONTENT);
});

it('ignores a push token whose session ended during the request', async () => {
  await expect(registerDevice(server.context, randomUUID(), 'ExponentPushToken[late]')).resolves.toBeUndefined();
});

it('does not wait for a push that hangs', async () => {
  const user = await createUser(server);
  replacePushSend(() => new Promise(vi.fn()));
  await notifyUsers(server.context, [user.id], CONTENT);
  expect(await getBody(user.get('/notifications/unread-count'))).toEqual({ unreadCount: 1 });
});
