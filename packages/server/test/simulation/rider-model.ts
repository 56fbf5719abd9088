// The booking rules for one rider, written down again without the server's code.
import type { BookingSnapshot } from '../../src/dispatch-client/dispatch-contract.js';
import type { Offer } from '../../src/offers/offers.dto.js';
import { RideModel } from './ride-model.js';

const OFFER_VALIDITY_MS = 90_000;
const ATTEMPT_DURATION_MS = 30_000;

/** What the server learned from its two calls during one booking request. */
export interface BookingCalls {
  authorization?: 'authorized' | 'declined' | 'unknown';
  booking?: 'confirmed' | 'refused' | 'unknown';
  rideId?: string;
  /** The confirmation, and any event that overtook it. */
  snapshots: BookingSnapshot[];
}

export class RiderModel {
  /** The rides that were booked, oldest first. */
  readonly rides: RideModel[] = [];
  private readonly offerExpiryMs = new Map<string, number>();
  private readonly abortedOfferIds = new Set<string>();

  findRide(rideId: string): RideModel | undefined {
    return this.rides.find(ride => ride.id === rideId);
  }

  receiveOffer(offer: Offer, nowMs: number): void {
    this.offerExpiryMs.set(offer.id, nowMs + OFFER_VALIDITY_MS);
  }

  /** The response that is due before any outgoing call, if there is one. */
  predictImmediateResponse(
    offer: Offer,
    nowMs: number
  ): number | string | undefined {
    if (this.rides.some(ride => ride.offer === offer)) {
      return 201;
    }
    if (this.abortedOfferIds.has(offer.id)) {
      return 'booking_refused';
    }
    if (this.rides.some(ride => ride.isActive)) {
      return 'ride_already_active';
    }
    return nowMs > (this.offerExpiryMs.get(offer.id) ?? 0)
      ? 'offer_expired'
      : undefined;
  }

  /** Returns the expected HTTP status, or the expected error code. */
  finishAttempt(
    offer: Offer,
    calls: BookingCalls,
    startMs: number,
    nowMs: number
  ): number | string {
    if (calls.authorization !== 'authorized') {
      return calls.authorization === 'declined'
        ? 'declined'
        : 'processor_unavailable';
    }
    const isOverdue = nowMs - startMs > ATTEMPT_DURATION_MS;
    if (isOverdue || calls.booking !== 'confirmed' || !calls.rideId) {
      this.abortedOfferIds.add(offer.id);
      return isOverdue || calls.booking === 'refused'
        ? 'booking_refused'
        : 'dispatch_unavailable';
    }
    const ride = new RideModel(calls.rideId, offer, nowMs);
    for (const snapshot of calls.snapshots) {
      ride.receiveSnapshot(snapshot, nowMs);
    }
    this.rides.push(ride);
    return 201;
  }
}
