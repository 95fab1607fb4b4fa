import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export interface VideoProps {
  url: string;
  isPaused: boolean;
  hasControls?: boolean;
  onTimeChange?: (elapsedSeconds: number) => void;
  onEnd?: () => void;
  onError?: () => void;
}

export default function VideoSurface({
  url,
  isPaused,
  hasControls = false,
  onTimeChange,
  onEnd,
  onError,
}: VideoProps): ReactElement {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeChange?.(currentTime));
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());
  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  // Android's default surface ignores rounded corners and transforms.
  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      contentFit="contain"
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
