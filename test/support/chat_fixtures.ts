// Rooms and messages made through the API, for the phone tests and the end-to-end tests.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createUser } from './api_fixtures';
import { createFriend } from './social_fixtures';

/** Creates the friends Ada Lovelace and Grace Hopper, and their direct room. */
export async function createDirectChat(serverUrl) {
  const ada = await createUser(serverUrl);
  const grace = await createFriend(serverUrl, ada);
  const room = await ada.api.post('/rooms', { memberIds: [grace.id] });
  return { ada, grace, room, roomPath: `/chats/${room.id}` };
}

export function sendText(user, room, text) {
  return user.api.post(`/rooms/${room.id}/messages`, { clientMessageId: randomUUID(), text });
}

export async function listMessages(user, room) {
  return (await user.api.get(`/rooms/${room.id}/messages`)).items;
}

/** Opens a socket for `user` that records its frames. It ends with the server. */
export async function openSocket(serverUrl, user) {
  const socket = new WebSocket(`${serverUrl}/ws`, ['bearer', user.token]);
  const frames = [];
  socket.on('message', (frameBytes) => frames.push(JSON.parse(frameBytes)));
  await once(socket, 'open');
  return {
    sendFrame: (type, data) => socket.send(JSON.stringify({ type, data })),
    listFrames: (type) => frames.filter((frame) => frame.type === type).map(({ data }) => data),
  };
}
