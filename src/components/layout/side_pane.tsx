import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use_layout';
import { createThemedStyles } from '@/hooks/use_theme';

/** A narrow column beside the main content from desktop width. Under it the pane is shown alone, at full width. */
export function SidePane({ side, children }: { side: 'start' | 'end'; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isDesktop } = useLayout();
  return <View style={isDesktop ? [styles.pane, styles[side]] : styles.fullWidth}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fullWidth: { flex: 1 },
  pane: { width: '40%', maxWidth: 400, borderColor: colors.divider },
  start: { borderRightWidth: StyleSheet.hairlineWidth },
  end: { borderLeftWidth: StyleSheet.hairlineWidth },
}));
