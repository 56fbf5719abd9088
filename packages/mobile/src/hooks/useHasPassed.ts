// Whether the server's clock has passed an instant.

import { useSyncExternalStore } from 'react';

import type { Instant } from '../helpers/formatter';
import { toTimestamp } from '../helpers/time';
import { useAppStore } from './useAppContext';

const CHECK_INTERVAL_MS = 1000;

/** Re-renders only when the result changes. Null never passes. */
export function useHasPassed(instant: Instant | null): boolean {
  const getServerTime = useAppStore('connection', state => state.getServerTime);
  return useSyncExternalStore(
    instant === null ? subscribeToNothing : subscribeToClock,
    () => instant !== null && getServerTime() > toTimestamp(instant)
  );
}

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function subscribeToNothing() {
  return () => undefined;
}
