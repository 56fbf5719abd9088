// The rules for trips and offers, as pure functions.
import { measureDistanceM } from '../area/geometry.js';
import type { Coordinate } from '../common/coordinate.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../common/duration.js';
import type { DispatchOffer } from '../dispatch-client/dispatch-contract.js';

export const MIN_TRIP_DISTANCE_M = 200;
export const OFFER_VALIDITY_MS = 90 * SECOND_MS;
export const EXPIRED_OFFER_RETENTION_MS = 10 * MINUTE_MS;

export function isTripTooShort(from: Coordinate, to: Coordinate): boolean {
  // Coordinates have a precision of about 0.1 m.
  const distanceM = Math.round(measureDistanceM(from, to) * 10) / 10;
  return distanceM < MIN_TRIP_DISTANCE_M;
}

export function isOfferExpired(offer: { expiresAt: Date }, now: Date): boolean {
  return now > offer.expiresAt;
}

/** Whether a rider who needs `walkingMinutes` to the stop can take the offer. */
export function isOfferFeasible(
  offer: DispatchOffer,
  requestedAt: Date,
  walkingMinutes: number
): boolean {
  const earliestPickup = addMilliseconds(
    requestedAt,
    walkingMinutes * MINUTE_MS
  );
  const pickupFrom = new Date(offer.pickupFrom);
  return (
    offer.originStopId !== offer.destStopId &&
    pickupFrom >= earliestPickup &&
    new Date(offer.pickupTo) >= pickupFrom &&
    new Date(offer.arrivalEta) >= pickupFrom
  );
}
