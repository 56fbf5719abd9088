// Rides, from the first booking attempt on.
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {
  BookingSnapshot,
  DispatchVehicle,
} from '../../dispatch-client/dispatch-contract.js';
import { createTimestampColumn } from '../columns.js';
import type { Itinerary } from './offers.js';
import { users } from './users.js';

export const RIDE_STATES = [
  'requested',
  'booked',
  'vehicle_approaching',
  'on_board',
  'completed',
  'cancelled',
  'no_show',
] as const;

export type RideState = (typeof RIDE_STATES)[number];

export const CANCEL_REASONS = ['rider', 'operator', 'booking_failed'] as const;

export const RIDE_EVENT_TYPES = [
  'booked',
  'vehicle_assigned',
  'vehicle_approaching',
  'vehicle_arrived',
  'boarded',
  'dropoff_eta_changed',
  'completed',
  'cancelled',
  'no_show',
  'refunded',
] as const;

export type RideEventType = (typeof RIDE_EVENT_TYPES)[number];

export interface StoredRideEvent {
  type: RideEventType;
  occurredAt: string;
  /** Deserves a notification, if the rider's settings allow it. */
  isNotable: boolean;
  dropoffEta?: string;
  delayMinutes?: number;
}

export interface RideItinerary extends Itinerary {
  originAddress: string;
  destAddress: string;
}

/** Matches open and active rides. Literal, so that the planner uses the index. */
export const isCurrentRide = sql`(attempt_id is not null or state in ('booked', 'vehicle_approaching', 'on_board'))`;

export const rides = pgTable(
  'rides',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    offerId: uuid().notNull().unique('rides_offer_unique'),
    version: integer().notNull().default(1),
    state: text({ enum: RIDE_STATES }).notNull(),
    cancelReason: text({ enum: CANCEL_REASONS }),
    /** Null once the account is deleted. */
    itinerary: jsonb().$type<RideItinerary>(),
    passengers: integer().notNull(),
    pickupFrom: createTimestampColumn().notNull(),
    pickupTo: createTimestampColumn().notNull(),
    events: jsonb().$type<StoredRideEvent[]>().notNull().default([]),

    fareCents: integer().notNull(),
    currency: text().$type<'EUR'>().notNull(),
    isFareWaived: boolean().notNull().default(false),
    /** The payment of the latest booking attempt. */
    paymentId: uuid().notNull(),

    /** Set while a booking attempt runs, which makes the ride open. */
    attemptId: uuid(),
    attemptDeadline: createTimestampColumn(),
    /** The highest snapshot that arrived while the ride was open. */
    earlySnapshot: jsonb().$type<BookingSnapshot>(),

    /** The version of the last applied snapshot. */
    dispatchVersion: integer().notNull().default(0),
    vehicle: jsonb().$type<DispatchVehicle>(),
    remainingPolyline: text(),
    pickupEta: createTimestampColumn(),
    dropoffEta: createTimestampColumn().notNull(),
    bookedDropoffEta: createTimestampColumn().notNull(),
    notifiedDropoffEta: createTimestampColumn().notNull(),
    /** Dispatch's timestamp of the ETAs; it orders snapshots and positions. */
    etaReportedAt: createTimestampColumn(),

    pollDueAt: createTimestampColumn(),
    /** Set until dispatch has acknowledged the cancellation. */
    cancellationDueAt: createTimestampColumn(),
    cancellationFailureCount: integer().notNull().default(0),

    bookedAt: createTimestampColumn(),
    vehicleArrivedAt: createTimestampColumn(),
    boardedAt: createTimestampColumn(),
    endedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('rides_one_current_index')
      .on(table.userId)
      .where(isCurrentRide),
    index('rides_user_history_index').on(
      table.userId,
      table.bookedAt,
      table.id
    ),
    index('rides_attempt_deadline_index')
      .on(table.attemptDeadline)
      .where(sql`${table.attemptDeadline} is not null`),
    index('rides_poll_due_index')
      .on(table.pollDueAt)
      .where(sql`${table.pollDueAt} is not null`),
    index('rides_cancellation_due_index')
      .on(table.cancellationDueAt)
      .where(sql`${table.cancellationDueAt} is not null`),
  ]
);

export type RideRow = typeof rides.$inferSelect;
