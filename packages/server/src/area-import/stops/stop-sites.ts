// Lists the sites that could become virtual stops, each with its name.
import { measureDistanceM, type Coordinate } from '../../area/geometry.js';
import type { PlaceRecord } from '../../places/place.js';
import type { OsmDataset } from '../osm/dataset.js';
import type { OsmTags } from '../osm/elements.js';
import { isRoad } from '../streets/access-rules.js';
import type { Streets } from '../streets/extract-streets.js';
import type { Kerbside, StopPosition } from './kerbside.js';

export interface StopSite extends Coordinate {
  name: string;
  /** How easily a rider finds the site by its name; 1 for a house on the street. */
  recognizability: number;
}

const RECOGNIZABILITY = {
  busStop: 2,
  corner: 1.5,
  frontDoor: 1,
  nearby: 0.5,
  turnoff: 0.2,
  streetOnly: 0.1,
};
// The platforms of a bus station are often named just "7" or "B".
const STOP_NAME_PATTERN = /\p{L}{2}/u;
const MAX_BUS_STOP_DISTANCE_M = 30;
// Bus stops of one name within this distance are the platforms of one stop.
const PLATFORM_GROUP_RADIUS_M = 250;
const MAX_NAMESAKE_DISTANCE_M = 80;
const MAX_TURNOFF_DISTANCE_M = 800;

function createSite(
  { lat, lng }: StopPosition,
  name: string,
  recognizability: number
): StopSite {
  return { lat, lng, name, recognizability };
}

function isBusStop(tags: OsmTags): boolean {
  return (
    tags.highway === 'bus_stop' ||
    (tags.public_transport !== undefined && tags.bus === 'yes')
  );
}

/** Returns one site per bus stop. Namesakes in other villages get their street's name added. */
export function listBusStopSites(
  dataset: OsmDataset,
  kerbside: Kerbside
): StopSite[] {
  const sitesByName = new Map<string, StopSite[]>();
  for (const point of dataset.points) {
    const name = point.tags.name?.trim();
    if (!isBusStop(point.tags) || !name || !STOP_NAME_PATTERN.test(name))
      continue;
    const position = kerbside.findNearestPosition(
      point,
      MAX_BUS_STOP_DISTANCE_M
    );
    if (!position) continue;
    const namesakes = sitesByName.get(name) ?? [];
    if (
      namesakes.some(
        site => measureDistanceM(site, position) <= PLATFORM_GROUP_RADIUS_M
      )
    )
      continue;
    const distinctName =
      namesakes.length > 0 && position.streetName
        ? `${name} (${position.streetName})`
        : name;
    sitesByName.set(name, [
      ...namesakes,
      createSite(position, distinctName, RECOGNIZABILITY.busStop),
    ]);
  }
  return [...sitesByName.values()].flat();
}

/** Returns a site in each arm of a junction, named "own street / cross street". */
export function listCornerSites(
  { graph, getTags }: Streets,
  kerbside: Kerbside
): StopSite[] {
  const vertices = [...Array(graph.topology.vertexCount).keys()];
  return vertices.flatMap(vertex => {
    const edges = graph.listEdgesAt(vertex);
    const streetNames = edges
      .filter(edge => isRoad(getTags(edge)))
      .flatMap(edge => edge.record.name ?? []);
    if (edges.length < 3 || new Set(streetNames).size < 2) return [];
    return edges.flatMap(edge => {
      const offsetM = edge.record.startVertex === vertex ? 0 : edge.lengthM;
      const position = kerbside.getPosition(edge, offsetM);
      if (!position?.streetName) return [];
      const crossStreetName = streetNames.find(
        name => name !== position.streetName
      );
      const name = `${position.streetName} / ${crossStreetName}`;
      return [createSite(position, name, RECOGNIZABILITY.corner)];
    });
  });
}

/** Returns the site on the street nearest to each place, named after that place. */
export function listPlaceSites(
  places: PlaceRecord[],
  kerbside: Kerbside
): StopSite[] {
  return places.flatMap(place => {
    const position = kerbside.findNearestPosition(
      place,
      MAX_TURNOFF_DISTANCE_M
    );
    if (!position) return [];
    if (place.kind === 'street') {
      const isOnStreet = position.streetName === place.name;
      return isOnStreet
        ? [createSite(position, place.name, RECOGNIZABILITY.streetOnly)]
        : [];
    }
    if (measureDistanceM(place, position) > MAX_NAMESAKE_DISTANCE_M) {
      // German timetables name a stop "Abzweig X" where the way to X leaves the road.
      return [
        createSite(position, `Abzweig ${place.name}`, RECOGNIZABILITY.turnoff),
      ];
    }
    if (
      place.kind === 'address' &&
      place.streetName === (position.streetName ?? place.streetName)
    ) {
      return [createSite(position, place.name, RECOGNIZABILITY.frontDoor)];
    }
    const { streetName } = position;
    const name =
      streetName && streetName !== place.name
        ? `${streetName} (bei ${place.name})`
        : place.name;
    return [createSite(position, name, RECOGNIZABILITY.nearby)];
  });
}
