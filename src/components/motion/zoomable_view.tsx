import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE_DISTANCE } from '@/constants/layout';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  onSwipeDown: () => void;
  /** `step` is 1 for a swipe towards the next item, and -1 towards the previous one. */
  onSwipeSideways?: (step: number) => void;
  children: ReactNode;
}

/** Fills the window. A pinch or double tap zooms; a drag pans while zoomed in, and is otherwise a swipe. */
export function ZoomableView({ onSwipeDown, onSwipeSideways, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateWithinBounds(targetScale: number, targetX: number, targetY: number): void {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(targetX, -overflow * width, overflow * width)));
    offsetY.set(withTiming(clamp(targetY, -overflow * height, overflow * height)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateWithinBounds(scale.get(), offsetX.get(), offsetY.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateWithinBounds(targetScale, (width / 2 - x) * (targetScale - 1), (height / 2 - y) * (targetScale - 1));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      animateWithinBounds(scale.get(), offsetX.get(), offsetY.get());
      if (scale.get() > 1) return;
      if (translationY > SWIPE_DISTANCE) scheduleOnRN(onSwipeDown);
      else if (onSwipeSideways && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipeSideways, -Math.sign(translationX));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
