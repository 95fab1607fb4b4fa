import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '@/components/visuals/icon';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import type { CallControls } from '@/store/call_slice';
import { StreamView } from './stream_view';

const PREVIEW_WIDTH = 96;
const PREVIEW_HEIGHT = 144;

/** The user's own video. It can be dragged within its parent, and settles in the nearest corner. */
export function LocalPreview({ streamKey, controls }: { streamKey: string; controls: CallControls }): ReactElement {
  const styles = useStyles();
  const freeSpace = useSharedValue({ width: 1, height: 1 });
  // Fractions of the free space from the top right corner, so that the position survives a rotation.
  const fractionX = useSharedValue(0);
  const fractionY = useSharedValue(0);

  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      fractionX.set(clamp(fractionX.get() - changeX / freeSpace.get().width, 0, 1));
      fractionY.set(clamp(fractionY.get() + changeY / freeSpace.get().height, 0, 1));
    })
    .onEnd(() => {
      fractionX.set(withSpring(Math.round(fractionX.get())));
      fractionY.set(withSpring(Math.round(fractionY.get())));
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -fractionX.get() * freeSpace.get().width },
      { translateY: fractionY.get() * freeSpace.get().height },
    ],
  }));

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        freeSpace.set({ width: layout.width - PREVIEW_WIDTH, height: Math.max(1, layout.height - PREVIEW_HEIGHT) })
      }
    >
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.preview, animatedStyle]}>
          {controls.isCameraOn ? (
            <StreamView streamKey={streamKey} label="Your video" isLocal isMirrored={controls.isFrontCamera} />
          ) : (
            <Icon name="videocam-off" size={28} color="onMedia" />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { position: 'absolute', inset: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  preview: {
    width: PREVIEW_WIDTH,
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 2,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaControl,
  },
}));
