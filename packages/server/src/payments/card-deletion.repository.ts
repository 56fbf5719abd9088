// SQL for removed cards that the processor still stores.
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import {
  getLeaseExpiry,
  getRetryTime,
  matchDueRows,
} from '../database/due-work.js';
import {
  type CardDeletionRow,
  cardDeletions,
  isUnsettledPayment,
  payments,
} from '../database/schema/payments.js';

@Injectable()
export class CardDeletionRepository {
  constructor(private readonly database: Database) {}

  async insertDeletion(
    executor: Executor,
    values: typeof cardDeletions.$inferInsert
  ): Promise<void> {
    await executor.insert(cardDeletions).values(values);
  }

  /** Skips cards with a payment that is still pending or authorized. */
  leaseDueDeletions(now: Date): Promise<CardDeletionRow[]> {
    const isCardUnused = sql`not exists (
      select from ${payments}
      where ${payments.paymentMethodId} = ${cardDeletions.id} and ${isUnsettledPayment}
    )`;
    return this.database
      .update(cardDeletions)
      .set({ dueAt: getLeaseExpiry(now) })
      .where(
        matchDueRows(cardDeletions.id, cardDeletions.dueAt, now, isCardUnused)
      )
      .returning();
  }

  async postponeDeletion(
    { id, failureCount }: CardDeletionRow,
    now: Date
  ): Promise<void> {
    await this.database
      .update(cardDeletions)
      .set({
        dueAt: getRetryTime(now, failureCount),
        failureCount: failureCount + 1,
      })
      .where(eq(cardDeletions.id, id));
  }

  async finishDeletion(id: string): Promise<void> {
    await this.database.delete(cardDeletions).where(eq(cardDeletions.id, id));
  }
}
