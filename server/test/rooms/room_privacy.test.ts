import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { getFileStatus, uploadPhoto } from '../support/media_factories.ts';
import {
  createDirectChat,
  createGroupChat,
  listFrameTypes,
  listMessages,
  requestMessage,
  sendText,
} from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

it.each([
  ['see a room', (user, room) => user.get(`/rooms/${room.id}`)],
  ['read messages', (user, room) => user.get(`/rooms/${room.id}/messages`)],
  ['write', (user, room) => requestMessage(user, room, { text: 'Hi' })],
  ['mark messages read', (user, room) => user.post(`/rooms/${room.id}/read`, { sequence: 1 })],
  ['rename a room', (user, room) => user.patch(`/rooms/${room.id}`, { name: 'Mine' })],
  ['join', (user, room) => user.post(`/rooms/${room.id}/members`, { memberIds: [user.id] })],
  ['call', (user, room) => user.post('/calls', { roomId: room.id })],
])('does not let a non-member %s, not even an agent', async (_action, sendRequest) => {
  const { room } = await createGroupChat(server);
  expect((await sendRequest(await createUser(server, { roles: ['agent'] }), room)).status).toBe(404);
});

it('refuses a typing frame from a non-member', async () => {
  const { room } = await createDirectChat(server);
  const socket = await (await createUser(server)).openSocket();
  socket.sendFrame('typing', { roomId: room.id });
  expect((await socket.waitForFrame('error')).code).toBe('not_found');
});

it('applies a block to a socket that is already open', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const socket = await ben.openSocket();
  await getBody(ada.put(`/blocks/${ben.id}`));
  socket.sendFrame('typing', { roomId: room.id });
  expect((await socket.waitForFrame('error')).code).toBe('not_found');
});

it('takes a direct room off the list after a block', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  await sendText(ada, room, 'Hi');
  await getBody(ada.put(`/blocks/${ben.id}`));
  expect((await getBody(ben.get('/rooms'))).items).toEqual([]);
});

it('hides a blocked member and their messages in a group', async () => {
  const { ada, ben, cleo, room } = await createGroupChat(server);
  await sendText(ada, room, 'From Ada');
  await sendText(ben, room, 'From Ben');
  await getBody(cleo.put(`/blocks/${ben.id}`));
  expect((await listMessages(cleo, room))[0].text).toBe('From Ada');
  expect(await getBody(cleo.get(`/rooms/${room.id}`))).toMatchObject({
    members: [{ name: 'Ada' }, { name: 'Cleo' }],
    lastMessage: { text: 'From Ada' },
    unreadCount: 1,
  });
});

it("sends a blocked member's group message to neither socket nor device", async () => {
  const { ben, cleo, room } = await createGroupChat(server);
  const socket = await cleo.openSocket();
  await getBody(cleo.put(`/blocks/${ben.id}`));
  await sendText(ben, room, 'From Ben');
  expect(await listFrameTypes(socket)).not.toContain('message');
  expect(server.context.pushSender.listPushesTo(cleo.id).map(({ body }) => body)).not.toContain('From Ben');
});

it('stops serving a photo to a member who left', async () => {
  const { ada, ben, room } = await createGroupChat(server);
  await getBody(requestMessage(ada, room, { mediaId: (await uploadPhoto(ada)).id }));
  const [{ mediaUrl }] = await listMessages(ben, room);
  await getBody(ben.post(`/rooms/${room.id}/leave`));
  expect(await getFileStatus(mediaUrl)).toBe(404);
});

it('refuses a reply to a story that the sender may not see', async () => {
  const { ben, cleo, room } = await createGroupChat(server);
  const story = await getBody(cleo.post('/posts', { kind: 'story', mediaId: (await uploadPhoto(cleo)).id }));
  expect((await requestMessage(ben, room, { card: { type: 'story', id: story.id } })).status).toBe(404);
});
