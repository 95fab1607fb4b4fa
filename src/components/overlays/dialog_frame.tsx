import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from '@/components/layout/keyboard_views';
import { Column } from '@/components/layout/stacks';
import { DIALOG_WIDTH, FLOATING_SHADOW, RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

/** Dims the screen. Tapping it closes the overlay, for which screen readers have a button of their own. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return <Pressable aria-hidden tabIndex={-1} style={[StyleSheet.absoluteFill, styles.scrim]} onPress={onPress} />;
}

export function DialogFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Column style={styles.dialog}>{children}</Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    maxHeight: '86%',
    paddingTop: SPACING.md,
    borderRadius: RADII.banner,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
}));
