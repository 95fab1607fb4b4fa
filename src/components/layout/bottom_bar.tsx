import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { KeyboardStickyView } from './keyboard_views';
import { READING_WIDTH_STYLE } from './reading_width';
import { Column } from './stacks';

interface BottomBarProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** A fixed action bar above the safe area. It rises with the keyboard. */
export function BottomBar({ children, onHeightChange }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column
        gap="sm"
        style={[styles.content, READING_WIDTH_STYLE]}
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
      >
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
