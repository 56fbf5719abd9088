// A spatial index over the segments of a set of shapes.
import Flatbush from 'flatbush';
import type { PlanarPoint } from '../../area/geometry.js';
import { getElement } from '../../common/get-element.js';
import {
  interpolatePoint,
  measurePlanarDistance,
  type Shape,
  type ShapePoint,
} from './shape.js';

/** The point of an indexed shape that is closest to a query point. */
export interface ShapeMatch<Item> {
  item: Item;
  point: ShapePoint;
  distanceM: number;
}

interface Segment<Item> {
  item: Item;
  start: ShapePoint;
  end: ShapePoint;
}

type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

const INITIAL_SEARCH_RADIUS_M = 20;

function getBounds(start: PlanarPoint, end: PlanarPoint): Bounds {
  return [
    Math.min(start.x, end.x),
    Math.min(start.y, end.y),
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
  ];
}

function findClosestPoint(
  { start, end }: Segment<unknown>,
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

export class ShapeIndex<Item extends { shape: Shape }> {
  private readonly segments: Segment<Item>[];
  /** Null without segments, which Flatbush does not support. */
  private readonly tree: Flatbush | null = null;

  constructor(items: Item[]) {
    this.segments = items.flatMap(item =>
      item.shape.slice(1).map((end, index) => ({
        item,
        start: getElement(item.shape, index),
        end,
      }))
    );
    if (this.segments.length === 0) return;
    this.tree = new Flatbush(this.segments.length);
    for (const { start, end } of this.segments) {
      this.tree.add(...getBounds(start, end));
    }
    this.tree.finish();
  }

  /** Returns the nearest match within `maxDistanceM` that `isAccepted`. */
  findNearest(
    point: PlanarPoint,
    maxDistanceM: number,
    isAccepted: (match: ShapeMatch<Item>) => boolean = () => true
  ): ShapeMatch<Item> | null {
    for (let radiusM = INITIAL_SEARCH_RADIUS_M; ; radiusM *= 3) {
      const matches = this.listMatches(point, Math.min(radiusM, maxDistanceM));
      const match = matches.find(isAccepted);
      if (match || radiusM >= maxDistanceM) return match ?? null;
    }
  }

  /** Tells whether the straight line from `from` to `to` crosses a shape. */
  isCrossed(from: PlanarPoint, to: PlanarPoint): boolean {
    return this.listSegments(getBounds(from, to)).some(
      ({ start, end }) =>
        measureSide(from, to, start) * measureSide(from, to, end) <= 0 &&
        measureSide(start, end, from) * measureSide(start, end, to) < 0
    );
  }

  private listSegments(bounds: Bounds): Segment<Item>[] {
    const segmentIds = this.tree?.search(...bounds) ?? [];
    return segmentIds.map(segmentId => getElement(this.segments, segmentId));
  }

  /** Lists one match per segment within `radiusM`, nearest first. */
  private listMatches(point: PlanarPoint, radiusM: number): ShapeMatch<Item>[] {
    const { x, y } = point;
    return this.listSegments([
      x - radiusM,
      y - radiusM,
      x + radiusM,
      y + radiusM,
    ])
      .map(segment => {
        const closestPoint = findClosestPoint(segment, point);
        const distanceM = measurePlanarDistance(point, closestPoint);
        return { item: segment.item, point: closestPoint, distanceM };
      })
      .filter(match => match.distanceM <= radiusM)
      .sort((left, right) => left.distanceM - right.distanceM);
  }
}
