// The loaded service area: settings, polygon, service hours and legal texts.
import type { MultiPolygon } from 'geojson';
import type { Language } from '../common/language.js';
import {
  readAreaFile,
  readAreaManifest,
  type AreaFileName,
} from './area-directory.js';
import {
  areaSettingsSchema,
  type AreaSettings,
  type LegalDocuments,
} from './area-settings.js';
import type { LegalTexts, ServiceArea } from './area.dto.js';
import { isInsidePolygon, type Coordinate } from './geometry.js';
import { getServiceStatus, type ServiceStatus } from './service-hours.js';

export class AreaService {
  readonly settings: AreaSettings;
  readonly polygon: MultiPolygon;
  private readonly legalDocuments: LegalDocuments;

  constructor(readonly directory: string) {
    const manifest = readAreaManifest(directory);
    this.settings = areaSettingsSchema.strip().parse(manifest);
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

  describeArea(now: Date): ServiceArea {
    const { isOpen, closesAt, nextServiceAt } = this.getServiceStatus(now);
    return {
      ...this.settings,
      polygon: this.polygon,
      serviceStatus: {
        isOpen,
        closesAt: closesAt?.toISOString() ?? null,
        nextServiceAt: nextServiceAt?.toISOString() ?? null,
      },
    };
  }

  getLegalTexts(language: Language): LegalTexts {
    const { terms, privacy } = this.legalDocuments;
    return { terms: terms[language], privacy: privacy[language] };
  }
}
