// The mean of a set of coordinates.
import type { Coordinate } from '../area/geometry.js';

export function findCentroid(coordinates: readonly Coordinate[]): Coordinate {
  const centroid = { lat: 0, lng: 0 };
  for (const { lat, lng } of coordinates) {
    centroid.lat += lat / coordinates.length;
    centroid.lng += lng / coordinates.length;
  }
  return centroid;
}
