// SQL for ratings.
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { type RatingRow, ratings } from '../database/schema/ratings.js';
import { rides } from '../database/schema/rides.js';

@Injectable()
export class RatingsRepository {
  async hasRating(transaction: Transaction, rideId: string): Promise<boolean> {
    return (await transaction.$count(ratings, eq(ratings.rideId, rideId))) > 0;
  }

  async insertRating(transaction: Transaction, row: RatingRow): Promise<void> {
    await transaction.insert(ratings).values(row);
  }

  async eraseComments(transaction: Transaction, userId: string): Promise<void> {
    const userRideIds = transaction
      .select({ id: rides.id })
      .from(rides)
      .where(eq(rides.userId, userId));
    await transaction
      .update(ratings)
      .set({ comment: null })
      .where(inArray(ratings.rideId, userRideIds));
  }
}
