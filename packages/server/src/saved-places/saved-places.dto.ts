// Request and response schemas of saved places.
import { z } from 'zod';
import { coordinateSchema } from '../common/coordinate.js';
import { addressSchema, createLineSchema } from '../common/text.js';
import type { SavedPlaceRow } from '../database/schema/saved-places.js';

export const savedPlaceSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    label: z.string(),
    kind: z.enum(['home', 'work', 'other']).describe('Derived from the label'),
    address: z.string(),
    ...coordinateSchema.shape,
  })
  .meta({ id: 'SavedPlace' });

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceInputSchema = z
  .object({
    label: createLineSchema(30),
    address: addressSchema,
    ...coordinateSchema.shape,
  })
  .meta({ id: 'SavedPlaceInput' });

export type SavedPlaceInput = z.infer<typeof savedPlaceInputSchema>;

export const savedPlaceUpdateSchema = savedPlaceInputSchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'lat and lng must be changed together',
    path: ['lat'],
  })
  .meta({ id: 'SavedPlaceUpdate' });

export type SavedPlaceUpdate = z.infer<typeof savedPlaceUpdateSchema>;

const KIND_BY_LABEL = new Map<string, SavedPlace['kind']>([
  ['home', 'home'],
  ['zuhause', 'home'],
  ['work', 'work'],
  ['arbeit', 'work'],
]);

export function toSavedPlace(row: SavedPlaceRow): SavedPlace {
  const { id, userId, label, address, lat, lng } = row;
  const kind =
    KIND_BY_LABEL.get(label.toLowerCase().replaceAll(' ', '')) ?? 'other';
  return { id, userId, label, kind, address, lat, lng };
}
