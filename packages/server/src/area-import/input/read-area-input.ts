// Reads and validates an operator's input directory.
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { MultiPolygon } from 'geojson';
import {
  areaSettingsSchema,
  legalDocumentsSchema,
  type AreaSettings,
  type LegalDocuments,
} from '../../area/area-settings.js';
import type { VirtualStop } from '../../routing/routing.dto.js';
import type { OsmElement } from '../osm/elements.js';
import { readExtract } from '../osm/read-extract.js';
import { InputError } from './input-error.js';
import { readBoundary } from './read-boundary.js';
import { readOperatorStops } from './read-operator-stops.js';
import { readValidatedFile } from './read-text-file.js';

export interface AreaInput {
  settings: AreaSettings;
  legalDocuments: LegalDocuments;
  boundary: MultiPolygon;
  elements: Iterable<OsmElement>;
  /** Replaces the generated stops. */
  operatorStops?: VirtualStop[];
}

function resolveRequiredFile(directory: string, fileName: string): string {
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath))
    throw new InputError(filePath, 'the file is missing.');
  return filePath;
}

export async function readAreaInput(directory: string): Promise<AreaInput> {
  const stopsPath = path.join(directory, 'stops.csv');
  // The extract comes last, so that a typo in a small file fails at once.
  return {
    settings: await readValidatedFile(
      resolveRequiredFile(directory, 'area.json'),
      areaSettingsSchema
    ),
    legalDocuments: await readValidatedFile(
      resolveRequiredFile(directory, 'legal.json'),
      legalDocumentsSchema
    ),
    boundary: await readBoundary(
      resolveRequiredFile(directory, 'boundary.geojson')
    ),
    operatorStops: existsSync(stopsPath)
      ? await readOperatorStops(stopsPath)
      : undefined,
    elements: await readExtract(resolveRequiredFile(directory, 'map.osm.pbf')),
  };
}
