// Builds the street graph from the ways in and around the service area.
import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';
import { LocalProjection, type Coordinate } from '../../area/geometry.js';
import {
  encodeGeometry,
  StreetGraph,
  type EdgeRecord,
  type StreetEdge,
  type StreetGraphData,
} from '../../routing/graph/street-graph.js';
import type { OsmDataset, OsmLine } from '../osm/dataset.js';
import type { OsmNode, OsmTags } from '../osm/elements.js';
import {
  allowsCar,
  allowsFoot,
  getCarDirection,
  getFootPenalty,
  getNodePassability,
  getSpeedKmh,
  isBridge,
  isMotorRoad,
  isStepFree,
  isTunnel,
} from './access-rules.js';
import { nameSidepaths } from './name-sidepaths.js';

export interface Streets {
  data: StreetGraphData;
  graph: StreetGraph;
  /** Returns the tags of the way that `edge` is a part of. */
  getTags: (edge: StreetEdge) => OsmTags;
}

// A route between two points of the service area may leave it by this much.
const BOUNDARY_MARGIN_M = 3000;

function isObstacle({ tags }: OsmLine): boolean {
  const isObstacleType =
    tags.waterway === 'river' ||
    tags.waterway === 'canal' ||
    (tags.railway === 'rail' && !tags.service) ||
    (tags.highway !== undefined && isMotorRoad(tags));
  return isObstacleType && !isBridge(tags) && !isTunnel(tags);
}

function selectNearbyLines(lines: OsmLine[], boundary: MultiPolygon) {
  const [west, south, east, north] = bbox(boundary);
  const origin: Coordinate = {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
  };
  const projection = new LocalProjection(origin);
  const corner = projection.toPoint({ lat: north, lng: east });
  const nearbyLines = lines.filter(line =>
    line.nodes.some(node => {
      const { x, y } = projection.toPoint(node);
      return (
        Math.abs(x) <= corner.x + BOUNDARY_MARGIN_M &&
        Math.abs(y) <= corner.y + BOUNDARY_MARGIN_M
      );
    })
  );
  return { origin, nearbyLines };
}

function isRestrictedNode(node: OsmNode): boolean {
  return Object.values(getNodePassability(node.tags)).includes(false);
}

/**
 * Finds the nodes at which edges end: junctions, the ends of ways, and barriers
 * with their neighbours, so that a barrier closes only the segments next to it.
 */
function findVertexNodes(ways: OsmLine[]): Set<OsmNode> {
  const visitedNodes = new Set<OsmNode>();
  const vertexNodes = new Set<OsmNode>();
  for (const { nodes } of ways) {
    nodes.forEach((node, index) => {
      const isEnd = index === 0 || index === nodes.length - 1;
      if (
        isEnd ||
        visitedNodes.has(node) ||
        nodes.slice(index - 1, index + 2).some(isRestrictedNode)
      ) {
        vertexNodes.add(node);
      }
      visitedNodes.add(node);
    });
  }
  return vertexNodes;
}

function createEdge(
  tags: OsmTags,
  nodes: OsmNode[],
  startVertex: number,
  endVertex: number
): EdgeRecord {
  const passabilities = nodes.map(node => getNodePassability(node.tags));
  return {
    startVertex,
    endVertex,
    geometry: encodeGeometry(nodes),
    name: tags.name?.trim() || null,
    allowsFoot:
      allowsFoot(tags) && passabilities.every(node => node.allowsFoot),
    footPenalty: getFootPenalty(tags),
    isStairs: tags.highway === 'steps',
    isStepFree:
      isStepFree(tags) && passabilities.every(node => node.isStepFree),
    allowsCar: allowsCar(tags) && passabilities.every(node => node.allowsCar),
    isOneWay: getCarDirection(tags) !== 'both',
    speedKmh: getSpeedKmh(tags),
    isTunnel: isTunnel(tags) && tags.tunnel !== 'building_passage',
  };
}

export function extractStreets(
  dataset: OsmDataset,
  boundary: MultiPolygon
): Streets {
  const { origin, nearbyLines } = selectNearbyLines(dataset.lines, boundary);
  const ways = nearbyLines.filter(
    ({ tags }) => allowsFoot(tags) || allowsCar(tags)
  );
  const verticesByNode = new Map(
    [...findVertexNodes(ways)].map((node, vertex) => [node, vertex])
  );

  const tagsByRecord = new Map<EdgeRecord, OsmTags>();
  for (const { tags, nodes: wayNodes } of ways) {
    const nodes =
      getCarDirection(tags) === 'backward' ? wayNodes.toReversed() : wayNodes;
    let start: { index: number; vertex: number } | undefined;
    nodes.forEach((node, index) => {
      const vertex = verticesByNode.get(node);
      if (vertex === undefined) return;
      if (start) {
        const edgeNodes = nodes.slice(start.index, index + 1);
        tagsByRecord.set(
          createEdge(tags, edgeNodes, start.vertex, vertex),
          tags
        );
      }
      start = { index, vertex };
    });
  }

  const obstacles = nearbyLines
    .filter(isObstacle)
    .map(line => encodeGeometry(line.nodes));
  const data = { origin, edges: [...tagsByRecord.keys()], obstacles };
  const graph = new StreetGraph(data);
  const getTags = (edge: StreetEdge) => tagsByRecord.get(edge.record) ?? {};
  nameSidepaths(graph.edges, getTags);
  return { data, graph, getTags };
}
