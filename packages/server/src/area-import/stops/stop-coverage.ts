// Measures how many addresses have a stop within a given walk.
import type { Coordinate } from '../../area/geometry.js';
import { TargetSet, type PathSearch } from '../../routing/graph/path-search.js';

export const SHORT_WALK_M = 200;
export const ACCEPTABLE_WALK_M = 400;

export interface StopCoverage {
  maxWalkM: number;
  addressCount: number;
}

export function measureStopCoverage(
  search: PathSearch,
  stops: Coordinate[],
  addresses: Coordinate[]
): StopCoverage[] {
  const stopTargets = new TargetSet(search.network.snapItems(stops));
  const walksM = search.network
    .snapItems(addresses)
    .flatMap(
      address =>
        search.findPaths(address, stopTargets, ACCEPTABLE_WALK_M).at(0)
          ?.lengthM ?? []
    );
  return [SHORT_WALK_M, ACCEPTABLE_WALK_M].map(maxWalkM => ({
    maxWalkM,
    addressCount: walksM.filter(walkM => walkM <= maxWalkM).length,
  }));
}
