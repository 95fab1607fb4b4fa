import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/hooks/use_layout';
import { Column } from './stacks';

/** Side by side from desktop width, and one below the other under it. */
export function TwoPanes({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  const { isDesktop } = useLayout();
  return (
    <Column gap="xl" style={isDesktop && styles.sideBySide}>
      <Column gap="xl" isFlexible={isDesktop}>
        {start}
      </Column>
      <Column gap="xl" isFlexible={isDesktop}>
        {end}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 1040,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
