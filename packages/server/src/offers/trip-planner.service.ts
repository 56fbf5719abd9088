// Checks a requested trip against the area and finds its candidate stops.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import {
  ApiException,
  createValidationException,
} from '../common/api-exception.js';
import type { Coordinate } from '../common/coordinate.js';
import {
  type MobilityNeeds,
  normalizeMobilityNeeds,
} from '../common/mobility-needs.js';
import {
  RoutingService,
  type StopCandidate,
} from '../routing/routing.service.js';
import { isTripTooShort, MIN_TRIP_DISTANCE_M } from './offer-rules.js';
import type { OfferQuery } from './offers.dto.js';

export interface TripPlan {
  origin: Coordinate;
  destination: Coordinate;
  passengers: number;
  mobilityNeeds: MobilityNeeds;
  pickupCandidates: StopCandidate[];
  dropoffCandidates: StopCandidate[];
}

@Injectable()
export class TripPlannerService {
  constructor(
    private readonly areaService: AreaService,
    private readonly routingService: RoutingService
  ) {}

  /** Throws the API error that says why the trip cannot be served. */
  planTrip(query: OfferQuery, now: Date): TripPlan {
    this.assertTripAllowed(query);
    this.assertServiceOpen(now);

    const { from, to, passengers, ...needs } = query;
    const mobilityNeeds = normalizeMobilityNeeds(needs);
    const pickupCandidates = this.routingService.findStopCandidates(
      from,
      'to_stop',
      mobilityNeeds
    );
    const dropoffCandidates = this.routingService.findStopCandidates(
      to,
      'from_stop',
      mobilityNeeds
    );
    const hasStopPair = pickupCandidates.some(pickup =>
      dropoffCandidates.some(dropoff => dropoff.stop.id !== pickup.stop.id)
    );
    if (!hasStopPair) {
      const field = pickupCandidates.length === 0 ? 'from' : 'to';
      throw new ApiException(
        'no_stop_nearby',
        `No usable stop is within walking distance of ${field}`,
        { field }
      );
    }
    return {
      origin: from,
      destination: to,
      passengers,
      mobilityNeeds,
      pickupCandidates,
      dropoffCandidates,
    };
  }

  private assertTripAllowed(query: OfferQuery): void {
    const { maxPassengers } = this.areaService.settings;
    if (query.passengers > maxPassengers) {
      throw createValidationException({
        passengers: `Must be at most ${maxPassengers}`,
      });
    }
    for (const field of ['from', 'to'] as const) {
      if (!this.areaService.containsCoordinate(query[field])) {
        throw new ApiException(
          'outside_service_area',
          `${field} is outside the service area`,
          { field }
        );
      }
    }
    if (isTripTooShort(query.from, query.to)) {
      throw new ApiException(
        'trip_too_short',
        `from and to are less than ${MIN_TRIP_DISTANCE_M} m apart`
      );
    }
  }

  private assertServiceOpen(now: Date): void {
    const { isOpen, nextServiceAt } = this.areaService.getServiceStatus(now);
    if (!isOpen) {
      throw new ApiException('outside_service_hours', 'The service is closed', {
        nextServiceAt: nextServiceAt?.toISOString(),
      });
    }
  }
}
