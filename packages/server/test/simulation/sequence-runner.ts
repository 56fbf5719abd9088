// Performs one rider's actions on the server and on the model, and compares
// every response and the ride after every action.
import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { RideEvent } from '../../dev/stand-ins/dispatch/ride-event.js';
import { createCardDetails, TEST_CARDS } from '../../dev/test-cards.js';
import type { BookingResult } from '../../src/dispatch-client/dispatch-client.service.js';
import type { BookingSnapshot } from '../../src/dispatch-client/dispatch-contract.js';
import type { Offer } from '../../src/offers/offers.dto.js';
import type { AuthorizationResult } from '../../src/processor-client/processor-client.service.js';
import type { TestRider } from '../support/test-rider.js';
import type { TestSystem } from '../support/test-system.js';
import {
  type Action,
  type BookingAction,
  LONG_ADVANCE_SECONDS,
} from './actions.js';
import type { ServerObserver } from './observe-server.js';
import type { LookupResult, RideModel } from './ride-model.js';
import { type BookingCalls, RiderModel } from './rider-model.js';

const PAST_DEADLINE_SECONDS = 31;

export class SequenceRunner implements ServerObserver {
  readonly model = new RiderModel();
  /** The distinct responses, for the coverage check. */
  readonly responses = new Set<string>();
  private readonly cardIds = new Map<BookingAction['card'], string>();
  private readonly snapshots: BookingSnapshot[] = [];
  private offer: Offer | undefined;
  private attempt:
    (BookingCalls & Pick<BookingAction, 'interruption'>) | undefined;

  constructor(
    private readonly system: TestSystem,
    private readonly rider: TestRider
  ) {}

  private get nowMs(): number {
    return this.system.clock.now().getTime();
  }

  async performAction(action: Action): Promise<void> {
    const latestRide = this.model.rides.at(-1);
    await this.sendAction(action, latestRide);
    await this.system.reconcile();
    if (latestRide) {
      const { state, cancelReason, chargedCents } = latestRide;
      expect(await this.rider.getRide(latestRide.id)).toMatchObject({
        state,
        cancelReason,
        chargedCents,
      });
    }
  }

  handleAuthorization({ outcome }: AuthorizationResult): void {
    if (this.attempt) {
      this.attempt.authorization = outcome;
    }
  }

  async handleBookingResult(
    rideId: string,
    result: BookingResult
  ): Promise<void> {
    if (!this.attempt) {
      return;
    }
    Object.assign(this.attempt, { rideId, booking: result.outcome });
    if (result.outcome === 'confirmed') {
      this.attempt.snapshots.push(result.snapshot);
    }
    if (this.attempt.interruption === 'deadline') {
      await this.system.advanceClock(PAST_DEADLINE_SECONDS);
    } else if (this.attempt.interruption) {
      await this.applyEvent(rideId, this.attempt.interruption, 'sent');
    }
  }

  handlePollResult(rideId: string, result: LookupResult): void {
    this.model.findRide(rideId)?.receivePollResult(result, this.nowMs);
  }

  handleCancellationResult(rideId: string, result: LookupResult): void {
    this.model.findRide(rideId)?.receiveCancellationResult(result, this.nowMs);
  }

  handleSnapshot(snapshot: BookingSnapshot): void {
    if (this.attempt?.rideId === snapshot.rideId) {
      this.attempt.snapshots.push(snapshot);
    }
    this.model.findRide(snapshot.rideId)?.receiveSnapshot(snapshot, this.nowMs);
  }

  handlePosition(rideId: string): void {
    this.model.findRide(rideId)?.receivePosition(this.nowMs);
  }

  private async sendAction(
    action: Action,
    ride: RideModel | undefined
  ): Promise<unknown> {
    switch (action.type) {
      case 'book':
        return this.bookRide(action);
      case 'cancel':
        return (
          ride &&
          this.cancelRide(ride, action.acceptsFee ? ride.offer.fareCents : 0)
        );
      case 'rate':
        return (
          ride &&
          this.expectResponse(
            await this.rider
              .post(`/rides/${ride.id}/rating`)
              .send({ stars: 4 }),
            ride.requestRating()
          )
        );
      case 'remove_card':
        return this.removeCard();
      case 'dispatch_event':
        return ride && this.applyEvent(ride.id, action.event, action.webhook);
      case 'deliver_webhook': {
        const snapshot = this.snapshots[action.index % this.snapshots.length];
        return snapshot && this.system.dispatch.webhooks.sendSnapshot(snapshot);
      }
      case 'lose_booking':
        return ride && this.system.dispatch.forgetBooking(ride.id);
      case 'advance_clock':
        return this.advanceClock(action.seconds);
      case 'fault':
        return this.system.faults.setFault(action);
    }
  }

  private async bookRide(action: BookingAction): Promise<void> {
    if (action.offer === 'new' || !this.offer) {
      await this.requestOffer(action.passengers);
    }
    const { offer } = this;
    const paymentMethodId = await this.getCardId(action.card);
    if (!offer || !paymentMethodId) {
      return;
    }
    const startMs = this.nowMs;
    const immediateResponse = this.model.predictImmediateResponse(
      offer,
      startMs
    );
    const attempt: BookingCalls & Pick<BookingAction, 'interruption'> = {
      snapshots: [],
      interruption: action.interruption,
    };
    this.attempt = attempt;
    const response = await this.rider.requestBooking(offer, {
      paymentMethodId,
    });
    this.attempt = undefined;

    expect(
      attempt.authorization === undefined,
      'skipped the authorization'
    ).toBe(immediateResponse !== undefined);
    expect(attempt.authorization).not.toBe(
      action.card === 'accepted' ? 'declined' : 'authorized'
    );
    this.expectResponse(
      response,
      immediateResponse ??
        this.model.finishAttempt(offer, attempt, startMs, this.nowMs)
    );
  }

  private async requestOffer(passengers: number): Promise<void> {
    const response = await this.rider.requestOffers({ passengers });
    expect([200, 503]).toContain(response.status);
    if (response.ok) {
      this.offer = response.body[0];
      this.model.receiveOffer(response.body[0], this.nowMs);
    }
  }

  /** Adds the card on first use. A fault can leave the rider without it. */
  private async getCardId(
    card: BookingAction['card']
  ): Promise<string | undefined> {
    if (!this.cardIds.has(card)) {
      const cardNumber =
        card === 'accepted'
          ? TEST_CARDS.accepted
          : TEST_CARDS.insufficientFunds;
      const response = await this.rider
        .post('/payment-methods')
        .send(createCardDetails(cardNumber, this.system.clock.now()));
      expect([201, 503]).toContain(response.status);
      if (response.ok) {
        this.cardIds.set(card, response.body.id);
      }
    }
    return this.cardIds.get(card);
  }

  private async removeCard(): Promise<void> {
    const cardId = this.cardIds.get('accepted');
    if (cardId) {
      await this.rider.delete(`/payment-methods/${cardId}`).expect(204);
      this.cardIds.delete('accepted');
    }
  }

  private async cancelRide(
    ride: RideModel,
    acceptedFeeCents: number
  ): Promise<void> {
    const expected = ride.requestCancellation(acceptedFeeCents, this.nowMs);
    this.expectResponse(
      await this.rider.cancelRide(ride.id, acceptedFeeCents),
      expected
    );
  }

  private async applyEvent(
    rideId: string,
    event: RideEvent,
    webhook: 'sent' | 'held'
  ): Promise<void> {
    const { dispatch } = this.system;
    const status = dispatch.getSnapshot(rideId)?.status;
    if (!status || (event.type === 'assign_vehicle' && status !== 'booked')) {
      return;
    }
    this.snapshots.push(
      webhook === 'sent'
        ? await dispatch.sendEvent(rideId, event)
        : dispatch.applyEvent(rideId, event)
    );
  }

  private async advanceClock(seconds: number): Promise<void> {
    await this.system.advanceClock(seconds);
    if (seconds === LONG_ADVANCE_SECONDS) {
      expect((await this.rider.get('/rides/active')).body).toEqual({
        ride: null,
      });
    }
  }

  private expectResponse(
    { status, body }: Response,
    expected: number | string
  ): void {
    expect(body.code ?? status).toBe(expected);
    this.responses.add(String(expected));
  }
}
