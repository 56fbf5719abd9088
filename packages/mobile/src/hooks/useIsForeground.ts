// Whether the app is on screen.

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// iOS is `inactive` under a system prompt, which must not count as leaving.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}
