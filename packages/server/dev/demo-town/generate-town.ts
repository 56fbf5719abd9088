// Generates the fictional town of Auenbrück as OpenStreetMap elements.
import type { MultiPolygon } from 'geojson';
import type { OsmElement } from '../../src/area-import/osm/elements.js';
import { toPosition } from '../../src/area/geometry.js';
import { placeBuildings } from './buildings.js';
import { addGreenery, addTracks, planFields } from './countryside.js';
import { ElementCollector, toCoordinate } from './element-collector.js';
import { growStreets } from './grow-streets.js';
import { BOUNDARY } from './layout/terrain.js';
import { OccupancyGrid, PAVED } from './occupancy-grid.js';
import {
  addBuildings,
  addPlaceNames,
  addTransitStops,
  placeLandmarks,
} from './places.js';
import { closeRing } from './plane.js';
import { addRoads, addStreetWays } from './roads.js';
import { getCorridorWidth, StreetNetwork } from './street-network.js';
import { addTerrain } from './terrain.js';

export function generateTown(): {
  boundary: MultiPolygon;
  elements: OsmElement[];
} {
  const town = {
    network: new StreetNetwork(),
    grid: new OccupancyGrid(),
    collector: new ElementCollector(),
  };
  addTerrain(town);
  addRoads(town);
  const landmarks = placeLandmarks(town);
  growStreets(town);
  const fieldPlan = planFields();
  addTracks(town, fieldPlan);
  addStreetWays(town);
  for (const street of town.network.streets) {
    town.grid.markLine(street.points, getCorridorWidth(street), PAVED);
  }
  addBuildings(town, [...landmarks, ...placeBuildings(town)]);
  addGreenery(town, fieldPlan);
  addTransitStops(town);
  addPlaceNames(town);

  // GeoJSON winds an outer ring counterclockwise.
  const ring = closeRing(BOUNDARY).map(toCoordinate).map(toPosition).reverse();
  return {
    boundary: { type: 'MultiPolygon', coordinates: [[ring]] },
    elements: town.collector.elements,
  };
}
