import type { IceServer } from '@/generated/api';
import { getVideoConstraints, type CallMedia, type MediaFailure } from './call_media';
import { streamByKey } from './stream_registry.web';

function stopTracks(tracks: MediaStreamTrack[]): void {
  for (const track of tracks) track.stop();
}

function toCallMedia(stream: MediaStream): CallMedia {
  let isReleased = false;
  return {
    stream,
    // A browser cannot turn a track to another camera, and a phone's cannot open two at once.
    async switchCamera(isFrontCamera, connection) {
      const [oldTrack] = stream.getVideoTracks();
      oldTrack?.stop();
      const newStream = await navigator.mediaDevices.getUserMedia({ video: getVideoConstraints(isFrontCamera) });
      const [newTrack] = newStream.getVideoTracks();
      if (isReleased || !oldTrack || !newTrack) return stopTracks(newStream.getTracks());

      newTrack.enabled = oldTrack.enabled;
      stream.addTrack(newTrack);
      stream.removeTrack(oldTrack);
      await connection
        ?.getSenders()
        .find(({ track }) => track === oldTrack)
        ?.replaceTrack(newTrack);
    },
    releaseTracks() {
      isReleased = true;
      stopTracks(stream.getTracks());
    },
  };
}

export async function openCallMedia(): Promise<CallMedia | MediaFailure> {
  streamByKey.clear();
  try {
    return toCallMedia(await navigator.mediaDevices.getUserMedia({ audio: true, video: getVideoConstraints(true) }));
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'permission_denied'
      : 'device_unavailable';
  }
}

export function createPeerConnection(iceServers: IceServer[]): RTCPeerConnection {
  return new RTCPeerConnection({ iceServers });
}

export function getStreamKey(stream: MediaStream): string {
  streamByKey.set(stream.id, stream);
  return stream.id;
}
