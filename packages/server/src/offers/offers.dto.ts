// Request and response schemas of the offers route.
import { z } from 'zod';
import { booleanQuerySchema } from '../common/boolean-query.js';
import { coordinateQuerySchema } from '../common/coordinate.js';
import {
  MAX_CHILD_SEAT_COUNT,
  walkingSpeedSchema,
} from '../common/mobility-needs.js';
import type { OfferRow } from '../database/schema/offers.js';
import {
  virtualStopSchema,
  walkingRouteSchema,
} from '../routing/routing.dto.js';

export const offerQuerySchema = z
  .object({
    from: coordinateQuerySchema,
    to: coordinateQuerySchema,
    passengers: z.coerce.number().int().min(1),
    requiresWheelchairAccess: booleanQuerySchema,
    childSeatCount: z.coerce
      .number()
      .int()
      .min(0)
      .max(MAX_CHILD_SEAT_COUNT)
      .default(0),
    stepFree: booleanQuerySchema,
    walkingSpeed: walkingSpeedSchema.default('normal'),
  })
  .refine(query => query.childSeatCount < query.passengers, {
    path: ['childSeatCount'],
    error: 'Must be less than passengers',
  });

export type OfferQuery = z.infer<typeof offerQuerySchema>;

export const offerSchema = z
  .object({
    id: z.uuid(),
    originStopId: z.string(),
    destStopId: z.string(),
    originStop: virtualStopSchema,
    destStop: virtualStopSchema,
    passengers: z.int(),
    pickupFrom: z.iso.datetime(),
    pickupTo: z.iso.datetime(),
    arrivalEta: z.iso.datetime().describe('Arrival at the drop-off stop'),
    walkToStopM: z.int(),
    walkFromStopM: z.int(),
    walkToStopMinutes: z.int(),
    walkFromStopMinutes: z.int(),
    walkToStop: walkingRouteSchema,
    walkFromStop: walkingRouteSchema,
    vehicleDescription: z.string(),
    routePolyline: z.string(),
    fareCents: z.int().describe('Total for all passengers'),
    currency: z.literal('EUR'),
    expiresAt: z.iso.datetime().describe('The last instant of validity'),
  })
  .meta({ id: 'Offer' });

export type Offer = z.infer<typeof offerSchema>;

export function toOffer(row: OfferRow): Offer {
  const { pickupStop, dropoffStop, walkToStop, walkFromStop } = row.itinerary;
  return {
    id: row.id,
    originStopId: pickupStop.id,
    destStopId: dropoffStop.id,
    originStop: pickupStop,
    destStop: dropoffStop,
    passengers: row.passengers,
    pickupFrom: row.pickupFrom.toISOString(),
    pickupTo: row.pickupTo.toISOString(),
    arrivalEta: row.arrivalEta.toISOString(),
    walkToStopM: walkToStop.distanceM,
    walkFromStopM: walkFromStop.distanceM,
    walkToStopMinutes: walkToStop.minutes,
    walkFromStopMinutes: walkFromStop.minutes,
    walkToStop,
    walkFromStop,
    vehicleDescription: row.itinerary.vehicleDescription,
    routePolyline: row.itinerary.routePolyline,
    fareCents: row.fareCents,
    currency: row.currency,
    expiresAt: row.expiresAt.toISOString(),
  };
}
