import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { getFileStatus, uploadPhoto } from '../support/media_factories.ts';
import {
  createDirectChat,
  createGroupChat,
  listMessages,
  requestMessage,
  sendText,
} from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { signIn } from '../support/user_factories.ts';
import { createMenuItem, createVenue } from '../support/venue_factories.ts';

const server = await startTestServer();

async function countUnread(user) {
  return (await getBody(user.get('/rooms/unread-count'))).unreadCount;
}

it('delivers a message to the socket of the other member', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const socket = await ben.openSocket();
  await sendText(ada, room, 'Pizza?');
  expect(await socket.waitForFrame('message')).toMatchObject({ text: 'Pizza?', senderId: ada.id, sequence: 1 });
});

it('pushes a message once, however often it is retried', async () => {
  const { ada, ben, room } = await createGroupChat(server);
  for (const text of ['Pizza?', 'Pizza?']) await getBody(requestMessage(ada, room, { clientMessageId: 'first', text }));
  expect(server.context.pushSender.listPushesTo(ben.id).filter(({ data }) => data.kind === 'message')).toMatchObject([
    { title: 'Ada in Lunch', body: 'Pizza?', data: { path: `/chats/${room.id}` } },
  ]);
});

it('stores concurrent retries with one clientMessageId once, without a gap', async () => {
  const { ada, room } = await createDirectChat(server);
  await Promise.all([1, 2, 3].map(() => getBody(requestMessage(ada, room, { clientMessageId: 'first', text: 'Hi' }))));
  await sendText(ada, room, 'Next');
  expect((await listMessages(ada, room)).map(({ sequence }) => sequence)).toEqual([2, 1]);
});

it('answers the retry of a photo with the first message', async () => {
  const { ada, room } = await createDirectChat(server);
  const fields = { clientMessageId: 'photo', mediaId: (await uploadPhoto(ada)).id };
  const message = await getBody(requestMessage(ada, room, fields));
  expect(await getBody(requestMessage(ada, room, fields))).toEqual(message);
});

it("signs a photo's URL for each recipient", async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const socket = await ben.openSocket();
  await getBody(requestMessage(ada, room, { mediaId: (await uploadPhoto(ada)).id }));
  const { mediaUrl } = await socket.waitForFrame('message');
  expect(new URL(mediaUrl).searchParams.get('viewer')).toBe(ben.id);
  expect(await getFileStatus(mediaUrl)).toBe(200);
});

it("refuses another user's upload", async () => {
  const { ada, ben, room } = await createDirectChat(server);
  expect((await requestMessage(ada, room, { mediaId: (await uploadPhoto(ben)).id })).status).toBe(404);
});

it.each([
  ['blank text', '  \n'],
  ['text over 4,000 characters', 'x'.repeat(4_001)],
])('refuses %s', async (_description, text) => {
  const { ada, room } = await createDirectChat(server);
  expect((await requestMessage(ada, room, { text })).body.errors).toMatchObject([{ field: 'text' }]);
});

it('pages history from the newest message back', async () => {
  const { ada, room } = await createDirectChat(server);
  for (const text of ['1', '2', '3']) await sendText(ada, room, text);
  const { nextCursor } = await getBody(ada.get(`/rooms/${room.id}/messages`, { limit: 2 }));
  expect(await listMessages(ada, room, { cursor: nextCursor })).toMatchObject([{ text: '1' }]);
});

it('lists missed messages oldest first', async () => {
  const { ada, room } = await createDirectChat(server);
  for (const text of ['1', '2', '3']) await sendText(ada, room, text);
  expect(await listMessages(ada, room, { afterSequence: 1 })).toMatchObject([{ text: '2' }, { text: '3' }]);
});

it("counts only other members' messages as unread", async () => {
  const { ada, ben, room } = await createGroupChat(server);
  await sendText(ada, room, 'Pizza?');
  await sendText(ben, room, 'Yes');
  expect(await countUnread(ben)).toBe(1);
});

it('clears the badge on other devices when one reads', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const tablet = await signIn(server, ben.accountName);
  const tabletSocket = await tablet.openSocket();
  await sendText(ada, room, 'Pizza?');
  await getBody(ben.post(`/rooms/${room.id}/read`, { sequence: 1 }));
  expect(await tabletSocket.waitForFrame('read')).toEqual({ roomId: room.id, userId: ben.id, sequence: 1 });
  expect(await countUnread(tablet)).toBe(0);
});

it('keeps a read mark when an older one arrives late', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  for (const text of ['1', '2']) await sendText(ada, room, text);
  for (const sequence of [2, 1]) await getBody(ben.post(`/rooms/${room.id}/read`, { sequence }));
  expect((await listMessages(ada, room))[0].readBy).toEqual([ben.id]);
});

it('does not let a read mark cover future messages', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  await getBody(ben.post(`/rooms/${room.id}/read`, { sequence: 50 }));
  await sendText(ada, room, 'Pizza?');
  expect(await countUnread(ben)).toBe(1);
});

it('tells the other member who is typing', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const socket = await ben.openSocket();
  (await ada.openSocket()).sendFrame('typing', { roomId: room.id });
  expect(await socket.waitForFrame('typing')).toEqual({ roomId: room.id, userId: ada.id });
});

it('shares a dish as a card', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const card = { type: 'dish', id: (await createMenuItem(await createVenue(server))).id };
  await getBody(requestMessage(ada, room, { card }));
  expect(await listMessages(ben, room)).toMatchObject([{ card, text: null }]);
});

it.each(['venue', 'dish'])('refuses a card for an unknown %s', async (type) => {
  const { ada, room } = await createDirectChat(server);
  expect((await requestMessage(ada, room, { card: { type, id: randomUUID() } })).status).toBe(404);
});
