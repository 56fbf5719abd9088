// SQL for payments.
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import {
  Database,
  getOnlyRow,
  type Transaction,
} from '../database/database.js';
import {
  getLeaseExpiry,
  getRetryTime,
  matchDueRows,
} from '../database/due-work.js';
import { type PaymentRow, payments } from '../database/schema/payments.js';

@Injectable()
export class PaymentsRepository {
  constructor(private readonly database: Database) {}

  async insertPayment(
    transaction: Transaction,
    values: typeof payments.$inferInsert
  ): Promise<void> {
    await transaction.insert(payments).values(values);
  }

  async lockPayment(transaction: Transaction, id: string): Promise<PaymentRow> {
    return getOnlyRow(
      await transaction
        .select()
        .from(payments)
        .where(eq(payments.id, id))
        .for('no key update')
    );
  }

  async updatePayment(
    transaction: Transaction,
    id: string,
    changes: Partial<PaymentRow>
  ): Promise<void> {
    await transaction.update(payments).set(changes).where(eq(payments.id, id));
  }

  leaseDuePayments(now: Date): Promise<PaymentRow[]> {
    return this.database
      .update(payments)
      .set({ settlementDueAt: getLeaseExpiry(now) })
      .where(matchDueRows(payments.id, payments.settlementDueAt, now))
      .returning();
  }

  async postponeSettlement(payment: PaymentRow, now: Date): Promise<void> {
    await this.database
      .update(payments)
      .set({
        settlementDueAt: getRetryTime(now, payment.settlementFailureCount),
        settlementFailureCount: payment.settlementFailureCount + 1,
      })
      .where(
        and(eq(payments.id, payment.id), isNotNull(payments.settlementDueAt))
      );
  }

  async eraseCardDetails(
    transaction: Transaction,
    userId: string
  ): Promise<void> {
    await transaction
      .update(payments)
      .set({ methodLast4: '', methodBrand: '' })
      .where(eq(payments.userId, userId));
  }
}
