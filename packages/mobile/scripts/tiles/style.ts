// The map's layers at one zoom level, bottom first. The kinds of feature come
// from the server's src/area-import/basemap/feature-kinds.ts.
import type { MapColors } from './colors';
import { MAX_ZOOM } from './zoom-option.mjs';

export interface Layer {
  kind: string;
  /** SVG presentation attributes. */
  attributes: string;
}

/** Widths in points from `MAX_ZOOM` downwards. Lower levels omit the line. */
const LINE_WIDTHS = {
  stream: [3, 2.2, 1.5, 1.1, 0.7],
  river: [8, 6, 4, 3, 2, 1.5, 1.2, 1, 1, 1],
  path: [1.2, 1, 0.7],
  stairs: [4, 3],
  railway: [1.5, 1.3, 1.1, 1, 0.9, 0.8, 0.7],
  service: [4.5, 2.6, 1.5, 0.9],
  street: [10, 5.6, 3, 1.7, 1, 0.6],
  collector: [13, 7.6, 4.6, 2.8, 1.8, 1.2, 0.7],
  mainRoad: [15, 9.5, 6, 3.8, 2.6, 1.8, 1.2, 0.9, 0.7],
  ramp: [9, 6, 3.6, 2.2, 1.4, 0.8],
  motorway: [16, 10.5, 7, 4.6, 3.2, 2.4, 1.8, 1.4, 1.2, 1],
};

type LineKind = keyof typeof LINE_WIDTHS;

const FIRST_BUILDING_ZOOM = 15;
const FIRST_CASING_ZOOM = 13;
const CASED_KINDS: LineKind[] = ['street', 'collector', 'mainRoad'];

function fillAreas(kind: string, color: string): Layer {
  return { kind, attributes: `fill="${color}"` };
}

export function listLayers(colors: MapColors, zoom: number): Layer[] {
  function strokeLines(
    kind: LineKind,
    color: string,
    { extraWidth = 0, dashes = '' } = {}
  ): Layer[] {
    const width = LINE_WIDTHS[kind][MAX_ZOOM - zoom];
    if (!width) return [];
    const pattern = dashes
      ? `stroke-dasharray="${dashes}"`
      : 'stroke-linecap="round"';
    const attributes = `fill="none" stroke="${color}" stroke-width="${width + extraWidth}" stroke-linejoin="round" ${pattern}`;
    return [{ kind, attributes }];
  }

  const hasBuildings = zoom >= FIRST_BUILDING_ZOOM;
  return [
    fillAreas('builtUp', colors.builtUp),
    fillAreas('park', colors.park),
    fillAreas('wood', colors.wood),
    ...strokeLines('stream', colors.water),
    ...strokeLines('river', colors.water),
    fillAreas('water', colors.water),
    ...strokeLines('path', colors.path, { dashes: '3.5 2.5' }),
    ...strokeLines('stairs', colors.path, { dashes: '1.2 1.4' }),
    ...(zoom >= FIRST_CASING_ZOOM ? CASED_KINDS : []).flatMap(kind =>
      strokeLines(kind, colors.casing, { extraWidth: hasBuildings ? 1.5 : 0.8 })
    ),
    fillAreas('square', colors.street),
    ...(hasBuildings ? [fillAreas('building', colors.building)] : []),
    ...strokeLines('service', colors.street),
    ...strokeLines('street', colors.street),
    ...strokeLines('ramp', colors.motorway),
    ...strokeLines('collector', colors.mainRoad),
    ...strokeLines('mainRoad', colors.mainRoad),
    ...strokeLines('railway', colors.path),
    ...strokeLines('motorway', colors.motorway),
  ];
}

export function getLabelStyle(colors: MapColors, kind: string) {
  if (kind === 'river' || kind === 'stream') {
    const halo = kind === 'river' ? colors.water : colors.halo;
    return { color: colors.waterLabel, halo, fontWeight: 500 };
  }
  return ['town', 'quarter', 'station'].includes(kind)
    ? { color: colors.placeLabel, halo: colors.halo, fontWeight: 600 }
    : { color: colors.label, halo: colors.halo, fontWeight: 500 };
}
