// Lines the streets with buildings in the style of their district.
import type { OsmTags } from '../../src/area-import/osm/elements.js';
import { findDistrict, type DistrictStyle } from './layout/districts.js';
import { BOUNDARY, MARKET_SQUARE, STATION } from './layout/terrain.js';
import { BUILT, OCCUPIED, PAVED, RESERVED } from './occupancy-grid.js';
import {
  closeRing,
  createRectangle,
  findCentroid,
  findPoseAlong,
  isInsideRing,
  measureLength,
  movePoint,
  parsePoints,
  type Point,
  type Pose,
} from './plane.js';
import { Random, type Range } from './random.js';
import {
  getCorridorWidth,
  hasFrontage,
  type Street,
} from './street-network.js';
import type { Town } from './town.js';

export interface Building {
  outline: Point[];
  /** The centre of `outline`. */
  point: Point;
  tags: OsmTags;
  /** Absent for outbuildings. `side` is 1 on the street's left, -1 on its right. */
  frontage?: { street: Street; distance: number; side: number };
}

/** Sizes in metres. Buildings without a gap share their side walls. */
interface BuildingType {
  width: Range;
  depth: Range;
  setback: Range;
  gap: Range;
}

// prettier-ignore
const BUILDING_TYPES = {
  townhouse: { width: [8, 17], depth: [11, 21], setback: [1, 1], gap: [0, 0] },
  apartments: { width: [18, 42], depth: [11, 15], setback: [2, 4], gap: [4, 9] },
  house: { width: [10, 17], depth: [10, 14], setback: [3, 8], gap: [6, 11] },
  terrace: { width: [22, 36], depth: [10, 11], setback: [4, 6], gap: [6, 9] },
  warehouse: { width: [28, 85], depth: [22, 52], setback: [7, 16], gap: [10, 24] },
} satisfies Record<string, BuildingType>;

/** A type's share of a district is how often it is listed. */
const TYPES_BY_STYLE: Record<DistrictStyle, (keyof typeof BUILDING_TYPES)[]> = {
  oldTown: ['townhouse'],
  urban: ['apartments', 'apartments', 'townhouse', 'townhouse', 'house'],
  suburban: ['terrace', ...Array<'house'>(11).fill('house')],
  commercial: ['warehouse'],
};

const RETRY_DISTANCE_M = 3;

/** The share of plots that are built on outside the town. */
const VILLAGE_DENSITY = 0.25;

export function createBuilding(
  town: Town,
  outline: Point[],
  details?: Partial<Building>
): Building {
  town.grid.markRing(outline, BUILT);
  const point = findCentroid(outline);
  return { outline, point, tags: { building: 'yes' }, ...details };
}

/** Returns a rectangle, or an L if one corner is cut out. */
function drawOutline(
  center: Pose,
  width: number,
  depth: number,
  random: Random
): Point[] {
  if (random.drawBoolean(0.6)) return createRectangle(center, width, depth);
  const notchX = random.drawNumber(0, 0.3);
  const notchY = random.drawNumber(0, 0.3);
  const [signX, signY] = [random.drawSign(), random.drawSign()];
  const corners: Point[] = [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, notchY],
    [notchX, notchY],
    [notchX, 0.5],
    [-0.5, 0.5],
  ];
  return corners.map(([x, y]) =>
    movePoint(center, x * width * signX, y * depth * signY)
  );
}

function placeAlongStreet(
  town: Town,
  street: Street,
  side: number,
  random: Random
): Building[] {
  const buildings: Building[] = [];
  const length = measureLength(street.points);
  let distance = 0;
  while (distance < length) {
    const start = findPoseAlong(street.points, distance);
    const style = findDistrict(movePoint(start, 0, side * 15))?.style;
    if (!style) {
      distance += 20;
      continue;
    }
    const type = BUILDING_TYPES[random.drawItem(TYPES_BY_STYLE[style])];
    const width = random.drawNumber(...type.width);
    const depth = random.drawNumber(...type.depth);
    const setback = random.drawNumber(...type.setback);
    const gap = random.drawNumber(...type.gap);
    const front = side * (getCorridorWidth(street) / 2 + setback);
    const back = front + side * depth;
    const middle = findPoseAlong(street.points, distance + width / 2);
    const end = findPoseAlong(street.points, distance + width);
    const center = {
      ...middle,
      point: movePoint(middle, 0, (front + back) / 2),
    };

    const isAttached = gap === 0;
    const outline = isAttached
      ? [
          movePoint(start, 0, front),
          movePoint(end, 0, front),
          movePoint(end, 0, back),
          movePoint(start, 0, back),
        ]
      : drawOutline(center, width, depth, random);
    // Attached houses may overlap a little, which closes the block's corners.
    const hasRoom = isAttached
      ? !town.grid.isRingMarked(outline, PAVED | RESERVED) &&
        !town.grid.isPointMarked(center.point, BUILT)
      : !town.grid.isRingMarked(
          createRectangle(center, width + 4, depth + 3),
          OCCUPIED
        );
    if (hasRoom && distance + width / 2 < length) {
      const frontage = { street, distance, side };
      buildings.push(createBuilding(town, outline, { frontage }));
      distance += width + gap;
    } else {
      distance += RETRY_DISTANCE_M;
    }
  }
  return buildings;
}

/** Returns a garage, shed or rear building near `building`, if one fits. */
function placeOutbuilding(
  town: Town,
  { point, frontage }: Building,
  random: Random
): Building[] {
  if (!frontage?.street.tags.name) return [];
  const { heading } = findPoseAlong(frontage.street.points, frontage.distance);
  const isGarage =
    findDistrict(point)?.style === 'suburban' && random.drawBoolean(0.75);
  const [forward, left, width, depth] = isGarage
    ? [random.drawSign() * 10.5, 0, random.drawNumber(3.5, 6), 6.5]
    : [
        random.drawNumber(-6, 6),
        frontage.side * random.drawNumber(17, 32),
        random.drawNumber(7, 15),
        random.drawNumber(7, 12),
      ];
  const center = {
    point: movePoint({ point, heading }, forward, left),
    heading,
  };
  const clearance = isGarage ? 0 : 4;
  const plot = createRectangle(center, width + clearance, depth + clearance);
  return town.grid.isRingMarked(plot, OCCUPIED)
    ? []
    : [createBuilding(town, createRectangle(center, width, depth))];
}

/** The houses on the market square face its edge, not the street across it. */
function placeAroundMarket(town: Town, random: Random): Building[] {
  const edge = {
    points: closeRing(parsePoints(MARKET_SQUARE)),
    tags: { highway: 'footway', name: 'Marktplatz' },
  };
  return placeAlongStreet(town, edge, -1, random);
}

export function placeBuildings(town: Town): Building[] {
  const random = new Random(48_115);
  const buildings = town.network.streets
    .filter(hasFrontage)
    .flatMap(street =>
      [1, -1].flatMap(side => placeAlongStreet(town, street, side, random))
    )
    .concat(placeAroundMarket(town, random));
  const outbuildings = buildings.flatMap(building =>
    placeOutbuilding(town, building, random)
  );
  const forecourt = parsePoints(STATION.forecourt);
  return [...buildings, ...outbuildings]
    .filter(
      ({ outline }) => !outline.some(corner => isInsideRing(corner, forecourt))
    )
    .filter(
      ({ point }) =>
        isInsideRing(point, BOUNDARY) || random.drawBoolean(VILLAGE_DENSITY)
    );
}
