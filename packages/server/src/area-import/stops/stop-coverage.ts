// Measures how many addresses have a stop within a given walk.
import type { Coordinate } from '../../area/geometry.js';
import { findPaths, TargetSet } from '../../routing/graph/path-search.js';
import type { TravelNetwork } from '../../routing/graph/travel-network.js';

export const SHORT_WALK_M = 200;
export const ACCEPTABLE_WALK_M = 400;

export interface StopCoverage {
  maxWalkM: number;
  addressCount: number;
}

export function measureStopCoverage(
  network: TravelNetwork,
  stops: Coordinate[],
  addresses: Coordinate[]
): StopCoverage[] {
  const stopTargets = new TargetSet(network.snapItems(stops));
  const walksM = network
    .snapItems(addresses)
    .flatMap(
      address =>
        findPaths(address, stopTargets, ACCEPTABLE_WALK_M).at(0)?.lengthM ?? []
    );
  return [SHORT_WALK_M, ACCEPTABLE_WALK_M].map(maxWalkM => ({
    maxWalkM,
    addressCount: walksM.filter(walkM => walkM <= maxWalkM).length,
  }));
}
