import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from '@/components/visuals/count_badge';
import { Icon, type IconName } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SUBTLE_SHADOW } from '@/constants/layout';
import { TONES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';
import { Touchable } from './touchable';

export type RoundButtonVariant = 'filled' | 'plain' | 'primary' | 'raised' | 'overlay';

const COLORS_BY_VARIANT: Record<RoundButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: 'text', background: 'fill' },
  plain: { foreground: 'text' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  raised: { foreground: 'text', background: 'thumb' },
  overlay: TONES.overlay,
};

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: RoundButtonVariant;
  iconColor?: ColorName;
  /** The visible disc. The touch target is never smaller than 44. */
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  iconColor,
  size = 40,
  badgeCount = 0,
  isDisabled,
  style,
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.disc, styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.disc,
          variant === 'raised' && styles.raised,
          { width: size, height: size, backgroundColor: background && colors[background] },
        ]}
      >
        <Icon name={icon} size={Math.round(size * 0.55)} color={iconColor ?? foreground} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  raised: { boxShadow: SUBTLE_SHADOW },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 0, right: 0 },
});
