// Asks dispatch for offers, stores them for booking, and purges expired ones.
import { randomUUID } from 'node:crypto';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMilliseconds } from '../common/duration.js';
import type { Language } from '../common/language.js';
import type { Executor } from '../database/database.js';
import type { OfferRow } from '../database/schema/offers.js';
import { DispatchClient } from '../dispatch-client/dispatch-client.service.js';
import type { CandidateStop } from '../dispatch-client/dispatch-contract.js';
import { JobQueue } from '../jobs/job-queue.js';
import type { StopCandidate } from '../routing/routing.service.js';
import {
  EXPIRED_OFFER_RETENTION_MS,
  isOfferExpired,
  isOfferFeasible,
  OFFER_VALIDITY_MS,
} from './offer-rules.js';
import { type Offer, type OfferQuery, toOffer } from './offers.dto.js';
import { OffersRepository, type TripEnds } from './offers.repository.js';
import { TripPlannerService } from './trip-planner.service.js';

export const PURGE_OFFERS_TASK = 'purge_offers';

const MAX_OFFER_COUNT = 10;

function toCandidateStop({ stop, route }: StopCandidate): CandidateStop {
  return { ...stop, walkingMinutes: route.minutes };
}

@Injectable()
export class OffersService implements OnModuleInit {
  private readonly logger = new Logger(OffersService.name);

  constructor(
    private readonly clock: Clock,
    private readonly dispatchClient: DispatchClient,
    private readonly jobQueue: JobQueue,
    private readonly repository: OffersRepository,
    private readonly tripPlanner: TripPlannerService
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerRecurringTask(PURGE_OFFERS_TASK, '* * * * *', () =>
      this.repository.deleteExpiredOffers(
        addMilliseconds(this.clock.now(), -EXPIRED_OFFER_RETENTION_MS)
      )
    );
  }

  async listOffers(
    query: OfferQuery,
    language: Language,
    userId: string | null
  ): Promise<Offer[]> {
    const requestedAt = this.clock.now();
    const plan = this.tripPlanner.planTrip(query, requestedAt);
    const { origin, destination, passengers, mobilityNeeds } = plan;
    const dispatchOffers = await this.dispatchClient.listOffers({
      requestedAt: requestedAt.toISOString(),
      originStops: plan.pickupCandidates.map(toCandidateStop),
      destStops: plan.dropoffCandidates.map(toCandidateStop),
      passengers,
      mobilityNeeds,
      language,
    });

    const rows: OfferRow[] = [];
    for (const offer of dispatchOffers.slice(0, MAX_OFFER_COUNT)) {
      const pickup = plan.pickupCandidates.find(
        ({ stop }) => stop.id === offer.originStopId
      );
      const dropoff = plan.dropoffCandidates.find(
        ({ stop }) => stop.id === offer.destStopId
      );
      if (
        !pickup ||
        !dropoff ||
        !isOfferFeasible(offer, requestedAt, pickup.route.minutes)
      ) {
        this.logger.warn('Dropped an offer with unusable stops or times');
        continue;
      }
      rows.push({
        id: randomUUID(),
        dispatchOfferId: offer.id,
        userId,
        itinerary: {
          origin,
          destination,
          pickupStop: pickup.stop,
          dropoffStop: dropoff.stop,
          walkToStop: pickup.route,
          walkFromStop: dropoff.route,
          routePolyline: offer.routePolyline,
          vehicleDescription: offer.vehicleDescription,
          mobilityNeeds,
        },
        passengers,
        pickupFrom: new Date(offer.pickupFrom),
        pickupTo: new Date(offer.pickupTo),
        arrivalEta: new Date(offer.arrivalEta),
        fareCents: offer.fareCents,
        currency: 'EUR',
        expiresAt: addMilliseconds(requestedAt, OFFER_VALIDITY_MS),
      });
    }
    await this.repository.insertOffers(rows);
    return rows.map(toOffer);
  }

  /** Resolves to undefined for an unknown or expired offer. */
  async findValidOffer(
    executor: Executor,
    offerId: string
  ): Promise<OfferRow | undefined> {
    const offer = await this.repository.findOffer(executor, offerId);
    return offer && !isOfferExpired(offer, this.clock.now())
      ? offer
      : undefined;
  }

  /** `trips` identifies the offers that the user requested before signing in. */
  eraseUserOffers(
    executor: Executor,
    userId: string,
    trips: TripEnds[]
  ): Promise<void> {
    return this.repository.deleteUserOffers(executor, userId, trips);
  }
}
