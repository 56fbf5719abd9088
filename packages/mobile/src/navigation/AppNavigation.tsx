// The navigation container, with what must run and show above every screen.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackgroundTasks } from '../app/BackgroundTasks';
import { BannerHost } from '../components/BannerHost';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOnline, useIsSignedIn } from '../hooks/useAppContext';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

type AppNavigationProps = {
  initialState?: InitialState;
};

export function AppNavigation({ initialState }: AppNavigationProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const isSignedIn = useIsSignedIn();
  const [isReady, setIsReady] = useState(false);
  useAnnouncement(useIsOnline() ? null : t('errors.offlineTitle'));

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
      },
    };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && isSignedIn && <BackgroundTasks />}
      <BannerHost />
    </NavigationContainer>
  );
}
