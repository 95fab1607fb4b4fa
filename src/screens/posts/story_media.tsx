import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelAnimation, Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MediaImage } from '@/components/media/media_image';
import { VideoPlayer } from '@/components/media/video_player';
import type { Media } from '@/generated/api';

const PHOTO_DURATION_MS = 6_000;
const BACKDROP_BLUR_RADIUS = 40;
/** The bar is a clock, so the system's reduced motion must not skip it to its end. */
const LINEAR_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface StoryMediaProps {
  media: Media;
  /** This component advances it from 0 to 1. */
  progress: SharedValue<number>;
  isPaused: boolean;
  onEnd: () => void;
  onError: () => void;
}

function StoryPhoto({ media, progress, isPaused, onEnd, onError }: StoryMediaProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (isPaused || !isLoaded) return;
    const endStory = (): void => handleEnd();
    const duration = PHOTO_DURATION_MS * (1 - progress.get());
    progress.set(
      withTiming(1, { ...LINEAR_TIMING, duration }, (hasFinished) => {
        if (hasFinished) scheduleOnRN(endStory);
      }),
    );
    return () => cancelAnimation(progress);
  }, [isPaused, isLoaded, progress]);

  return (
    <MediaImage media={media} variant="full" contentFit="contain" onLoad={() => setIsLoaded(true)} onError={onError} />
  );
}

function StoryVideo({ media, progress, ...playerProps }: StoryMediaProps): ReactElement {
  function showElapsedTime(elapsedSeconds: number): void {
    progress.set(withTiming(Math.min(1, elapsedSeconds / (media.durationSeconds || 1)), LINEAR_TIMING));
  }

  return <VideoPlayer {...playerProps} url={media.url} onTimeChange={showElapsedTime} />;
}

export function StoryMedia(props: StoryMediaProps): ReactElement {
  return (
    <>
      <View style={styles.backdrop}>
        <MediaImage media={props.media} variant="thumbnail" blurRadius={BACKDROP_BLUR_RADIUS} />
      </View>
      {props.media.mediaType === 'video' ? <StoryVideo {...props} /> : <StoryPhoto {...props} />}
    </>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: -BACKDROP_BLUR_RADIUS, opacity: 0.45 } });
