export type MediaFailure = 'permission_denied' | 'device_unavailable';

/** The camera and microphone of a call. */
export interface CallMedia {
  stream: MediaStream;
  /** `connection` is the one that sends the stream, once there is one. */
  switchCamera: (isFrontCamera: boolean, connection?: RTCPeerConnection) => Promise<void>;
  releaseTracks: () => void;
}

export function getVideoConstraints(isFrontCamera: boolean): {
  facingMode: string;
  width: number;
  height: number;
  frameRate: number;
} {
  return { facingMode: isFrontCamera ? 'user' : 'environment', width: 960, height: 540, frameRate: 30 };
}
