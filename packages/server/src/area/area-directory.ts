// Reads the files that the area import writes to an area directory.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { MultiPolygon } from 'geojson';
import type { AreaSettings } from './area-settings.js';

/** Increment when an area file changes incompatibly. */
export const AREA_FORMAT_VERSION = 1;

export type AreaFileName =
  | 'area.json'
  | 'legal.json'
  | 'places.json'
  | 'graph.json'
  | 'stops.json'
  | 'basemap.json';

/** The content of an area directory's area.json. */
export interface AreaManifest extends AreaSettings {
  formatVersion: number;
  polygon: MultiPolygon;
}

function readJsonFile<Content>(filePath: string): Content {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath}. AREA_DIRECTORY must be the output of "npm run area:build".`,
      { cause: error }
    );
  }
}

/** Reads area.json, and throws unless it has the current format version. */
export function readAreaManifest(directory: string): AreaManifest {
  const filePath = path.join(directory, 'area.json');
  const manifest = readJsonFile<AreaManifest>(filePath);
  if (manifest.formatVersion !== AREA_FORMAT_VERSION) {
    throw new Error(
      `${filePath} has formatVersion ${manifest.formatVersion}, expected ${AREA_FORMAT_VERSION}. ` +
        'Run "npm run area:build" and set AREA_DIRECTORY to its output.'
    );
  }
  return manifest;
}

/**
 * Reads a data file. The import wrote it, so the format version check stands
 * in for a validation of its content.
 */
export function readAreaFile<Content>(
  directory: string,
  fileName: AreaFileName
): Content {
  readAreaManifest(directory);
  return readJsonFile<Content>(path.join(directory, fileName));
}
