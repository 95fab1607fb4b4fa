// Replaces only the native halves of react-native-webrtc and react-native-incall-manager. Their JavaScript runs as on a phone.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

const RTP_PARAMETERS = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

let deniedPermissionName;

function describeTrack(kind) {
  return { id: `${kind}-track`, kind, enabled: true, readyState: 'live', remote: false };
}

function describeTransceiver(trackId) {
  const sender = { id: `${trackId}-sender`, rtpParameters: RTP_PARAMETERS };
  const receiver = {
    id: `${trackId}-receiver`,
    rtpParameters: RTP_PARAMETERS,
    track: { id: `remote-${trackId}`, remote: true },
  };
  return { transceiverOrder: 0, sender, transceiver: { sender, receiver } };
}

function toDescriptionResult(sdpInfo) {
  return { sdpInfo, transceiversInfo: [] };
}

export const webRtcModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: async (name) => name !== deniedPermissionName,
  getUserMedia: jest.fn((_constraints, onSuccess) =>
    onSuccess('local-stream', [describeTrack('audio'), describeTrack('video')]),
  ),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(async (_trackId, constraints) => constraints),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionAddTrack: (_connectionId, trackId) => describeTransceiver(trackId),
  peerConnectionCreateOffer: jest.fn(async () => toDescriptionResult({ type: 'offer', sdp: 'local offer' })),
  peerConnectionCreateAnswer: async () => toDescriptionResult({ type: 'answer', sdp: 'local answer' }),
  peerConnectionSetLocalDescription: async (_connectionId, description) => toDescriptionResult(description),
  peerConnectionSetRemoteDescription: jest.fn(async (_connectionId, description) => {
    const { transceiver } = describeTransceiver('video-track');
    const streams = [{ streamId: 'remote', streamReactTag: 'remote-stream' }];
    emitConnectionEvent('peerConnectionOnTrack', { transceiver, receiver: transceiver.receiver, streams });
    return toDescriptionResult(description);
  }),
  peerConnectionAddICECandidate: jest.fn(async () => ({ type: 'offer', sdp: 'remote offer' })),
  peerConnectionClose: jest.fn(),
};

export const inCallModule = Object.fromEntries(
  ['start', 'stop', 'startRingtone', 'stopRingtone', 'startRingback', 'stopRingback', 'setForceSpeakerphoneOn'].map(
    (name) => [name, jest.fn()],
  ),
);

Object.assign(NativeModules, { WebRTCModule: webRtcModule, InCallManager: inCallModule });

jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
  const name = permission === PermissionsAndroid.PERMISSIONS.CAMERA ? 'camera' : 'microphone';
  return name === deniedPermissionName ? 'denied' : 'granted';
});

// react-native-webrtc logs each of its calls.
jest.spyOn(console, 'log').mockImplementation(() => undefined);

afterEach(() => denyPermission(undefined));

/** Sends a native event of the latest peer connection. */
export function emitConnectionEvent(eventName, fields) {
  const [, pcId] = webRtcModule.peerConnectionInit.mock.lastCall;
  DeviceEventEmitter.emit(eventName, { pcId, ...fields });
}

export function denyPermission(name) {
  deniedPermissionName = name;
}
