// The life of a payment. Callers that pass a transaction hold the ride's lock.
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import { type DueWorkKind, WORK_DUE_CHANNEL } from '../database/due-work.js';
import { PubSubService } from '../database/pub-sub.service.js';
import type {
  BilledService,
  Obligation,
  PaymentMethodRow,
  PaymentRow,
  PaymentStatus,
} from '../database/schema/payments.js';
import type { RideRow } from '../database/schema/rides.js';
import { ProcessorClient } from '../processor-client/processor-client.service.js';
import { PaymentsRepository } from './payments.repository.js';
import { ReceiptsService } from './receipts.service.js';
import {
  advanceStatus,
  getSettlementAction,
  listRequiredReceipts,
  type SettlementAction,
} from './settlement-rules.js';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly clock: Clock,
    private readonly processorClient: ProcessorClient,
    private readonly pubSub: PubSubService,
    private readonly receiptsService: ReceiptsService,
    private readonly repository: PaymentsRepository
  ) {}

  /** Stores the payment `ride.paymentId` before the processor learns of it. */
  createPendingPayment(
    transaction: Transaction,
    ride: RideRow,
    method: PaymentMethodRow
  ): Promise<void> {
    return this.repository.insertPayment(transaction, {
      id: ride.paymentId,
      rideId: ride.id,
      userId: ride.userId,
      paymentMethodId: method.id,
      methodLast4: method.last4,
      methodBrand: method.brand,
      amountCents: ride.fareCents,
      currency: ride.currency,
      status: 'pending',
      serviceDate: ride.pickupFrom,
      createdAt: this.clock.now(),
    });
  }

  /** Decides whether the payment is owed, which makes its settlement due. */
  async setObligation(
    transaction: Transaction,
    paymentId: string,
    obligation: Obligation,
    service: BilledService = 'ride'
  ): Promise<void> {
    const payment = await this.repository.lockPayment(transaction, paymentId);
    await this.savePayment(transaction, { ...payment, obligation, service });
  }

  /**
   * Stores a status that the processor reported, together with its receipts.
   * Resolves to whether the stored status changed.
   */
  async recordStatus(
    transaction: Transaction,
    paymentId: string,
    observed: PaymentStatus
  ): Promise<boolean> {
    const payment = await this.repository.lockPayment(transaction, paymentId);
    const status = advanceStatus(payment.status, observed);
    await this.savePayment(transaction, { ...payment, status });
    for (const kind of listRequiredReceipts(payment.status, status)) {
      await this.receiptsService.issueReceipt(transaction, payment, kind);
    }
    return status !== payment.status;
  }

  /**
   * Makes the processor fulfil the payment's obligation, and resolves to the
   * resulting status. It reads the status first, because an earlier call may
   * have taken effect without a response.
   */
  async settleAtProcessor(payment: PaymentRow): Promise<PaymentStatus> {
    const { id, obligation } = payment;
    const observed = await this.processorClient.getPaymentStatus(id);
    const status = advanceStatus(payment.status, observed ?? 'pending');
    const action = getSettlementAction(obligation, status);
    if (!action) {
      return status;
    }
    const result = advanceStatus(status, await this.sendAction(id, action));
    if (getSettlementAction(obligation, result)) {
      throw new Error(
        `The ${action} of payment ${id} left the status ${result}`
      );
    }
    return result;
  }

  leaseDuePayments(): Promise<PaymentRow[]> {
    return this.repository.leaseDuePayments(this.clock.now());
  }

  postponeSettlement(payment: PaymentRow): Promise<void> {
    return this.repository.postponeSettlement(payment, this.clock.now());
  }

  eraseCardDetails(transaction: Transaction, userId: string): Promise<void> {
    return this.repository.eraseCardDetails(transaction, userId);
  }

  private sendAction(
    id: string,
    action: SettlementAction
  ): Promise<PaymentStatus> {
    switch (action) {
      case 'capture':
        return this.processorClient.capturePayment(id);
      case 'release':
        return this.processorClient.releasePayment(id);
      case 'refund':
        return this.processorClient.refundPayment(id);
    }
  }

  private async savePayment(
    transaction: Transaction,
    { id, status, obligation, service }: PaymentRow
  ): Promise<void> {
    const isDue = getSettlementAction(obligation, status) !== null;
    await this.repository.updatePayment(transaction, id, {
      status,
      obligation,
      service,
      settlementDueAt: isDue ? this.clock.now() : null,
      settlementFailureCount: 0,
    });
    if (isDue) {
      await this.pubSub.publish(
        transaction,
        WORK_DUE_CHANNEL,
        'settlement' satisfies DueWorkKind
      );
    }
  }
}
