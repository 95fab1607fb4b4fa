import { randomUUID } from 'node:crypto';
import { getBody } from './api_client.ts';
import { createFriend } from './friend_factories.ts';
import { createUser } from './user_factories.ts';

/** Creates the friends Ada and Ben, and their direct room. */
export async function createDirectChat(server) {
  const ada = await createUser(server, { name: 'Ada' });
  const ben = await createFriend(server, ada, { name: 'Ben' });
  return { ada, ben, room: await getBody(ada.post('/rooms', { memberIds: [ben.id] })) };
}

/** Creates the group "Lunch" of Ada and her friends Ben and Cleo, who are not each other's friends. */
export async function createGroupChat(server) {
  const ada = await createUser(server, { name: 'Ada' });
  const ben = await createFriend(server, ada, { name: 'Ben' });
  const cleo = await createFriend(server, ada, { name: 'Cleo' });
  return { ada, ben, cleo, room: await getBody(ada.post('/rooms', { memberIds: [ben.id, cleo.id], name: 'Lunch' })) };
}

export function requestMessage(user, room, fields) {
  return user.post(`/rooms/${room.id}/messages`, { clientMessageId: randomUUID(), ...fields });
}

export function sendText(user, room, text) {
  return getBody(requestMessage(user, room, { text }));
}

export async function listMessages(user, room, query) {
  return (await getBody(user.get(`/rooms/${room.id}/messages`, query))).items;
}

/** The types of the frames that `socket` has received, up to the echo of a heartbeat that is sent now. */
export async function listFrameTypes(socket) {
  socket.sendFrame('heartbeat', {});
  await socket.waitForFrame('heartbeat');
  return socket.frames.map(({ type }) => type);
}
