import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NestedScrollView } from '@/components/motion/gesture_views';
import { SPACING } from '@/constants/layout';

/** A row that scrolls sideways, out to the edges of a parent with the standard padding. */
export function Rail({ children }: { children: ReactNode }): ReactElement {
  return (
    <NestedScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {children}
    </NestedScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
