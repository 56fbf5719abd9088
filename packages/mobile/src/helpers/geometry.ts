// Distances, containment and conversions of coordinates.

import polyline from '@mapbox/polyline';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

import type { Coordinate } from '../platform/map';
import type { Ride, ServiceArea } from '../services/types';

export function decodePolyline(encoded: string): Coordinate[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

/** Converts to a GeoJSON position. */
export function toPosition({ lat, lng }: Coordinate): [number, number] {
  return [lng, lat];
}

/** Converts from a GeoJSON position. */
export function toCoordinate([lng = 0, lat = 0]: number[]): Coordinate {
  return { lat, lng };
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance(toPosition(from), toPosition(to), { units: 'meters' });
}

export function isSameCoordinate(
  first: Coordinate,
  second: Coordinate
): boolean {
  return getDistanceM(first, second) < 1;
}

export function isInsideArea(
  coordinate: Coordinate,
  area: ServiceArea
): boolean {
  return booleanPointInPolygon(toPosition(coordinate), area.polygon);
}

/** Every vertex of the area's polygon, for fitting the camera. */
export function getAreaVertices(area: ServiceArea): Coordinate[] {
  return area.polygon.coordinates.flat(2).map(toCoordinate);
}

export function getRideOrigin(ride: Ride): Coordinate {
  return { lat: ride.originLat, lng: ride.originLng };
}

export function getRideDestination(ride: Ride): Coordinate {
  return { lat: ride.destLat, lng: ride.destLng };
}
