import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { MediaBackdrop } from '@/components/media/media_backdrop';
import { MediaImage } from '@/components/media/media_image';
import { VideoPlayer } from '@/components/media/video_player';
import type { Media } from '@/generated/api';
import { PROGRESS_STEP_MS } from './story_progress';

const PHOTO_DURATION_MS = 6_000;

interface StoryMediaProps {
  media: Media;
  /** From 0 to 1. */
  progress: number;
  isPaused: boolean;
  onProgressChange: (progress: number) => void;
  onEnd: () => void;
  onError: () => void;
}

function StoryPhoto({ media, progress, isPaused, onProgressChange, onEnd, onError }: StoryMediaProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const advanceProgress = useEffectEvent(() => {
    if (progress === 1) onEnd();
    else onProgressChange(Math.min(1, progress + PROGRESS_STEP_MS / PHOTO_DURATION_MS));
  });
  useEffect(() => {
    if (isPaused || !isLoaded) return;
    const timer = setInterval(() => advanceProgress(), PROGRESS_STEP_MS);
    return () => clearInterval(timer);
  }, [isPaused, isLoaded]);

  return (
    <MediaImage media={media} variant="full" contentFit="contain" onLoad={() => setIsLoaded(true)} onError={onError} />
  );
}

function StoryVideo({ media, isPaused, onProgressChange, onEnd, onError }: StoryMediaProps): ReactElement {
  return (
    <VideoPlayer
      url={media.url}
      isPaused={isPaused}
      onTimeChange={(elapsedSeconds) => onProgressChange(Math.min(1, elapsedSeconds / (media.durationSeconds || 1)))}
      onEnd={onEnd}
      onError={onError}
    />
  );
}

export function StoryMedia(props: StoryMediaProps): ReactElement {
  return (
    <>
      <MediaBackdrop media={props.media} />
      {props.media.mediaType === 'video' ? <StoryVideo {...props} /> : <StoryPhoto {...props} />}
    </>
  );
}
