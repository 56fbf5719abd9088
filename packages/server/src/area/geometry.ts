// Geometry helpers shared by the area import, search and routing.
import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import { earthRadius } from '@turf/helpers';
import type { MultiPolygon, Polygon } from 'geojson';
import type { Coordinate } from '../common/coordinate.js';

export type { Coordinate };

/** A position on a local plane, in metres east (x) and north (y). */
export interface PlanarPoint {
  x: number;
  y: number;
}

const METRES_PER_DEGREE = (earthRadius * Math.PI) / 180;

/** Converts to GeoJSON's axis order. */
export function toPosition({ lat, lng }: Coordinate): [number, number] {
  return [lng, lat];
}

/** Rounds to six decimals (about 0.1 m), the precision of the area files. */
export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Math.round(lat * 1e6) / 1e6, lng: Math.round(lng * 1e6) / 1e6 };
}

/** Returns the geodesic distance in metres. */
export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  return distance(toPosition(from), toPosition(to), { units: 'meters' });
}

/** Returns the initial bearing in degrees clockwise from north, 0 to 360. */
export function measureBearing(from: Coordinate, to: Coordinate): number {
  return (bearing(toPosition(from), toPosition(to)) + 360) % 360;
}

/** Returns the coordinate at `fraction` (0 to 1) of a short segment. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** A hole is outside; the boundary, also that of a hole, is inside. */
export function isInsidePolygon(
  coordinate: Coordinate,
  polygon: Polygon | MultiPolygon
): boolean {
  return booleanPointInPolygon(toPosition(coordinate), polygon);
}

/**
 * An equirectangular projection for spatial indexes and inner loops. Within
 * 20 km of `origin`, planar distances are within 0.5% of geodesic ones.
 */
export class LocalProjection {
  private readonly metresPerDegreeLng: number;

  constructor(private readonly origin: Coordinate) {
    this.metresPerDegreeLng =
      METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  }

  toPoint({ lat, lng }: Coordinate): PlanarPoint {
    return {
      x: (lng - this.origin.lng) * this.metresPerDegreeLng,
      y: (lat - this.origin.lat) * METRES_PER_DEGREE,
    };
  }

  toCoordinate({ x, y }: PlanarPoint): Coordinate {
    return {
      lat: this.origin.lat + y / METRES_PER_DEGREE,
      lng: this.origin.lng + x / this.metresPerDegreeLng,
    };
  }
}
