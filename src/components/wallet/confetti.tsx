import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

const COLOR_NAMES: ColorName[] = ['brand', 'success', 'star', 'student'];
const PIECES_PER_COLOR = 7;
const GOLDEN_ANGLE_RADIANS = 2.4;
const BURST_DURATION_MS = 1_600;

const PIECES = COLOR_NAMES.flatMap((colorName, colorIndex) =>
  Array.from({ length: PIECES_PER_COLOR }, (_, index) => {
    const angle = (index * COLOR_NAMES.length + colorIndex) * GOLDEN_ANGLE_RADIANS;
    const distance = 90 + index * 18;
    const keyframes = css.keyframes({
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0rad' }] },
      '70%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [
          { translateX: Math.cos(angle) * distance },
          { translateY: Math.sin(angle) * distance },
          { rotate: `${index + 3}rad` },
        ],
      },
    });
    return { colorName, keyframes };
  }),
);

/** One burst from the centre of its parent. */
export function Confetti(): ReactElement | null {
  const { colors } = useTheme();
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {PIECES.map(({ colorName, keyframes }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              backgroundColor: colors[colorName],
              animationName: keyframes,
              animationDuration: BURST_DURATION_MS,
              animationTimingFunction: 'ease-out',
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: '50%', left: '50%', width: 7, height: 12, borderRadius: 2, opacity: 0 },
});
