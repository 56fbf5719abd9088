// Supplies an app context to the tree, and guards it with the error boundary.

import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { RunningAppContext } from '../hooks/useAppContext';
import { AppNavigation } from '../navigation/AppNavigation';
import { PlatformContext } from '../platform/PlatformContext';
import { CrashScreen } from '../screens/app/CrashScreen';
import type { AppContext } from './createAppContext';
import { LaunchGate } from './LaunchGate';
import { ThemeProvider } from './ThemeProvider';

type AppRootProps = {
  context: AppContext;
  initialNavigationState?: InitialState;
};

export function AppRoot({ context, initialNavigationState }: AppRootProps) {
  return (
    <RunningAppContext value={context}>
      <PlatformContext value={context.platform}>
        <QueryClientProvider client={context.queryClient}>
          <I18nextProvider i18n={context.i18n}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider>
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={error =>
                      context.platform.crashReporter.reportError(error)
                    }
                  >
                    <LaunchGate>
                      <AppNavigation initialState={initialNavigationState} />
                    </LaunchGate>
                  </ErrorBoundary>
                </ThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </PlatformContext>
    </RunningAppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
