// The part of data export and account deletion that concerns rides.
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.js';
import { OffersService } from '../offers/offers.service.js';
import { PaymentMethodsService } from '../payments/payment-methods.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { createRideActiveException } from './booking-attempt.service.js';
import { RatingsRepository } from './ratings.repository.js';
import { RideReaderService } from './ride-reader.service.js';
import type { Ride } from './rides.dto.js';
import { RidesRepository } from './rides.repository.js';

@Injectable()
export class RideAccountService {
  constructor(
    private readonly offersService: OffersService,
    private readonly paymentMethodsService: PaymentMethodsService,
    private readonly paymentsService: PaymentsService,
    private readonly ratingsRepository: RatingsRepository,
    private readonly rideReader: RideReaderService,
    private readonly ridesRepository: RidesRepository
  ) {}

  exportRides(userId: string): Promise<Ride[]> {
    return this.rideReader.listAllRides(userId);
  }

  /**
   * Erases what is personal in rides, ratings, offers, cards and payments.
   * The caller holds the lock on the user's row, so no booking can start.
   */
  async eraseUserData(transaction: Transaction, userId: string): Promise<void> {
    const currentRideId = await this.ridesRepository.findCurrentRideId(
      transaction,
      userId
    );
    if (currentRideId) {
      throw createRideActiveException(currentRideId);
    }
    const rides = await this.ridesRepository.lockUserRides(transaction, userId);
    const trips = rides.flatMap(({ itinerary }) =>
      itinerary
        ? [{ origin: itinerary.origin, destination: itinerary.destination }]
        : []
    );
    await this.offersService.eraseUserOffers(transaction, userId, trips);
    await this.ridesRepository.eraseItineraries(transaction, userId);
    await this.ratingsRepository.eraseComments(transaction, userId);
    await this.paymentsService.eraseCardDetails(transaction, userId);
    await this.paymentMethodsService.eraseUserMethods(transaction, userId);
  }
}
