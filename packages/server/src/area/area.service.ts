// The loaded service area: settings, polygon, service hours and legal texts.
import type { MultiPolygon } from 'geojson';
import {
  readAreaFile,
  readAreaManifest,
  type AreaFileName,
} from './area-directory.js';
import type { AreaSettings, LegalDocuments } from './area-settings.js';
import { isInsidePolygon, type Coordinate } from './geometry.js';
import { getServiceStatus, type ServiceStatus } from './service-hours.js';

export class AreaService {
  readonly settings: AreaSettings;
  readonly polygon: MultiPolygon;
  private readonly legalDocuments: LegalDocuments;

  constructor(readonly directory: string) {
    const manifest = readAreaManifest(directory);
    this.settings = manifest;
    this.polygon = manifest.polygon;
    this.legalDocuments = this.readFile('legal.json');
  }

  /** Reads a data file of the area directory. Call it once, at start. */
  readFile<Content>(fileName: AreaFileName): Content {
    return readAreaFile(this.directory, fileName);
  }

  containsCoordinate(coordinate: Coordinate): boolean {
    return isInsidePolygon(coordinate, this.polygon);
  }

  getServiceStatus(now: Date): ServiceStatus {
    return getServiceStatus(this.settings, now);
  }

  getLegalTexts(language: 'de' | 'en') {
    const { terms, privacy } = this.legalDocuments;
    return { terms: terms[language], privacy: privacy[language] };
  }
}
