import { lazy, Suspense, useState, type ReactElement } from 'react';
import type { VideoProps } from './video_surface';

const VideoSurface = lazy(() => import('./video_surface'));

/** Fills its parent. It keeps its first `url`, so that a renewed signature does not restart it: key it by the video. */
export function VideoPlayer({ url, ...videoProps }: VideoProps): ReactElement {
  const [initialUrl] = useState(url);
  return (
    <Suspense>
      <VideoSurface {...videoProps} url={initialUrl} />
    </Suspense>
  );
}
