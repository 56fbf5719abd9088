// The bodies that the server and the operator's dispatch service exchange.
// docs/dispatch-contract.md describes them for implementers.
import { z } from 'zod';
import { coordinateSchema } from '../common/coordinate.js';
import { languageSchema } from '../common/language.js';
import { mobilityNeedsSchema } from '../common/mobility-needs.js';
import { createLineSchema } from '../common/text.js';

export const MAX_POSITION_BATCH_SIZE = 1000;

const identifierSchema = z.string().regex(/^[\x21-\x7e]{1,200}$/, {
  error: 'Expected 1 to 200 printable ASCII characters',
});
const polylineSchema = z
  .string()
  .max(50_000, { abort: true })
  .regex(/^[\x3f-\x7e]*$/, { error: 'Expected an encoded polyline' });
const timeSchema = z.iso
  .datetime({ offset: true })
  .overwrite(time => new Date(time).toJSON());
const optionalTimeSchema = timeSchema.nullable().default(null);

const candidateStopSchema = coordinateSchema.extend({
  id: z.string(),
  name: z.string(),
  walkingMinutes: z.int().min(0),
});

export const offerRequestSchema = z.object({
  /** A pickup must not start before this time plus the stop's walk. */
  requestedAt: timeSchema,
  originStops: z.array(candidateStopSchema).min(1),
  destStops: z.array(candidateStopSchema).min(1),
  passengers: z.int().min(1),
  mobilityNeeds: mobilityNeedsSchema,
  language: languageSchema,
});

const dispatchOfferSchema = z.object({
  id: identifierSchema,
  originStopId: z.string(),
  destStopId: z.string(),
  pickupFrom: timeSchema,
  pickupTo: timeSchema,
  arrivalEta: timeSchema,
  /** The total for all passengers. */
  fareCents: z.int32().positive(),
  vehicleDescription: createLineSchema(120),
  routePolyline: polylineSchema,
});

export const offerResponseSchema = z.object({
  offers: z.array(dispatchOfferSchema),
});

export const bookingRequestSchema = z.object({
  /** The `id` of one of dispatch's offers. */
  offerId: identifierSchema,
});

const dispatchVehicleSchema = coordinateSchema.extend({
  id: identifierSchema,
  plate: createLineSchema(20),
  description: createLineSchema(120),
  heading: z.number().min(0).max(360),
  /** When the position was measured. */
  updatedAt: timeSchema,
});

const bookingStatusSchema = z.enum([
  'booked',
  'assigned',
  'arrived',
  'on_board',
  'completed',
  'no_show',
  'cancelled',
]);

const REQUIRED_FIELDS_BY_STATUS = {
  booked: [],
  assigned: ['vehicle', 'assignedAt'],
  arrived: ['vehicle', 'arrivedAt'],
  on_board: ['vehicle', 'boardedAt'],
  completed: ['completedAt'],
  no_show: ['noShowAt'],
  cancelled: ['cancelledAt', 'cancelledBy'],
} as const;

/** The body of `POST /dispatch/events` and of every booking response. */
export const bookingSnapshotSchema = z
  .object({
    rideId: z.uuid(),
    version: z.int32().positive(),
    /** When this version was created, and so the age of its ETAs. */
    updatedAt: timeSchema,
    status: bookingStatusSchema,
    vehicle: dispatchVehicleSchema.nullable().default(null),
    pickupEta: timeSchema,
    dropoffEta: timeSchema,
    /** From the pickup stop to the drop-off stop. */
    routePolyline: polylineSchema,
    /** From the vehicle to the rider's next stop. */
    remainingPolyline: polylineSchema.nullable().default(null),
    assignedAt: optionalTimeSchema,
    arrivedAt: optionalTimeSchema,
    boardedAt: optionalTimeSchema,
    completedAt: optionalTimeSchema,
    noShowAt: optionalTimeSchema,
    cancelledAt: optionalTimeSchema,
    /** `server` means by `POST /bookings/:rideId/cancel`. */
    cancelledBy: z.enum(['operator', 'server']).nullable().default(null),
    /** When the operator granted a refund of the whole fare. */
    refundedAt: optionalTimeSchema,
  })
  .superRefine((snapshot, context) => {
    for (const field of REQUIRED_FIELDS_BY_STATUS[snapshot.status]) {
      if (snapshot[field] === null) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: `Required when status is ${snapshot.status}`,
        });
      }
    }
  });

const ridePositionSchema = z.object({
  rideId: z.uuid(),
  vehicle: dispatchVehicleSchema,
  pickupEta: timeSchema,
  dropoffEta: timeSchema,
  remainingPolyline: polylineSchema,
});

/** The body of `POST /dispatch/positions`. */
export const positionBatchSchema = z.object({
  positions: z.array(ridePositionSchema).max(MAX_POSITION_BATCH_SIZE),
});

export type CandidateStop = z.infer<typeof candidateStopSchema>;
export type OfferRequest = z.infer<typeof offerRequestSchema>;
export type DispatchOffer = z.infer<typeof dispatchOfferSchema>;
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
export type DispatchVehicle = z.infer<typeof dispatchVehicleSchema>;
export type BookingStatus = z.infer<typeof bookingStatusSchema>;
export type BookingSnapshot = z.infer<typeof bookingSnapshotSchema>;
export type RidePosition = z.infer<typeof ridePositionSchema>;
export type PositionBatch = z.infer<typeof positionBatchSchema>;
