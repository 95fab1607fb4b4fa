import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DIALOG_WIDTH, SPACING } from '@/constants/layout';
import { useLargeText } from '@/hooks/use_large_text';
import { Column } from './stacks';

/** The space that a list leaves below its end for each card in the dock. */
export function useDockCardInset(): number {
  return useLargeText() ? 128 : 72;
}

/** Floats cards over the bottom of a screen, `bottomInset` above its edge. */
export function FloatingDock({ bottomInset, children }: { bottomInset: number; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={[styles.dock, { bottom: bottomInset + SPACING.md }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
