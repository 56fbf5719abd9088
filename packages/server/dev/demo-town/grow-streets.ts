// Grows side streets: each leaves an existing street at a right angle and
// curves on until it meets another street or becomes a cul-de-sac.
import { getElement } from '../../src/common/get-element.js';
import {
  DISTRICTS,
  findDistrict,
  type District,
  type DistrictStyle,
} from './layout/districts.js';
import { BUILT, RESERVED } from './occupancy-grid.js';
import {
  getVertexPose,
  measureDistance,
  measureHeading,
  measureLength,
  movePoint,
  RIGHT_ANGLE,
  type Point,
  type Pose,
} from './plane.js';
import { Random } from './random.js';
import { hasFrontage, STEP_M, type Street } from './street-network.js';
import type { Town } from './town.js';

/** The least distance between parallel streets. */
const SPACINGS_M: Record<DistrictStyle, number> = {
  oldTown: 60,
  urban: 72,
  suburban: 62,
  commercial: 125,
};

/** Long through streets come first, and shorter ones fill the blocks. */
const PASSES = [
  { spacingFactor: 2, minStepCount: 22, deadEndProbability: 0 },
  { spacingFactor: 1.3, minStepCount: 16, deadEndProbability: 0.01 },
  { spacingFactor: 1, minStepCount: 12, deadEndProbability: 0.03 },
  { spacingFactor: 1, minStepCount: 6, deadEndProbability: 0.5 },
];
const MAX_STEP_COUNT = 55;
const BEND_STEP_COUNT = 4;
const FOOTPATH_STEP_COUNT = 9;

interface Trace {
  points: Point[];
  isConnected: boolean;
}

function hasParallelStreet(town: Town, pose: Pose, spacing: number): boolean {
  return town.network
    .findVertices(pose.point, spacing)
    .some(
      ({ point, heading, street }) =>
        hasFrontage(street) &&
        Math.abs(Math.cos(heading - pose.heading)) > 0.7 &&
        Math.abs(Math.cos(measureHeading(pose.point, point) - pose.heading)) <
          0.35
    );
}

function isBlocked(town: Town, pose: Pose): boolean {
  return [-7, 0, 7].some(left =>
    town.grid.isPointMarked(movePoint(pose, 0, left), RESERVED | BUILT)
  );
}

/** Follows `turns`, one change of heading per step, as far as there is room. */
function traceStreet(
  town: Town,
  start: Pose,
  turns: number[],
  spacing: number
): Trace {
  const points = [start.point];
  let pose = start;
  for (const turn of turns) {
    pose = { point: movePoint(pose, STEP_M), heading: pose.heading + turn };
    if (isBlocked(town, pose) || !findDistrict(pose.point)) break;
    const junction = town.network.findNearestVertex(pose.point, STEP_M * 0.9);
    if (junction && points.length > 1) {
      // Dropping the last points spreads the sideways shift to the junction.
      const approach = points.slice(0, Math.max(1, points.length - 2));
      return { points: [...approach, junction.point], isConnected: true };
    }
    if (hasParallelStreet(town, pose, spacing)) break;
    points.push(pose.point);
  }
  return { points: points.slice(0, -2), isConnected: false };
}

/** Returns a gentle curve, in some streets with one right-angled bend. */
function drawTurns(random: Random, style: DistrictStyle): number[] {
  const curvature =
    random.drawNumber(-1, 1) ** 3 * (style === 'suburban' ? 0.05 : 0.02);
  const turns = Array<number>(MAX_STEP_COUNT).fill(curvature);
  if (random.drawBoolean(0.3)) {
    const bendIndex = Math.floor(random.drawNumber(5, 20));
    const turn = (random.drawSign() * RIGHT_ANGLE) / BEND_STEP_COUNT;
    turns.fill(turn, bendIndex, bendIndex + BEND_STEP_COUNT);
  }
  return turns;
}

/** Continues a cul-de-sac as a footpath, if another street lies ahead. */
function addFootpath(town: Town, points: Point[], random: Random): void {
  const trace = traceStreet(
    town,
    getVertexPose(points, points.length - 1),
    Array<number>(FOOTPATH_STEP_COUNT).fill(0),
    0
  );
  if (!trace.isConnected) return;
  const highway = random.drawBoolean(0.15) ? 'steps' : 'footway';
  town.network.addStreet({ points: trace.points, tags: { highway } });
}

/** Whether `point` would form a staggered junction with a nearby one. */
function isBesideJunction(town: Town, point: Point): boolean {
  return town.network
    .findVertices(point, 2.5 * STEP_M)
    .some(
      vertex =>
        [0, vertex.street.points.length - 1].includes(vertex.index) &&
        measureDistance(vertex.point, point) > 0
    );
}

function nameStreets(district: District, streets: Street[]): void {
  streets
    .sort((a, b) => measureLength(b.points) - measureLength(a.points))
    .forEach((street, index) => {
      street.tags = { ...street.tags, name: district.streetNames[index] };
    });
}

export function growStreets(town: Town): void {
  const random = new Random(20_270_110);
  const streetsByDistrict = new Map<District, Street[]>(
    DISTRICTS.map(district => [district, []])
  );

  for (const { spacingFactor, minStepCount, deadEndProbability } of PASSES) {
    for (let attempt = 0; attempt < 20_000; attempt++) {
      const origin = random.drawItem(town.network.vertices);
      const district = findDistrict(origin.point);
      if (!district || !hasFrontage(origin.street)) continue;
      if (isBesideJunction(town, origin.point)) continue;

      const heading =
        origin.heading +
        random.drawSign() * RIGHT_ANGLE +
        random.drawNumber(-0.08, 0.08);
      const { points, isConnected } = traceStreet(
        town,
        { point: origin.point, heading },
        drawTurns(random, district.style),
        SPACINGS_M[district.style] * spacingFactor
      );
      if (measureLength(points) < minStepCount * STEP_M) continue;
      if (!isConnected && !random.drawBoolean(deadEndProbability)) continue;

      const street = { points, tags: { highway: 'residential' } };
      town.network.addStreet(street);
      const middle = getElement(points, Math.floor(points.length / 2));
      streetsByDistrict.get(findDistrict(middle) ?? district)?.push(street);
      if (!isConnected) addFootpath(town, points, random);
    }
  }
  streetsByDistrict.forEach((streets, district) =>
    nameStreets(district, streets)
  );
}
