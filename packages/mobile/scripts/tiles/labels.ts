// Places the labels of a whole zoom level before any frame is drawn, so that
// neighbouring frames agree about a label that crosses their seam.
import type { Feature } from 'geojson';
import { projectPosition, type Point } from './mercator';
import {
  joinLines,
  measureDistance,
  resampleLine,
  reverseLine,
} from './polyline';

interface LabelRule {
  kind: string;
  minZoom: number;
  maxZoom?: number;
  fontSize: number;
}

/** In order of priority. */
const LABEL_RULES: LabelRule[] = [
  { kind: 'town', minZoom: 0, maxZoom: 14, fontSize: 15 },
  { kind: 'quarter', minZoom: 12, maxZoom: 15, fontSize: 11.5 },
  { kind: 'station', minZoom: 15, fontSize: 11 },
  { kind: 'neighbourhood', minZoom: 13, maxZoom: 16, fontSize: 11 },
  { kind: 'hamlet', minZoom: 14, fontSize: 11 },
  { kind: 'river', minZoom: 14, fontSize: 11 },
  { kind: 'landmark', minZoom: 16, fontSize: 10.5 },
  { kind: 'mainRoad', minZoom: 14, fontSize: 10.5 },
  { kind: 'collector', minZoom: 15, fontSize: 10.5 },
  { kind: 'street', minZoom: 15, fontSize: 10.5 },
  { kind: 'stream', minZoom: 16, fontSize: 10.5 },
  { kind: 'service', minZoom: 17, fontSize: 10 },
  { kind: 'path', minZoom: 17, fontSize: 10 },
];

/** A generous average for Inter, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.6;
export const LINE_HEIGHT = 1.2;
const MAX_LINE_LENGTH = 16;
const MAX_LINE_COUNT = 3;

// Distances in points.
const SAMPLE_STEP = 4;
const CELL_SIZE = 10;
const REPEAT_DISTANCE = 300;
export const MAX_LABEL_WIDTH = 230;

/** The least ratio of a label's chord to its length along the line. */
const MIN_STRAIGHTNESS = 0.975;

export interface Label {
  kind: string;
  fontSize: number;
  name: string;
  /** `name`, wrapped. */
  textLines: string[];
  anchor: Point;
  /** Points that cover the text. */
  footprint: Point[];
  /** From left to right, for a label that follows a line. */
  baseline?: Point[];
}

function wrapText(name: string): string[] {
  return name.split(' ').reduce<string[]>((lines, word) => {
    const joinedLine = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && joinedLine.length <= MAX_LINE_LENGTH
      ? [...lines.slice(0, -1), joinedLine]
      : [...lines, word];
  }, []);
}

function listPointCandidates(
  name: string,
  anchor: Point,
  { kind, fontSize }: LabelRule
): Label[] {
  const lines = wrapText(name);
  const widths = lines.map(line => line.length * fontSize * CHARACTER_WIDTH);
  if (lines.length > MAX_LINE_COUNT || Math.max(...widths) > MAX_LABEL_WIDTH) {
    return [];
  }
  const footprint = widths.flatMap((width, index) => {
    const y =
      anchor[1] + (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT;
    const left: Point = [anchor[0] - width / 2, y];
    return resampleLine([left, [anchor[0] + width / 2, y]], SAMPLE_STEP);
  });
  return [{ kind, fontSize, name, textLines: lines, anchor, footprint }];
}

/** Returns the nearly straight stretches of `line`, from its middle outwards. */
function listLineCandidates(
  name: string,
  line: Point[],
  { kind, fontSize }: LabelRule
): Label[] {
  const width = name.length * fontSize * CHARACTER_WIDTH;
  if (width > MAX_LABEL_WIDTH) return [];
  const samples = resampleLine(line, SAMPLE_STEP);
  const radius = Math.ceil((width + fontSize) / 2 / SAMPLE_STEP);
  const middleIndex = samples.length / 2;
  return [...samples.entries()]
    .sort(([a], [b]) => Math.abs(a - middleIndex) - Math.abs(b - middleIndex))
    .flatMap(([index, anchor]) => {
      const start = samples[index - radius];
      const end = samples[index + radius];
      const minChord = 2 * radius * SAMPLE_STEP * MIN_STRAIGHTNESS;
      if (!start || !end || measureDistance(start, end) < minChord) return [];
      const footprint = samples.slice(index - radius, index + radius + 1);
      const baseline = start[0] < end[0] ? footprint : reverseLine(footprint);
      return {
        kind,
        fontSize,
        name,
        textLines: [name],
        anchor,
        footprint,
        baseline,
      };
    });
}

function listCandidates(
  features: Feature[],
  rule: LabelRule,
  zoom: number
): Label[] {
  const pointCandidates: Label[] = [];
  const linesByName = new Map<string, Point[][]>();
  for (const { geometry, properties } of features) {
    if (properties?.kind !== rule.kind || !properties.name) continue;
    const name: string = properties.name;
    if (geometry.type === 'Point') {
      const anchor = projectPosition(geometry.coordinates, zoom);
      pointCandidates.push(...listPointCandidates(name, anchor, rule));
    } else if (geometry.type === 'LineString') {
      const line = geometry.coordinates.map(position =>
        projectPosition(position, zoom)
      );
      linesByName.set(name, [...(linesByName.get(name) ?? []), line]);
    }
  }
  const lineCandidates = [...linesByName].flatMap(([name, lines]) =>
    joinLines(lines).flatMap(line => listLineCandidates(name, line, rule))
  );
  return [...pointCandidates, ...lineCandidates];
}

/** Accepts a label if it keeps clear of the labels accepted before it. */
class CollisionIndex {
  private readonly occupiedCells = new Set<string>();
  private readonly anchorsByName = new Map<string, Point[]>();

  tryInsert({ name, anchor, footprint }: Label): boolean {
    const anchors = this.anchorsByName.get(name) ?? [];
    if (
      anchors.some(other => measureDistance(other, anchor) < REPEAT_DISTANCE) ||
      footprint.some(point => this.occupiedCells.has(formatCellKey(...point)))
    ) {
      return false;
    }
    this.anchorsByName.set(name, [...anchors, anchor]);
    const offsets = [-2, -1, 0, 1, 2].map(count => count * CELL_SIZE);
    for (const [x, y] of footprint) {
      for (const offsetX of offsets) {
        for (const offsetY of offsets) {
          this.occupiedCells.add(formatCellKey(x + offsetX, y + offsetY));
        }
      }
    }
    return true;
  }
}

function formatCellKey(x: number, y: number): string {
  return `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`;
}

/** Returns labels that do not overlap. */
export function placeLabels(features: Feature[], zoom: number): Label[] {
  const collisionIndex = new CollisionIndex();
  return LABEL_RULES.filter(
    ({ minZoom, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom
  )
    .flatMap(rule => listCandidates(features, rule, zoom))
    .filter(label => collisionIndex.tryInsert(label));
}
