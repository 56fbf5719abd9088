// The location permission and the rider's latest position.

import type { Coordinate } from '../platform/map';
import type {
  Geolocation,
  KeyValueStorage,
  PermissionStatus,
  Unsubscribe,
} from '../platform/types';
import { createPersistedStore } from './persistedStore';

export interface LocationState {
  permission: PermissionStatus;
  /** Never stored; null until the first fix and after a failure. */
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
      watchPosition: () =>
        geolocation.watchPosition(
          coordinate => set({ coordinate, isUnavailable: false }),
          failure =>
            set(
              failure === 'denied'
                ? { coordinate: null, permission: 'denied' }
                : { coordinate: null, isUnavailable: true }
            )
        ),
    })
  );
}
