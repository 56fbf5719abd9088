// The phone's location while the app is in use.

import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { Coordinate } from '../platform/map';
import type {
  Geolocation,
  GeolocationFailure,
  Unsubscribe,
} from '../platform/types';
import {
  checkLocationAccess,
  requestLocationAccess,
  type LocationAccess,
} from './locationPermission';

const PERMISSION_DENIED_CODE = 1;
const DISTANCE_FILTER_M = 3;
const NETWORK_FIX_OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 60_000,
  timeout: 15_000,
};

interface Watcher {
  onPosition: (coordinate: Coordinate) => void;
  onFailure: (failure: GeolocationFailure) => void;
}

export function createGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  // Watchers share one native watch, because the library reuses the id of a
  // running watch when an earlier one has been cleared.
  const watchers = new Set<Watcher>();
  let stopWatch: Unsubscribe | null = null;

  return {
    requestPermission: async () =>
      (await requestLocationAccess()) === 'denied' ? 'denied' : 'granted',
    watchPosition(onPosition, onFailure) {
      const watcher = { onPosition, onFailure };
      watchers.add(watcher);
      stopWatch ??= startWatch({
        onPosition: coordinate =>
          watchers.forEach(each => each.onPosition(coordinate)),
        onFailure: failure => watchers.forEach(each => each.onFailure(failure)),
      });
      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) {
          stopWatch?.();
          stopWatch = null;
        }
      };
    },
  };
}

function startWatch({ onPosition, onFailure }: Watcher): Unsubscribe {
  let watchId: number | null = null;
  let isStopped = false;
  let hasPosition = false;

  function handlePosition({ coords }: GeolocationResponse) {
    hasPosition = true;
    onPosition({ lat: coords.latitude, lng: coords.longitude });
  }

  function handleError({ code }: GeolocationError) {
    onFailure(code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable');
  }

  // Android's precise watch uses satellites only, which are silent indoors.
  function requestNetworkFix() {
    const isFixNeeded = () => !isStopped && !hasPosition;
    NativeGeolocation.getCurrentPosition(
      position => isFixNeeded() && handlePosition(position),
      error => isFixNeeded() && handleError(error),
      NETWORK_FIX_OPTIONS
    );
  }

  function handleAccess(access: LocationAccess) {
    if (isStopped) {
      return;
    }
    if (access === 'denied') {
      onFailure('denied');
      return;
    }
    watchId = NativeGeolocation.watchPosition(handlePosition, handleError, {
      enableHighAccuracy: access === 'precise',
      distanceFilter: DISTANCE_FILTER_M,
    });
    if (Platform.OS === 'android') {
      requestNetworkFix();
    }
  }

  // The library does not report a permission that was revoked in Settings.
  checkLocationAccess().then(handleAccess, () => onFailure('unavailable'));

  return () => {
    isStopped = true;
    if (watchId !== null) {
      NativeGeolocation.clearWatch(watchId);
    }
  };
}
