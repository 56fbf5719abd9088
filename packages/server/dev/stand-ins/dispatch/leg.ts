// A drive along a path at constant speed, and the position on it at a time.
import {
  type Coordinate,
  interpolateCoordinate,
  measureBearing,
  measureDistanceM,
  roundCoordinate,
} from '../../../src/area/geometry.js';

export interface Leg {
  /** At least one coordinate. */
  path: Coordinate[];
  startTime: Date;
  endTime: Date;
}

export interface LegProgress {
  coordinate: Coordinate;
  heading: number;
  /** Starts at `coordinate`. */
  remainingPath: Coordinate[];
}

function getElapsedFraction({ startTime, endTime }: Leg, time: Date): number {
  if (time >= endTime) {
    return 1;
  }
  if (time <= startTime) {
    return 0;
  }
  return (
    (time.getTime() - startTime.getTime()) /
    (endTime.getTime() - startTime.getTime())
  );
}

export function getLegProgress(leg: Leg, time: Date): LegProgress {
  const segments = leg.path.map((from, index) => {
    const to = leg.path[index + 1] ?? from;
    return { index, from, to, lengthM: measureDistanceM(from, to) };
  });
  const totalM = segments.reduce((sum, { lengthM }) => sum + lengthM, 0);

  let distanceM = totalM * getElapsedFraction(leg, time);
  let heading = 0;
  for (const { index, from, to, lengthM } of segments) {
    if (lengthM > 0) {
      heading = Math.round(measureBearing(from, to));
    }
    if (distanceM < lengthM || index === segments.length - 1) {
      const fraction = lengthM > 0 ? distanceM / lengthM : 0;
      const coordinate = roundCoordinate(
        interpolateCoordinate(from, to, fraction)
      );
      return {
        coordinate,
        heading,
        remainingPath: [coordinate, ...leg.path.slice(index + 1)],
      };
    }
    distanceM -= lengthM;
  }
  throw new Error('leg.path must not be empty');
}
