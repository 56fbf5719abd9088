// Polls dispatch for active rides without recent snapshots, and ends rides
// that dispatch has lost or never finishes.
import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DueWorkHandler } from '../database/due-work.js';
import { DispatchClient } from '../dispatch-client/dispatch-client.service.js';
import type { BookingSnapshot } from '../dispatch-client/dispatch-contract.js';
import { RideWriterService } from '../rides/ride-writer.service.js';
import { type LeasedRide, RidesRepository } from '../rides/rides.repository.js';
import { abandonRide } from '../rides/rules/ride-endings.js';
import {
  getDropoffDeadline,
  isActiveState,
} from '../rides/rules/ride-policy.js';
import {
  applySnapshot,
  getNextPollTime,
} from '../rides/rules/ride-snapshots.js';

@Injectable()
export class DispatchPollHandler implements DueWorkHandler<LeasedRide> {
  readonly kind = 'dispatch_poll';
  private readonly logger = new Logger(DispatchPollHandler.name);

  constructor(
    private readonly clock: Clock,
    private readonly dispatchClient: DispatchClient,
    private readonly ridesRepository: RidesRepository,
    private readonly rideWriter: RideWriterService
  ) {}

  leaseDueRows(): Promise<LeasedRide[]> {
    const now = this.clock.now();
    return this.ridesRepository.leaseDueRides(
      'pollDueAt',
      now,
      getNextPollTime(now)
    );
  }

  async processRow({ id: rideId }: LeasedRide): Promise<void> {
    const snapshot = await this.pollBooking(rideId);
    await this.rideWriter.changeRide(rideId, (storedRide, now) => {
      const ride = snapshot
        ? applySnapshot(storedRide, snapshot, now)
        : storedRide;
      const isKnownToDispatch = snapshot !== null;
      if (
        !isActiveState(ride.state) ||
        (isKnownToDispatch && now < getDropoffDeadline(ride))
      ) {
        return ride;
      }
      this.logger.error(
        { rideId, isKnownToDispatch },
        'Cancelling a ride that dispatch lost or did not finish'
      );
      return abandonRide(ride, now);
    });
  }

  /** Resolves to null for an unknown booking, and to undefined in an outage. */
  private async pollBooking(
    rideId: string
  ): Promise<BookingSnapshot | null | undefined> {
    try {
      return await this.dispatchClient.getBooking(rideId);
    } catch (error) {
      this.logger.warn({ err: error, rideId }, 'Cannot poll the booking');
      return undefined;
    }
  }
}
