import { ThemeProvider as ElementsThemeProvider } from '@rneui/themed';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from '@/theme/colors';
import { createAppTheme } from '@/theme/theme';

/** The navigators paint this background behind a screen transition. */
const NAVIGATION_THEMES: Record<'light' | 'dark', Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightColors.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createAppTheme(mode), [mode]);

  return (
    <ElementsThemeProvider theme={theme}>
      <StatusBar style="auto" />
      <NavigationThemeProvider value={NAVIGATION_THEMES[mode]}>{children}</NavigationThemeProvider>
    </ElementsThemeProvider>
  );
}
