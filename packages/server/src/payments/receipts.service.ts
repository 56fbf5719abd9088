// Issues, lists and e-mails receipts.
import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { AreaService } from '../area/area.service.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import type { PaymentRow } from '../database/schema/payments.js';
import type { ReceiptKind, ReceiptRow } from '../database/schema/receipts.js';
import { JobQueue } from '../jobs/job-queue.js';
import { UserMailService } from '../users/user-mail.service.js';
import { composeReceiptMail } from './receipt-mail.js';
import { type Receipt, toReceipt } from './receipts.dto.js';
import { ReceiptsRepository } from './receipts.repository.js';
import { calculateVatCents } from './settlement-rules.js';

const SEND_RECEIPT_TASK = 'send_receipt';

type ReceiptAmounts = Pick<
  ReceiptRow,
  'grossCents' | 'vatCents' | 'vatPercent' | 'correctedReceiptNumber'
>;

@Injectable()
export class ReceiptsService implements OnModuleInit {
  constructor(
    private readonly areaService: AreaService,
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly repository: ReceiptsRepository,
    private readonly userMailService: UserMailService
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerTask(
      SEND_RECEIPT_TASK,
      z.object({ receiptId: z.uuid() }),
      ({ receiptId }) => this.sendReceipt(receiptId)
    );
  }

  async issueReceipt(
    transaction: Transaction,
    payment: PaymentRow,
    kind: ReceiptKind
  ): Promise<void> {
    const { operator } = this.areaService.settings;
    const id = randomUUID();
    const issuedAt = this.clock.now();
    const amounts =
      kind === 'payment'
        ? this.getCaptureAmounts(payment)
        : await this.getRefundAmounts(transaction, payment);
    await this.repository.insertReceipt(transaction, {
      ...amounts,
      id,
      receiptNumber: await this.allocateNumber(transaction, issuedAt),
      paymentId: payment.id,
      rideId: payment.rideId,
      kind,
      issuedAt,
      operatorName: operator.name,
      operatorAddress: operator.address,
      service: payment.service,
      serviceDate: payment.serviceDate,
      currency: payment.currency,
    });
    await this.jobQueue.enqueue(transaction, SEND_RECEIPT_TASK, {
      receiptId: id,
    });
  }

  async listRideReceipts(rideId: string): Promise<Receipt[]> {
    return (await this.repository.listRideReceipts(rideId)).map(toReceipt);
  }

  async listUserReceipts(userId: string): Promise<Receipt[]> {
    return (await this.repository.listUserReceipts(userId)).map(toReceipt);
  }

  private getCaptureAmounts({ amountCents }: PaymentRow): ReceiptAmounts {
    const { vatPercent } = this.areaService.settings;
    return {
      grossCents: amountCents,
      vatCents: calculateVatCents(amountCents, vatPercent),
      vatPercent,
      correctedReceiptNumber: null,
    };
  }

  // The VAT rate may have changed since the capture.
  private async getRefundAmounts(
    transaction: Transaction,
    payment: PaymentRow
  ): Promise<ReceiptAmounts> {
    const original = await this.repository.getPaymentReceipt(
      transaction,
      payment.id
    );
    return {
      grossCents: -original.grossCents,
      vatCents: -original.vatCents,
      vatPercent: original.vatPercent,
      correctedReceiptNumber: original.receiptNumber,
    };
  }

  private async allocateNumber(
    transaction: Transaction,
    issuedAt: Date
  ): Promise<string> {
    const { year } = DateTime.fromJSDate(issuedAt, {
      zone: this.areaService.settings.timezone,
    });
    const receiptCount = await this.repository.incrementCounter(
      transaction,
      year
    );
    return `${year}-${String(receiptCount).padStart(6, '0')}`;
  }

  private async sendReceipt(receiptId: string): Promise<void> {
    const receipt = await this.repository.getReceipt(receiptId);
    await this.userMailService.sendToUser(receipt.userId, formatter =>
      composeReceiptMail(receipt, formatter)
    );
  }
}
