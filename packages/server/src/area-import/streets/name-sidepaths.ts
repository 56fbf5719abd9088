// Names separately mapped pavements after the street that they run along, so
// that walking instructions can mention it.
import { ShapeIndex } from '../../routing/graph/shape-index.js';
import {
  getPointAt,
  measureHeading,
  measureTurn,
  type Shape,
} from '../../routing/graph/shape.js';
import type { StreetEdge } from '../../routing/graph/street-graph.js';
import type { OsmTags } from '../osm/elements.js';
import { isRoad } from './access-rules.js';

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

function findParallelStreetName(
  streetIndex: ShapeIndex<StreetEdge>,
  shape: Shape,
  offsetM: number
): string | null {
  const heading = measureHeadingAt(shape, offsetM);
  const match = streetIndex.findNearest(
    getPointAt(shape, offsetM),
    MAX_STREET_DISTANCE_M,
    ({ item, point }) =>
      areParallel(heading, measureHeadingAt(item.shape, point.offsetM))
  );
  return match && match.item.record.name;
}

/** Sets the name of those `edges` that are unnamed sidepaths. */
export function nameSidepaths(
  edges: StreetEdge[],
  getTags: (edge: StreetEdge) => OsmTags
): void {
  const streetIndex = new ShapeIndex(
    edges.filter(
      edge => edge.record.name && !edge.record.isTunnel && isRoad(getTags(edge))
    )
  );
  for (const edge of edges) {
    const { record, shape, lengthM } = edge;
    if (record.name || !SIDEPATH_HIGHWAYS.has(getTags(edge).highway ?? ''))
      continue;
    const [name = null, ...otherNames] = SAMPLE_FRACTIONS.map(fraction =>
      findParallelStreetName(streetIndex, shape, lengthM * fraction)
    );
    if (otherNames.every(otherName => otherName === name)) record.name = name;
  }
}
