// Covers the land around the town with a patchwork of fields, meadows and
// woods, and puts lawns into the gaps between the houses.
import { findDistrict } from './layout/districts.js';
import { BUILT, OCCUPIED, PAVED, RESERVED } from './occupancy-grid.js';
import {
  closeRing,
  createRectangle,
  findCentroid,
  interpolatePoint,
  measureDistance,
  parsePoints,
  type Point,
} from './plane.js';
import { Random } from './random.js';
import type { Town } from './town.js';

const REGION = parsePoints('-9500,-4500 4500,-9500 9500,4500 -4500,9500');
const MAP_RADIUS_M = 6200;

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
function warpLine(line: Point[]): Point[] {
  const points = line.slice(1).flatMap((end, index) => {
    const count = Math.ceil(measureDistance(line[index], end) / 70);
    return Array.from({ length: count }, (_, step) =>
      interpolatePoint(line[index], end, (step + 1) / count)
    );
  });
  return [line[0], ...points].map(([x, y]) => [
    x + 130 * sampleNoise([y, x], 520),
    y + 130 * sampleNoise([x + 900, -y], 560),
  ]);
}

/** Halves a quadrilateral across its longer side until it is field-sized. */
function splitParcel(corners: Point[], random: Random): Point[][] {
  const [first, second, third, fourth] = corners;
  const isWide =
    measureDistance(first, second) > measureDistance(second, third);
  const [a, b, c, d] = isWide ? corners : [second, third, fourth, first];
  if (measureDistance(a, b) < random.drawNumber(150, 380)) return [corners];
  const ratio = random.drawNumber(0.35, 0.65);
  const start = interpolatePoint(a, b, ratio);
  const end = interpolatePoint(d, c, ratio + random.drawNumber(-0.08, 0.08));
  return [
    ...splitParcel([a, start, end, d], random),
    ...splitParcel([start, b, c, end], random),
  ];
}

function addParcel(town: Town, corners: Point[], random: Random): void {
  const ring = warpLine(closeRing(corners)).slice(1);
  const center = findCentroid(ring);
  if (center.some(value => Math.abs(value) > MAP_RADIUS_M)) return;
  if (findDistrict(center) || town.grid.isRingMarked(ring, BUILT)) return;

  const woodiness = sampleNoise(center, 640) + random.drawNumber(-0.12, 0.12);
  const isRiparian = town.grid.isRingMarked(ring, RESERVED);
  if (woodiness > 0.3) {
    town.collector.addArea(ring, { landuse: 'forest' });
  } else if (random.drawBoolean(isRiparian || woodiness > 0.15 ? 0.6 : 0.16)) {
    town.collector.addArea(ring, { landuse: 'meadow' });
  }
}

function addLawns({ network, grid, collector }: Town, random: Random): void {
  for (let attempt = 0; attempt < 5000; attempt++) {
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

export function addCountryside(town: Town): void {
  const random = new Random(85_299);
  for (const corners of splitParcel(REGION, random)) {
    addParcel(town, corners, random);
  }
  addLawns(town, random);
}
