import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Cards shrink when pressed; rows only dim. */
  feedback?: 'scale' | 'dim';
}

/** The base of everything that can be tapped, with pressed and hover states. */
export function Touchable({
  label,
  role = 'button',
  feedback = 'scale',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...pressableProps}
      style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  scale: { opacity: 0.88, transform: [{ scale: 0.98 }] },
  dim: { opacity: 0.6 },
});
