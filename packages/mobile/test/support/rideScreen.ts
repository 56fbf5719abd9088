// Opens a ride's screen, and plays the vehicle and the rider's walk.

import {
  createVehicle,
  DEMO_TRIP,
  getTimeIn,
  RIDE_ID,
} from '../../dev/fixtures';
import type { FakeBackend } from '../../dev/stand-ins/FakeBackend';
import { getPointAlongPath } from '../../dev/stand-ins/pathGeometry';
import { decodePolyline } from '../../src/helpers/geometry';
import type {
  PositionMessage,
  Ride,
  WalkingRoute,
} from '../../src/services/types';
import { applyChange, renderApp, type RenderAppOptions } from './renderApp';

/** Home is left out of the stack, so that there is only one map. */
export function renderRideScreen(ride: Ride, options?: RenderAppOptions) {
  return renderApp({
    ride,
    routes: [{ name: 'ActiveRide', params: { rideId: RIDE_ID } }],
    ...options,
  });
}

/** By default a position of the approaching vehicle, measured just now. */
export function sendPosition(
  backend: FakeBackend,
  overrides?: Partial<PositionMessage>
) {
  return applyChange(() =>
    backend.stream.sendMessage({
      type: 'position',
      vehicle: createVehicle({ updatedAt: backend.getServerTime() }),
      pickupEta: getTimeIn(2),
      dropoffEta: getTimeIn(12),
      remainingPolyline: DEMO_TRIP.approach.remainingPolyline,
      ...overrides,
    })
  );
}

export function getPointOnWalk(route: WalkingRoute, distanceM: number) {
  return getPointAlongPath(decodePolyline(route.polyline), distanceM);
}
