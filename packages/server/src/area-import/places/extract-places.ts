// Builds the content of places.json: everything that riders can search for.
import type { NamedPlaceRecord, PlaceRecord } from '../../places/place.js';
import type { ImportContext } from '../import-context.js';
import type { OsmDataset } from '../osm/dataset.js';
import { extractAddresses } from './addresses.js';
import { findCentralItem, findClusters } from './clusters.js';
import {
  listFeatures,
  listStreetNodes,
  type NamedCoordinate,
} from './features.js';
import { extractNamedPlaces } from './named-places.js';
import { PostalLines } from './postal-lines.js';

/** A longer gap separates two streets of the same name. */
const MAX_STREET_GAP_M = 800;

/** Creates one street for each cluster of `coordinates`, at its central member. */
function createStreets(
  coordinates: NamedCoordinate[],
  postalLines: PostalLines
): NamedPlaceRecord[] {
  return findClusters(coordinates, ({ name }) => name, MAX_STREET_GAP_M)
    .map(findCentralItem)
    .map(({ name, lat, lng }) => ({
      name,
      street: postalLines.findLine({ lat, lng }),
      lat,
      lng,
      kind: 'street',
      category: null,
      keywords: [],
    }));
}

export function extractPlaces(
  dataset: OsmDataset,
  { settings, boundary, skipLog }: ImportContext
): PlaceRecord[] {
  const features = listFeatures(dataset, boundary);
  const streetNodes = listStreetNodes(dataset, boundary);
  const postalLines = new PostalLines(features, settings.name);
  const addresses = extractAddresses(features, postalLines, skipLog);
  const namedPlaces = extractNamedPlaces(features, streetNodes, postalLines);

  // A square is often mapped as a place and as a way; both become one street.
  const squares = namedPlaces.filter(place => place.kind === 'street');
  const localities = namedPlaces.filter(place => place.kind === 'locality');
  // Search falls back to the street, so every address needs one, or a locality.
  const mappedNames = new Set(
    [...streetNodes, ...squares, ...localities].map(({ name }) => name)
  );
  const unmappedStreets = addresses
    .filter(address => !mappedNames.has(address.streetName))
    .map(({ streetName, lat, lng }) => ({ name: streetName, lat, lng }));

  return [
    ...addresses,
    ...createStreets(
      [...streetNodes, ...squares, ...unmappedStreets],
      postalLines
    ),
    ...namedPlaces.filter(place => place.kind !== 'street'),
  ];
}
