// Decides whether a booking request may proceed, and opens its attempt.
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import { addMilliseconds, SECOND_MS } from '../common/duration.js';
import { isUuid } from '../common/is-uuid.js';
import { Database, type Transaction } from '../database/database.js';
import type { OfferRow } from '../database/schema/offers.js';
import type { RideRow } from '../database/schema/rides.js';
import type { UserRow } from '../database/schema/users.js';
import { OffersService } from '../offers/offers.service.js';
import { PaymentMethodsService } from '../payments/payment-methods.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { UsersService } from '../users/users.service.js';
import { RideWriterService } from './ride-writer.service.js';
import type { BookRideRequest } from './rides.dto.js';
import { RidesRepository } from './rides.repository.js';

const ATTEMPT_DURATION_MS = 30 * SECOND_MS;

export interface BookingAttempt {
  ride: RideRow;
  dispatchOfferId: string;
  processorCardId: string;
}

export type AttemptResult =
  | { outcome: 'opened'; attempt: BookingAttempt }
  | { outcome: 'already_booked'; rideId: string };

function createOfferExpiredException(): ApiException {
  return new ApiException('offer_expired', 'offerId is unknown or has expired');
}

export function createBookingRefusedException(): ApiException {
  return new ApiException('booking_refused', 'The offer could not be booked');
}

export function createRideActiveException(rideId: string): ApiException {
  return new ApiException(
    'ride_already_active',
    'The user has an open or active ride',
    { rideId }
  );
}

/** Passes for a ride that was booked, and for one that may be tried again. */
function assertRepeatable(ride: RideRow, userId: string): void {
  if (ride.userId !== userId) {
    throw createOfferExpiredException();
  }
  if (ride.attemptId) {
    throw new ApiException(
      'booking_in_progress',
      'An attempt to book offerId is running'
    );
  }
  if (ride.cancelReason === 'booking_failed') {
    throw createBookingRefusedException();
  }
}

@Injectable()
export class BookingAttemptService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly offersService: OffersService,
    private readonly paymentMethodsService: PaymentMethodsService,
    private readonly paymentsService: PaymentsService,
    private readonly repository: RidesRepository,
    private readonly rideWriter: RideWriterService,
    private readonly usersService: UsersService
  ) {}

  /** Commits an open ride with a pending payment, or throws the refusal. */
  async openAttempt(
    userId: string,
    request: BookRideRequest
  ): Promise<AttemptResult> {
    if (!isUuid(request.offerId)) {
      throw createOfferExpiredException();
    }
    return this.database.transaction(async transaction => {
      const user = await this.usersService.lockUser(transaction, userId);
      const earlierRide = await this.repository.lockRideByOffer(
        transaction,
        request.offerId
      );
      if (earlierRide) {
        assertRepeatable(earlierRide, userId);
      }
      if (earlierRide?.bookedAt) {
        return { outcome: 'already_booked', rideId: earlierRide.id };
      }

      const { offer, method } = await this.checkPreconditions(
        transaction,
        user,
        request
      );
      const attemptColumns = this.createAttemptColumns(offer, request);
      const ride = earlierRide
        ? await this.rideWriter.saveChange(transaction, earlierRide, {
            ...earlierRide,
            ...attemptColumns,
          })
        : await this.repository.insertRide(transaction, {
            ...this.createRideColumns(userId, offer),
            ...attemptColumns,
          });
      if (!ride) {
        // Another user is booking the same offer at this moment.
        throw createOfferExpiredException();
      }
      await this.paymentsService.createPendingPayment(
        transaction,
        ride,
        method
      );
      const { dispatchOfferId } = offer;
      const { processorCardId } = method;
      return {
        outcome: 'opened',
        attempt: { ride, dispatchOfferId, processorCardId },
      };
    });
  }

  private async checkPreconditions(
    transaction: Transaction,
    user: UserRow,
    request: BookRideRequest
  ) {
    const currentRideId = await this.repository.findCurrentRideId(
      transaction,
      user.id
    );
    if (currentRideId) {
      throw createRideActiveException(currentRideId);
    }
    const offer = await this.offersService.findValidOffer(
      transaction,
      request.offerId
    );
    if (!offer) {
      throw createOfferExpiredException();
    }
    if (!this.usersService.isProfileComplete(user)) {
      throw new ApiException(
        'profile_incomplete',
        'Booking needs name, phone and the current terms version'
      );
    }
    const method = await this.paymentMethodsService.findPaymentMethod(
      transaction,
      user.id,
      request.paymentMethodId
    );
    if (!method) {
      throw new ApiException(
        'payment_method_required',
        'The user has no card, or none with paymentMethodId'
      );
    }
    return { offer, method };
  }

  private createAttemptColumns(
    offer: OfferRow,
    { originAddress, destAddress }: BookRideRequest
  ) {
    return {
      attemptId: randomUUID(),
      attemptDeadline: addMilliseconds(this.clock.now(), ATTEMPT_DURATION_MS),
      paymentId: randomUUID(),
      itinerary: { ...offer.itinerary, originAddress, destAddress },
    };
  }

  private createRideColumns(userId: string, offer: OfferRow) {
    const now = this.clock.now();
    return {
      id: randomUUID(),
      userId,
      offerId: offer.id,
      state: 'requested' as const,
      passengers: offer.passengers,
      pickupFrom: offer.pickupFrom,
      pickupTo: offer.pickupTo,
      dropoffEta: offer.arrivalEta,
      bookedDropoffEta: offer.arrivalEta,
      notifiedDropoffEta: offer.arrivalEta,
      fareCents: offer.fareCents,
      currency: offer.currency,
      createdAt: now,
      updatedAt: now,
    };
  }
}
