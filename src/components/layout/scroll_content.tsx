import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/use_pull_to_refresh';
import { BottomBar } from './bottom_bar';
import { KeyboardAwareScrollView } from './keyboard_views';
import { READING_WIDTH_STYLE } from './reading_width';
import { Column } from './stacks';

interface ScrollContentProps {
  children: ReactNode;
  /** The main action, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** Uses the whole window instead of the reading width. */
  isFullWidth?: boolean;
}

/** The scrolling body of a screen. It keeps a focused field clear of the keyboard and of `footer`. */
export function ScrollContent({ children, footer, onRefresh, isFullWidth }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
        style={styles.scrollView}
        contentContainerStyle={[styles.container, { paddingBottom: footer ? 0 : insets.bottom }]}
      >
        <Column gap="xl" style={[styles.content, !isFullWidth && READING_WIDTH_STYLE]}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer ? <BottomBar onHeightChange={setFooterHeight}>{footer}</BottomBar> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
