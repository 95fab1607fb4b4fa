import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { reports } from '../../src/modules/reports/report_tables.ts';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { createPost } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

function requestReport(reporter, targetType, target) {
  return reporter.post('/reports', { targetType, targetId: target.id, reason: 'Spam' });
}

function listStoredReports(reporter) {
  return server.database.select().from(reports).where(eq(reports.reporterId, reporter.id));
}

async function createMessage() {
  const sender = await createUser(server);
  const recipient = await createFriend(server, sender);
  const room = await getBody(sender.post('/rooms', { memberIds: [recipient.id] }));
  const message = await getBody(
    sender.post(`/rooms/${room.id}/messages`, { clientMessageId: 'first', text: 'Buy now' }),
  );
  return { sender, recipient, message };
}

it('keeps the caption of a reported post that is then deleted', async () => {
  const [author, reporter] = [await createUser(server), await createUser(server)];
  const post = await createPost(author, 'gallery', { caption: 'Buy now' });
  await getBody(requestReport(reporter, 'post', post));
  await getBody(author.delete(`/posts/${post.id}`));
  expect(await listStoredReports(reporter)).toMatchObject([{ reportedUserId: author.id, excerpt: 'Buy now' }]);
});

it('reports the sender of a message', async () => {
  const { sender, recipient, message } = await createMessage();
  await getBody(requestReport(recipient, 'message', message));
  expect(await listStoredReports(recipient)).toMatchObject([{ reportedUserId: sender.id, excerpt: 'Buy now' }]);
});

it('stores a repeated report once', async () => {
  const [user, reporter] = [await createUser(server), await createUser(server)];
  await getBody(requestReport(reporter, 'user', user));
  await getBody(requestReport(reporter, 'user', user));
  expect(await listStoredReports(reporter)).toHaveLength(1);
});

it('accepts a report of a user who has blocked the reporter', async () => {
  const [user, reporter] = [await createUser(server), await createUser(server)];
  await getBody(user.put(`/blocks/${reporter.id}`));
  expect((await requestReport(reporter, 'user', user)).status).toBe(204);
});

it('refuses a story that the reporter cannot see', async () => {
  const story = await createPost(await createUser(server), 'story');
  expect((await requestReport(await createUser(server), 'post', story)).status).toBe(404);
});

it('refuses a message from a room of other users', async () => {
  const { message } = await createMessage();
  expect((await requestReport(await createUser(server), 'message', message)).status).toBe(404);
});

it('refuses a report of oneself', async () => {
  const user = await createUser(server);
  expect((await requestReport(user, 'user', user)).body.errors).toMatchObject([{ field: 'targetId' }]);
});
