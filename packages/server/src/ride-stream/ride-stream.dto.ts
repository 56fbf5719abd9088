// Schemas of the messages on the WebSocket /rides/:id/stream.
import { z } from 'zod';
import { rideSchema, vehicleSchema } from '../rides/rides.dto.js';

const rideMessageSchema = z
  .object({ type: z.literal('ride'), ride: rideSchema })
  .meta({ id: 'RideMessage' });

const positionMessageSchema = z
  .object({
    type: z.literal('position'),
    vehicle: vehicleSchema,
    pickupEta: z.iso.datetime().nullable(),
    dropoffEta: z.iso.datetime(),
    remainingPolyline: z.string().nullable(),
  })
  .meta({ id: 'PositionMessage' });

const heartbeatMessageSchema = z
  .object({ type: z.literal('heartbeat'), serverTime: z.iso.datetime() })
  .meta({ id: 'HeartbeatMessage' });

export const rideStreamMessageSchema = z
  .discriminatedUnion('type', [
    rideMessageSchema,
    positionMessageSchema,
    heartbeatMessageSchema,
  ])
  .meta({ id: 'RideStreamMessage' });

export type RideStreamMessage = z.infer<typeof rideStreamMessageSchema>;
