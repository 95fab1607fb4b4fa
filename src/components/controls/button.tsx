import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { TONES, type ColorName } from '@/constants/theme';
import { useLargeText } from '@/hooks/use_large_text';
import { useTheme } from '@/hooks/use_theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'text';

const COLORS_BY_VARIANT: Record<ButtonVariant | 'disabled', { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.primary,
  neutral: { foreground: 'text', background: 'skeleton' },
  danger: TONES.error,
  text: { foreground: 'primary' },
  disabled: { foreground: 'secondaryText', background: 'skeleton' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** An amount shown at the far end, or below the label with large text. */
  detail?: string;
  /** A shorter pill, for rows and cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, so nothing is submitted twice. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  detail,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isDetailBelow = useLargeText() && Boolean(detail);
  const isDetailBeside = Boolean(detail) && !isDetailBelow;
  const { foreground, background } = COLORS_BY_VARIANT[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDetailBelow && styles.stacked,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && !isDetailBelow && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'rowTitle'}
        color={foreground}
        align={isDetailBeside ? 'left' : 'center'}
        isFlexible={isDetailBeside}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="rowTitle" color={foreground} isTabular>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  stacked: { flexDirection: 'column', gap: 0 },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, borderRadius: RADII.full },
});
