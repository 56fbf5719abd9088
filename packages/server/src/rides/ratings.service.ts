// Stores a rider's rating of a completed ride.
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import type { RatingRow } from '../database/schema/ratings.js';
import {
  type CreateRatingRequest,
  type Rating,
  toRating,
} from './ratings.dto.js';
import { RatingsRepository } from './ratings.repository.js';
import { createRideNotFoundException } from './ride-reader.service.js';
import { incrementVersion, RideWriterService } from './ride-writer.service.js';
import { isRatingWindowOpen } from './rules/ride-policy.js';

@Injectable()
export class RatingsService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: RatingsRepository,
    private readonly rideWriter: RideWriterService
  ) {}

  async rateRide(
    userId: string,
    rideId: string,
    request: CreateRatingRequest
  ): Promise<Rating> {
    const rating: RatingRow = {
      id: randomUUID(),
      rideId,
      stars: request.stars,
      tags: [...new Set(request.tags)],
      comment: request.comment || null,
      createdAt: this.clock.now(),
    };
    const ratedRide = await this.rideWriter.changeRide(
      rideId,
      async (ride, now, transaction) => {
        // Without an itinerary, the account was deleted during this request.
        if (ride.userId !== userId || !ride.itinerary) {
          throw createRideNotFoundException(rideId);
        }
        if (ride.state !== 'completed') {
          throw new ApiException(
            'ride_not_completed',
            `A ride in the state ${ride.state} cannot be rated`
          );
        }
        if (await this.repository.hasRating(transaction, rideId)) {
          throw new ApiException('already_rated', 'The ride has a rating');
        }
        if (!isRatingWindowOpen(ride, now)) {
          throw new ApiException(
            'rating_window_closed',
            'ratingClosesAt has passed'
          );
        }
        await this.repository.insertRating(transaction, rating);
        return incrementVersion(ride);
      }
    );
    if (!ratedRide) {
      throw createRideNotFoundException(rideId);
    }
    return toRating(rating);
  }
}
