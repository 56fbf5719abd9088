// Plane geometry for the town generator, in metres east and north of the market
// square. Headings are in radians, counterclockwise from east.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getElement } from '../../src/common/get-element.js';

export type Point = [x: number, y: number];
export type Segment = [start: Point, end: Point];

export interface Pose {
  point: Point;
  heading: number;
}

export const RIGHT_ANGLE = Math.PI / 2;

export function parsePoint(text: string): Point {
  const [x, y] = text.split(',');
  return [Number(x), Number(y)];
}

/** Parses a list such as `0,0 120,-40`, the format of SVG's `points`. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map(parsePoint);
}

export function listSegments(line: Point[]): Segment[] {
  return line.slice(1).map((end, index) => [getElement(line, index), end]);
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureHeading(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function measureLength(line: Point[]): number {
  return listSegments(line).reduce(
    (sum, segment) => sum + measureDistance(...segment),
    0
  );
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

export function findCentroid(points: Point[]): Point {
  return [
    points.reduce((sum, [x]) => sum + x, 0) / points.length,
    points.reduce((sum, [, y]) => sum + y, 0) / points.length,
  ];
}

/** Returns the point `forward` metres ahead of `pose` and `left` to its left. */
export function movePoint(pose: Pose, forward: number, left = 0): Point {
  const cos = Math.cos(pose.heading);
  const sin = Math.sin(pose.heading);
  return [
    pose.point[0] + forward * cos - left * sin,
    pose.point[1] + forward * sin + left * cos,
  ];
}

export function getVertexPose(line: Point[], index: number): Pose {
  const point = getElement(line, index);
  const heading = measureHeading(
    line[index - 1] ?? point,
    line[index + 1] ?? point
  );
  return { point, heading };
}

/** Returns the pose `distance` metres along `line`. */
export function findPoseAlong(line: Point[], distance: number): Pose {
  let remaining = distance;
  for (let index = 1; index < line.length; index++) {
    const start = getElement(line, index - 1);
    const end = getElement(line, index);
    const length = measureDistance(start, end);
    if (remaining <= length) {
      return {
        point: interpolatePoint(start, end, remaining / length),
        heading: measureHeading(start, end),
      };
    }
    remaining -= length;
  }
  return getVertexPose(line, line.length - 1);
}

export function offsetLine(line: Point[], left: number): Point[] {
  return line.map((_, index) => movePoint(getVertexPose(line, index), 0, left));
}

/** Returns the outline of a band of `width` metres along `line`. */
export function bufferLine(line: Point[], width: number): Point[] {
  return [
    ...offsetLine(line, width / 2),
    ...offsetLine(line, -width / 2).reverse(),
  ];
}

/** Returns a rectangle centred on `pose`, with `length` along its heading. */
export function createRectangle(
  pose: Pose,
  length: number,
  width: number
): Point[] {
  const axis = [movePoint(pose, -length / 2), movePoint(pose, length / 2)];
  return bufferLine(axis, width);
}

/** Samples a smooth curve through `controls` about every `step` metres. */
export function sampleCurve(controls: Point[], step: number): Point[] {
  const points = controls.slice(0, 1);
  for (let index = 1; index < controls.length; index++) {
    const start = getVertexPose(controls, index - 1);
    const end = getVertexPose(controls, index);
    const length = measureDistance(start.point, end.point);
    const bezier = [
      start.point,
      movePoint(start, length / 3),
      movePoint(end, -length / 3),
      end.point,
    ];
    const sampleCount = Math.ceil(length / step);
    for (let sample = 1; sample < sampleCount; sample++) {
      points.push(evaluateBezier(bezier, sample / sampleCount));
    }
    points.push(end.point);
  }
  return points;
}

function evaluateBezier(controls: Point[], ratio: number): Point {
  if (controls.length === 1) return getElement(controls, 0);
  const reducedControls = listSegments(controls).map(segment =>
    interpolatePoint(...segment, ratio)
  );
  return evaluateBezier(reducedControls, ratio);
}

export function closeRing(ring: Point[]): Point[] {
  return [...ring, getElement(ring, 0)];
}

export function isInsideRing(point: Point, ring: Point[]): boolean {
  return booleanPointInPolygon(point, {
    type: 'Polygon',
    coordinates: [closeRing(ring)],
  });
}

/** Returns where two segments cross, or null if they at most touch. */
export function findCrossing([a, b]: Segment, [c, d]: Segment): Point | null {
  const determinant = computeCrossProduct([a, b], [c, d]);
  const firstRatio = computeCrossProduct([a, c], [c, d]) / determinant;
  const secondRatio = computeCrossProduct([a, c], [a, b]) / determinant;
  const isInterior = [firstRatio, secondRatio].every(
    ratio => ratio > 1e-6 && ratio < 1 - 1e-6
  );
  return isInterior ? interpolatePoint(a, b, firstRatio) : null;
}

function computeCrossProduct([a, b]: Segment, [c, d]: Segment): number {
  return (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
}

export function findNearest<Item extends { point: Point }>(
  items: Item[],
  target: Point
): Item | undefined {
  return items.reduce<Item | undefined>(
    (nearest, item) =>
      !nearest ||
      measureDistance(item.point, target) <
        measureDistance(nearest.point, target)
        ? item
        : nearest,
    undefined
  );
}
