// The part of a ride that changes with every position of its vehicle.

import type { Ride } from '../../services/types';
import type { VehiclePosition } from '../../services/vehiclePositionCache';
import { toTimestamp } from '../time';

const MAX_POSITION_AGE_MS = 30_000;

export type VehicleTrack = Pick<
  Ride,
  'vehicle' | 'pickupEta' | 'dropoffEta' | 'remainingPolyline'
>;

/** Takes each value from the snapshot or the position, whichever is newer. */
export function mergeVehicleTrack(
  ride: Ride,
  position: VehiclePosition | null
): VehicleTrack {
  const { vehicle, pickupEta, dropoffEta, remainingPolyline } = ride;
  const snapshotTrack = { vehicle, pickupEta, dropoffEta, remainingPolyline };
  if (
    !position ||
    position.vehicle.id !== vehicle?.id ||
    toTimestamp(position.vehicle.updatedAt) <= toTimestamp(vehicle.updatedAt)
  ) {
    return snapshotTrack;
  }
  return position.rideVersion < ride.version
    ? { ...snapshotTrack, vehicle: position.vehicle }
    : position;
}

/** When the vehicle is expected at the rider's next stop. */
export function getNextEta(ride: Ride, track: VehicleTrack): string {
  return ride.state === 'on_board'
    ? track.dropoffEta
    : (track.pickupEta ?? ride.pickupFrom);
}

/** Whether the position is older than 30 s at `serverTime`. */
export function isPositionDelayed(
  track: VehicleTrack,
  serverTime: number
): boolean {
  return getPositionAgeMs(track, serverTime) > MAX_POSITION_AGE_MS;
}

export function getPositionAgeMs(
  { vehicle }: VehicleTrack,
  serverTime: number
): number {
  return vehicle ? serverTime - toTimestamp(vehicle.updatedAt) : 0;
}
