// Planar polylines whose points know their distance from the start.
import type { PlanarPoint } from '../../area/geometry.js';
import { getElement } from '../../common/get-element.js';

export interface ShapePoint extends PlanarPoint {
  offsetM: number;
}

export type Shape = ShapePoint[];

export function measurePlanarDistance(
  from: PlanarPoint,
  to: PlanarPoint
): number {
  // Math.hypot is several times slower, and this runs in the inner loops.
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function getShapeLength(shape: Shape): number {
  return shape.at(-1)?.offsetM ?? 0;
}

/** Appends `point`, unless it repeats the last one. */
export function extendShape(shape: Shape, point: PlanarPoint): void {
  const lastPoint = shape.at(-1);
  const distanceM = lastPoint ? measurePlanarDistance(lastPoint, point) : 0;
  if (!lastPoint || distanceM > 0) {
    const offsetM = getShapeLength(shape) + distanceM;
    shape.push({ x: point.x, y: point.y, offsetM });
  }
}

export function createShape(points: PlanarPoint[]): Shape {
  const shape: Shape = [];
  for (const point of points) extendShape(shape, point);
  return shape;
}

export function interpolatePoint(
  start: ShapePoint,
  end: ShapePoint,
  fraction: number
): ShapePoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    offsetM: start.offsetM + (end.offsetM - start.offsetM) * fraction,
  };
}

/** Returns the point at `offsetM`, clamped to the ends of `shape`. */
export function getPointAt(shape: Shape, offsetM: number): ShapePoint {
  if (offsetM <= 0) return getElement(shape, 0);
  if (offsetM >= getShapeLength(shape))
    return getElement(shape, shape.length - 1);
  let startIndex = 0;
  let endIndex = shape.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (getElement(shape, middleIndex).offsetM <= offsetM)
      startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  const start = getElement(shape, startIndex);
  const end = getElement(shape, endIndex);
  const fraction = (offsetM - start.offsetM) / (end.offsetM - start.offsetM);
  return interpolatePoint(start, end, fraction);
}

/** Returns the points from `startM` to `endM`, backwards if `endM` is smaller. */
export function sliceShape(
  shape: Shape,
  startM: number,
  endM: number
): PlanarPoint[] {
  const minOffsetM = Math.min(startM, endM);
  const maxOffsetM = Math.max(startM, endM);
  const points = [getPointAt(shape, minOffsetM)];
  for (const point of shape) {
    if (point.offsetM > minOffsetM && point.offsetM < maxOffsetM) {
      points.push(point);
    }
  }
  points.push(getPointAt(shape, maxOffsetM));
  return startM <= endM ? points : points.reverse();
}

/** Returns the direction from `startM` to `endM`, in degrees clockwise from north. */
export function measureHeading(
  shape: Shape,
  startM: number,
  endM: number
): number {
  const start = getPointAt(shape, startM);
  const end = getPointAt(shape, endM);
  return (Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI;
}

/** Returns the turn between two headings, from -180 (left) to 180 (right). */
export function measureTurn(fromHeading: number, toHeading: number): number {
  return ((toHeading - fromHeading + 540) % 360) - 180;
}
