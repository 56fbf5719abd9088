// SQL for receipts and their numbers.
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import {
  Database,
  getOnlyRow,
  type Transaction,
} from '../database/database.js';
import { payments } from '../database/schema/payments.js';
import {
  receiptCounters,
  type ReceiptRow,
  receipts,
} from '../database/schema/receipts.js';

export type OwnedReceipt = ReceiptRow & { userId: string };

@Injectable()
export class ReceiptsRepository {
  constructor(private readonly database: Database) {}

  /** The counter stays locked until the transaction ends. */
  async incrementCounter(
    transaction: Transaction,
    year: number
  ): Promise<number> {
    const rows = await transaction
      .insert(receiptCounters)
      .values({ year, receiptCount: 1 })
      .onConflictDoUpdate({
        target: receiptCounters.year,
        set: { receiptCount: sql`${receiptCounters.receiptCount} + 1` },
      })
      .returning();
    return getOnlyRow(rows).receiptCount;
  }

  async insertReceipt(
    transaction: Transaction,
    row: ReceiptRow
  ): Promise<void> {
    await transaction.insert(receipts).values(row);
  }

  /** Call it only for a payment that has exactly one receipt. */
  async getPaymentReceipt(
    transaction: Transaction,
    paymentId: string
  ): Promise<ReceiptRow> {
    return getOnlyRow(
      await transaction
        .select()
        .from(receipts)
        .where(eq(receipts.paymentId, paymentId))
    );
  }

  async getReceipt(id: string): Promise<OwnedReceipt> {
    return getOnlyRow(await this.selectReceipts(eq(receipts.id, id)));
  }

  listRideReceipts(rideId: string): Promise<ReceiptRow[]> {
    return this.selectReceipts(eq(receipts.rideId, rideId));
  }

  listUserReceipts(userId: string): Promise<ReceiptRow[]> {
    return this.selectReceipts(eq(payments.userId, userId));
  }

  private selectReceipts(condition: SQL): Promise<OwnedReceipt[]> {
    return this.database
      .select({ ...getTableColumns(receipts), userId: payments.userId })
      .from(receipts)
      .innerJoin(payments, eq(payments.id, receipts.paymentId))
      .where(condition)
      .orderBy(receipts.issuedAt, receipts.receiptNumber);
  }
}
