// Requests another sign-in code, and counts down until the server allows it.

import { useState } from 'react';

import { isEarlyResend } from '../../services/errors';
import { useAppStore } from '../useAppContext';
import { useServerTime } from '../useServerTime';
import { useRequestCode } from './useRequestCode';

const RESEND_DELAY_MS = 30_000;

/** The countdown starts on mount, which directly follows the first request. */
export function useResendCode(email: string, onSent: () => void) {
  const request = useRequestCode();
  const getServerTime = useAppStore('connection', state => state.getServerTime);
  const [countdown, setCountdown] = useState(() => ({
    startTime: getServerTime(),
    durationMs: RESEND_DELAY_MS,
  }));
  // The ticking time is up to a second old when a countdown starts.
  const elapsedMs = Math.max(useServerTime() - countdown.startTime, 0);

  function startCountdown(durationMs: number) {
    setCountdown({ startTime: getServerTime(), durationMs });
  }

  function resendCode() {
    request.mutate(email, {
      onSuccess() {
        startCountdown(RESEND_DELAY_MS);
        onSent();
      },
      onError(error) {
        if (isEarlyResend(error)) {
          const { retryAfterSeconds = 0 } = error.body;
          startCountdown(retryAfterSeconds * 1000);
        }
      },
    });
  }

  return {
    resendCode,
    remainingMs: countdown.durationMs - elapsedMs,
    isSending: request.isPending,
    isSent: request.isSuccess,
    error: request.error,
  };
}
