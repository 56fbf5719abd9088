// Ratings of completed rides, at most one per ride.
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { rides } from './rides.js';

export const RATING_TAGS = ['punctual', 'clean', 'driver', 'route'] as const;

export const ratings = pgTable('ratings', {
  id: uuid().primaryKey().defaultRandom(),
  rideId: uuid()
    .notNull()
    .unique('ratings_ride_unique')
    .references(() => rides.id),
  stars: integer().notNull(),
  tags: text({ enum: RATING_TAGS }).array().notNull(),
  comment: text(),
  createdAt: createTimestampColumn().notNull(),
});

export type RatingRow = typeof ratings.$inferSelect;
