import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/services/session_service';
import { openApp, pressControl, server } from '../support/app_harness';
import { createDirectChat, listMessages, openSocket } from '../support/chat_fixtures';
import { denyPermission, emitConnectionEvent, inCallModule, webRtcModule } from '../support/webrtc_fakes';

const CANDIDATE = { candidate: 'candidate:1 1 udp 1 127.0.0.1 9 typ host', sdpMid: '0', sdpMLineIndex: 0 };

function waitForFrame(socket, type, frameIndex = 0) {
  return waitFor(() => {
    expect(socket.listFrames(type).length).toBeGreaterThan(frameIndex);
    return socket.listFrames(type)[frameIndex];
  });
}

/** Ada calls from the app. The test plays Grace through `socket`. */
async function requestCall() {
  const chat = await createDirectChat(server.url);
  const socket = await openSocket(server.url, chat.grace);
  const store = await openApp(chat.ada, chat.roomPath);
  await pressControl('Start a video call');
  return { ...chat, socket, store };
}

async function placeCall() {
  const scenario = await requestCall();
  return { ...scenario, callId: (await waitForFrame(scenario.socket, 'call.invite')).id };
}

async function connectCall() {
  const scenario = await placeCall();
  const { grace, socket, callId } = scenario;
  await grace.api.post(`/calls/${callId}/accept`);
  await waitForFrame(socket, 'call.offer');
  socket.sendFrame('call.answer', { callId, revision: 1, sdp: 'remote answer' });
  await screen.findByLabelText("Grace Hopper's video");
  emitConnectionEvent('peerConnectionStateChanged', { connectionState: 'connected' });
  await waitForFrame(socket, 'call.media');
  return scenario;
}

/** Grace calls before Ada's app starts, as when a push opens it. */
async function receiveCall() {
  const chat = await createDirectChat(server.url);
  const socket = await openSocket(server.url, chat.grace);
  const call = await chat.grace.api.post('/calls', { roomId: chat.room.id });
  await openApp(chat.ada, '/wallet');
  await screen.findByText('Incoming video call');
  return { ...chat, socket, callId: call.id };
}

function expectTracksReleased() {
  return waitFor(() =>
    expect(webRtcModule.mediaStreamTrackRelease.mock.calls).toEqual([['audio-track'], ['video-track']]),
  );
}

it('sends the offer only once the call is accepted', async () => {
  const { grace, socket, callId } = await placeCall();
  await screen.findByText('Ringing…');
  expect(webRtcModule.peerConnectionCreateOffer).not.toHaveBeenCalled();
  await grace.api.post(`/calls/${callId}/accept`);
  expect(await waitForFrame(socket, 'call.offer')).toEqual({ callId, revision: 1, sdp: 'local offer' });
});

it("calls a friend from the friend's profile", async () => {
  const { ada, grace, room } = await createDirectChat(server.url);
  const socket = await openSocket(server.url, grace);
  await openApp(ada, `/users/${grace.id}`);
  await pressControl('Video call');
  expect(await waitForFrame(socket, 'call.invite')).toMatchObject({ roomId: room.id });
});

it('sends its candidates', async () => {
  const { socket } = await connectCall();
  emitConnectionEvent('peerConnectionGotICECandidate', { sdp: {}, candidate: CANDIDATE });
  expect(await waitForFrame(socket, 'call.ice')).toMatchObject({ revision: 1, candidate: CANDIDATE });
});

it('shows the remote stream', async () => {
  await connectCall();
  expect(screen.getByLabelText("Grace Hopper's video")).toHaveProp('streamURL', 'remote-stream');
});

it('holds a candidate that arrives before the offer', async () => {
  const { socket, callId } = await receiveCall();
  await pressControl('Accept');
  await waitForFrame(socket, 'call.accept');
  socket.sendFrame('call.ice', { callId, revision: 1, candidate: CANDIDATE });
  socket.sendFrame('call.offer', { callId, revision: 1, sdp: 'remote offer' });

  const { peerConnectionAddICECandidate: addCandidate, peerConnectionSetRemoteDescription: setDescription } =
    webRtcModule;
  await waitFor(() => expect(addCandidate).toHaveBeenCalledWith(expect.any(Number), CANDIDATE));
  expect(addCandidate.mock.invocationCallOrder[0]).toBeGreaterThan(setDescription.mock.invocationCallOrder[0]);
});

it('rings until the call is declined', async () => {
  const { socket } = await receiveCall();
  await waitFor(() => expect(inCallModule.startRingtone).toHaveBeenCalledTimes(1));
  await pressControl('Decline');
  expect((await waitForFrame(socket, 'call.end')).reason).toBe('declined');
  expect(inCallModule.stopRingtone).toHaveBeenCalledTimes(1);
});

it('stops ringing when another device answers', async () => {
  const { ada, callId } = await receiveCall();
  await ada.api.post(`/calls/${callId}/accept`);
  await waitFor(() => expect(inCallModule.stopRingtone).toHaveBeenCalled());
  expect((await ada.api.post(`/calls/${callId}/keep-alive`)).status).toBe('active');
});

it('switches to the back camera', async () => {
  await connectCall();
  await pressControl('Flip camera');
  expect(webRtcModule.mediaStreamTrackApplyConstraints).toHaveBeenCalledWith(
    'video-track',
    expect.objectContaining({ facingMode: 'environment' }),
  );
});

it.each([
  ['Mute', 'audio-track', { isMuted: true }],
  ['Turn camera off', 'video-track', { isCameraOn: false }],
])('%s disables the track and tells the friend', async (label, trackId, expectedSignal) => {
  const { socket } = await connectCall();
  await pressControl(label);
  expect(webRtcModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([[-1, trackId, false]]);
  expect(await waitForFrame(socket, 'call.media', 1)).toMatchObject(expectedSignal);
});

it('turns the speaker off', async () => {
  await connectCall();
  await pressControl('Turn speaker off');
  expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenCalledWith(-1);
});

it('restarts ICE when the connection drops', async () => {
  const { socket } = await connectCall();
  emitConnectionEvent('peerConnectionStateChanged', { connectionState: 'disconnected' });
  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  expect((await waitForFrame(socket, 'call.offer', 1)).revision).toBe(2);
  expect(webRtcModule.peerConnectionCreateOffer).toHaveBeenLastCalledWith(expect.any(Number), { IceRestart: 'true' });
});

it.each([
  ['the user hangs up', () => pressControl('Hang up')],
  ['the friend hangs up', ({ grace, callId }) => grace.api.post(`/calls/${callId}/end`)],
  ['the user signs out', ({ store }) => store.dispatch(signOut())],
])('releases the tracks and the connection when %s', async (_cause, endCall) => {
  await endCall(await connectCall());
  await expectTracksReleased();
  expect(webRtcModule.peerConnectionClose).toHaveBeenCalledTimes(1);
});

it('releases a camera that opens after the user has hung up', async () => {
  const openCamera = webRtcModule.getUserMedia.getMockImplementation();
  webRtcModule.getUserMedia.mockImplementationOnce(() => undefined);
  const { grace } = await requestCall();
  await waitFor(() => expect(webRtcModule.getUserMedia).toHaveBeenCalled());
  await pressControl('Hang up');
  openCamera(...webRtcModule.getUserMedia.mock.lastCall);
  await expectTracksReleased();
  expect(await grace.api.get('/calls/incoming')).toEqual({ call: null });
});

it.each(['camera', 'microphone'])('starts no call and offers the settings when the %s is denied', async (name) => {
  denyPermission(name);
  const { grace, room } = await requestCall();
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(await grace.api.get('/calls/incoming')).toEqual({ call: null });
  expect(await listMessages(grace, room)).toEqual([]);
});

it('gives the native connection ICE servers that the store has frozen', async () => {
  const { createPeerConnection } = await import('@/lib/calls/webrtc');
  createPeerConnection([Object.freeze({ urls: ['stun:stun.test'] })]);
  expect(webRtcModule.peerConnectionInit.mock.lastCall[0]).toEqual({ iceServers: [{ urls: ['stun:stun.test'] }] });
});
