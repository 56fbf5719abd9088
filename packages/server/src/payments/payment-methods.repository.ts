// SQL for stored cards. Callers that write hold the lock on the user's row.
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  type Executor,
  getOnlyRow,
  type Transaction,
} from '../database/database.js';
import {
  type PaymentMethodRow,
  paymentMethods,
} from '../database/schema/payments.js';

@Injectable()
export class PaymentMethodsRepository {
  /** Oldest first. */
  listMethods(executor: Executor, userId: string): Promise<PaymentMethodRow[]> {
    return executor
      .select()
      .from(paymentMethods)
      .where(eq(paymentMethods.userId, userId))
      .orderBy(paymentMethods.sequenceNumber);
  }

  async insertMethod(
    transaction: Transaction,
    values: typeof paymentMethods.$inferInsert
  ): Promise<PaymentMethodRow> {
    return getOnlyRow(
      await transaction.insert(paymentMethods).values(values).returning()
    );
  }

  async setDefaultMethod(
    transaction: Transaction,
    method: PaymentMethodRow
  ): Promise<void> {
    // Two statements, because the unique index is checked row by row.
    await transaction
      .update(paymentMethods)
      .set({ isDefault: false })
      .where(eq(paymentMethods.userId, method.userId));
    await transaction
      .update(paymentMethods)
      .set({ isDefault: true })
      .where(eq(paymentMethods.id, method.id));
  }

  async deleteMethod(transaction: Transaction, id: string): Promise<void> {
    await transaction.delete(paymentMethods).where(eq(paymentMethods.id, id));
  }
}
