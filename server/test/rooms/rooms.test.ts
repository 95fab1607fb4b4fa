import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { createDirectChat, createGroupChat, listMessages, sendText } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

it('gives two friends one direct room, even when both open it at once', async () => {
  const ada = await createUser(server);
  const ben = await createFriend(server, ada);
  const [adaRoom, benRoom] = await Promise.all([
    getBody(ada.post('/rooms', { memberIds: [ben.id] })),
    getBody(ben.post('/rooms', { memberIds: [ada.id] })),
  ]);
  expect(benRoom).toMatchObject({ id: adaRoom.id, kind: 'direct' });
});

it('finds the unnamed group of the same members again', async () => {
  const { ada, ben, cleo } = await createGroupChat(server);
  const room = await getBody(ada.post('/rooms', { memberIds: [ben.id, cleo.id] }));
  expect((await getBody(ada.post('/rooms', { memberIds: [cleo.id, ben.id, ben.id] }))).id).toBe(room.id);
});

it('refuses a room with someone who is not a friend', async () => {
  const { ben, cleo } = await createGroupChat(server);
  expect((await ben.post('/rooms', { memberIds: [cleo.id] })).status).toBe(404);
});

it('refuses a room with only the caller', async () => {
  const user = await createUser(server);
  expect((await user.post('/rooms', { memberIds: [user.id] })).body.errors).toMatchObject([{ field: 'memberIds' }]);
});

it('does not list a direct room before its first message', async () => {
  const { ben } = await createDirectChat(server);
  expect((await getBody(ben.get('/rooms'))).items).toEqual([]);
});

it('pages rooms by their latest message', async () => {
  const { ada, ben, room: group } = await createGroupChat(server);
  await sendText(ben, await getBody(ada.post('/rooms', { memberIds: [ben.id] })), 'Earlier');
  await sendText(ben, group, 'Later');
  const firstPage = await getBody(ada.get('/rooms', { limit: 1 }));
  const secondPage = await getBody(ada.get('/rooms', { limit: 1, cursor: firstPage.nextCursor }));
  expect([...firstPage.items, ...secondPage.items].map(({ lastMessage }) => lastMessage.text)).toEqual([
    'Later',
    'Earlier',
  ]);
});

it('renames a group and says so in it', async () => {
  const { ada, ben, room } = await createGroupChat(server);
  await getBody(ben.patch(`/rooms/${room.id}`, { name: ' Dinner ' }));
  expect(await getBody(ada.get(`/rooms/${room.id}`))).toMatchObject({
    name: 'Dinner',
    lastMessage: { notice: 'group_renamed', senderName: 'Ben', text: 'Dinner' },
  });
});

it('lets a member add their own friend', async () => {
  const { ben, room } = await createGroupChat(server);
  const dan = await createFriend(server, ben, { name: 'Dan' });
  await getBody(ben.post(`/rooms/${room.id}/members`, { memberIds: [dan.id] }));
  expect((await listMessages(dan, room))[0]).toMatchObject({ notice: 'member_joined', senderName: 'Dan' });
});

it('refuses to add anyone to a direct room', async () => {
  const { ada, room } = await createDirectChat(server);
  const dan = await createFriend(server, ada);
  expect((await ada.post(`/rooms/${room.id}/members`, { memberIds: [dan.id] })).status).toBe(403);
});

it('admits one of two concurrent additions for the twentieth place', async () => {
  const ada = await createUser(server);
  const friendIds = [];
  for (let index = 0; index < 20; index += 1) friendIds.push((await createFriend(server, ada)).id);
  const room = await getBody(ada.post('/rooms', { memberIds: friendIds.slice(2) }));
  const responses = await Promise.all(
    friendIds.slice(0, 2).map((id) => ada.post(`/rooms/${room.id}/members`, { memberIds: [id] })),
  );
  expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 422]);
});

it('closes a group to a member who left', async () => {
  const { ben, room } = await createGroupChat(server);
  await getBody(ben.post(`/rooms/${room.id}/leave`));
  expect((await ben.get(`/rooms/${room.id}/messages`)).status).toBe(404);
});
