// Enqueues and sends the booking confirmation and the operator's cancellation.
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { AreaService } from '../area/area.service.js';
import type { Transaction } from '../database/database.js';
import type { RideRow } from '../database/schema/rides.js';
import { JobQueue } from '../jobs/job-queue.js';
import { UserMailService } from '../users/user-mail.service.js';
import {
  composeConfirmationMail,
  composeOperatorCancellationMail,
} from './ride-mail.js';
import { RideReaderRepository } from './ride-reader.repository.js';
import { getFreeCancellationEnd } from './rules/ride-policy.js';

const SEND_CONFIRMATION_TASK = 'send_booking_confirmation';
const SEND_OPERATOR_CANCELLATION_TASK = 'send_operator_cancellation';

const payloadSchema = z.object({ rideId: z.uuid() });

@Injectable()
export class RideMailService implements OnModuleInit {
  constructor(
    private readonly areaService: AreaService,
    private readonly jobQueue: JobQueue,
    private readonly repository: RideReaderRepository,
    private readonly userMailService: UserMailService
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerTask(
      SEND_CONFIRMATION_TASK,
      payloadSchema,
      ({ rideId }) => this.sendConfirmation(rideId)
    );
    this.jobQueue.registerTask(
      SEND_OPERATOR_CANCELLATION_TASK,
      payloadSchema,
      ({ rideId }) => this.sendOperatorCancellation(rideId)
    );
  }

  /** Enqueues the e-mails that the change from `before` to `after` calls for. */
  async enqueueMails(
    transaction: Transaction,
    before: RideRow,
    after: RideRow
  ): Promise<void> {
    const payload = { rideId: after.id };
    if (after.bookedAt && !before.bookedAt) {
      await this.jobQueue.enqueue(transaction, SEND_CONFIRMATION_TASK, payload);
    }
    if (
      after.cancelReason === 'operator' &&
      before.cancelReason !== 'operator'
    ) {
      await this.jobQueue.enqueue(
        transaction,
        SEND_OPERATOR_CANCELLATION_TASK,
        payload
      );
    }
  }

  private async sendConfirmation(rideId: string): Promise<void> {
    const record = await this.repository.findRide(rideId);
    if (!record?.ride.bookedAt) {
      return;
    }
    const freeCancellationEnd = getFreeCancellationEnd(
      record.ride.bookedAt,
      this.areaService.settings.cancelFreeMinutes
    );
    await this.userMailService.sendToUser(record.ride.userId, formatter =>
      composeConfirmationMail(record, freeCancellationEnd, formatter)
    );
  }

  private async sendOperatorCancellation(rideId: string): Promise<void> {
    const record = await this.repository.findRide(rideId);
    if (!record) {
      return;
    }
    await this.userMailService.sendToUser(record.ride.userId, formatter =>
      composeOperatorCancellationMail(record, formatter)
    );
  }
}
