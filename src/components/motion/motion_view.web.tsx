import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Motion, MotionViewProps } from './motion_view';

export function useReducedMotion(): boolean {
  return useMemo(() => window.matchMedia('(prefers-reduced-motion: reduce)').matches, []);
}

/** react-native-web has a name of its own for keyframes, and compiles them only in a style sheet. */
function compileMotion({ animationName, ...properties }: Motion): ViewStyle {
  return StyleSheet.create({ motion: { ...properties, animationKeyframes: animationName } as ViewStyle }).motion;
}

/** The browser runs the motion itself, so Reanimated is not downloaded for it. */
export function MotionView({ motion, style, ...viewProps }: MotionViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const motionStyle = useMemo(() => motion && compileMotion(motion), [motion]);
  return <View {...viewProps} style={[style, !isMotionReduced && motionStyle]} />;
}
