import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useContext, useEffect } from 'react';

import { COLORS, ColorSchemeContext } from '@/components/theme';

import { StackScene } from './scenes';
import { useStartupTasks } from './use-startup-tasks';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};
const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS 26 the default lets a rightward swipe go back from anywhere, and a gloved thumb slides.
  fullScreenGestureEnabled: false,
};

/** The navigation stack, and the system bars around it. */
export function Navigator(): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  useStartupTasks();
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(COLORS[colorScheme].background), [colorScheme]);

  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      />
    </ThemeProvider>
  );
}
