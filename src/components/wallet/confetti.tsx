import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

const COLOR_NAMES: ColorName[] = ['brand', 'success', 'star', 'student'];
const PIECES_PER_COLOR = 7;
const GOLDEN_ANGLE_RADIANS = 2.4;

const PIECES = COLOR_NAMES.flatMap((colorName, colorIndex) =>
  Array.from({ length: PIECES_PER_COLOR }, (_, index) => {
    const angle = (index * COLOR_NAMES.length + colorIndex) * GOLDEN_ANGLE_RADIANS;
    const distance = 90 + index * 18;
    const offsetX = Math.round(Math.cos(angle) * distance);
    const offsetY = Math.round(Math.sin(angle) * distance);
    const motion: Motion = {
      animationName: {
        from: { opacity: 1, transform: 'translateX(0px) translateY(0px) rotate(0rad)' },
        '70%': { opacity: 1 },
        to: { opacity: 0, transform: `translateX(${offsetX}px) translateY(${offsetY}px) rotate(${index + 3}rad)` },
      },
      animationDuration: '1600ms',
      animationTimingFunction: 'ease-out',
    };
    return { colorName, motion };
  }),
);

/** One burst from the centre of its parent. Without motion, the pieces stay transparent. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {PIECES.map(({ colorName, motion }, index) => (
        <MotionView key={index} motion={motion} style={[styles.piece, { backgroundColor: colors[colorName] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: '50%', left: '50%', width: 7, height: 12, borderRadius: 2, opacity: 0 },
});
