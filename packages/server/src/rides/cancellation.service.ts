// Cancels a ride for its rider. Reconciliation tells dispatch afterwards.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import { ApiException } from '../common/api-exception.js';
import {
  createRideNotFoundException,
  RideReaderService,
} from './ride-reader.service.js';
import { RideWriterService } from './ride-writer.service.js';
import type { CancelRideRequest, Ride } from './rides.dto.js';
import { cancelAsRider } from './rules/ride-endings.js';
import { getCancellationFeeCents } from './rules/ride-policy.js';

@Injectable()
export class CancellationService {
  constructor(
    private readonly areaService: AreaService,
    private readonly rideReader: RideReaderService,
    private readonly rideWriter: RideWriterService
  ) {}

  async cancelRide(
    userId: string,
    rideId: string,
    { acceptedFeeCents }: CancelRideRequest
  ): Promise<Ride> {
    const { cancelFreeMinutes } = this.areaService.settings;
    await this.rideWriter.changeRide(rideId, (ride, now) => {
      if (ride.userId !== userId) {
        throw createRideNotFoundException(rideId);
      }
      if (ride.state === 'cancelled') {
        return ride;
      }
      const feeCents = getCancellationFeeCents(ride, cancelFreeMinutes, now);
      if (feeCents === null) {
        throw new ApiException(
          'ride_not_cancellable',
          `A ride in the state ${ride.state} cannot be cancelled`
        );
      }
      if (feeCents > acceptedFeeCents) {
        throw new ApiException(
          'cancellation_fee_changed',
          'The fee is higher than acceptedFeeCents',
          {
            feeCents,
          }
        );
      }
      return cancelAsRider(ride, feeCents, now);
    });
    return this.rideReader.getRide(userId, rideId);
  }
}
