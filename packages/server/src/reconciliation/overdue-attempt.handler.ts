// Aborts booking attempts past their deadline. It never completes one.
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DueWorkHandler } from '../database/due-work.js';
import { RideWriterService } from '../rides/ride-writer.service.js';
import { type LeasedRide, RidesRepository } from '../rides/rides.repository.js';
import { abortAttempt } from '../rides/rules/ride-endings.js';

@Injectable()
export class OverdueAttemptHandler implements DueWorkHandler<LeasedRide> {
  readonly kind = 'overdue_attempt';

  constructor(
    private readonly clock: Clock,
    private readonly ridesRepository: RidesRepository,
    private readonly rideWriter: RideWriterService
  ) {}

  leaseDueRows(): Promise<LeasedRide[]> {
    return this.ridesRepository.leaseDueRides(
      'attemptDeadline',
      this.clock.now()
    );
  }

  async processRow({ id, attemptId }: LeasedRide): Promise<void> {
    await this.rideWriter.changeRide(id, (ride, now) =>
      ride.attemptId === attemptId ? abortAttempt(ride, now) : ride
    );
  }
}
