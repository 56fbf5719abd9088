// The events that the dev console and the automatic script apply to a booking.
import { z } from 'zod';

const MAX_MINUTES = 24 * 60;

export const rideEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('assign_vehicle'),
    pickupEtaMinutes: z.number().min(0).max(MAX_MINUTES).optional(),
  }),
  z.object({
    type: z.literal('delay_dropoff'),
    delayMinutes: z.number().min(-MAX_MINUTES).max(MAX_MINUTES),
  }),
  z.object({
    type: z.enum([
      'report_arrival',
      'confirm_boarding',
      'complete_dropoff',
      'report_no_show',
      'cancel_booking',
      'refund_payment',
      'pause_positions',
      'resume_positions',
    ]),
  }),
]);

export type RideEvent = z.infer<typeof rideEventSchema>;
