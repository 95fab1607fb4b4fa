import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

interface CornerDraggableViewProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Can be dragged within its parent, and settles in the nearest corner. */
export function CornerDraggableView({ width, height, children }: CornerDraggableViewProps): ReactElement {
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
        freeSpace.set({ width: layout.width - width, height: Math.max(1, layout.height - height) })
      }
    >
      <GestureDetector gesture={pan}>
        <Animated.View style={[{ width, height }, animatedStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
