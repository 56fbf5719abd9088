// Commits a ride's change together with all that follows from it: settlement,
// the dispatch cancellation, e-mails and the stream message.
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { type DueWorkKind, WORK_DUE_CHANNEL } from '../database/due-work.js';
import { PubSubService } from '../database/pub-sub.service.js';
import type { RideRow } from '../database/schema/rides.js';
import { PaymentsService } from '../payments/payments.service.js';
import { RideMailService } from './ride-mail.service.js';
import {
  encodeRideNotification,
  RIDE_CHANGED_CHANNEL,
} from './ride-notifications.js';
import { RidesRepository } from './rides.repository.js';
import { getBilledService, getObligation } from './rules/ride-policy.js';

/** Returns the changed ride. It may write related rows in `transaction`. */
export type RideTransition = (
  ride: RideRow,
  now: Date,
  transaction: Transaction
) => RideRow | Promise<RideRow>;

/** A transition returns this when only a related row, which the API shows, changed. */
export function incrementVersion(ride: RideRow): RideRow {
  return { ...ride, version: ride.version + 1 };
}

@Injectable()
export class RideWriterService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly paymentsService: PaymentsService,
    private readonly pubSub: PubSubService,
    private readonly repository: RidesRepository,
    private readonly rideMailService: RideMailService
  ) {}

  /** Applies `transition` under the ride's lock; undefined for an unknown ride. */
  changeRide(
    rideId: string,
    transition: RideTransition
  ): Promise<RideRow | undefined> {
    return this.database.transaction(async transaction => {
      const ride = await this.repository.lockRide(transaction, rideId);
      if (!ride) {
        return undefined;
      }
      const changedRide = await transition(ride, this.clock.now(), transaction);
      return this.saveChange(transaction, ride, changedRide);
    });
  }

  /** The caller has locked the ride, and `before` is the row that it read. */
  async saveChange(
    transaction: Transaction,
    before: RideRow,
    changedRide: RideRow
  ): Promise<RideRow> {
    if (isDeepStrictEqual(before, changedRide)) {
      return before;
    }
    const after = {
      ...changedRide,
      version: before.version + 1,
      updatedAt: this.clock.now(),
    };
    await this.repository.updateRide(transaction, before, after);

    const obligation = getObligation(after);
    if (obligation !== getObligation(before)) {
      const service = getBilledService(after);
      await this.paymentsService.setObligation(
        transaction,
        after.paymentId,
        obligation,
        service
      );
    }
    if (after.cancellationDueAt && !before.cancellationDueAt) {
      await this.pubSub.publish(
        transaction,
        WORK_DUE_CHANNEL,
        'dispatch_cancellation' satisfies DueWorkKind
      );
    }
    await this.rideMailService.enqueueMails(transaction, before, after);
    await this.pubSub.publish(
      transaction,
      RIDE_CHANGED_CHANNEL,
      encodeRideNotification({ rideId: after.id, version: after.version })
    );
    return after;
  }
}
