// One booking at the dispatch stand-in: its snapshot and its vehicle's drive.
import polyline from '@mapbox/polyline';
import type { Coordinate } from '../../../src/area/geometry.js';
import {
  addMilliseconds,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/common/duration.js';
import {
  type BookingSnapshot,
  bookingSnapshotSchema,
  type BookingStatus,
  type RidePosition,
} from '../../../src/dispatch-client/dispatch-contract.js';
import { getLegProgress, type Leg } from './leg.js';
import type { OfferPlan } from './plan-offers.js';
import type { RideEvent } from './ride-event.js';

const DEFAULT_PICKUP_ETA_MINUTES = 5;
/** A booking made just before its pickup window is picked up within it. */
const MIN_PICKUP_LEAD_MS = 75 * SECOND_MS;

const BEFORE_BOARDING: BookingStatus[] = ['booked', 'assigned', 'arrived'];
const ACTIVE: BookingStatus[] = [...BEFORE_BOARDING, 'on_board'];

/** Events may skip statuses, but a booking never goes back. */
const STATUSES_BY_EVENT: Record<
  Exclude<RideEvent['type'], 'refund_payment'>,
  BookingStatus[]
> = {
  assign_vehicle: ['booked', 'assigned'],
  report_arrival: ['booked', 'assigned'],
  confirm_boarding: BEFORE_BOARDING,
  delay_dropoff: ACTIVE,
  complete_dropoff: ACTIVE,
  report_no_show: BEFORE_BOARDING,
  cancel_booking: ACTIVE,
  pause_positions: ACTIVE,
  resume_positions: ACTIVE,
};

function shiftTime(time: string, milliseconds: number): string {
  return addMilliseconds(new Date(time), milliseconds).toISOString();
}

export class FakeBooking {
  snapshot: BookingSnapshot;
  arePositionsPaused = false;
  isDelayed = false;
  private leg: Leg | undefined;

  constructor(
    rideId: string,
    readonly plan: OfferPlan,
    private readonly approachPath: Coordinate[],
    readonly bookedAt: Date
  ) {
    const { pickupFrom, arrivalEta, routePolyline } = plan.offer;
    const shiftMs = Math.max(
      0,
      bookedAt.getTime() + MIN_PICKUP_LEAD_MS - Date.parse(pickupFrom)
    );
    this.snapshot = bookingSnapshotSchema.parse({
      rideId,
      version: 1,
      updatedAt: bookedAt.toISOString(),
      status: 'booked',
      pickupEta: shiftTime(pickupFrom, shiftMs),
      dropoffEta: shiftTime(arrivalEta, shiftMs),
      routePolyline,
    });
  }

  get isActive(): boolean {
    return ACTIVE.includes(this.snapshot.status);
  }

  acceptsEvent(type: RideEvent['type']): boolean {
    const { status, cancelledBy, refundedAt } = this.snapshot;
    if (type === 'refund_payment') {
      return refundedAt === null;
    }
    // This simulates an operator's cancellation that crossed the rider's.
    if (type === 'cancel_booking' && cancelledBy === 'server') {
      return true;
    }
    return STATUSES_BY_EVENT[type].includes(status);
  }

  /** An event that the booking does not accept changes nothing. */
  applyEvent(event: RideEvent, time: Date): void {
    if (!this.acceptsEvent(event.type)) {
      return;
    }
    const timestamp = time.toISOString();
    switch (event.type) {
      case 'assign_vehicle':
        return this.assignVehicle(
          event.pickupEtaMinutes ?? DEFAULT_PICKUP_ETA_MINUTES,
          time
        );
      case 'report_arrival':
        this.leg = { path: this.approachPath, startTime: time, endTime: time };
        return this.updateSnapshot(time, {
          status: 'arrived',
          arrivedAt: timestamp,
          pickupEta: timestamp,
        });
      case 'confirm_boarding':
        this.leg = {
          path: this.plan.ridePath,
          startTime: time,
          endTime: new Date(this.snapshot.dropoffEta),
        };
        return this.updateSnapshot(time, {
          status: 'on_board',
          boardedAt: timestamp,
        });
      case 'delay_dropoff':
        return this.delayDropoff(event.delayMinutes, time);
      case 'complete_dropoff':
        this.leg = { path: this.plan.ridePath, startTime: time, endTime: time };
        return this.updateSnapshot(time, {
          status: 'completed',
          completedAt: timestamp,
        });
      case 'report_no_show':
        return this.updateSnapshot(time, {
          status: 'no_show',
          noShowAt: timestamp,
        });
      case 'cancel_booking':
        return this.updateSnapshot(time, {
          status: 'cancelled',
          cancelledAt: timestamp,
          cancelledBy: 'operator',
        });
      case 'refund_payment':
        return this.updateSnapshot(time, { refundedAt: timestamp });
      case 'pause_positions':
      case 'resume_positions':
        this.arePositionsPaused = event.type === 'pause_positions';
    }
  }

  cancelByServer(time: Date): void {
    if (this.isActive) {
      this.updateSnapshot(time, {
        status: 'cancelled',
        cancelledAt: time.toISOString(),
        cancelledBy: 'server',
      });
    }
  }

  /** Returns the position to report, from assignment to drop-off. */
  getPosition(time: Date): RidePosition | undefined {
    if (!this.leg || !this.isActive || this.arePositionsPaused) {
      return undefined;
    }
    const { rideId, pickupEta, dropoffEta } = this.snapshot;
    return {
      rideId,
      pickupEta,
      dropoffEta,
      ...this.locateVehicle(this.leg, time),
    };
  }

  private assignVehicle(pickupEtaMinutes: number, time: Date): void {
    const pickupEta = addMilliseconds(
      time,
      Math.round(pickupEtaMinutes * MINUTE_MS)
    );
    const path = this.leg
      ? getLegProgress(this.leg, time).remainingPath
      : this.approachPath;
    this.leg = { path, startTime: time, endTime: pickupEta };
    this.updateSnapshot(time, {
      status: 'assigned',
      assignedAt: this.snapshot.assignedAt ?? time.toISOString(),
      pickupEta: pickupEta.toISOString(),
    });
  }

  private delayDropoff(delayMinutes: number, time: Date): void {
    const dropoffEta = shiftTime(
      this.snapshot.dropoffEta,
      Math.round(delayMinutes * MINUTE_MS)
    );
    if (this.leg && this.snapshot.status === 'on_board') {
      const path = getLegProgress(this.leg, time).remainingPath;
      this.leg = { path, startTime: time, endTime: new Date(dropoffEta) };
    }
    this.isDelayed = true;
    this.updateSnapshot(time, { dropoffEta });
  }

  private locateVehicle(leg: Leg, time: Date) {
    const { coordinate, heading, remainingPath } = getLegProgress(leg, time);
    return {
      vehicle: {
        ...this.plan.vehicle,
        ...coordinate,
        heading,
        updatedAt: time.toISOString(),
      },
      remainingPolyline: polyline.encode(
        remainingPath.map(({ lat, lng }) => [lat, lng])
      ),
    };
  }

  private updateSnapshot(time: Date, changes: Partial<BookingSnapshot>): void {
    const keepsPosition =
      this.snapshot.vehicle && (this.arePositionsPaused || !this.isActive);
    this.snapshot = {
      ...this.snapshot,
      ...(this.leg && !keepsPosition && this.locateVehicle(this.leg, time)),
      ...changes,
      version: this.snapshot.version + 1,
      updatedAt: time.toISOString(),
    };
  }
}
