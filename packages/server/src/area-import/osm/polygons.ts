// Assembles OpenStreetMap ways into GeoJSON polygons.
import type { MultiPolygon, Position } from 'geojson';
import {
  isInsidePolygon,
  toPosition,
  type Coordinate,
} from '../../area/geometry.js';
import { getElement } from '../../common/get-element.js';
import type { OsmNode } from './elements.js';

export interface RingLines {
  outer: OsmNode[][];
  inner: OsmNode[][];
}

export interface PolygonShape {
  geometry: MultiPolygon;
  /** The centroid of the largest outer ring. */
  center: Coordinate;
}

interface Ring {
  nodes: OsmNode[];
  /** In square degrees, positive if the nodes run counterclockwise. */
  signedArea: number;
  centroid: Coordinate;
}

export function isClosedRing(nodes: OsmNode[]): boolean {
  return nodes.length >= 4 && nodes[0] === nodes.at(-1);
}

/** Applies the shoelace formula. */
function measureRing(nodes: OsmNode[]): Ring {
  // Offsets from the first node keep the precision of small rings.
  const origin = getElement(nodes, 0);
  let start = { x: 0, y: 0 };
  let doubleArea = 0;
  let lngMoment = 0;
  let latMoment = 0;
  for (const node of nodes) {
    const end = { x: node.lng - origin.lng, y: node.lat - origin.lat };
    const crossProduct = start.x * end.y - end.x * start.y;
    doubleArea += crossProduct;
    lngMoment += (start.x + end.x) * crossProduct;
    latMoment += (start.y + end.y) * crossProduct;
    start = end;
  }
  const divisor = 3 * doubleArea || 1;
  const centroid = {
    lat: origin.lat + latMoment / divisor,
    lng: origin.lng + lngMoment / divisor,
  };
  return { nodes, signedArea: doubleArea / 2, centroid };
}

/** Removes the line that continues `chain` from `lines`, and returns its further nodes. */
function takeContinuation(chain: OsmNode[], lines: OsmNode[][]): OsmNode[] {
  const endNode = chain.at(-1);
  const line = lines.find(
    nodes => nodes[0] === endNode || nodes.at(-1) === endNode
  );
  if (!line) return [];
  lines.splice(lines.indexOf(line), 1);
  return (line[0] === endNode ? line : line.toReversed()).slice(1);
}

/** Joins `lines` at shared end nodes, and drops chains that stay open. */
function joinRings(lines: OsmNode[][]): Ring[] {
  const remainingLines = [...lines];
  const rings: Ring[] = [];
  for (let line = remainingLines.pop(); line; line = remainingLines.pop()) {
    const chain = [...line];
    while (!isClosedRing(chain)) {
      const continuation = takeContinuation(chain, remainingLines);
      if (continuation.length === 0) break;
      chain.push(...continuation);
    }
    if (isClosedRing(chain)) rings.push(measureRing(chain));
  }
  return rings;
}

/** GeoJSON winds outer rings counterclockwise and holes clockwise. */
function orientRing(
  { nodes, signedArea }: Ring,
  role: keyof RingLines
): Position[] {
  const positions = nodes.map(toPosition);
  const isCounterclockwise = signedArea > 0;
  return isCounterclockwise === (role === 'outer')
    ? positions
    : positions.reverse();
}

/** Returns null if no outer ring closes. */
export function assemblePolygon(lines: RingLines): PolygonShape | null {
  // Smallest first: a hole belongs to the innermost ring around it.
  const outerRings = joinRings(lines.outer).sort(
    (left, right) => Math.abs(left.signedArea) - Math.abs(right.signedArea)
  );
  const largestRing = outerRings.at(-1);
  if (!largestRing) return null;
  const polygons = outerRings.map(ring => [orientRing(ring, 'outer')]);
  for (const hole of joinRings(lines.inner)) {
    const polygon = polygons.find(rings =>
      hole.nodes.every(node =>
        isInsidePolygon(node, {
          type: 'Polygon',
          coordinates: rings.slice(0, 1),
        })
      )
    );
    polygon?.push(orientRing(hole, 'inner'));
  }
  return {
    geometry: { type: 'MultiPolygon', coordinates: polygons },
    center: largestRing.centroid,
  };
}
