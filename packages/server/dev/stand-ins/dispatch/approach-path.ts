// Chooses where an assigned vehicle starts, and its path to the pickup stop.
import {
  type Coordinate,
  measureDistanceM,
} from '../../../src/area/geometry.js';
import type { RoutingService } from '../../../src/routing/routing.service.js';

const START_DISTANCE_M = 1000;

export function findApproachPath(
  pickupStop: Coordinate,
  routing: RoutingService
): Coordinate[] {
  let best = { start: pickupStop, deviationM: Infinity };
  for (const stop of routing.stops) {
    const deviationM = Math.abs(
      measureDistanceM(stop, pickupStop) - START_DISTANCE_M
    );
    if (deviationM < best.deviationM) {
      best = { start: stop, deviationM };
    }
  }
  return (
    routing.findDrivingRoute(best.start, pickupStop)?.coordinates ?? [
      pickupStop,
    ]
  );
}
