// Request and response schemas of the rating route.
import { z } from 'zod';
import { createTextSchema } from '../common/text.js';
import { RATING_TAGS, type RatingRow } from '../database/schema/ratings.js';

const MAX_COMMENT_LENGTH = 500;

const ratingTagSchema = z.enum(RATING_TAGS).meta({ id: 'RatingTag' });

export const createRatingSchema = z
  .object({
    stars: z.int().min(1).max(5),
    tags: z.array(ratingTagSchema).max(RATING_TAGS.length).optional(),
    comment: createTextSchema(MAX_COMMENT_LENGTH).nullish(),
  })
  .meta({ id: 'CreateRatingRequest' });

export type CreateRatingRequest = z.infer<typeof createRatingSchema>;

export const ratingSchema = z
  .object({
    id: z.uuid(),
    rideId: z.uuid(),
    stars: z.int(),
    tags: z.array(ratingTagSchema),
    comment: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Rating' });

export type Rating = z.infer<typeof ratingSchema>;

export function toRating(row: RatingRow): Rating {
  const { id, rideId, stars, tags, comment, createdAt } = row;
  return {
    id,
    rideId,
    stars,
    tags,
    comment,
    createdAt: createdAt.toISOString(),
  };
}
