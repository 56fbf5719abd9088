// Books a ride: opens an attempt, authorizes the fare, then books at dispatch.
// No transaction spans the two calls; reconciliation cleans up after a crash.
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { DispatchClient } from '../dispatch-client/dispatch-client.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { ProcessorClient } from '../processor-client/processor-client.service.js';
import {
  type BookingAttempt,
  BookingAttemptService,
  createBookingRefusedException,
} from './booking-attempt.service.js';
import { RideReaderService } from './ride-reader.service.js';
import {
  incrementVersion,
  type RideTransition,
  RideWriterService,
} from './ride-writer.service.js';
import type { BookRideRequest, Ride } from './rides.dto.js';
import { abortAttempt, closeAttempt } from './rules/ride-endings.js';
import { confirmBooking } from './rules/ride-snapshots.js';

@Injectable()
export class BookingService {
  constructor(
    private readonly attemptService: BookingAttemptService,
    private readonly dispatchClient: DispatchClient,
    private readonly paymentsService: PaymentsService,
    private readonly processorClient: ProcessorClient,
    private readonly rideReader: RideReaderService,
    private readonly rideWriter: RideWriterService
  ) {}

  async bookRide(userId: string, request: BookRideRequest): Promise<Ride> {
    const result = await this.attemptService.openAttempt(userId, request);
    if (result.outcome === 'already_booked') {
      return this.rideReader.getRide(userId, result.rideId);
    }
    await this.authorizeFare(result.attempt);
    await this.bookAtDispatch(result.attempt);
    return this.rideReader.getRide(userId, result.attempt.ride.id);
  }

  private async authorizeFare(attempt: BookingAttempt): Promise<void> {
    const { id: rideId, paymentId, fareCents, currency } = attempt.ride;
    const result = await this.processorClient.authorizePayment(paymentId, {
      cardId: attempt.processorCardId,
      amountCents: fareCents,
      currency,
      rideId,
    });
    switch (result.outcome) {
      case 'authorized':
        await this.continueAttempt(attempt, async (ride, _now, transaction) => {
          await this.paymentsService.recordStatus(
            transaction,
            paymentId,
            'authorized'
          );
          return incrementVersion(ride);
        });
        return;
      case 'declined':
        await this.continueAttempt(attempt, async (ride, _now, transaction) => {
          await this.paymentsService.recordStatus(
            transaction,
            paymentId,
            'failed'
          );
          return closeAttempt(ride);
        });
        throw new ApiException('declined', 'The processor declined the fare', {
          reason: result.reason,
          rideId,
        });
      case 'unknown':
        await this.continueAttempt(attempt, async (ride, _now, transaction) => {
          await this.paymentsService.setObligation(
            transaction,
            paymentId,
            'waived'
          );
          return closeAttempt(ride);
        });
        throw new ApiException(
          'processor_unavailable',
          'The processor did not answer the authorization'
        );
    }
  }

  private async bookAtDispatch(attempt: BookingAttempt): Promise<void> {
    const result = await this.dispatchClient.createBooking(attempt.ride.id, {
      offerId: attempt.dispatchOfferId,
    });
    if (result.outcome === 'confirmed') {
      await this.continueAttempt(attempt, (ride, now) =>
        confirmBooking(ride, result.snapshot, now)
      );
      return;
    }
    await this.continueAttempt(attempt, abortAttempt);
    throw result.outcome === 'refused'
      ? createBookingRefusedException()
      : new ApiException(
          'dispatch_unavailable',
          'Dispatch did not answer the booking'
        );
  }

  /** Throws `booking_refused` if reconciliation has aborted the attempt. */
  private async continueAttempt(
    attempt: BookingAttempt,
    transition: RideTransition
  ): Promise<void> {
    await this.rideWriter.changeRide(
      attempt.ride.id,
      (ride, now, transaction) => {
        if (ride.attemptId !== attempt.ride.attemptId) {
          throw createBookingRefusedException();
        }
        return transition(ride, now, transaction);
      }
    );
  }
}
