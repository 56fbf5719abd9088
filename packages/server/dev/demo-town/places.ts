// Adds landmarks, house numbers, shops, bus stops and place names.
import type { OsmTags } from '../../src/area-import/osm/elements.js';
import { createBuilding, type Building } from './buildings.js';
import { TOWN_DISTRICTS, VILLAGES } from './layout/districts.js';
import {
  BUS_STOPS,
  LANDMARKS,
  TENANTS,
  type Footprint,
} from './layout/places.js';
import { BOUNDARY, STATION } from './layout/terrain.js';
import { BUILT, RESERVED } from './occupancy-grid.js';
import {
  createRectangle,
  findCentroid,
  findNearest,
  isInsideRing,
  measureHeading,
  measureLength,
  movePoint,
  parsePoint,
  parsePoints,
} from './plane.js';
import { getCorridorWidth } from './street-network.js';
import type { Town } from './town.js';

const TOWN_NAME = 'Auenbrück';
const POSTCODE = '85299';

/** Outlines in percent of the width (along the street) and of the depth. */
const FOOTPRINTS: Record<Footprint, string> = {
  hall: '0,12 30,12 30,0 70,0 70,12 100,12 100,100 0,100',
  wings:
    '0,0 100,0 100,80 82,80 82,28 60,28 60,100 41,100 41,28 18,28 18,88 0,88',
  church:
    '0,35 14,35 14,15 58,15 58,0 74,0 74,22 92,22 100,38 100,62 92,78 74,78 74,100 58,100 58,85 14,85 14,65 0,65',
};

function parseTag(tag: string): OsmTags {
  const [key = '', value] = tag.split('=');
  return { [key]: value };
}

/** Runs before side streets grow, so that they keep clear of the grounds. */
export function placeLandmarks(town: Town): Building[] {
  return LANDMARKS.map(([name, tag, position, footprint, width, depth]) => {
    const target = parsePoint(position);
    const vertex = town.network.findFrontage(target);
    const { street, heading } = vertex;
    const side = Math.sign(
      Math.sin(measureHeading(vertex.point, target) - heading)
    );
    let setback = getCorridorWidth(street) / 2 + depth / 5;
    // A landmark on a square stands at its edge.
    while (
      town.grid.isPointMarked(movePoint(vertex, 0, side * setback), RESERVED)
    ) {
      setback++;
    }
    const outline = parsePoints(FOOTPRINTS[footprint]).map(([x, y]) =>
      movePoint(
        vertex,
        (x / 100 - 0.5) * width,
        side * (setback + (y / 100) * depth)
      )
    );
    const center = movePoint(vertex, 0, side * (setback + depth / 2));
    const plot = { point: center, heading };
    town.grid.markRing(createRectangle(plot, width * 1.2, depth * 1.3), BUILT);
    if (footprint === 'wings') {
      const lawn = createRectangle(plot, width * 1.15, depth * 1.2);
      town.collector.addArea(lawn, { landuse: 'grass' });
    }
    const distance = measureLength(street.points.slice(0, vertex.index + 1));
    return createBuilding(town, outline, {
      tags: { building: 'yes', name, ...parseTag(tag) },
      frontage: { street, distance, side },
    });
  });
}

function createAddress(streetName: string, number: number): OsmTags {
  return {
    'addr:street': streetName,
    'addr:housenumber': String(number),
    'addr:postcode': POSTCODE,
    'addr:city': TOWN_NAME,
  };
}

/** Numbers each street from its start: odd on the left, even on the right. */
function assignAddresses(buildings: Building[]): Map<Building, OsmTags> {
  const addresses = new Map<Building, OsmTags>();
  const lastNumbers = new Map<string, number>();
  const orderedBuildings = buildings.toSorted(
    (a, b) => (a.frontage?.distance ?? 0) - (b.frontage?.distance ?? 0)
  );
  for (const building of orderedBuildings) {
    const { frontage, point } = building;
    const streetName = frontage?.street.tags.name;
    if (!streetName || !isInsideRing(point, BOUNDARY)) continue;
    const key = `${streetName} ${frontage.side}`;
    const number = (lastNumbers.get(key) ?? (frontage.side > 0 ? -1 : 0)) + 2;
    lastNumbers.set(key, number);
    addresses.set(building, createAddress(streetName, number));
  }
  return addresses;
}

export function addBuildings({ collector }: Town, buildings: Building[]): void {
  const addresses = assignAddresses(buildings);
  for (const building of buildings) {
    const tags = { ...building.tags, ...addresses.get(building) };
    collector.addArea(building.outline, tags);
  }
  const hosts = [...addresses.keys()].filter(({ tags }) => !tags.name);
  for (const [name, tag, position] of TENANTS) {
    const host = findNearest(hosts, parsePoint(position));
    if (!host) throw new Error(`No building has an address for "${name}"`);
    const tags = { name, ...parseTag(tag), ...addresses.get(host) };
    collector.addNode(host.point, tags);
  }
}

export function addTransitStops({ collector, network }: Town): void {
  const stationPoint = parsePoint(STATION.position);
  collector.addNode(stationPoint, {
    railway: 'station',
    name: STATION.name,
    ...createAddress(STATION.streetName, 1),
  });
  for (const [name, position] of BUS_STOPS) {
    const vertex = network.findFrontage(parsePoint(position));
    collector.addNode(movePoint(vertex, 0, -5), { highway: 'bus_stop', name });
  }
}

export function addPlaceNames({ collector }: Town): void {
  collector.addNode([0, 0], { place: 'town', name: TOWN_NAME });
  for (const { name, outline, labelPoint } of TOWN_DISTRICTS) {
    const point = labelPoint ?? findCentroid(outline);
    collector.addNode(point, { place: 'suburb', name });
  }
  for (const { name, outline } of VILLAGES) {
    collector.addNode(findCentroid(outline), { place: 'village', name });
  }
}
