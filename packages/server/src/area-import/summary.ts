// The summary with which an import ends.
import type { PlaceKind } from '../places/place.js';
import type { StopCoverage } from './stops/stop-coverage.js';

export interface ImportSummary {
  areaName: string;
  placeKinds: PlaceKind[];
  edgeCount: number;
  stopCount: number;
  stopCoverage: StopCoverage[];
  skipCountsByReason: Map<string, number>;
  warnings: string[];
}

const PLACE_LABELS: Record<PlaceKind, string> = {
  address: 'addresses',
  street: 'streets',
  stop: 'bus stops',
  station: 'stations',
  poi: 'points of interest',
  locality: 'localities',
};

function formatLine(value: number | string, label: string): string {
  return `${value.toLocaleString('en').padStart(9)}  ${label}`;
}

export function formatSummary(summary: ImportSummary): string {
  const countPlaces = (kind: string) =>
    summary.placeKinds.filter(placeKind => placeKind === kind).length;
  const totalAddressCount = Math.max(1, countPlaces('address'));
  const skipLines = [...summary.skipCountsByReason].map(([reason, count]) =>
    formatLine(count, reason)
  );
  return [
    `Imported ${summary.areaName}:`,
    ...Object.entries(PLACE_LABELS).map(([kind, label]) =>
      formatLine(countPlaces(kind), label)
    ),
    formatLine(summary.edgeCount, 'street graph edges'),
    formatLine(summary.stopCount, 'virtual stops'),
    'Stop coverage:',
    ...summary.stopCoverage.map(({ maxWalkM, addressCount }) =>
      formatLine(
        `${((100 * addressCount) / totalAddressCount).toFixed(1)}%`,
        `of addresses within a ${maxWalkM} m walk of a stop`
      )
    ),
    skipLines.length > 0 ? 'Skipped:' : 'Skipped nothing.',
    ...skipLines,
    ...summary.warnings.map(warning => `Warning: ${warning}`),
  ].join('\n');
}
