// Everything that one zoom level shows, projected to points.
import type { Feature, Geometry, Position } from 'geojson';
import { createEdgeFade, type EdgeFade } from './edge-fade';
import { placeLabels, type Label } from './labels';
import {
  findBounds,
  projectBounds,
  projectPosition,
  type Bounds,
  type Box,
  type Point,
} from './mercator';

/** The content of basemap.json. */
export interface Basemap {
  bbox: Bounds;
  features: Feature[];
}

export interface Shape {
  kind: string;
  /** One line, or the rings of a polygon. */
  lines: Point[][];
  box: Box;
}

export interface Scene {
  zoom: number;
  shapes: Shape[];
  labels: Label[];
  edgeFade: EdgeFade;
}

function listLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
}

function createShape({ geometry, properties }: Feature, zoom: number): Shape {
  const lines = listLines(geometry);
  return {
    kind: properties?.kind,
    lines: lines.map(line =>
      line.map(position => projectPosition(position, zoom))
    ),
    box: projectBounds(findBounds(lines.flat()), zoom),
  };
}

export function createScene(
  { bbox, features }: Basemap,
  areaBounds: Bounds,
  zoom: number
): Scene {
  return {
    zoom,
    shapes: features
      .filter(({ geometry }) => geometry.type !== 'Point')
      .map(feature => createShape(feature, zoom)),
    labels: placeLabels(features, zoom),
    edgeFade: createEdgeFade(bbox, areaBounds, zoom),
  };
}
