// Makes up offers: one per suitable vehicle, each later than the one before.
import { randomUUID } from 'node:crypto';
import type { Coordinate } from '../../../src/area/geometry.js';
import {
  addMilliseconds,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/common/duration.js';
import type {
  CandidateStop,
  DispatchOffer,
  OfferRequest,
} from '../../../src/dispatch-client/dispatch-contract.js';
import type { RoutingService } from '../../../src/routing/routing.service.js';
import { findSuitableVehicles } from './fleet.js';

export type SimulationMode = 'automatic' | 'manual';

/** An offer, with what it takes to carry it out. */
export interface OfferPlan {
  offer: DispatchOffer;
  request: OfferRequest;
  vehicle: { id: string; plate: string; description: string };
  pickupStop: CandidateStop;
  dropoffStop: CandidateStop;
  ridePath: Coordinate[];
}

export const BOARDING_DURATION_MS = 15 * SECOND_MS;

const BASE_FARE_CENTS = 350;
const EXTRA_PASSENGER_FARE_CENTS = 250;
const MAX_OFFER_COUNT = 3;
const OFFER_SPACING_MINUTES = 6;

// The minimum drive keeps the arrival after the end of the pickup window.
const TIMING_BY_MODE = {
  automatic: {
    minLeadMinutes: 2,
    windowMinutes: 1,
    minDriveMinutes: 1.5,
    speedFactor: 4,
  },
  manual: {
    minLeadMinutes: 5,
    windowMinutes: 5,
    minDriveMinutes: 6,
    speedFactor: 1,
  },
};

/** Pairs each pickup stop with the nearest drop-off stop that differs from it. */
function pairStops({ originStops, destStops }: OfferRequest) {
  return originStops.flatMap(pickupStop => {
    const dropoffStop = destStops.find(stop => stop.id !== pickupStop.id);
    return dropoffStop ? { pickupStop, dropoffStop } : [];
  });
}

export function planOffers(
  request: OfferRequest,
  mode: SimulationMode,
  routing: RoutingService
): OfferPlan[] {
  const { minLeadMinutes, windowMinutes, minDriveMinutes, speedFactor } =
    TIMING_BY_MODE[mode];
  const stopPairs = pairStops(request);
  const vehicles = findSuitableVehicles(request.mobilityNeeds).slice(
    0,
    MAX_OFFER_COUNT
  );

  return vehicles.flatMap(({ id, plate, descriptions }, index) => {
    const stops = stopPairs[index] ?? stopPairs[0];
    const route =
      stops && routing.findDrivingRoute(stops.pickupStop, stops.dropoffStop);
    if (!stops || !route) {
      return [];
    }
    const leadMinutes =
      Math.max(minLeadMinutes, stops.pickupStop.walkingMinutes + 1) +
      index * OFFER_SPACING_MINUTES;
    const pickupFrom = addMilliseconds(
      new Date(request.requestedAt),
      leadMinutes * MINUTE_MS
    );
    const driveDurationMs = Math.max(
      minDriveMinutes * MINUTE_MS,
      Math.round(route.durationSeconds / speedFactor) * SECOND_MS
    );
    const description = descriptions[request.language];
    const offer = {
      id: randomUUID(),
      originStopId: stops.pickupStop.id,
      destStopId: stops.dropoffStop.id,
      pickupFrom: pickupFrom.toISOString(),
      pickupTo: addMilliseconds(
        pickupFrom,
        windowMinutes * MINUTE_MS
      ).toISOString(),
      arrivalEta: addMilliseconds(
        pickupFrom,
        BOARDING_DURATION_MS + driveDurationMs
      ).toISOString(),
      fareCents:
        BASE_FARE_CENTS + (request.passengers - 1) * EXTRA_PASSENGER_FARE_CENTS,
      vehicleDescription: description,
      routePolyline: route.polyline,
    };
    return {
      offer,
      request,
      vehicle: { id, plate, description },
      ...stops,
      ridePath: route.coordinates,
    };
  });
}
