// The rider's position as the start of a trip.

import { useState } from 'react';

import { getDistanceM } from '../../helpers/geometry';
import type { Coordinate } from '../../platform/map';
import type { LocationState } from '../../stores/locationStore';
import { useAppStore } from '../useAppContext';

/** Smaller moves are GPS noise, and must not request offers again. */
const MIN_MOVE_M = 50;

type LocationStatus =
  'undetermined' | 'denied' | 'locating' | 'unavailable' | 'known';

export function getLocationStatus(location: LocationState): LocationStatus {
  if (location.permission !== 'granted') {
    return location.permission;
  }
  if (location.coordinate) {
    return 'known';
  }
  return location.isUnavailable ? 'unavailable' : 'locating';
}

export function isLocationRuledOut(status: LocationStatus): boolean {
  return status === 'denied' || status === 'unavailable';
}

export function useRiderLocation() {
  const status = useAppStore('location', getLocationStatus);
  const latest = useAppStore('location', state => state.coordinate);
  const [position, setPosition] = useState(latest);
  if (hasMoved(position, latest)) {
    setPosition(latest);
  }
  return { status, position };
}

function hasMoved(from: Coordinate | null, to: Coordinate | null): boolean {
  return from && to ? getDistanceM(from, to) > MIN_MOVE_M : from !== to;
}
