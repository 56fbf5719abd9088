// Request and response schemas of the stop and walking routes.
import { z } from 'zod';
import { booleanQuerySchema } from '../common/boolean-query.js';
import { coordinateQuerySchema } from '../common/coordinate.js';
import { walkingSpeedSchema } from '../common/mobility-needs.js';

export const virtualStopSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'VirtualStop' });

export type VirtualStop = z.infer<typeof virtualStopSchema>;

export const walkQuerySchema = z.object({
  from: coordinateQuerySchema,
  to: coordinateQuerySchema,
  stepFree: booleanQuerySchema,
  walkingSpeed: walkingSpeedSchema.default('normal'),
});

export type WalkQuery = z.infer<typeof walkQuerySchema>;

const walkingStepSchema = z
  .object({
    maneuver: z.enum([
      'depart',
      'straight',
      'slight_left',
      'left',
      'sharp_left',
      'slight_right',
      'right',
      'sharp_right',
      'u_turn',
      'stairs',
      'arrive',
    ]),
    streetName: z.string().nullable(),
    distanceM: z.int().describe('Length from this step to the next'),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'WalkingStep' });

export type WalkingStep = z.infer<typeof walkingStepSchema>;

export const walkingRouteSchema = z
  .object({
    polyline: z.string().describe('Encoded polyline, precision 5'),
    distanceM: z.int(),
    minutes: z.int(),
    steps: z.array(walkingStepSchema),
  })
  .meta({ id: 'WalkingRoute' });

export type WalkingRoute = z.infer<typeof walkingRouteSchema>;
