// What the camera keeps in view in each phase of a ride.

import {
  decodePolyline,
  getDistanceM,
  getRideDestination,
} from '../../helpers/geometry';
import { getRidePhase } from '../../helpers/ride/ridePhase';
import { mergeVehicleTrack } from '../../helpers/ride/vehicleTrack';
import type { Coordinate } from '../../platform/map';
import type { Ride } from '../../services/types';
import type { MapFocus } from '../useFollowingCamera';
import { useVehiclePosition } from './useVehicleTrack';
import type { WalkGuidance } from './useWalkGuidance';

const MIN_APPROACH_RADIUS_M = 256;
const PADDING_SHARES = { side: 0.12, top: 0.2 };

export function useRideFocus(ride: Ride, guidance: WalkGuidance): MapFocus {
  const phase = getRidePhase(ride);
  const approachRadiusM = useApproachRadiusM(ride);
  const walkCoordinates = [
    guidance.walk.target,
    ...decodePolyline(guidance.walk.route.polyline),
    ...(guidance.position ? [guidance.position] : []),
  ];

  function getCoordinates(): Coordinate[] {
    switch (phase) {
      case 'walk':
      case 'arrived':
      case 'droppedOff':
        return walkCoordinates;
      case 'approach':
        return [
          ...walkCoordinates,
          ...getApproachCoordinates(ride, approachRadiusM),
        ];
      default:
        return [
          ...decodePolyline(ride.routePolyline),
          ...decodePolyline(ride.remainingPolyline ?? ''),
          getRideDestination(ride),
        ];
    }
  }

  return { key: phase, coordinates: getPaddedCorners(getCoordinates()) };
}

/** Leaves room for a label at either side, and for a banner at the top. */
function getPaddedCorners(coordinates: Coordinate[]): Coordinate[] {
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const sidePadding = (east - west) * PADDING_SHARES.side;
  return [
    { lat: south, lng: west - sidePadding },
    {
      lat: north + (north - south) * PADDING_SHARES.top,
      lng: east + sidePadding,
    },
  ];
}

/**
 * The vehicle's distance from the pickup stop, rounded up to a power of two.
 * The camera thus closes in when the distance halves, not on every position.
 */
function useApproachRadiusM(ride: Ride): number {
  const radiusM = useVehiclePosition(ride.id, position => {
    const { vehicle } = mergeVehicleTrack(ride, position);
    const distanceM =
      vehicle && getRidePhase(ride) === 'approach'
        ? getDistanceM(vehicle, ride.pickupStop)
        : 0;
    return Math.max(
      2 ** Math.ceil(Math.log2(distanceM)),
      MIN_APPROACH_RADIUS_M
    );
  });
  return radiusM ?? MIN_APPROACH_RADIUS_M;
}

/** The vehicle's path from just before it comes within `radiusM` of the stop. */
function getApproachCoordinates(ride: Ride, radiusM: number): Coordinate[] {
  const path = [
    ...(ride.vehicle ? [ride.vehicle] : []),
    ...decodePolyline(ride.remainingPolyline ?? ''),
    ride.pickupStop,
  ];
  const entryIndex = path.findIndex(
    point => getDistanceM(point, ride.pickupStop) <= radiusM
  );
  return path.slice(Math.max(entryIndex - 1, 0));
}
