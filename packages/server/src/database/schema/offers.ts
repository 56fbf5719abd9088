// Offers, which reserve nothing and are purged soon after they expire.
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Coordinate } from '../../common/coordinate.js';
import type { MobilityNeeds } from '../../common/mobility-needs.js';
// eslint-disable-next-line no-restricted-imports -- types of stored JSON only
import type { VirtualStop, WalkingRoute } from '../../routing/routing.dto.js';
import { createTimestampColumn } from '../columns.js';

/** Where and how a rider travels. It is personal data. */
export interface Itinerary {
  origin: Coordinate;
  destination: Coordinate;
  pickupStop: VirtualStop;
  dropoffStop: VirtualStop;
  walkToStop: WalkingRoute;
  walkFromStop: WalkingRoute;
  routePolyline: string;
  vehicleDescription: string;
  mobilityNeeds: MobilityNeeds;
}

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    dispatchOfferId: text().notNull(),
    /** Who asked, for account deletion only; null for a guest. */
    userId: uuid(),
    itinerary: jsonb().$type<Itinerary>().notNull(),
    passengers: integer().notNull(),
    pickupFrom: createTimestampColumn().notNull(),
    pickupTo: createTimestampColumn().notNull(),
    arrivalEta: createTimestampColumn().notNull(),
    fareCents: integer().notNull(),
    currency: text().$type<'EUR'>().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index('offers_expiry_index').on(table.expiresAt)]
);

export type OfferRow = typeof offers.$inferSelect;
