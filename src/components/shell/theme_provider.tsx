import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppSelector } from '@/hooks/use_app_store';
import { ThemeContext } from '@/hooks/use_theme';
import { buildTheme, toPaperTheme } from '@/utils/theme_builder';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { themeMode, accent } = useAppSelector((state) => state.settings);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const theme = useMemo(() => buildTheme(accent, isDark), [accent, isDark]);
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
