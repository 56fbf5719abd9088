// SQL that reads rides together with their payment and rating.
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { NotificationSettings } from '../common/notification-settings.js';
import { Database } from '../database/database.js';
import { type PaymentRow, payments } from '../database/schema/payments.js';
import { type RatingRow, ratings } from '../database/schema/ratings.js';
import {
  isCurrentRide,
  type RideItinerary,
  type RideRow,
  rides,
} from '../database/schema/rides.js';
import { users } from '../database/schema/users.js';

export interface RideRecord {
  ride: RideRow;
  itinerary: RideItinerary;
  payment: PaymentRow;
  rating: RatingRow | null;
  notificationSettings: NotificationSettings;
}

type JoinedRow = Omit<RideRecord, 'itinerary'>;

const NEWEST_FIRST = [desc(rides.bookedAt), desc(rides.id)];

/** Omits the rides of deleted accounts, which have no itinerary. */
function toRecords(rows: JoinedRow[]): RideRecord[] {
  return rows.flatMap(row => {
    const { itinerary } = row.ride;
    return itinerary ? [{ ...row, itinerary }] : [];
  });
}

@Injectable()
export class RideReaderRepository {
  // Building and planning the join takes longer than running it for one ride.
  private readonly selectById;
  private readonly selectCurrent;

  constructor(private readonly database: Database) {
    this.selectById = this.selectRides(
      eq(rides.id, sql.placeholder('id'))
    ).prepare('select_ride_by_id');
    this.selectCurrent = this.selectRides(
      and(eq(rides.userId, sql.placeholder('userId')), isCurrentRide)
    ).prepare('select_current_ride');
  }

  async findRide(id: string): Promise<RideRecord | undefined> {
    return toRecords(await this.selectById.execute({ id }))[0];
  }

  /** The user's open or active ride. */
  async findCurrentRide(userId: string): Promise<RideRecord | undefined> {
    return toRecords(await this.selectCurrent.execute({ userId }))[0];
  }

  /** Rides that were booked, newest first, after the ride `cursor`. */
  async listBookedRides(
    userId: string,
    limit: number,
    cursor?: string
  ): Promise<RideRecord[]> {
    const isAfterCursor = sql`(${rides.bookedAt}, ${rides.id}) < (
      select booked_at, id from ${rides} where id = ${cursor} and user_id = ${userId}
    )`;
    const query = this.selectRides(
      and(
        eq(rides.userId, userId),
        isNotNull(rides.bookedAt),
        cursor ? isAfterCursor : undefined
      )
    );
    return toRecords(await query.orderBy(...NEWEST_FIRST).limit(limit));
  }

  async listAllRides(userId: string): Promise<RideRecord[]> {
    const query = this.selectRides(eq(rides.userId, userId));
    return toRecords(await query.orderBy(...NEWEST_FIRST));
  }

  private selectRides(condition: SQL | undefined) {
    return this.database
      .select({
        ride: rides,
        payment: payments,
        rating: ratings,
        notificationSettings: users.notificationSettings,
      })
      .from(rides)
      .innerJoin(payments, eq(payments.id, rides.paymentId))
      .innerJoin(users, eq(users.id, rides.userId))
      .leftJoin(ratings, eq(ratings.rideId, rides.id))
      .where(condition);
  }
}
