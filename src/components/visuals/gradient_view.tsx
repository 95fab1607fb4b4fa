import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { GradientName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

export function GradientView({ gradient, ...viewProps }: ViewProps & { gradient: GradientName }): ReactElement {
  const { gradients } = useTheme();
  return <LinearGradient colors={gradients[gradient]} start={[0, 0]} end={[1, 1]} {...viewProps} />;
}
