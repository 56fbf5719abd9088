// What every extraction step of the import receives besides the dataset.
import type { MultiPolygon } from 'geojson';
import type { AreaSettings } from '../area/area-settings.js';
import type { SkipLog } from './skip-log.js';

export interface ImportContext {
  settings: AreaSettings;
  /** The service area. The dataset usually extends beyond it. */
  boundary: MultiPolygon;
  skipLog: SkipLog;
}
