// Adds the river, streams, railway and open spaces, and reserves their land.
import type { OsmTags } from '../../src/area-import/osm/elements.js';
import { DISTRICTS } from './layout/districts.js';
import {
  MARKET_SQUARE,
  OPEN_SPACES,
  RAILWAY,
  RIVER,
  RIVER_NAME,
  RIVER_WIDTH_M,
  STATION,
  STREAMS,
} from './layout/terrain.js';
import { RESERVED } from './occupancy-grid.js';
import {
  bufferLine,
  closeRing,
  createRectangle,
  getVertexPose,
  measureDistance,
  movePoint,
  offsetLine,
  parsePoint,
  parsePoints,
  sampleCurve,
  type Point,
} from './plane.js';
import type { Town } from './town.js';

const TRACK_SPACING_M = 5.5;

/** Shifts `line` to its left by `distance`, varied by up to `amplitude`. */
function meanderLine(
  line: Point[],
  distance: number,
  amplitude: number
): Point[] {
  return line.map((_, index) => {
    const phase = index + distance;
    const wave = (Math.sin(phase / 5.3) + Math.sin(phase / 1.9) / 2) / 1.5;
    const left = distance + amplitude * wave;
    return movePoint(getVertexPose(line, index), 0, left);
  });
}

function createBand(line: Point[], width: number, amplitude: number): Point[] {
  return [
    ...meanderLine(line, width / 2, amplitude),
    ...meanderLine(line, -width / 2, amplitude).reverse(),
  ];
}

function addWaters({ collector, grid }: Town): void {
  const floodplain = createBand(RIVER, RIVER_WIDTH_M + 76, 12);
  collector.addArea(floodplain, { landuse: 'meadow' });
  grid.markRing(floodplain, RESERVED);
  collector.addArea(createBand(RIVER, RIVER_WIDTH_M, 4), { natural: 'water' });
  collector.addWay(RIVER, { waterway: 'river', name: RIVER_NAME });

  for (const { name, points } of STREAMS) {
    const course = sampleCurve(parsePoints(points), 18);
    const banks = createBand(course, 36, 8);
    collector.addArea(banks, { landuse: 'meadow' });
    collector.addWay(meanderLine(course, 0, 9), { waterway: 'stream', name });
    grid.markLine(course, 22, RESERVED);
  }
}

function addRailway({ collector, grid }: Town): void {
  collector.addWay(RAILWAY, { railway: 'rail' });
  grid.markLine(RAILWAY, 26, RESERVED);

  // Sidings branch off the main track on both sides of the station.
  const stationPoint = parsePoint(STATION.position);
  for (const trackNumber of [1, 2, 3, 4]) {
    const mainTrack = RAILWAY.filter(
      point => measureDistance(point, stationPoint) < 480 - trackNumber * 60
    );
    const siding = offsetLine(mainTrack, trackNumber * TRACK_SPACING_M);
    const switches = offsetLine(mainTrack, (trackNumber - 1) * TRACK_SPACING_M);
    collector.addWay(
      [...switches.slice(0, 1), ...siding.slice(2, -2), ...switches.slice(-1)],
      { railway: 'rail' }
    );
    grid.markRing(bufferLine(siding, 20), RESERVED);
  }

  const { heading } = getVertexPose(
    RAILWAY,
    RAILWAY.findIndex(point => measureDistance(point, stationPoint) < 40)
  );
  const hall = createRectangle({ point: stationPoint, heading }, 70, 18);
  collector.addArea(hall, { building: 'train_station' });
  grid.markRing(hall, RESERVED);
  collector.addArea(parsePoints(STATION.forecourt), { place: 'square' });
}

/** Lakes and woods have an uneven edge; laid-out grounds keep their corners. */
function shapeOutline(corners: Point[], tags: OsmTags): Point[] {
  const isForest = tags.landuse === 'forest';
  if (!isForest && !tags.natural) return corners;
  const curve = sampleCurve(closeRing(corners), isForest ? 45 : 12);
  return meanderLine(curve.slice(1), 0, isForest ? 45 : 7);
}

function addOpenSpaces({ collector, grid }: Town): void {
  for (const { tags, outline } of OPEN_SPACES) {
    const ring = shapeOutline(parsePoints(outline), tags);
    collector.addArea(ring, tags);
    grid.markRing(ring, RESERVED);
  }
  const square = parsePoints(MARKET_SQUARE);
  collector.addArea(square, { place: 'square' });
  grid.markRing(square, RESERVED);
}

export function addTerrain(town: Town): void {
  for (const { outline, style } of DISTRICTS) {
    const landuse = style === 'commercial' ? 'industrial' : 'residential';
    town.collector.addArea(outline, { landuse });
  }
  addWaters(town);
  addRailway(town);
  addOpenSpaces(town);
}
