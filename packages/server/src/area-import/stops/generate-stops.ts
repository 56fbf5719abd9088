// Generates virtual stops at bus stops, at street corners and along streets.
import { createHash } from 'node:crypto';
import type { MultiPolygon } from 'geojson';
import type { PlaceRecord } from '../../places/place.js';
import type { TravelNetwork } from '../../routing/graph/travel-network.js';
import type { VirtualStop } from '../../routing/routing.dto.js';
import type { OsmDataset } from '../osm/dataset.js';
import type { Streets } from '../streets/extract-streets.js';
import { Kerbside } from './kerbside.js';
import { selectStopSites } from './select-stops.js';
import {
  listBusStopSites,
  listCornerSites,
  listPlaceSites,
} from './stop-sites.js';

export interface StopGenerationInput {
  dataset: OsmDataset;
  boundary: MultiPolygon;
  streets: Streets;
  places: PlaceRecord[];
  walkingNetwork: TravelNetwork;
}

/** Derived from the name, so that a stop keeps its id in the next import. */
function createStopId(name: string): string {
  return `stop-${createHash('sha256').update(name).digest('hex').slice(0, 10)}`;
}

export function generateStops({
  dataset,
  boundary,
  streets,
  places,
  walkingNetwork,
}: StopGenerationInput): VirtualStop[] {
  const kerbside = new Kerbside(streets, boundary);
  const cornerSites = listCornerSites(streets, kerbside);
  const sites = selectStopSites(walkingNetwork, {
    busStopSites: listBusStopSites(dataset, kerbside),
    otherSites: [...cornerSites, ...listPlaceSites(places, kerbside)],
    addresses: places.filter(place => place.kind === 'address'),
    // Corners stand in for the houses of districts without mapped addresses.
    destinations: [
      ...cornerSites,
      ...places.filter(place => place.kind !== 'address'),
    ],
  });
  return sites
    .map(({ name, lat, lng }) => ({ id: createStopId(name), name, lat, lng }))
    .sort((left, right) => left.name.localeCompare(right.name, 'de'));
}
