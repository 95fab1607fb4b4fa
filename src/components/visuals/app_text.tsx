import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for prices and countdowns. */
  isTabular?: boolean;
  /** Takes the free space of a row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  align,
  isTabular,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        isTabular && { fontVariant: ['tabular-nums'], flexShrink: 0 },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}
