import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export * from './gesture_chunk';
/** A scroll view that takes its gestures from a bottom sheet around it. */
export { ScrollView as NestedScrollView } from 'react-native-gesture-handler';

export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
