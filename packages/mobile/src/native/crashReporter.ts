// Sends errors to Sentry, from the rider's consent until it is withdrawn.

import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../platform/types';
import { scrubEvent } from './scrubEvent';

/** Turns off everything that reaches Sentry without passing `scrubEvent`. */
const PRIVACY_OPTIONS: Sentry.ReactNativeOptions = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  tracePropagationTargets: [],
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableCaptureFailedRequests: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
};

export function createCrashReporter(dsn: string | null): CrashReporter {
  let isEnabled = false;
  // Closing ends with the native SDK, so a new start must wait for it.
  let lastTransition: Promise<unknown> = Promise.resolve();

  return {
    setEnabled(shouldEnable) {
      if (!dsn || shouldEnable === isEnabled) {
        return;
      }
      isEnabled = shouldEnable;
      // Only `init` starts the native SDK: the native projects do not.
      const startSentry = () =>
        Sentry.init({
          ...PRIVACY_OPTIONS,
          dsn,
          beforeSend: event => (isEnabled ? scrubEvent(event) : null),
        });
      lastTransition = lastTransition.then(
        shouldEnable ? startSentry : Sentry.close
      );
    },
    reportError(error) {
      if (isEnabled) {
        void lastTransition.then(() => Sentry.captureException(error));
      }
    },
  };
}
