// The location permission and the rider's latest position.

import type { Coordinate } from '../platform/map';
import type {
  Geolocation,
  KeyValueStorage,
  PermissionStatus,
  Unsubscribe,
} from '../platform/types';
import { createPersistedStore } from './persistedStore';

/** After a longer pause in watching, the rider may be somewhere else. */
export const MAX_WATCH_PAUSE_MS = 60_000;

export interface LocationState {
  permission: PermissionStatus;
  /** Never stored; null before a fix, after a failure and when outdated. */
  coordinate: Coordinate | null;
  /** Permission is granted, but the phone cannot determine a position. */
  isUnavailable: boolean;
  requestPermission(): Promise<PermissionStatus>;
  watchPosition(): Unsubscribe;
}

export function createLocationStore(
  storage: KeyValueStorage,
  geolocation: Geolocation
) {
  // During navigation, the watches of two screens overlap.
  let watcherCount = 0;
  let lastStopTime = Date.now();

  return createPersistedStore<LocationState>(
    {
      storage,
      key: 'location',
      selectPersisted: ({ permission }) => ({ permission }),
    },
    set => ({
      permission: 'undetermined',
      coordinate: null,
      isUnavailable: false,
      async requestPermission() {
        const permission = await geolocation.requestPermission();
        set({ permission });
        return permission;
      },
      watchPosition() {
        const pauseMs = watcherCount === 0 ? Date.now() - lastStopTime : 0;
        if (pauseMs > MAX_WATCH_PAUSE_MS) {
          set({ coordinate: null, isUnavailable: false });
        }
        watcherCount += 1;
        const stopWatch = geolocation.watchPosition(
          coordinate =>
            set({ coordinate, permission: 'granted', isUnavailable: false }),
          failure =>
            set(
              failure === 'denied'
                ? { coordinate: null, permission: 'denied' }
                : { coordinate: null, isUnavailable: true }
            )
        );
        return () => {
          watcherCount -= 1;
          lastStopTime = Date.now();
          stopWatch();
        };
      },
    })
  );
}
