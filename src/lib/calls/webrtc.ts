// react-native-webrtc implements the part of the browser's API that a call uses, under types of its own.
import * as WebRtc from 'react-native-webrtc';
import type { IceServer } from '@/generated/api';
import { getVideoConstraints, type CallMedia, type MediaFailure } from './call_media';

export async function openCallMedia(): Promise<CallMedia | MediaFailure> {
  // With only one of the two granted, getUserMedia would succeed and leave the other track out.
  for (const name of ['camera', 'microphone']) {
    if (!(await WebRtc.permissions.request({ name }))) return 'permission_denied';
  }
  const stream = await WebRtc.mediaDevices
    .getUserMedia({ audio: true, video: getVideoConstraints(true) })
    .catch(() => null);
  if (!stream) return 'device_unavailable';
  return {
    stream: stream as unknown as MediaStream,
    async switchCamera(isFrontCamera) {
      await stream.getVideoTracks()[0]?.applyConstraints(getVideoConstraints(isFrontCamera));
    },
    releaseTracks() {
      for (const track of stream.getTracks()) track.stop();
      // `stop` only disables a native track. This frees the camera and the microphone.
      stream.release();
    },
  };
}

export function createPeerConnection(iceServers: IceServer[]): RTCPeerConnection {
  // The constructor rewrites each server's `urls`, so it is given copies of the store's frozen objects.
  return new WebRtc.RTCPeerConnection({
    iceServers: iceServers.map((server) => ({ ...server })),
  }) as unknown as RTCPeerConnection;
}

/** The text by which `StreamView` finds a stream. */
export function getStreamKey(stream: MediaStream): string {
  return (stream as unknown as WebRtc.MediaStream).toURL();
}
