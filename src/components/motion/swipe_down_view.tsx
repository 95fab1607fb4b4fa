import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACING, SWIPE_DISTANCE } from '@/constants/layout';

export function SwipeDownView({ onSwipeDown, ...viewProps }: ViewProps & { onSwipeDown: () => void }): ReactElement {
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.xl)
    .onEnd(({ translationY }) => {
      if (translationY > SWIPE_DISTANCE) onSwipeDown();
    });
  return (
    <GestureDetector gesture={swipeDown}>
      <View {...viewProps} collapsable={false} />
    </GestureDetector>
  );
}
