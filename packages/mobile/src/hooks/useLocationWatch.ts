// Keeps the location store current while the calling screen is visible.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from './useAppContext';
import { useIsForeground } from './useIsForeground';

/**
 * Does nothing until the rider has answered the permission prompt. It also
 * watches after a refusal, to notice access that was granted in Settings.
 */
export function useLocationWatch(isNeeded = true) {
  const permission = useAppStore('location', state => state.permission);
  const watchPosition = useAppStore('location', state => state.watchPosition);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isNeeded && isFocused && isForeground;

  useEffect(
    () =>
      isActive && permission !== 'undetermined' ? watchPosition() : undefined,
    [isActive, permission, watchPosition]
  );
}
