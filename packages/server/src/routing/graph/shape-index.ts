// A spatial index over the segments of a set of shapes.
import Flatbush from 'flatbush';
import type { PlanarPoint } from '../../area/geometry.js';
import {
  interpolatePoint,
  measurePlanarDistance,
  type Shape,
  type ShapePoint,
} from './shape.js';

/** The point of an indexed shape that is closest to a query point. */
export interface ShapeMatch {
  shapeId: number;
  point: ShapePoint;
  distanceM: number;
}

interface Segment {
  shapeId: number;
  start: ShapePoint;
  end: ShapePoint;
}

const INITIAL_SEARCH_RADIUS_M = 30;

function findClosestPoint(
  { start, end }: Segment,
  point: PlanarPoint
): ShapePoint {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y);
  const fraction = dotProduct / (end.offsetM - start.offsetM) ** 2;
  return interpolatePoint(start, end, Math.max(0, Math.min(1, fraction)));
}

/** The sign tells on which side of the line from `start` to `end` `point` lies. */
function measureSide(start: PlanarPoint, end: PlanarPoint, point: PlanarPoint) {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

export class ShapeIndex {
  private readonly segments: Segment[] = [];
  /** Null without segments, which Flatbush does not support. */
  private readonly tree: Flatbush | null = null;

  /** A shape's id is its index in `shapes`. */
  constructor(
    shapes: Shape[],
    isIncluded: (shapeId: number) => boolean = () => true
  ) {
    shapes.forEach((shape, shapeId) => {
      if (!isIncluded(shapeId)) return;
      for (let index = 1; index < shape.length; index++) {
        this.segments.push({
          shapeId,
          start: shape[index - 1],
          end: shape[index],
        });
      }
    });
    if (this.segments.length === 0) return;
    this.tree = new Flatbush(this.segments.length);
    for (const { start, end } of this.segments) {
      this.tree.add(
        Math.min(start.x, end.x),
        Math.min(start.y, end.y),
        Math.max(start.x, end.x),
        Math.max(start.y, end.y)
      );
    }
    this.tree.finish();
  }

  /** Returns the nearest match within `maxDistanceM` that `isAccepted`. */
  findNearest(
    point: PlanarPoint,
    maxDistanceM: number,
    isAccepted: (match: ShapeMatch) => boolean = () => true
  ): ShapeMatch | null {
    for (let radiusM = INITIAL_SEARCH_RADIUS_M; ; radiusM *= 3) {
      const matches = this.listMatches(point, Math.min(radiusM, maxDistanceM));
      const match = matches.find(isAccepted);
      if (match || radiusM >= maxDistanceM) return match ?? null;
    }
  }

  /** Tells whether the straight line from `from` to `to` crosses a shape. */
  isCrossed(from: PlanarPoint, to: PlanarPoint): boolean {
    const segmentIds = this.tree?.search(
      Math.min(from.x, to.x),
      Math.min(from.y, to.y),
      Math.max(from.x, to.x),
      Math.max(from.y, to.y)
    );
    return (segmentIds ?? []).some(segmentId => {
      const { start, end } = this.segments[segmentId];
      return (
        measureSide(from, to, start) * measureSide(from, to, end) <= 0 &&
        measureSide(start, end, from) * measureSide(start, end, to) < 0
      );
    });
  }

  /** Lists one match per segment within `radiusM`, nearest first. */
  private listMatches(point: PlanarPoint, radiusM: number): ShapeMatch[] {
    const segmentIds = this.tree?.search(
      point.x - radiusM,
      point.y - radiusM,
      point.x + radiusM,
      point.y + radiusM
    );
    const matches: ShapeMatch[] = [];
    for (const segmentId of segmentIds ?? []) {
      const segment = this.segments[segmentId];
      const closestPoint = findClosestPoint(segment, point);
      const distanceM = measurePlanarDistance(point, closestPoint);
      if (distanceM <= radiusM) {
        matches.push({
          shapeId: segment.shapeId,
          point: closestPoint,
          distanceM,
        });
      }
    }
    return matches.sort((left, right) => left.distanceM - right.distanceM);
  }
}
