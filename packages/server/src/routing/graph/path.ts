// A path over the street graph, and its geometry.
import polyline from '@mapbox/polyline';
import { createShape, extendShape, sliceShape, type Shape } from './shape.js';
import type { StreetEdge, StreetGraph } from './street-graph.js';
import type { Snap } from './travel-network.js';

/** The travelled part of an edge. `endM` is the smaller one against its direction. */
export interface PathLeg {
  edge: StreetEdge;
  startM: number;
  endM: number;
}

export interface Path {
  source: Snap;
  target: Snap;
  legs: PathLeg[];
  cost: number;
  /** From location to location, so with both snap distances. */
  lengthM: number;
}

/** Valid where both directions of an edge cost the same, as they do on foot. */
export function reversePath(path: Path): Path {
  const legs = path.legs
    .map(({ edge, startM, endM }) => ({ edge, startM: endM, endM: startM }))
    .reverse();
  return { ...path, source: path.target, target: path.source, legs };
}

function extendByLegs(shape: Shape, legs: PathLeg[]): void {
  for (const { edge, startM, endM } of legs) {
    for (const point of sliceShape(edge.shape, startM, endM)) {
      extendShape(shape, point);
    }
  }
}

/** Returns the part of `path` that runs on edges. */
export function traceStreetShape(path: Path): Shape {
  const shape: Shape = [];
  extendByLegs(shape, path.legs);
  return shape;
}

/** Returns `path` from its source location to its target location. */
export function traceDoorToDoorShape(path: Path): Shape {
  const shape = createShape([path.source.location]);
  extendByLegs(shape, path.legs);
  extendShape(shape, path.target.location);
  return shape;
}

/** Encodes `shape` for the API, with precision 5. */
export function encodePolyline(graph: StreetGraph, shape: Shape): string {
  return polyline.encode(
    shape.map(point => {
      const { lat, lng } = graph.projection.toCoordinate(point);
      return [lat, lng];
    })
  );
}
