// Where on a walking route the rider is, and what is left of it.

import polyline from '@mapbox/polyline';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

import type { Coordinate } from '../../platform/map';
import type { Ride, WalkingRoute } from '../../services/types';
import {
  decodePolyline,
  getDistanceM,
  getRideDestination,
  toPosition,
} from '../geometry';

/** Wider than a street plus the usual error of a phone's position. */
export const OFF_ROUTE_DISTANCE_M = 35;
/** From farther away, the rider is not on this walk at all. */
const MAX_TRACKING_DISTANCE_M = 300;
const ARRIVAL_DISTANCE_M = 12;

export interface Walk {
  route: WalkingRoute;
  target: Coordinate & { name: string };
}

export interface WalkProgress {
  /** `untracked`: the position is unknown, or far from the route. */
  status: 'untracked' | 'onRoute' | 'offRoute' | 'arrived';
  remainingM: number;
  remainingMinutes: number;
  remainingPolyline: string;
  /** From 0 at the route's start to 1 at its end. */
  fraction: number;
  nextStepIndex: number;
  distanceToStepM: number;
  distanceToRouteM: number;
}

/** The walk to the pickup stop, or after the drop-off the final one. */
export function getPlannedWalk(ride: Ride): Walk {
  return ride.state === 'completed'
    ? {
        route: ride.walkFromStop,
        target: { ...getRideDestination(ride), name: ride.destAddress },
      }
    : { route: ride.walkToStop, target: ride.pickupStop };
}

/** `hadArrived` widens the arrival zone, so that GPS noise cannot undo it. */
export function getWalkProgress(
  { route, target }: Walk,
  position: Coordinate | null,
  hadArrived = false
): WalkProgress {
  const match = position && matchToRoute(route, position);
  if (!match || match.distanceToRouteM > MAX_TRACKING_DISTANCE_M) {
    return {
      status: 'untracked',
      remainingM: route.distanceM,
      remainingMinutes: Math.max(route.minutes, 1),
      remainingPolyline: route.polyline,
      fraction: 0,
      nextStepIndex: 0,
      distanceToStepM: 0,
      distanceToRouteM: 0,
    };
  }

  const { walkedM, distanceToRouteM, remainingPolyline } = match;
  const isOffRoute = distanceToRouteM > OFF_ROUTE_DISTANCE_M;
  const hasArrived =
    getDistanceM(position, target) <=
    (hadArrived ? OFF_ROUTE_DISTANCE_M : ARRIVAL_DISTANCE_M);
  const lengthM = Math.max(route.distanceM, 1);
  const remainingM =
    Math.max(lengthM - walkedM, 0) + (isOffRoute ? distanceToRouteM : 0);
  const walkingStatus = isOffRoute ? 'offRoute' : 'onRoute';

  return {
    status: hasArrived ? 'arrived' : walkingStatus,
    remainingM,
    remainingMinutes: Math.max(
      Math.round((route.minutes * remainingM) / lengthM),
      1
    ),
    remainingPolyline: hasArrived ? '' : remainingPolyline,
    fraction: hasArrived ? 1 : Math.min(walkedM / lengthM, 1),
    distanceToRouteM,
    ...findNextStep(route, walkedM),
  };
}

function matchToRoute(route: WalkingRoute, position: Coordinate) {
  const coordinates = decodePolyline(route.polyline).map(toPosition);
  if (coordinates.length < 2) {
    return null;
  }
  const { geometry, properties } = nearestPointOnLine(
    { type: 'LineString', coordinates },
    toPosition(position),
    { units: 'meters' }
  );
  return {
    walkedM: properties.totalDistance,
    distanceToRouteM: properties.pointDistance,
    remainingPolyline: polyline.fromGeoJSON({
      type: 'LineString',
      coordinates: [
        geometry.coordinates,
        ...coordinates.slice(properties.segmentIndex + 1),
      ],
    }),
  };
}

function findNextStep({ steps }: WalkingRoute, walkedM: number) {
  let stepStartM = 0;
  for (const [index, step] of steps.entries()) {
    if (stepStartM > walkedM) {
      return { nextStepIndex: index, distanceToStepM: stepStartM - walkedM };
    }
    stepStartM += step.distanceM;
  }
  return { nextStepIndex: steps.length - 1, distanceToStepM: 0 };
}
