// Reads boundary.geojson as one MultiPolygon.
import { isDeepStrictEqual } from 'node:util';
import type { MultiPolygon, Position } from 'geojson';
import { z } from 'zod';
import { InputError } from './input-error.js';
import { readValidatedFile } from './read-text-file.js';

type Position2d = [lng: number, lat: number];

// A third number is an altitude.
const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lng, lat]): Position2d => [lng, lat]);

function closeRing(ring: Position2d[]): Position2d[] {
  const isClosed = isDeepStrictEqual(ring.at(0), ring.at(-1));
  return isClosed ? ring : [...ring, ...ring.slice(0, 1)];
}

const ringSchema = z
  .array(positionSchema)
  .refine(
    ring =>
      ring.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90),
    'positions must be [longitude, latitude] in WGS 84 degrees (EPSG:4326)'
  )
  .transform(closeRing)
  .refine(ring => ring.length >= 4, 'a ring needs at least three corners');

const polygonSchema = z.array(ringSchema).min(1);

const geometrySchemas = [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonSchema),
  }),
  // Exports of a boundary relation include its label point and border lines.
  z.object({
    type: z.enum(['Point', 'MultiPoint', 'LineString', 'MultiLineString']),
  }),
] as const;

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.discriminatedUnion('type', geometrySchemas).nullable(),
});

const boundarySchema = z.discriminatedUnion('type', [
  ...geometrySchemas,
  featureSchema,
  z.object({
    type: z.literal('FeatureCollection'),
    features: z.array(featureSchema),
  }),
]);

function collectPolygons(
  geoJson: z.infer<typeof boundarySchema> | null
): Position[][][] {
  switch (geoJson?.type) {
    case 'Polygon':
      return [geoJson.coordinates];
    case 'MultiPolygon':
      return geoJson.coordinates;
    case 'Feature':
      return collectPolygons(geoJson.geometry);
    case 'FeatureCollection':
      return geoJson.features.flatMap(collectPolygons);
    default:
      return [];
  }
}

export async function readBoundary(filePath: string): Promise<MultiPolygon> {
  const coordinates = collectPolygons(
    await readValidatedFile(filePath, boundarySchema)
  );
  if (coordinates.length === 0) {
    throw new InputError(filePath, 'it contains no Polygon or MultiPolygon.');
  }
  return { type: 'MultiPolygon', coordinates };
}
