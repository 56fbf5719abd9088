// A scripted dispatch service. It plans no tours: each booking gets a vehicle
// of its own, which drives along the area's streets.
import type { Clock } from '../../../src/common/clock.js';
import { MINUTE_MS } from '../../../src/common/duration.js';
import type {
  BookingSnapshot,
  DispatchOffer,
  OfferRequest,
} from '../../../src/dispatch-client/dispatch-contract.js';
import type { RoutingService } from '../../../src/routing/routing.service.js';
import { findApproachPath } from './approach-path.js';
import { applyDueSteps, type StepReport } from './automatic-script.js';
import { FakeBooking } from './fake-booking.js';
import {
  type OfferPlan,
  planOffers,
  type SimulationMode,
} from './plan-offers.js';
import type { RideEvent } from './ride-event.js';
import type { WebhookSender } from './webhook-sender.js';

export interface DispatchSettings {
  simulationMode: SimulationMode;
  /** When false, dispatch makes no offers and refuses bookings. */
  vehiclesAvailable: boolean;
}

const OFFER_RETENTION_MS = 5 * MINUTE_MS;

export class FakeDispatch {
  settings: DispatchSettings = {
    simulationMode: 'automatic',
    vehiclesAvailable: true,
  };
  readonly bookings = new Map<string, FakeBooking>();
  private readonly plans = new Map<string, OfferPlan>();
  /** Rides that were cancelled before their booking arrived. */
  private readonly blockedRideIds = new Set<string>();
  private lastDelivery = Promise.resolve();

  constructor(
    private readonly routing: RoutingService,
    private readonly clock: Clock,
    readonly webhooks: WebhookSender
  ) {}

  listOffers(request: OfferRequest): DispatchOffer[] {
    this.deleteExpiredPlans();
    if (!this.settings.vehiclesAvailable) {
      return [];
    }
    const plans = planOffers(
      request,
      this.settings.simulationMode,
      this.routing
    );
    for (const plan of plans) {
      this.plans.set(plan.offer.id, plan);
    }
    return plans.map(plan => plan.offer);
  }

  /** Returns undefined when it refuses the booking. */
  createBooking(rideId: string, offerId: string): BookingSnapshot | undefined {
    this.deleteExpiredPlans();
    const plan = this.plans.get(offerId);
    const isNew =
      !this.bookings.has(rideId) && !this.blockedRideIds.has(rideId);
    if (isNew && plan && this.settings.vehiclesAvailable) {
      const approachPath = findApproachPath(plan.pickupStop, this.routing);
      this.bookings.set(
        rideId,
        new FakeBooking(rideId, plan, approachPath, this.clock.now())
      );
    }
    return this.getSnapshot(rideId);
  }

  getSnapshot(rideId: string): BookingSnapshot | undefined {
    return this.bookings.get(rideId)?.snapshot;
  }

  cancelBooking(rideId: string): BookingSnapshot | undefined {
    const booking = this.bookings.get(rideId);
    if (booking) {
      booking.cancelByServer(this.clock.now());
    } else {
      this.blockedRideIds.add(rideId);
    }
    return booking?.snapshot;
  }

  listBookings() {
    return [...this.bookings].map(([rideId, { snapshot }]) => ({
      rideId,
      status: snapshot.status,
    }));
  }

  /** Simulates a dispatch service that has lost its data. */
  forgetBooking(rideId: string): void {
    this.bookings.delete(rideId);
  }

  /** Changes the booking without telling the server. */
  applyEvent(rideId: string, event: RideEvent): BookingSnapshot {
    const booking = this.bookings.get(rideId);
    if (!booking) {
      throw new Error(`No booking has rideId ${rideId}`);
    }
    booking.applyEvent(event, this.clock.now());
    return booking.snapshot;
  }

  /** Changes the booking, and resolves once the server has accepted that. */
  async sendEvent(rideId: string, event: RideEvent): Promise<BookingSnapshot> {
    const snapshot = this.applyEvent(rideId, event);
    await this.webhooks.sendSnapshot(snapshot);
    if (event.type === 'assign_vehicle' || event.type === 'resume_positions') {
      await this.sendPositions([rideId], this.clock.now());
    }
    return snapshot;
  }

  /** Events go first: a position must not postdate an event that it lacks. */
  async reportProgress(): Promise<void> {
    const time = this.clock.now();
    await this.playDueEvents();
    await this.sendPositions([...this.bookings.keys()], time);
  }

  /**
   * In automatic mode, applies every scripted event that is due, and resolves
   * once these and all earlier ones are delivered. It applies them before it
   * sends any, so that a poll after a long clock advance finds no overdue ride.
   */
  playDueEvents(): Promise<void> {
    const reports =
      this.settings.simulationMode === 'automatic'
        ? [...this.bookings.values()].flatMap(booking =>
            applyDueSteps(booking, this.clock.now())
          )
        : [];
    const delivery = this.lastDelivery.then(() => this.sendReports(reports));
    // The caller receives a failure; later deliveries go on.
    this.lastDelivery = delivery.catch(() => undefined);
    return delivery;
  }

  private async sendReports(reports: StepReport[]): Promise<void> {
    for (const { snapshot, position } of reports) {
      await this.webhooks.sendSnapshot(snapshot);
      if (position) {
        await this.webhooks.sendPositions([position]);
      }
    }
  }

  private sendPositions(rideIds: string[], time: Date): Promise<void> {
    return this.webhooks.sendPositions(
      rideIds.flatMap(
        rideId => this.bookings.get(rideId)?.getPosition(time) ?? []
      )
    );
  }

  private deleteExpiredPlans(): void {
    const cutoffMs = this.clock.now().getTime() - OFFER_RETENTION_MS;
    // A Map iterates in insertion order, so the oldest plans come first.
    for (const [offerId, { request }] of this.plans) {
      if (Date.parse(request.requestedAt) >= cutoffMs) {
        return;
      }
      this.plans.delete(offerId);
    }
  }
}
