// Assembles OpenStreetMap ways into GeoJSON polygons.
import type { MultiPolygon, Position } from 'geojson';
import {
  isInsidePolygon,
  toPosition,
  type Coordinate,
} from '../../area/geometry.js';
import type { OsmNode } from './elements.js';

export interface RingLines {
  outer: OsmNode[][];
  inner: OsmNode[][];
}

export function isClosedRing(nodes: OsmNode[]): boolean {
  return nodes.length >= 4 && nodes[0] === nodes.at(-1);
}

/** Joins `lines` at shared end nodes, and drops chains that stay open. */
function joinRings(lines: OsmNode[][]): OsmNode[][] {
  const remainingLines = [...lines];
  const rings: OsmNode[][] = [];
  for (let chain = remainingLines.pop(); chain; chain = remainingLines.pop()) {
    while (!isClosedRing(chain)) {
      const endNode = chain.at(-1);
      const nextIndex = remainingLines.findIndex(
        line => line[0] === endNode || line.at(-1) === endNode
      );
      if (nextIndex < 0) break;
      const [line] = remainingLines.splice(nextIndex, 1);
      const orientedLine = line[0] === endNode ? line : line.toReversed();
      chain = chain.concat(orientedLine.slice(1));
    }
    if (isClosedRing(chain)) rings.push(chain);
  }
  return rings;
}

/** Returns a ring's area in square degrees (positive if counterclockwise) and centroid. */
function measureRing(ring: Position[]): { area: number; centroid: Coordinate } {
  // Offsets from the first position keep the precision of small rings.
  const [originLng, originLat] = ring[0];
  let doubleArea = 0;
  let lngMoment = 0;
  let latMoment = 0;
  for (let index = 1; index < ring.length; index++) {
    const startX = ring[index - 1][0] - originLng;
    const startY = ring[index - 1][1] - originLat;
    const endX = ring[index][0] - originLng;
    const endY = ring[index][1] - originLat;
    const crossProduct = startX * endY - endX * startY;
    doubleArea += crossProduct;
    lngMoment += (startX + endX) * crossProduct;
    latMoment += (startY + endY) * crossProduct;
  }
  const divisor = 3 * doubleArea || 1;
  return {
    area: doubleArea / 2,
    centroid: {
      lat: originLat + latMoment / divisor,
      lng: originLng + lngMoment / divisor,
    },
  };
}

function measureRingSize(ring: Position[]): number {
  return Math.abs(measureRing(ring).area);
}

/** GeoJSON winds outer rings counterclockwise and holes clockwise. */
function orientRing(nodes: OsmNode[], role: keyof RingLines): Position[] {
  const ring = nodes.map(toPosition);
  const isCounterclockwise = measureRing(ring).area > 0;
  return isCounterclockwise === (role === 'outer') ? ring : ring.reverse();
}

/** Returns null if no outer ring closes. */
export function assembleMultiPolygon(lines: RingLines): MultiPolygon | null {
  // Smallest first: a hole belongs to the innermost ring around it.
  const polygons = joinRings(lines.outer)
    .map(nodes => [orientRing(nodes, 'outer')])
    .sort(([left], [right]) => measureRingSize(left) - measureRingSize(right));
  for (const hole of joinRings(lines.inner)) {
    const polygon = polygons.find(([outerRing]) =>
      hole.every(node =>
        isInsidePolygon(node, { type: 'Polygon', coordinates: [outerRing] })
      )
    );
    polygon?.push(orientRing(hole, 'inner'));
  }
  return polygons.length > 0
    ? { type: 'MultiPolygon', coordinates: polygons }
    : null;
}

/** Returns the centroid of the largest outer ring. */
export function findCenter({ coordinates }: MultiPolygon): Coordinate {
  const [outerRing] = coordinates.reduce((largest, polygon) =>
    measureRingSize(polygon[0]) > measureRingSize(largest[0])
      ? polygon
      : largest
  );
  return measureRing(outerRing).centroid;
}
