// Maps a ride's rows to the API's Ride.
import type { NotificationSettings } from '../common/notification-settings.js';
import type { RideRow } from '../database/schema/rides.js';
import { toPayment } from '../payments/payments.dto.js';
import { toRating } from './ratings.dto.js';
import type { RideRecord } from './ride-reader.repository.js';
import type { Ride, RideEvent } from './rides.dto.js';
import {
  getCancellationFeeCents,
  getChargedCents,
  getFreeCancellationEnd,
  getPoolingDelayMinutes,
  getRatingDeadline,
  getVehicleWaitEnd,
  isRatingWindowOpen,
} from './rules/ride-policy.js';

function formatOptionalTime(time: Date | null): string | null {
  return time?.toISOString() ?? null;
}

function toRideEvents(
  ride: RideRow,
  settings: NotificationSettings
): RideEvent[] {
  return ride.events.map((event, index) => {
    const isEnabled =
      event.type === 'dropoff_eta_changed'
        ? settings.delays
        : settings.rideUpdates;
    return {
      id: `${ride.id}:${index}`,
      type: event.type,
      occurredAt: event.occurredAt,
      shouldNotify: event.isNotable && isEnabled,
      dropoffEta: event.dropoffEta ?? null,
      delayMinutes: event.delayMinutes ?? null,
    };
  });
}

export function toRide(
  { ride, itinerary, payment, rating, notificationSettings }: RideRecord,
  cancelFreeMinutes: number,
  now: Date
): Ride {
  const { origin, destination, ...details } = itinerary;
  return {
    id: ride.id,
    userId: ride.userId,
    offerId: ride.offerId,
    version: ride.version,
    state: ride.state,
    cancelReason: ride.cancelReason,
    ...details,
    originLat: origin.lat,
    originLng: origin.lng,
    destLat: destination.lat,
    destLng: destination.lng,
    pickupStopId: details.pickupStop.id,
    dropoffStopId: details.dropoffStop.id,
    remainingPolyline: ride.remainingPolyline,
    passengers: ride.passengers,
    vehicleId: ride.vehicle?.id ?? null,
    vehicle: ride.vehicle,
    vehicleDescription: ride.vehicle?.description ?? details.vehicleDescription,
    pickupFrom: ride.pickupFrom.toISOString(),
    pickupTo: ride.pickupTo.toISOString(),
    pickupEta: formatOptionalTime(ride.pickupEta),
    dropoffEta: ride.dropoffEta.toISOString(),
    bookedDropoffEta: ride.bookedDropoffEta.toISOString(),
    poolingDelayMinutes: getPoolingDelayMinutes(ride),
    bookedAt: formatOptionalTime(ride.bookedAt),
    vehicleArrivedAt: formatOptionalTime(ride.vehicleArrivedAt),
    vehicleWaitsUntil: formatOptionalTime(
      ride.vehicleArrivedAt && getVehicleWaitEnd(ride)
    ),
    boardedAt: formatOptionalTime(ride.boardedAt),
    endedAt: formatOptionalTime(ride.endedAt),
    fareCents: ride.fareCents,
    currency: ride.currency,
    chargedCents: getChargedCents(ride),
    cancellationFeeCents: getCancellationFeeCents(ride, cancelFreeMinutes, now),
    freeCancellationUntil: formatOptionalTime(
      ride.bookedAt && getFreeCancellationEnd(ride.bookedAt, cancelFreeMinutes)
    ),
    paymentId: payment.id,
    payment: toPayment(payment),
    rating: rating && toRating(rating),
    canRate: !rating && isRatingWindowOpen(ride, now),
    ratingClosesAt: formatOptionalTime(getRatingDeadline(ride)),
    events: toRideEvents(ride, notificationSettings),
    createdAt: ride.createdAt.toISOString(),
    updatedAt: ride.updatedAt.toISOString(),
  };
}
