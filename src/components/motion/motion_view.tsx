import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

/** A CSS animation or transition. Times and transforms are strings, which both Reanimated and a browser read. */
export type Motion = Partial<CSSAnimationProperties<ViewStyle> & CSSTransitionProperties<ViewStyle>>;

export interface MotionViewProps extends ViewProps {
  /** Ignored when the user has asked for reduced motion. */
  motion?: Motion;
}

export { useReducedMotion };

export function MotionView({ motion, style, ...viewProps }: MotionViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, isMotionReduced ? undefined : motion]} />;
}
