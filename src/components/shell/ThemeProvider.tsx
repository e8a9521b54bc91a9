import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...navigationTheme.colors, background: theme.colors.background };
  return (
    <PaperProvider theme={theme}>
      <NavigationThemeProvider value={{ ...navigationTheme, colors: navigationColors }}>
        <StatusBar style="auto" />
        {children}
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
