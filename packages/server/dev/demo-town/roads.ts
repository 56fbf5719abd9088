// Adds the hand-drawn roads to the network, and the network to the elements.
import { ROADS } from './layout/roads.js';
import { RIVER, RIVER_WIDTH_M } from './layout/terrain.js';
import {
  listSegments,
  measureDistance,
  offsetLine,
  parsePoints,
  sampleCurve,
  type Point,
} from './plane.js';
import { STEP_M, type Street } from './street-network.js';
import type { Town } from './town.js';

const SNAP_RADIUS_M = 45;
const TOWPATH_REACH_M = 1700;

export function addRoads({ network }: Town): void {
  for (const [highway, name, points] of ROADS) {
    const controls = parsePoints(points).map((point, index, { length }) => {
      const isEnd = index === 0 || index === length - 1;
      const radius = isEnd ? SNAP_RADIUS_M : STEP_M;
      return network.findNearestVertex(point, radius)?.point ?? point;
    });
    const sidewalk = name && /ary$/.test(highway) ? 'both' : undefined;
    network.addStreet({
      points: sampleCurve(controls, STEP_M),
      tags: { highway, name, sidewalk },
    });
  }

  const townReach = RIVER.filter(([x]) => Math.abs(x) < TOWPATH_REACH_M);
  for (const [side, name] of [
    [1, 'Uferpromenade'],
    [-1, 'Treidelweg'],
  ] as const) {
    const bank = offsetLine(townReach, side * (RIVER_WIDTH_M / 2 + 15));
    network.addStreet({
      points: sampleCurve(bank, 1.5 * STEP_M),
      tags: { highway: 'footway', name },
    });
  }
}

function isOverRiver(point: Point): boolean {
  return RIVER.some(
    center => measureDistance(center, point) < RIVER_WIDTH_M / 2 + 5
  );
}

/** Splits `street` into ways, of which those over the river are bridges. */
function splitAtBridges({ points, tags }: Street): Street[] {
  const ways: Street[] = [];
  for (const [start, end] of listSegments(points)) {
    const bridge = isOverRiver(start) || isOverRiver(end) ? 'yes' : undefined;
    const way = ways.at(-1);
    if (way && way.tags.bridge === bridge) way.points.push(end);
    else ways.push({ points: [start, end], tags: { ...tags, bridge } });
  }
  return ways;
}

export function addStreetWays({ network, collector }: Town): void {
  const ways = network.joinCrossings().flatMap(splitAtBridges);
  for (const { points, tags } of ways) collector.addWay(points, tags);
}
