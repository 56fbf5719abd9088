// Delivers committed cancellations to dispatch.
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DueWorkHandler } from '../database/due-work.js';
import { DispatchClient } from '../dispatch-client/dispatch-client.service.js';
import { RideWriterService } from '../rides/ride-writer.service.js';
import { type LeasedRide, RidesRepository } from '../rides/rides.repository.js';
import { waiveCancellationFee } from '../rides/rules/ride-endings.js';
import { applySnapshot } from '../rides/rules/ride-snapshots.js';

@Injectable()
export class DispatchCancellationHandler implements DueWorkHandler<LeasedRide> {
  readonly kind = 'dispatch_cancellation';

  constructor(
    private readonly clock: Clock,
    private readonly dispatchClient: DispatchClient,
    private readonly ridesRepository: RidesRepository,
    private readonly rideWriter: RideWriterService
  ) {}

  leaseDueRows(): Promise<LeasedRide[]> {
    return this.ridesRepository.leaseDueRides(
      'cancellationDueAt',
      this.clock.now()
    );
  }

  async processRow({ id }: LeasedRide): Promise<void> {
    // The response reveals whether dispatch had cancelled or lost the booking.
    const snapshot = await this.dispatchClient.cancelBooking(id);
    await this.rideWriter.changeRide(id, (ride, now) => ({
      ...(snapshot
        ? applySnapshot(ride, snapshot, now)
        : waiveCancellationFee(ride, now)),
      cancellationDueAt: null,
    }));
  }

  postponeRow(ride: LeasedRide): Promise<void> {
    return this.ridesRepository.postponeCancellation(ride, this.clock.now());
  }
}
