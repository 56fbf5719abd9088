// Keeps the location store current while the calling screen is visible.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from './useAppContext';
import { useIsForeground } from './useIsForeground';

/** Does nothing until the rider has granted the permission once. */
export function useLocationWatch(isNeeded = true) {
  const isGranted = useAppStore(
    'location',
    state => state.permission === 'granted'
  );
  const watchPosition = useAppStore('location', state => state.watchPosition);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isWatching = isNeeded && isGranted && isFocused && isForeground;

  useEffect(
    () => (isWatching ? watchPosition() : undefined),
    [isWatching, watchPosition]
  );
}
