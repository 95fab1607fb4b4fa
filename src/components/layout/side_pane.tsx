import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@/hooks/use_theme';

/** A narrow column beside the main content of a wide window. */
export function SidePane({ side, children }: { side: 'start' | 'end'; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.pane, styles[side]]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { width: '40%', maxWidth: 400, borderColor: colors.divider },
  start: { borderRightWidth: StyleSheet.hairlineWidth },
  end: { borderLeftWidth: StyleSheet.hairlineWidth },
}));
