// Booking, reading, cancelling and rating rides.

import { unwrapResult, type ApiClient } from './client';
import type { BookingRequest, RatingInput } from './types';

export function bookRide(api: ApiClient, request: BookingRequest) {
  return unwrapResult(api.POST('/rides', { body: request }));
}

export function listRides(api: ApiClient, cursor: string | undefined) {
  return unwrapResult(api.GET('/rides', { params: { query: { cursor } } }));
}

export function getActiveRide(api: ApiClient) {
  return unwrapResult(api.GET('/rides/active'));
}

export function getRide(api: ApiClient, id: string) {
  return unwrapResult(api.GET('/rides/{id}', { params: { path: { id } } }));
}

export function cancelRide(
  api: ApiClient,
  id: string,
  acceptedFeeCents: number
) {
  return unwrapResult(
    api.POST('/rides/{id}/cancel', {
      params: { path: { id } },
      body: { acceptedFeeCents },
    })
  );
}

export function rateRide(api: ApiClient, id: string, rating: RatingInput) {
  return unwrapResult(
    api.POST('/rides/{id}/rating', { params: { path: { id } }, body: rating })
  );
}

export function listReceipts(api: ApiClient, id: string) {
  return unwrapResult(
    api.GET('/rides/{id}/receipts', { params: { path: { id } } })
  );
}
