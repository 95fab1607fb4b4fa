import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardStickyView } from '@/components/layout/keyboard_views';
import { Column } from '@/components/layout/stacks';
import { DIALOG_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

interface ViewerFrameProps {
  header: ReactNode;
  footer?: ReactNode;
  /** False while another screen lies over this one, which then decides the status bar's style. */
  isOnTop?: boolean;
  children: ReactNode;
}

/** The black ground of a photo or video, with controls that float over it inside the safe area. */
export function ViewerFrame({ header, footer, isOnTop = true, children }: ViewerFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      {isOnTop && <StatusBar style="light" />}
      {children}
      <Column gap="sm" style={[styles.bar, styles.controls, { top: insets.top }]}>
        {header}
      </Column>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.bar, { bottom: insets.bottom }]}>
          <Column gap="sm" style={[styles.controls, styles.footer]}>
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.media },
  bar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  footer: { width: '100%', maxWidth: DIALOG_WIDTH, alignSelf: 'center' },
  controls: { padding: SPACING.md, pointerEvents: 'box-none' },
}));
