import { createHmac } from 'node:crypto';
import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { createDirectChat, createGroupChat, listMessages } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer({
  config: { stunUrls: ['stun:stun.test'], turnServer: { urls: ['turn:turn.test'], secret: 'turn-secret' } },
});

async function createRingingCall() {
  const chat = await createDirectChat(server);
  return { ...chat, call: await getBody(chat.ada.post('/calls', { roomId: chat.room.id })) };
}

async function createActiveCall() {
  const scenario = await createRingingCall();
  await getBody(scenario.ben.post(`/calls/${scenario.call.id}/accept`));
  return scenario;
}

async function sendOffer(user, call) {
  const socket = await user.openSocket();
  socket.sendFrame('call.offer', { callId: call.id, revision: 1, sdp: 'v=0' });
  return socket;
}

it("rings on the callee's socket", async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const socket = await ben.openSocket();
  await getBody(ada.post('/calls', { roomId: room.id }));
  expect(await socket.waitForFrame('call.invite')).toMatchObject({ status: 'ringing', peer: { name: 'Ada' } });
});

it('pushes the invite for as long as it rings', async () => {
  const { ben } = await createRingingCall();
  expect(server.context.pushSender.listPushesTo(ben.id).at(-1)).toMatchObject({
    title: 'Ada',
    data: { channelId: 'calls', ttlSeconds: 45 },
  });
});

it.each([
  [44, true],
  [45, false],
])('after %i seconds, a device that connects finds the call ringing: %s', async (seconds, isRinging) => {
  const { ben } = await createRingingCall();
  server.clock.advanceSeconds(seconds);
  expect((await getBody(ben.get('/calls/incoming'))).call !== null).toBe(isRinging);
});

it('gives TURN credentials that expire in six hours', async () => {
  const { ada, call } = await createRingingCall();
  const username = `${Date.parse('2027-03-01T18:00:00Z') / 1000}:${ada.id}`;
  const credential = createHmac('sha1', 'turn-secret').update(username).digest('base64');
  expect(call.iceServers).toEqual([{ urls: ['stun:stun.test'] }, { urls: ['turn:turn.test'], username, credential }]);
});

it("lets one of the callee's devices answer", async () => {
  const { ben, call } = await createRingingCall();
  const devices = [ben, await signIn(server, ben.accountName)];
  const responses = await Promise.all(devices.map((device) => device.post(`/calls/${call.id}/accept`)));
  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

it('keeps an answered call when another device declines late', async () => {
  const { ben, call } = await createActiveCall();
  const tablet = await signIn(server, ben.accountName);
  expect((await getBody(tablet.post(`/calls/${call.id}/end`))).status).toBe('active');
});

it('joins two friends who call each other at once in one call', async () => {
  const { ada, ben, room } = await createDirectChat(server);
  const calls = await Promise.all([ada, ben].map((user) => getBody(user.post('/calls', { roomId: room.id }))));
  expect(calls[1].id).toBe(calls[0].id);
  expect(calls.map(({ status }) => status).toSorted()).toEqual(['active', 'ringing']);
});

it('answers busy when the callee is in another call', async () => {
  const { ben } = await createActiveCall();
  const dan = await createFriend(server, ben);
  const room = await getBody(dan.post('/rooms', { memberIds: [ben.id] }));
  expect(await getBody(dan.post('/calls', { roomId: room.id }))).toMatchObject({ status: 'ended', endReason: 'busy' });
});

it("refuses a second call from the caller's other device", async () => {
  const { ada, room } = await createActiveCall();
  const tablet = await signIn(server, ada.accountName);
  expect((await tablet.post('/calls', { roomId: room.id })).body.code).toBe('call_in_progress');
});

it('lets a device that lost its call start another', async () => {
  const { ada, room } = await createActiveCall();
  expect((await getBody(ada.post('/calls', { roomId: room.id }))).status).toBe('ringing');
});

it('refuses a call in a group', async () => {
  const { ada, room } = await createGroupChat(server);
  expect((await ada.post('/calls', { roomId: room.id })).body.errors).toMatchObject([{ field: 'roomId' }]);
});

it('leaves a line for a declined call', async () => {
  const { ada, ben, room, call } = await createRingingCall();
  await getBody(ben.post(`/calls/${call.id}/end`));
  expect(await listMessages(ada, room)).toMatchObject([{ notice: 'call_declined' }]);
});

it('tells the callee about a call that rang out', async () => {
  const { ben, room } = await createRingingCall();
  await server.advanceMinutes(1);
  expect(await listMessages(ben, room)).toMatchObject([{ notice: 'call_missed' }]);
  expect((await getBody(ben.get('/notifications'))).items[0].title).toBe('Missed video call');
});

it('leaves one line with the duration when both hang up', async () => {
  const { ada, ben, room, call } = await createActiveCall();
  server.clock.advanceSeconds(75);
  await Promise.all([ada, ben].map((user) => getBody(user.post(`/calls/${call.id}/end`))));
  expect(await listMessages(ada, room)).toMatchObject([{ notice: 'call_completed', callSeconds: 75 }]);
});

it('keeps a call that one device keeps alive', async () => {
  const { ada, call } = await createActiveCall();
  await server.advanceMinutes(1);
  await getBody(ada.post(`/calls/${call.id}/keep-alive`));
  await server.advanceMinutes(1);
  expect((await getBody(ada.post(`/calls/${call.id}/keep-alive`))).status).toBe('active');
});

it('drops a call that neither device keeps alive', async () => {
  const { ada, call } = await createActiveCall();
  await server.advanceMinutes(2);
  expect((await getBody(ada.post(`/calls/${call.id}/keep-alive`))).endReason).toBe('dropped');
});

it('relays the offer to the callee', async () => {
  const { ada, ben, call } = await createActiveCall();
  const socket = await ben.openSocket();
  await sendOffer(ada, call);
  expect(await socket.waitForFrame('call.offer')).toEqual({ callId: call.id, revision: 1, sdp: 'v=0' });
});

it('refuses an offer before the call is answered', async () => {
  const { ada, call } = await createRingingCall();
  expect((await (await sendOffer(ada, call)).waitForFrame('error')).code).toBe('call_unavailable');
});

it('refuses a signal from someone outside the call', async () => {
  const { call } = await createActiveCall();
  expect((await (await sendOffer(await createUser(server), call)).waitForFrame('error')).code).toBe('not_found');
});

it('ends a call when one party blocks the other', async () => {
  const { ada, ben, call } = await createActiveCall();
  const socket = await ada.openSocket();
  await getBody(ben.put(`/blocks/${ada.id}`));
  expect(await socket.waitForFrame('call.end')).toEqual({ callId: call.id, reason: 'dropped' });
});
