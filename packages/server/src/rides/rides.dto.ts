// Request and response schemas of the ride routes.
import { z } from 'zod';
import { mobilityNeedsSchema } from '../common/mobility-needs.js';
import { addressSchema } from '../common/text.js';
import {
  CANCEL_REASONS,
  RIDE_EVENT_TYPES,
  RIDE_STATES,
} from '../database/schema/rides.js';
import { paymentSchema } from '../payments/payments.dto.js';
import {
  virtualStopSchema,
  walkingRouteSchema,
} from '../routing/routing.dto.js';
import { ratingSchema } from './ratings.dto.js';

// An id of any other form than the server's is unknown, not invalid.
const opaqueIdSchema = z.string().min(1).max(200);

export const bookRideSchema = z
  .object({
    offerId: opaqueIdSchema.describe('Also the idempotency key of the request'),
    originAddress: addressSchema,
    destAddress: addressSchema,
    paymentMethodId: opaqueIdSchema
      .nullish()
      .describe('The default card if absent'),
  })
  .meta({ id: 'BookRideRequest' });

export type BookRideRequest = z.infer<typeof bookRideSchema>;

export const cancelRideSchema = z
  .object({
    acceptedFeeCents: z.int().min(0).describe('The fee that the rider saw'),
  })
  .meta({ id: 'CancelRideRequest' });

export type CancelRideRequest = z.infer<typeof cancelRideSchema>;

export const ridePageQuerySchema = z.object({
  cursor: z.uuid().optional().describe('`nextCursor` of the previous page'),
});

export type RidePageQuery = z.infer<typeof ridePageQuerySchema>;

export const vehicleSchema = z
  .object({
    id: z.string(),
    plate: z.string(),
    description: z.string(),
    lat: z.number(),
    lng: z.number(),
    heading: z.number().describe('Degrees clockwise from north'),
    updatedAt: z.iso.datetime().describe('When the position was measured'),
  })
  .meta({ id: 'Vehicle' });

export const rideEventSchema = z
  .object({
    id: z.string(),
    type: z.enum(RIDE_EVENT_TYPES),
    occurredAt: z.iso.datetime(),
    shouldNotify: z.boolean(),
    dropoffEta: z.iso.datetime().nullable(),
    delayMinutes: z
      .int()
      .nullable()
      .describe('Total change against the booked drop-off time'),
  })
  .meta({ id: 'RideEvent' });

export type RideEvent = z.infer<typeof rideEventSchema>;

export const rideSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    offerId: z.uuid(),
    version: z.int().describe('Increases with every change except a position'),
    state: z.enum(RIDE_STATES).meta({ id: 'RideState' }),
    cancelReason: z.enum(CANCEL_REASONS).nullable(),
    originAddress: z.string(),
    destAddress: z.string(),
    originLat: z.number(),
    originLng: z.number(),
    destLat: z.number(),
    destLng: z.number(),
    pickupStopId: z.string(),
    dropoffStopId: z.string(),
    pickupStop: virtualStopSchema,
    dropoffStop: virtualStopSchema,
    walkToStop: walkingRouteSchema,
    walkFromStop: walkingRouteSchema,
    routePolyline: z.string(),
    remainingPolyline: z.string().nullable(),
    passengers: z.int(),
    mobilityNeeds: mobilityNeedsSchema,
    vehicleId: z.string().nullable(),
    vehicle: vehicleSchema.nullable(),
    vehicleDescription: z.string(),
    pickupFrom: z.iso.datetime(),
    pickupTo: z.iso.datetime(),
    pickupEta: z.iso.datetime().nullable(),
    dropoffEta: z.iso.datetime(),
    bookedDropoffEta: z.iso.datetime(),
    poolingDelayMinutes: z
      .int()
      .describe('Signed change against bookedDropoffEta; 0 below one minute'),
    bookedAt: z.iso.datetime().nullable(),
    vehicleArrivedAt: z.iso.datetime().nullable(),
    vehicleWaitsUntil: z.iso.datetime().nullable(),
    boardedAt: z.iso.datetime().nullable(),
    endedAt: z.iso.datetime().nullable(),
    fareCents: z.int(),
    currency: z.literal('EUR'),
    chargedCents: z
      .int()
      .describe('What the rider pays in the end; 0 when waived or refunded'),
    cancellationFeeCents: z
      .int()
      .nullable()
      .describe('The fee at this moment; null if the ride cannot be cancelled'),
    freeCancellationUntil: z.iso
      .datetime()
      .nullable()
      .describe('Cancelling is free until then, and while the state is booked'),
    paymentId: z.uuid(),
    payment: paymentSchema,
    rating: ratingSchema.nullable(),
    canRate: z.boolean(),
    ratingClosesAt: z.iso.datetime().nullable(),
    events: z.array(rideEventSchema).describe('Oldest first'),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Ride' });

export type Ride = z.infer<typeof rideSchema>;

export const ridePageSchema = z
  .object({ rides: z.array(rideSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'RidePage' });

export type RidePage = z.infer<typeof ridePageSchema>;

export const activeRideSchema = z
  .object({ ride: rideSchema.nullable() })
  .meta({ id: 'ActiveRide' });

export type ActiveRide = z.infer<typeof activeRideSchema>;
