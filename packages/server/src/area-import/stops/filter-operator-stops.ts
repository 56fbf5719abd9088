// Keeps those of an operator's stops that riders and vehicles can reach.
import { isInsidePolygon } from '../../area/geometry.js';
import { TravelNetwork } from '../../routing/graph/travel-network.js';
import { DRIVING_PROFILE } from '../../routing/graph/travel-profiles.js';
import type { VirtualStop } from '../../routing/routing.dto.js';
import type { ImportContext } from '../import-context.js';
import { InputError } from '../input/input-error.js';

const MAX_STREET_DISTANCE_M = 100;

export function filterOperatorStops(
  stops: VirtualStop[],
  walkingNetwork: TravelNetwork,
  { boundary, skipLog }: ImportContext
): VirtualStop[] {
  const networks = [
    walkingNetwork,
    new TravelNetwork(walkingNetwork.graph, DRIVING_PROFILE),
  ];
  const usableStops = stops.filter(stop => {
    if (!isInsidePolygon(stop, boundary)) {
      skipLog.recordSkip('stops of stops.csv outside the boundary');
      return false;
    }
    const isReachable = networks.every(network =>
      network.snapCoordinate(stop, MAX_STREET_DISTANCE_M)
    );
    if (!isReachable) {
      skipLog.recordSkip(
        `stop of stops.csv more than ${MAX_STREET_DISTANCE_M} m from a street: ${stop.id} (${stop.name})`
      );
    }
    return isReachable;
  });
  if (usableStops.length < 2) {
    throw new InputError(
      'stops.csv',
      `${usableStops.length} of ${stops.length} stops lie inside the boundary and on a street, expected at least 2. Check that stop_lat and stop_lon are not swapped.`
    );
  }
  return usableStops;
}
