// Requests another sign-in code, and counts down until the server allows it.

import { useState } from 'react';

import { hasErrorCode } from '../../services/errors';
import { useAppStore } from '../useAppContext';
import { useServerTime } from '../useServerTime';
import { useRequestCode } from './useRequestCode';

const RESEND_DELAY_MS = 30_000;

/** The countdown starts on mount, which directly follows the first request. */
export function useResendCode(email: string, onSent: () => void) {
  const request = useRequestCode();
  const getServerTime = useAppStore('connection', state => state.getServerTime);
  const [resendTime, setResendTime] = useState(
    () => getServerTime() + RESEND_DELAY_MS
  );
  const serverTime = useServerTime();

  function resendCode() {
    request.mutate(email, {
      onSuccess() {
        setResendTime(getServerTime() + RESEND_DELAY_MS);
        onSent();
      },
      onError(error) {
        if (hasErrorCode(error, 'rate_limited') && !error.body.reason) {
          const { retryAfterSeconds = 0 } = error.body;
          setResendTime(getServerTime() + retryAfterSeconds * 1000);
        }
      },
    });
  }

  return {
    resendCode,
    // `serverTime` is up to one tick old when a countdown starts.
    remainingMs: Math.min(resendTime - serverTime, RESEND_DELAY_MS),
    isSending: request.isPending,
    isSent: request.isSuccess,
    error: request.error,
  };
}
