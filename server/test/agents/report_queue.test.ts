import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { getFileStatus, uploadPhoto } from '../support/media_factories.ts';
import { createDirectChat, listMessages, requestMessage } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();
const agent = await createUser(server, { roles: ['agent'] });

async function listReportsAbout(user, viewer = agent) {
  const { items } = await getBody(viewer.get('/reports', { limit: 100 }));
  return items.filter(({ reportedUser }) => reportedUser.id === user.id);
}

async function createReport(reporter, author, targetType, targetId) {
  await getBody(reporter.post('/reports', { targetType, targetId, reason: 'Abuse' }));
  return (await listReportsAbout(author))[0];
}

async function createMessageReport() {
  const { ada, ben, room } = await createDirectChat(server);
  const message = await getBody(requestMessage(ada, room, { text: 'Rude', mediaId: (await uploadPhoto(ada)).id }));
  return { ada, ben, room, report: await createReport(ben, ada, 'message', message.id) };
}

function requestDecision(report, status, user = agent) {
  return user.post(`/reports/${report.id}/status`, { status });
}

it('shows the agent a reported photo only while the report is open', async () => {
  const { report } = await createMessageReport();
  expect(await getFileStatus(report.media.url)).toBe(200);
  await getBody(requestDecision(report, 'dismissed'));
  expect(await getFileStatus(report.media.url)).toBe(404);
});

it('leaves the content of a dismissed report', async () => {
  const { ben, room, report } = await createMessageReport();
  await getBody(requestDecision(report, 'dismissed'));
  expect(await listMessages(ben, room)).toMatchObject([{ text: 'Rude' }]);
});

it('replaces a removed message with a marker', async () => {
  const { ben, room, report } = await createMessageReport();
  await getBody(requestDecision(report, 'content_removed'));
  expect(await listMessages(ben, room)).toMatchObject([{ isRemoved: true, text: null, media: null }]);
});

it('removes a reported post', async () => {
  const { ada, ben } = await createDirectChat(server);
  const post = await getBody(ada.post('/posts', { kind: 'gallery', mediaId: (await uploadPhoto(ada)).id }));
  await getBody(requestDecision(await createReport(ben, ada, 'post', post.id), 'content_removed'));
  expect((await ada.get(`/posts/${post.id}`)).status).toBe(404);
});

it("clears a reported profile's bio", async () => {
  const author = await createUser(server, { bio: 'Rude' });
  await getBody(
    requestDecision(await createReport(await createUser(server), author, 'user', author.id), 'content_removed'),
  );
  expect((await getBody(author.get('/me'))).bio).toBeNull();
});

it('settles every report about removed content', async () => {
  const author = await createUser(server);
  await createReport(await createUser(server), author, 'user', author.id);
  await getBody(
    requestDecision(await createReport(await createUser(server), author, 'user', author.id), 'content_removed'),
  );
  expect(await listReportsAbout(author)).toEqual([]);
});

it('suspends the author', async () => {
  const { ada, report } = await createMessageReport();
  await getBody(requestDecision(report, 'user_suspended'));
  expect((await ada.get('/me')).status).toBe(401);
});

it('accepts one of two concurrent decisions', async () => {
  const { report } = await createMessageReport();
  const responses = await Promise.all([
    requestDecision(report, 'dismissed'),
    requestDecision(report, 'content_removed'),
  ]);
  expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 409]);
});

it('hides a report from the agent whom it is about', async () => {
  const reportedAgent = await createUser(server, { roles: ['agent'] });
  const report = await createReport(await createUser(server), reportedAgent, 'user', reportedAgent.id);
  expect(await listReportsAbout(reportedAgent, reportedAgent)).toEqual([]);
  expect((await requestDecision(report, 'dismissed', reportedAgent)).status).toBe(404);
});
