// Ride offers for a trip.

import type { Coordinate } from '../platform/map';
import { formatCoordinate, unwrapResult, type ApiClient } from './client';
import type { MobilityNeeds } from './types';

export interface OfferRequest {
  from: Coordinate;
  to: Coordinate;
  passengers: number;
  mobilityNeeds: MobilityNeeds;
}

export function listOffers(
  api: ApiClient,
  request: OfferRequest,
  signal?: AbortSignal
) {
  const query = {
    from: formatCoordinate(request.from),
    to: formatCoordinate(request.to),
    passengers: request.passengers,
    ...request.mobilityNeeds,
  };
  return unwrapResult(api.GET('/offers', { params: { query }, signal }));
}
