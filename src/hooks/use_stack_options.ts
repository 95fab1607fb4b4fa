import type { ViewStyle } from 'react-native';
import { useTheme } from './use_theme';

/** The `screenOptions` of every stack. Without a background, the router's light one shows while a screen loads. */
export function useStackOptions(): { headerShown: boolean; contentStyle: ViewStyle } {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
