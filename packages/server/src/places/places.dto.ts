// Request and response schemas of the place routes.
import { z } from 'zod';
import { coordinateQuerySchema } from '../common/coordinate.js';
import { createTextSchema } from '../common/text.js';
import { PLACE_CATEGORIES, PLACE_KINDS, type Place } from './place.js';

const MAX_QUERY_LENGTH = 200;

export const placeSearchQuerySchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH),
  proximity: coordinateQuerySchema.optional(),
});

export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export const nearestPlaceQuerySchema = z.object({
  coordinate: coordinateQuerySchema,
});

export type NearestPlaceQuery = z.infer<typeof nearestPlaceQuerySchema>;

export const placeSchema = z
  .object({
    name: z.string(),
    street: z
      .string()
      .describe(
        'Second line: postcode and town, or the address of a named place'
      ),
    lat: z.number(),
    lng: z.number(),
    kind: z.enum(PLACE_KINDS),
    category: z.enum(PLACE_CATEGORIES).nullable(),
  })
  .meta({ id: 'Place' }) satisfies z.ZodType<Place>;
