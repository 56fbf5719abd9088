// Captures, releases or refunds due payments, and shows the result on the ride.
import { Injectable } from '@nestjs/common';
import type { DueWorkHandler } from '../database/due-work.js';
import type { PaymentRow } from '../database/schema/payments.js';
import { PaymentsService } from '../payments/payments.service.js';
import {
  incrementVersion,
  RideWriterService,
} from '../rides/ride-writer.service.js';
import { appendEvent } from '../rides/rules/ride-events.js';

@Injectable()
export class SettlementHandler implements DueWorkHandler<PaymentRow> {
  readonly kind = 'settlement';

  constructor(
    private readonly paymentsService: PaymentsService,
    private readonly rideWriter: RideWriterService
  ) {}

  leaseDueRows(): Promise<PaymentRow[]> {
    return this.paymentsService.leaseDuePayments();
  }

  async processRow(payment: PaymentRow): Promise<void> {
    const status = await this.paymentsService.settleAtProcessor(payment);
    await this.rideWriter.changeRide(
      payment.rideId,
      async (ride, now, transaction) => {
        const hasChanged = await this.paymentsService.recordStatus(
          transaction,
          payment.id,
          status
        );
        if (!hasChanged) {
          return ride;
        }
        return status === 'refunded'
          ? appendEvent(ride, 'refunded', now)
          : incrementVersion(ride);
      }
    );
  }

  postponeRow(payment: PaymentRow): Promise<void> {
    return this.paymentsService.postponeSettlement(payment);
  }
}
