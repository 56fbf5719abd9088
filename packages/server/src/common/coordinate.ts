// WGS 84 coordinates in request bodies and in `lat,lng` query parameters.
import { z } from 'zod';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinateSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export type Coordinate = z.infer<typeof coordinateSchema>;

const DECIMAL = String.raw`\s*[+-]?\d+(\.\d+)?([eE][+-]?\d+)?\s*`;

export const coordinateQuerySchema = z
  .string()
  .max(64, { abort: true })
  .regex(new RegExp(`^${DECIMAL},${DECIMAL}$`), { error: 'Expected lat,lng' })
  .transform(text => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .refine(coordinate => coordinateSchema.safeParse(coordinate).success, {
    error: 'Expected lat within ±90 and lng within ±180',
  });
