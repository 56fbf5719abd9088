// Names separately mapped pavements after the street that they run along, so
// that walking instructions can mention it.
import { ShapeIndex } from '../../routing/graph/shape-index.js';
import {
  getPointAt,
  measureHeading,
  measureTurn,
  type Shape,
} from '../../routing/graph/shape.js';
import type { StreetGraph } from '../../routing/graph/street-graph.js';
import type { OsmTags } from '../osm/elements.js';
import { isRoad, isTunnel } from './access-rules.js';

const SIDEPATH_HIGHWAYS = new Set(['footway', 'path', 'cycleway']);
const MAX_STREET_DISTANCE_M = 18;
const MAX_DEVIATION_DEGREES = 25;
const HEADING_RADIUS_M = 5;
// The fractions of a path's length at which it must run along the same street.
const SAMPLE_FRACTIONS = [0.2, 0.5, 0.8];

function measureHeadingAt(shape: Shape, offsetM: number): number {
  return measureHeading(
    shape,
    offsetM - HEADING_RADIUS_M,
    offsetM + HEADING_RADIUS_M
  );
}

function areParallel(firstHeading: number, secondHeading: number): boolean {
  const angle = Math.abs(measureTurn(firstHeading, secondHeading));
  return Math.min(angle, 180 - angle) <= MAX_DEVIATION_DEGREES;
}

/** Sets the `name` of the edges of `graph` that are unnamed sidepaths. */
export function nameSidepaths(graph: StreetGraph, edgeTags: OsmTags[]): void {
  const { edges, shapes, edgeLengthsM } = graph;
  const streetIndex = new ShapeIndex(
    shapes,
    edgeId =>
      edges[edgeId].name !== null &&
      isRoad(edgeTags[edgeId]) &&
      !isTunnel(edgeTags[edgeId])
  );

  function findParallelStreetName(
    shape: Shape,
    offsetM: number
  ): string | null {
    const heading = measureHeadingAt(shape, offsetM);
    const match = streetIndex.findNearest(
      getPointAt(shape, offsetM),
      MAX_STREET_DISTANCE_M,
      ({ shapeId, point }) =>
        areParallel(heading, measureHeadingAt(shapes[shapeId], point.offsetM))
    );
    return match && edges[match.shapeId].name;
  }

  edges.forEach((edge, edgeId) => {
    if (edge.name || !SIDEPATH_HIGHWAYS.has(edgeTags[edgeId].highway ?? ''))
      return;
    const names = SAMPLE_FRACTIONS.map(fraction =>
      findParallelStreetName(shapes[edgeId], edgeLengthsM[edgeId] * fraction)
    );
    if (names.every(name => name === names[0])) edge.name = names[0];
  });
}
