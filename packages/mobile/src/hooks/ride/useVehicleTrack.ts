// The vehicle's live position and estimates.

import { useQuery } from '@tanstack/react-query';

import {
  mergeVehicleTrack,
  type VehicleTrack,
} from '../../helpers/ride/vehicleTrack';
import type { Ride } from '../../services/types';
import {
  getVehiclePositionQuery,
  type VehiclePosition,
} from '../../services/vehiclePositionCache';

/** Re-renders on every position, so only small components may use it. */
export function useVehicleTrack(ride: Ride): VehicleTrack {
  return mergeVehicleTrack(
    ride,
    useVehiclePosition(ride.id, position => position) ?? null
  );
}

/** Re-renders only when the result of `selectValue` changes. */
export function useVehiclePosition<Value>(
  rideId: string,
  selectValue: (position: VehiclePosition | null) => Value
): Value | undefined {
  return useQuery({ ...getVehiclePositionQuery(rideId), select: selectValue })
    .data;
}
