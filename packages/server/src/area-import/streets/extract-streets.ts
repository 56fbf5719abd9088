// Builds the street graph from the ways in and around the service area.
import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';
import { LocalProjection, type Coordinate } from '../../area/geometry.js';
import { getElement } from '../../common/get-element.js';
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

/** The part of a way between two vertices. */
interface WaySection {
  tags: OsmTags;
  nodes: OsmNode[];
  start: OsmNode;
  end: OsmNode;
}

// A route between two points of the service area may leave it by this much.
const BOUNDARY_MARGIN_M = 3000;
const STRIP_HEIGHT_DEGREES = 0.004;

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
  { tags, nodes }: WaySection,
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

function splitWays(ways: OsmLine[]): WaySection[] {
  const vertexNodes = findVertexNodes(ways);
  const sections: WaySection[] = [];
  for (const { tags, nodes: wayNodes } of ways) {
    const nodes =
      getCarDirection(tags) === 'backward' ? wayNodes.toReversed() : wayNodes;
    let startIndex = 0;
    nodes.forEach((end, index) => {
      if (index === 0 || !vertexNodes.has(end)) return;
      const start = getElement(nodes, startIndex);
      sections.push({
        tags,
        start,
        end,
        nodes: nodes.slice(startIndex, index + 1),
      });
      startIndex = index;
    });
  }
  return sections;
}

/** Orders by strips from south to north, and within a strip from west to east. */
function compareByLocation(
  { start: left }: WaySection,
  { start: right }: WaySection
): number {
  const stripDifference =
    Math.floor(left.lat / STRIP_HEIGHT_DEGREES) -
    Math.floor(right.lat / STRIP_HEIGHT_DEGREES);
  return stripDifference || left.lng - right.lng;
}

export function extractStreets(
  dataset: OsmDataset,
  boundary: MultiPolygon
): Streets {
  const { origin, nearbyLines } = selectNearbyLines(dataset.lines, boundary);
  const ways = nearbyLines.filter(
    ({ tags }) => allowsFoot(tags) || allowsCar(tags)
  );
  // Neighbours on the map become neighbours in memory, which speeds up searches.
  const sections = splitWays(ways).sort(compareByLocation);

  const verticesByNode = new Map<OsmNode, number>();
  const assignVertex = (node: OsmNode) => {
    const vertex = verticesByNode.get(node) ?? verticesByNode.size;
    verticesByNode.set(node, vertex);
    return vertex;
  };
  const edges = sections.map(section =>
    createEdge(section, assignVertex(section.start), assignVertex(section.end))
  );
  const obstacles = nearbyLines
    .filter(isObstacle)
    .map(line => encodeGeometry(line.nodes));

  const data = { origin, edges, obstacles };
  const graph = new StreetGraph(data);
  const getTags = (edge: StreetEdge) => getElement(sections, edge.id).tags;
  nameSidepaths(graph.edges, getTags);
  return { data, graph, getTags };
}
