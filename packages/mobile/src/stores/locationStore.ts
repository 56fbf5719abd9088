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
        if (Date.now() - lastStopTime > MAX_WATCH_PAUSE_MS) {
          set({ coordinate: null, isUnavailable: false });
        }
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
          lastStopTime = Date.now();
          stopWatch();
        };
      },
    })
  );
}
