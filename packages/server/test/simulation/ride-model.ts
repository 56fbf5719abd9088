// The rules for a booked ride, written down again without the server's code.
// Its inputs are what the rider asks for and what dispatch tells the server.
import type { BookingSnapshot } from '../../src/dispatch-client/dispatch-contract.js';

const MINUTE_MS = 60_000;
const FREE_CANCELLATION_MS = 2 * MINUTE_MS;
const APPROACH_MS = 10 * MINUTE_MS;
const NO_SHOW_GRACE_MS = 3 * MINUTE_MS;
const OVERDUE_MS = 120 * MINUTE_MS;

/** Null if dispatch has lost the booking, and undefined in an outage. */
export type LookupResult = BookingSnapshot | null | undefined;

export class RideModel {
  state = 'booked';
  cancelReason: 'rider' | 'operator' | null = null;
  private isFree = false;
  private isRated = false;
  private snapshot: BookingSnapshot | undefined;

  constructor(
    readonly id: string,
    readonly offer: { fareCents: number; pickupTo: string },
    private readonly bookedAtMs: number
  ) {}

  get isActive(): boolean {
    return ['booked', 'vehicle_approaching', 'on_board'].includes(this.state);
  }

  get chargedCents(): number {
    return this.isFree ? 0 : this.offer.fareCents;
  }

  private get hasPaidToCancel(): boolean {
    return this.cancelReason === 'rider' && !this.isFree;
  }

  receiveSnapshot(received: BookingSnapshot, nowMs: number): void {
    if (!this.snapshot || received.version > this.snapshot.version) {
      this.snapshot = received;
      this.applyStatus(received);
      this.isFree ||= received.refundedAt !== null;
    }
    this.receivePosition(nowMs);
  }

  /** The simulation sets a pickup ETA once, so positions only repeat it. */
  receivePosition(nowMs: number): void {
    const isNear =
      this.snapshot?.vehicle &&
      Date.parse(this.snapshot.pickupEta) - nowMs <= APPROACH_MS;
    if (this.state === 'booked' && isNear) {
      this.state = 'vehicle_approaching';
    }
  }

  receivePollResult(result: LookupResult, nowMs: number): void {
    if (result) {
      this.receiveSnapshot(result, nowMs);
    }
    const isOverdue =
      this.snapshot &&
      nowMs - Date.parse(this.snapshot.dropoffEta) >= OVERDUE_MS;
    if (this.isActive && (result === null || isOverdue)) {
      this.cancelAsOperator();
    }
  }

  receiveCancellationResult(result: LookupResult, nowMs: number): void {
    if (result) {
      this.receiveSnapshot(result, nowMs);
    } else if (result === null && this.hasPaidToCancel) {
      this.cancelAsOperator();
    }
  }

  /** Returns the expected HTTP status, or the expected error code. */
  requestCancellation(
    acceptedFeeCents: number,
    nowMs: number
  ): number | string {
    if (this.state === 'cancelled') {
      return 200;
    }
    if (this.state !== 'booked' && this.state !== 'vehicle_approaching') {
      return 'ride_not_cancellable';
    }
    const isLate =
      this.state === 'vehicle_approaching' &&
      nowMs - this.bookedAtMs > FREE_CANCELLATION_MS;
    if (isLate && this.chargedCents > acceptedFeeCents) {
      return 'cancellation_fee_changed';
    }
    this.state = 'cancelled';
    this.cancelReason = 'rider';
    this.isFree ||= !isLate;
    return 200;
  }

  /** No sequence lasts long enough to close the rating window. */
  requestRating(): number | string {
    if (this.state !== 'completed') {
      return 'ride_not_completed';
    }
    const result = this.isRated ? 'already_rated' : 201;
    this.isRated = true;
    return result;
  }

  private applyStatus({
    status,
    cancelledBy,
    noShowAt,
    arrivedAt,
  }: BookingSnapshot): void {
    const isEarlyNoShow =
      noShowAt !== null &&
      Date.parse(noShowAt) < Date.parse(this.offer.pickupTo) + NO_SHOW_GRACE_MS;
    if (cancelledBy === 'operator' || isEarlyNoShow) {
      if (this.isActive || this.hasPaidToCancel) {
        this.cancelAsOperator();
      }
    } else if (
      this.isActive &&
      ['on_board', 'completed', 'no_show'].includes(status)
    ) {
      this.state = status;
    } else if (this.state === 'booked' && arrivedAt) {
      this.state = 'vehicle_approaching';
    }
  }

  private cancelAsOperator(): void {
    this.state = 'cancelled';
    this.cancelReason = 'operator';
    this.isFree = true;
  }
}
