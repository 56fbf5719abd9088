// SQL that locks, writes and leases rides.
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import {
  getLeaseExpiry,
  getRetryTime,
  matchDueRows,
} from '../database/due-work.js';
import {
  isCurrentRide,
  type RideRow,
  rides,
} from '../database/schema/rides.js';

type DueTimeColumn = 'attemptDeadline' | 'pollDueAt' | 'cancellationDueAt';

export type LeasedRide = Pick<
  RideRow,
  'id' | 'attemptId' | 'cancellationFailureCount'
>;

@Injectable()
export class RidesRepository {
  constructor(private readonly database: Database) {}

  async lockRide(
    transaction: Transaction,
    id: string
  ): Promise<RideRow | undefined> {
    const [ride] = await this.lockRides(transaction, eq(rides.id, id));
    return ride;
  }

  async lockRideByOffer(
    transaction: Transaction,
    offerId: string
  ): Promise<RideRow | undefined> {
    const [ride] = await this.lockRides(
      transaction,
      eq(rides.offerId, offerId)
    );
    return ride;
  }

  lockUserRides(transaction: Transaction, userId: string): Promise<RideRow[]> {
    return this.lockRides(transaction, eq(rides.userId, userId));
  }

  /** The id of the user's open or active ride. */
  async findCurrentRideId(
    transaction: Transaction,
    userId: string
  ): Promise<string | undefined> {
    const [ride] = await transaction
      .select({ id: rides.id })
      .from(rides)
      .where(and(eq(rides.userId, userId), isCurrentRide));
    return ride?.id;
  }

  /** Resolves to undefined if the offer already has a ride. */
  async insertRide(
    transaction: Transaction,
    values: typeof rides.$inferInsert
  ): Promise<RideRow | undefined> {
    const [ride] = await transaction
      .insert(rides)
      .values(values)
      .onConflictDoNothing({ target: rides.offerId })
      .returning();
    return ride;
  }

  /** Writes only the changed columns, so that the large itinerary is not stored again. */
  async updateRide(
    transaction: Transaction,
    before: RideRow,
    after: RideRow
  ): Promise<void> {
    const changedColumns = Object.entries(after).filter(
      ([column, value]) => value !== before[column as keyof RideRow]
    );
    await transaction
      .update(rides)
      .set(Object.fromEntries(changedColumns))
      .where(eq(rides.id, before.id));
  }

  async eraseItineraries(
    transaction: Transaction,
    userId: string
  ): Promise<void> {
    await transaction
      .update(rides)
      .set({ itinerary: null, vehicle: null })
      .where(eq(rides.userId, userId));
  }

  leaseDueRides(
    column: DueTimeColumn,
    now: Date,
    leaseExpiry = getLeaseExpiry(now)
  ): Promise<LeasedRide[]> {
    return this.database
      .update(rides)
      .set({ [column]: leaseExpiry })
      .where(matchDueRows(rides.id, rides[column], now))
      .returning({
        id: rides.id,
        attemptId: rides.attemptId,
        cancellationFailureCount: rides.cancellationFailureCount,
      });
  }

  async postponeCancellation(
    { id, cancellationFailureCount }: LeasedRide,
    now: Date
  ): Promise<void> {
    await this.database
      .update(rides)
      .set({
        cancellationDueAt: getRetryTime(now, cancellationFailureCount),
        cancellationFailureCount: cancellationFailureCount + 1,
      })
      .where(and(eq(rides.id, id), isNotNull(rides.cancellationDueAt)));
  }

  // Every statement that locks several rides orders them by id, to avoid deadlocks.
  private lockRides(
    transaction: Transaction,
    condition: SQL
  ): Promise<RideRow[]> {
    return transaction
      .select()
      .from(rides)
      .where(condition)
      .orderBy(rides.id)
      .for('no key update');
  }
}
