// Turns places into the ends of a trip, and finds trips that cannot be offered.

import type { Coordinate } from '../../platform/map';
import type { Place, SavedPlace, ServiceArea } from '../../services/types';
import type {
  DraftEnd,
  TripEnd,
  TripEndRole,
} from '../../stores/tripDraftStore';
import { getAreaVertices, getDistanceM, isInsideArea } from '../geometry';

export const MIN_TRIP_DISTANCE_M = 200;
const SURROUNDINGS_WIDTH_M = 2000;

export interface TripProblem {
  kind: 'outside' | 'tooShort' | 'noStop';
  /** The end that the rider should change. */
  end: TripEndRole;
}

export type EndCoordinates = Record<TripEndRole, Coordinate | null>;

export function convertPlace({ name, street, lat, lng }: Place): TripEnd {
  return { name, detail: street || null, lat, lng };
}

export function convertSavedPlace({ address, lat, lng }: SavedPlace): TripEnd {
  return { name: address, detail: null, lat, lng };
}

export function getEndCoordinates(
  ends: Record<TripEndRole, DraftEnd>,
  position: Coordinate | null
): EndCoordinates {
  const { origin, destination } = ends;
  return {
    origin: origin === 'currentLocation' ? position : origin,
    destination: destination === 'currentLocation' ? position : destination,
  };
}

/** Whether a map can show `coordinate` together with the area's outline. */
export function isInOrNearArea(
  coordinate: Coordinate,
  area: ServiceArea
): boolean {
  return (
    isInsideArea(coordinate, area) ||
    getAreaVertices(area).some(
      vertex => getDistanceM(vertex, coordinate) < SURROUNDINGS_WIDTH_M
    )
  );
}

/** Answers at once and offline; the server repeats these checks for offers. */
export function findTripProblem(
  { origin, destination }: EndCoordinates,
  area: ServiceArea
): TripProblem | null {
  if (destination && !isInsideArea(destination, area)) {
    return { kind: 'outside', end: 'destination' };
  }
  if (origin && !isInsideArea(origin, area)) {
    return { kind: 'outside', end: 'origin' };
  }
  if (
    origin &&
    destination &&
    getDistanceM(origin, destination) < MIN_TRIP_DISTANCE_M
  ) {
    return { kind: 'tooShort', end: 'destination' };
  }
  return null;
}
