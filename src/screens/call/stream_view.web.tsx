import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { streamByKey } from '@/lib/calls/stream_registry.web';
import type { StreamViewProps } from './stream_view';
import classNames from './stream_view.module.css';

export function StreamView({ streamKey, label, isLocal, isMirrored }: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = streamByKey.get(streamKey) ?? null;
  }, [streamKey]);
  const className = clsx(classNames.video, !isLocal && classNames.remote, isMirrored && classNames.mirrored);
  return <video ref={videoRef} aria-label={label} autoPlay playsInline muted={isLocal} className={className} />;
}
