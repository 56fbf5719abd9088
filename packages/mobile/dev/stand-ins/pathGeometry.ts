// Measures along a path, for simulated walking.

import { getDistanceM } from '../../src/helpers/geometry';
import type { Coordinate } from '../../src/platform/map';

/** @returns The length in metres. */
export function getPathLength(path: Coordinate[]): number {
  return path.reduce(
    (lengthM, point, index) =>
      lengthM + getDistanceM(path[index - 1] ?? point, point),
    0
  );
}

/** @returns The point `distanceM` from the start, or the end of `path`. */
export function getPointAlongPath(
  path: Coordinate[],
  distanceM: number
): Coordinate {
  let [start] = path;
  if (!start) {
    throw new Error('path must contain at least one coordinate.');
  }
  let remainingM = distanceM;
  for (const end of path.slice(1)) {
    const segmentM = getDistanceM(start, end);
    if (remainingM < segmentM) {
      const fraction = remainingM / segmentM;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    }
    remainingM -= segmentM;
    start = end;
  }
  return start;
}
