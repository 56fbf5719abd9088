// Applies what dispatch reports: booking snapshots and vehicle positions.
import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { PubSubService } from '../database/pub-sub.service.js';
import type {
  BookingSnapshot,
  RidePosition,
} from '../dispatch-client/dispatch-contract.js';
import {
  encodeRideNotification,
  RIDE_CHANGED_CHANNEL,
  RIDE_POSITION_CHANNEL,
} from './ride-notifications.js';
import { RidePositionsRepository } from './ride-positions.repository.js';
import { RideWriterService } from './ride-writer.service.js';
import { applySnapshot } from './rules/ride-snapshots.js';
import {
  applyPosition,
  needsNewVersion,
  type TrackedRide,
} from './rules/ride-tracking.js';

/** The largest batch then takes four of the pool's connections. */
const POSITION_CHUNK_SIZE = 250;

function indexLatestPositions(
  positions: RidePosition[]
): Map<string, RidePosition> {
  const positionsByRideId = new Map<string, RidePosition>();
  for (const position of positions) {
    const rideId = position.rideId.toLowerCase();
    const latest = positionsByRideId.get(rideId);
    if (!latest || position.vehicle.updatedAt >= latest.vehicle.updatedAt) {
      positionsByRideId.set(rideId, position);
    }
  }
  return positionsByRideId;
}

function encodeChange({ id, version }: TrackedRide): string {
  return encodeRideNotification({ rideId: id, version });
}

function encodePosition(ride: TrackedRide): string {
  return encodeRideNotification({
    rideId: ride.id,
    version: ride.version,
    position: {
      vehicle: ride.vehicle,
      pickupEta: ride.pickupEta?.toISOString() ?? null,
      dropoffEta: ride.dropoffEta.toISOString(),
      remainingPolyline: ride.remainingPolyline,
    },
  });
}

@Injectable()
export class DispatchUpdatesService {
  private readonly logger = new Logger(DispatchUpdatesService.name);

  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly pubSub: PubSubService,
    private readonly repository: RidePositionsRepository,
    private readonly rideWriter: RideWriterService
  ) {}

  async receiveSnapshot(snapshot: BookingSnapshot): Promise<void> {
    const { rideId } = snapshot;
    const changedRide = await this.rideWriter.changeRide(rideId, (ride, now) =>
      applySnapshot(ride, snapshot, now)
    );
    if (!changedRide) {
      this.logger.warn({ rideId }, 'Ignored the snapshot of an unknown ride');
    }
  }

  /** The chunks of a large batch run concurrently, so that PostgreSQL and this process overlap. */
  async receivePositions(positions: RidePosition[]): Promise<void> {
    const entries = [...indexLatestPositions(positions)];
    const chunks: Map<string, RidePosition>[] = [];
    while (entries.length > 0) {
      chunks.push(new Map(entries.splice(0, POSITION_CHUNK_SIZE)));
    }
    await Promise.all(chunks.map(chunk => this.applyPositions(chunk)));
  }

  /**
   * Takes one transaction of four statements, whatever the number of rides.
   * It can bypass RideWriterService because a position never ends a ride.
   */
  private applyPositions(
    positionsByRideId: Map<string, RidePosition>
  ): Promise<void> {
    return this.database.transaction(async transaction => {
      const rides = await this.repository.lockTrackedRides(transaction, [
        ...positionsByRideId.keys(),
      ]);
      const now = this.clock.now();
      const movedRides: TrackedRide[] = [];
      const changedRides: TrackedRide[] = [];
      for (const ride of rides) {
        const position = positionsByRideId.get(ride.id);
        const movedRide = position ? applyPosition(ride, position, now) : ride;
        if (needsNewVersion(ride, movedRide)) {
          const changedRide = { ...movedRide, version: ride.version + 1 };
          changedRides.push(changedRide);
          movedRides.push(changedRide);
        } else if (movedRide !== ride) {
          movedRides.push(movedRide);
        }
      }
      await this.repository.updateTrackedRides(transaction, movedRides, now);
      await this.pubSub.publish(
        transaction,
        RIDE_CHANGED_CHANNEL,
        changedRides.map(encodeChange)
      );
      await this.pubSub.publish(
        transaction,
        RIDE_POSITION_CHANNEL,
        movedRides.map(encodePosition)
      );
    });
  }
}
