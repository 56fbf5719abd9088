// Set-based SQL for a batch of vehicle positions.
import { Injectable } from '@nestjs/common';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { rides } from '../database/schema/rides.js';
import type { TrackedRide } from './rules/ride-tracking.js';

@Injectable()
export class RidePositionsRepository {
  /** Locks in the order of ids, so that overlapping batches cannot deadlock. */
  lockTrackedRides(
    transaction: Transaction,
    rideIds: string[]
  ): Promise<TrackedRide[]> {
    return transaction
      .select({
        id: rides.id,
        version: rides.version,
        state: rides.state,
        events: rides.events,
        vehicle: rides.vehicle,
        remainingPolyline: rides.remainingPolyline,
        pickupEta: rides.pickupEta,
        dropoffEta: rides.dropoffEta,
        bookedDropoffEta: rides.bookedDropoffEta,
        notifiedDropoffEta: rides.notifiedDropoffEta,
        etaReportedAt: rides.etaReportedAt,
      })
      .from(rides)
      .where(
        and(
          sql`${rides.id} = any(${sql.param(rideIds)}::uuid[])`,
          isNotNull(rides.vehicle)
        )
      )
      .orderBy(rides.id)
      .for('no key update');
  }

  async updateTrackedRides(
    transaction: Transaction,
    trackedRides: TrackedRide[],
    now: Date
  ): Promise<void> {
    await transaction.execute(sql`
      update ${rides} set
        version = tracked.version,
        state = tracked.state,
        events = tracked.events,
        vehicle = tracked.vehicle,
        remaining_polyline = tracked."remainingPolyline",
        pickup_eta = tracked."pickupEta",
        dropoff_eta = tracked."dropoffEta",
        notified_dropoff_eta = tracked."notifiedDropoffEta",
        eta_reported_at = tracked."etaReportedAt",
        updated_at = ${now.toISOString()}
      from jsonb_to_recordset(${JSON.stringify(trackedRides)}::jsonb) as tracked (
        id uuid, version integer, state text, events jsonb, vehicle jsonb,
        "remainingPolyline" text, "pickupEta" timestamptz, "dropoffEta" timestamptz,
        "notifiedDropoffEta" timestamptz, "etaReportedAt" timestamptz
      )
      where ${rides.id} = tracked.id
    `);
  }
}
