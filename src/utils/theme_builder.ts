import { argbFromHex, hexFromArgb, TonalPalette } from '@material/material-color-utilities';
import type { ComponentProps } from 'react';
import type { PaperProvider } from 'react-native-paper';
import {
  ACCENT_SEED_COLORS,
  DARK_COLORS,
  DARK_GRADIENTS,
  DEFAULT_ACCENT,
  LIGHT_COLORS,
  LIGHT_GRADIENTS,
  type AccentName,
  type Theme,
  type ThemeColors,
} from '@/constants/theme';

/** Uses Material 3's tones, whose pairs keep a contrast of at least 4.5 for any hue. */
function buildAccentColors(accent: AccentName, isDark: boolean): Partial<ThemeColors> {
  const palette = TonalPalette.fromInt(argbFromHex(ACCENT_SEED_COLORS[accent]));
  const getTone = (lightTone: number, darkTone: number): string =>
    hexFromArgb(palette.tone(isDark ? darkTone : lightTone));
  return {
    brand: getTone(55, 70),
    primary: getTone(40, 80),
    onPrimary: getTone(100, 20),
    primaryContainer: getTone(93, 30),
    onPrimaryContainer: getTone(20, 90),
  };
}

export function buildTheme(accent: AccentName, isDark: boolean): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    isDark,
    colors: accent === DEFAULT_ACCENT ? colors : { ...colors, ...buildAccentColors(accent, isDark) },
    gradients: isDark ? DARK_GRADIENTS : LIGHT_GRADIENTS,
  };
}

/** Gives every colour that the Paper components in use read. Importing Paper's own themes would bundle all of Paper. */
export function toPaperTheme({ isDark, colors }: Theme): ComponentProps<typeof PaperProvider>['theme'] {
  const { raised } = colors;
  return {
    dark: isDark,
    colors: {
      ...colors,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}
