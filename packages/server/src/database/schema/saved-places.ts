// Addresses that a rider has saved under a label.
import {
  bigint,
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users.js';

export const savedPlaces = pgTable(
  'saved_places',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a rider's places by creation. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  table => [index('saved_places_user_index').on(table.userId)]
);

export type SavedPlaceRow = typeof savedPlaces.$inferSelect;
