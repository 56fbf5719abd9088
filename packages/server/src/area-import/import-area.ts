// The import pipeline: from OpenStreetMap elements and settings to an area directory.
import { bbox } from '@turf/bbox';
import {
  AREA_FORMAT_VERSION,
  type AreaManifest,
} from '../area/area-directory.js';
import { TravelNetwork } from '../routing/graph/travel-network.js';
import { WALKING_PROFILE } from '../routing/graph/travel-profiles.js';
import { extractBasemap } from './basemap/extract-basemap.js';
import { checkBoundary } from './check-boundary.js';
import { InputError } from './input/input-error.js';
import type { AreaInput } from './input/read-area-input.js';
import { buildDataset } from './osm/dataset.js';
import { extractPlaces } from './places/extract-places.js';
import { SkipLog } from './skip-log.js';
import { filterOperatorStops } from './stops/filter-operator-stops.js';
import { generateStops } from './stops/generate-stops.js';
import { measureStopCoverage } from './stops/stop-coverage.js';
import { extractStreets } from './streets/extract-streets.js';
import type { ImportSummary } from './summary.js';
import { writeAreaDirectory } from './write-area-directory.js';

/** Writes to `outputDirectory` only after every step has succeeded. */
export async function importArea(
  input: AreaInput,
  outputDirectory: string,
  reportProgress: (step: string) => void = () => {}
): Promise<ImportSummary> {
  const { settings, operatorStops } = input;
  // With a bbox, the polygon test rejects distant points at once.
  const boundary = { ...input.boundary, bbox: bbox(input.boundary) };
  const skipLog = new SkipLog();
  const context = { settings, boundary, skipLog };

  reportProgress('Resolving ways and multipolygons');
  const dataset = buildDataset(input.elements, skipLog);
  const warnings = checkBoundary(dataset, boundary);

  reportProgress('Extracting places');
  const places = extractPlaces(dataset, context);

  reportProgress('Building the street graph');
  const streets = extractStreets(dataset, boundary);
  const walkingNetwork = new TravelNetwork(streets.graph, WALKING_PROFILE);

  reportProgress(operatorStops ? 'Checking stops.csv' : 'Generating stops');
  const stops = operatorStops
    ? filterOperatorStops(operatorStops, walkingNetwork, context)
    : generateStops({ dataset, boundary, streets, places, walkingNetwork });
  if (stops.length === 0) {
    throw new InputError(
      'boundary.geojson',
      'the boundary contains no public street on which a vehicle can stop.'
    );
  }
  const addresses = places.filter(place => place.kind === 'address');
  const stopCoverage = measureStopCoverage(walkingNetwork, stops, addresses);

  reportProgress('Extracting the base map');
  const basemap = extractBasemap(dataset, context);

  reportProgress(`Writing ${outputDirectory}`);
  const manifest: AreaManifest = {
    formatVersion: AREA_FORMAT_VERSION,
    ...settings,
    polygon: input.boundary,
  };
  await writeAreaDirectory(outputDirectory, {
    'legal.json': input.legalDocuments,
    'places.json': places,
    'graph.json': streets.data,
    'stops.json': stops,
    'basemap.json': basemap,
    'area.json': manifest,
  });

  return {
    areaName: settings.name,
    placeKinds: places.map(place => place.kind),
    edgeCount: streets.data.edges.length,
    stopCount: stops.length,
    stopCoverage,
    skipCountsByReason: skipLog.countsByReason,
    warnings,
  };
}
