// Walking routes.

import type { Coordinate } from '../platform/map';
import { formatCoordinate, unwrapResult, type ApiClient } from './client';
import type { MobilityNeeds } from './types';

export function getWalkingRoute(
  api: ApiClient,
  from: Coordinate,
  to: Coordinate,
  { stepFree, walkingSpeed }: MobilityNeeds
) {
  const query = {
    from: formatCoordinate(from),
    to: formatCoordinate(to),
    stepFree,
    walkingSpeed,
  };
  return unwrapResult(api.GET('/walk', { params: { query } }));
}
