// Resolves OpenStreetMap elements to tagged points, lines and polygons.
import type { SkipLog } from '../skip-log.js';
import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from './elements.js';
import {
  assemblePolygon,
  isClosedRing,
  type PolygonShape,
  type RingLines,
} from './polygons.js';

export interface OsmPoint extends OsmNode {
  tags: OsmTags;
}

/** A way, or a part of it if the extract lacks some of its nodes. */
export interface OsmLine {
  id: number;
  tags: OsmTags;
  nodes: OsmNode[];
}

export interface OsmPolygon extends PolygonShape {
  type: 'way' | 'relation';
  id: number;
  tags: OsmTags;
}

/**
 * The tagged elements of an extract. A closed way is both a line and a polygon,
 * since only its tags tell a roundabout from a building.
 */
export interface OsmDataset {
  points: OsmPoint[];
  lines: OsmLine[];
  polygons: OsmPolygon[];
  relations: OsmRelation[];
}

function hasTags(node: OsmNode): node is OsmPoint {
  return node.tags !== undefined;
}

/** Splits `way` at missing nodes, so that no line bridges a gap in the data. */
function resolveWay(way: OsmWay, nodesById: Map<number, OsmNode>): OsmNode[][] {
  let part: OsmNode[] = [];
  const parts = [part];
  for (const nodeId of way.nodeIds) {
    const node = nodesById.get(nodeId);
    if (node) {
      part.push(node);
    } else if (part.length > 0) {
      part = [];
      parts.push(part);
    }
  }
  return parts.filter(nodes => nodes.length >= 2);
}

function createPolygon(
  { type, id, tags = {} }: OsmWay | OsmRelation,
  lines: RingLines
): OsmPolygon | null {
  const shape = assemblePolygon(lines);
  return shape && { type, id, tags, ...shape };
}

/** `elements` may come in any order. A repeated id counts once. */
export function buildDataset(
  elements: Iterable<OsmElement>,
  skipLog: SkipLog
): OsmDataset {
  const nodesById = new Map<number, OsmNode>();
  const waysById = new Map<number, OsmWay>();
  const relationsById = new Map<number, OsmRelation>();
  for (const element of elements) {
    if (element.type === 'node') nodesById.set(element.id, element);
    else if (element.type === 'way') waysById.set(element.id, element);
    else relationsById.set(element.id, element);
  }

  const lines: OsmLine[] = [];
  const polygons: OsmPolygon[] = [];
  for (const way of waysById.values()) {
    if (!way.tags) continue;
    const parts = resolveWay(way, nodesById);
    if (way.nodeIds.some(nodeId => !nodesById.has(nodeId))) {
      skipLog.recordSkip('way sections whose nodes are not in the extract');
    }
    for (const nodes of parts) {
      lines.push({ id: way.id, tags: way.tags, nodes });
    }
    const polygon =
      parts.some(isClosedRing) &&
      createPolygon(way, { outer: parts, inner: [] });
    if (polygon) polygons.push(polygon);
  }

  const relations = [...relationsById.values()];
  for (const relation of relations) {
    if (relation.tags?.type !== 'multipolygon') continue;
    const memberLines: RingLines = { outer: [], inner: [] };
    for (const member of relation.members) {
      const way = member.type === 'way' && waysById.get(member.id);
      const role = member.role === 'inner' ? 'inner' : 'outer';
      if (way) memberLines[role].push(...resolveWay(way, nodesById));
    }
    const polygon = createPolygon(relation, memberLines);
    if (polygon) polygons.push(polygon);
    else skipLog.recordSkip('multipolygons without a closed outer ring');
  }

  const points = [...nodesById.values()].filter(hasTags);
  return { points, lines, polygons, relations };
}
