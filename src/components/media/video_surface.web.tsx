// expo-video's web player leaves the promise of `play` unhandled, and a browser rejects it when it blocks sound.
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { VideoProps } from './video_surface';

const VIDEO_STYLE: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

/** Falls back to muted playback. Other rejections are an interrupting pause, or a failure that `onError` reports. */
function startPlayback(video: HTMLVideoElement): void {
  video.play().catch((error: DOMException) => {
    if (error.name !== 'NotAllowedError' || video.muted) return;
    video.muted = true;
    startPlayback(video);
  });
}

export default function VideoSurface({
  url,
  isPaused,
  hasControls,
  onTimeChange,
  onEnd,
  onError,
}: VideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const video = videoRef.current;
    if (!video || isPaused) return;
    startPlayback(video);
    return () => video.pause();
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      src={url}
      controls={hasControls}
      playsInline
      style={VIDEO_STYLE}
      onTimeUpdate={({ currentTarget }) => onTimeChange?.(currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
