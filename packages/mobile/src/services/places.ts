// Address search and reverse geocoding.

import type { Coordinate } from '../platform/map';
import { formatCoordinate, unwrapResult, type ApiClient } from './client';

export function searchPlaces(
  api: ApiClient,
  text: string,
  proximity: Coordinate | null,
  signal: AbortSignal
) {
  const query = {
    q: text,
    proximity: proximity ? formatCoordinate(proximity) : undefined,
  };
  return unwrapResult(api.GET('/places', { params: { query }, signal }));
}

export function findNearestPlace(
  api: ApiClient,
  coordinate: Coordinate,
  signal?: AbortSignal
) {
  const query = { coordinate: formatCoordinate(coordinate) };
  return unwrapResult(
    api.GET('/places/reverse', { params: { query }, signal })
  );
}
