// Covers the land around the town with a patchwork of fields, meadows and
// woods, and puts lawns into the gaps between the houses.
import { findDistrict } from './layout/districts.js';
import { BUILT, OCCUPIED, PAVED, RESERVED } from './occupancy-grid.js';
import {
  closeRing,
  createRectangle,
  findCentroid,
  interpolatePoint,
  listSegments,
  measureDistance,
  type Point,
} from './plane.js';
import { Random } from './random.js';
import type { Town } from './town.js';

type Quadrilateral = [Point, Point, Point, Point];

const REGION: Quadrilateral = [
  [-9500, -4500],
  [4500, -9500],
  [9500, 4500],
  [-4500, 9500],
];
const CENTRE_RADIUS_M = 850;
const MAP_RADIUS_M = 5800;
const TRACK_RADIUS_M = 4200;

/** Returns smooth noise from -1 to 1 with features of about `scale` metres. */
function sampleNoise([x, y]: Point, scale: number): number {
  const [u, v] = [x / scale, y / scale];
  return (
    (Math.sin(u + 1.7 * Math.sin(0.8 * v + 1)) +
      Math.sin(1.1 * v + 1.5 * Math.sin(0.7 * u + 4)) +
      Math.sin(2.3 * u - 1.9 * v) / 2) /
    2.5
  );
}

/** Bends straight parcel edges, equally for the parcels on both sides. */
function warpLine(line: Point[], step: number): Point[] {
  const points = listSegments(line).flatMap(([start, end]) => {
    const count = Math.ceil(measureDistance(start, end) / step);
    return Array.from({ length: count }, (_, sample) =>
      interpolatePoint(start, end, (sample + 1) / count)
    );
  });
  return [...line.slice(0, 1), ...points].map(([x, y]) => [
    x + 130 * sampleNoise([y, x], 520),
    y + 130 * sampleNoise([x + 900, -y], 560),
  ]);
}

export interface FieldPlan {
  parcels: Point[][];
  tracks: Point[][];
}

/** Halves a quadrilateral across its longer side until it is field-sized. */
function splitParcel(
  corners: Quadrilateral,
  plan: FieldPlan,
  random: Random
): void {
  const [first, second, third, fourth] = corners;
  const isWide =
    measureDistance(first, second) > measureDistance(second, third);
  const [a, b, c, d] = isWide ? corners : [second, third, fourth, first];
  const length = measureDistance(a, b);
  if (length < random.drawNumber(130, 340)) {
    plan.parcels.push(warpLine(closeRing(corners), 70).slice(1));
    return;
  }
  const ratio = random.drawNumber(0.35, 0.65);
  const start = interpolatePoint(a, b, ratio);
  const end = interpolatePoint(d, c, ratio + random.drawNumber(-0.08, 0.08));
  if (length > random.drawNumber(500, 1100)) {
    plan.tracks.push(warpLine([start, end], 30));
  }
  splitParcel([a, start, end, d], plan, random);
  splitParcel([start, b, c, end], plan, random);
}

export function planFields(): FieldPlan {
  const plan = { parcels: [], tracks: [] };
  splitParcel(REGION, plan, new Random(11_548));
  return plan;
}

function isWithinRadius(point: Point, radius: number): boolean {
  return point.every(value => Math.abs(value) < radius);
}

/** Adds the stretches of the planned tracks that run through open country. */
export function addTracks({ network, grid }: Town, plan: FieldPlan): void {
  for (const track of plan.tracks) {
    const stretches: Point[][] = [[]];
    for (const point of track) {
      const isOpenCountry =
        isWithinRadius(point, TRACK_RADIUS_M) &&
        !findDistrict(point) &&
        !grid.isPointMarked(point, RESERVED);
      if (isOpenCountry) stretches.at(-1)?.push(point);
      else stretches.push([]);
    }
    for (const points of stretches.filter(({ length }) => length > 8)) {
      network.addStreet({ points, tags: { highway: 'track' } });
    }
  }
}

function addParcel(town: Town, ring: Point[], random: Random): void {
  const center = findCentroid(ring);
  const isRural =
    isWithinRadius(center, MAP_RADIUS_M) &&
    !isWithinRadius(center, CENTRE_RADIUS_M);
  if (!isRural) return;
  if (findDistrict(center) || town.grid.isRingMarked(ring, BUILT)) return;

  const woodiness =
    0.7 * sampleNoise(center, 640) +
    0.5 * sampleNoise(center, 210) +
    random.drawNumber(-0.08, 0.08);
  const isNearWoodOrWater =
    woodiness > 0.1 || town.grid.isRingMarked(ring, RESERVED);
  if (woodiness > 0.26) {
    town.collector.addArea(ring, { landuse: 'forest' });
  } else if (random.drawBoolean(isNearWoodOrWater ? 0.65 : 0.12)) {
    town.collector.addArea(ring, { landuse: 'meadow' });
  }
}

function addLawns({ network, grid, collector }: Town, random: Random): void {
  for (let attempt = 0; attempt < 16_000; attempt++) {
    const vertex = random.drawItem(network.vertices);
    const point: Point = [
      vertex.point[0] + random.drawNumber(-70, 70),
      vertex.point[1] + random.drawNumber(-70, 70),
    ];
    const lawn = createRectangle(
      { point, heading: vertex.heading },
      random.drawNumber(30, 90),
      random.drawNumber(22, 50)
    );
    if (!lawn.every(findDistrict) || grid.isRingMarked(lawn, OCCUPIED))
      continue;
    collector.addArea(lawn, { landuse: 'grass' });
    grid.markRing(lawn, PAVED);
  }
}

export function addGreenery(town: Town, plan: FieldPlan): void {
  const random = new Random(85_299);
  for (const ring of plan.parcels) addParcel(town, ring, random);
  addLawns(town, random);
}
