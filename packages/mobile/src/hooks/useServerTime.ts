// The backend's current time, for countdowns and ages.

import { useEffect, useState } from 'react';

import { useAppStore } from './useAppContext';

/** Returns epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerTime(intervalMs = 1000): number {
  const offsetMs = useAppStore('connection', state => state.serverTimeOffsetMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTime + offsetMs;
}
