// Chooses the theme from the rider's preference and the phone's setting.

import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { useAppStore } from '../hooks/useAppContext';
import { darkTheme, lightTheme } from '../theme/theme';
import { ThemeContext } from '../theme/ThemeContext';

type ThemeProviderProps = {
  children: ReactNode;
};

export function ThemeProvider({ children }: ThemeProviderProps) {
  const appearance = useAppStore('settings', state => state.appearance);
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // Native parts, such as the share sheet and the navigation bar, follow this.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    );
  }, [appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
