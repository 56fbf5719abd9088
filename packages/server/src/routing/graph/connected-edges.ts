// Tells the connected street network from isolated paths and one-way traps.
import { getElement } from '../../common/get-element.js';
import type { StreetEdge, StreetGraph } from './street-graph.js';
import { getEdgeId, reverseArc, type Topology } from './topology.js';

interface Component {
  edges: StreetEdge[];
  lengthM: number;
}

type ArcPredicate = (arc: number) => boolean;

function collectReachableVertices(
  topology: Topology,
  root: number,
  canFollow: ArcPredicate
): Set<number> {
  const vertices = new Set([root]);
  // A Set iterator also visits the vertices that are added meanwhile.
  for (const vertex of vertices) {
    for (const arc of topology.listArcs(vertex)) {
      if (canFollow(arc)) vertices.add(topology.getHead(arc));
    }
  }
  return vertices;
}

function createComponent(
  { topology, edges }: StreetGraph,
  vertices: Set<number>,
  isOpen: ArcPredicate
): Component {
  const edgeIds = new Set<number>();
  for (const vertex of vertices) {
    for (const arc of topology.listArcs(vertex)) {
      if (isOpen(arc) && vertices.has(topology.getHead(arc)))
        edgeIds.add(getEdgeId(arc));
    }
  }
  const componentEdges = [...edgeIds].map(edgeId => getElement(edges, edgeId));
  const lengthM = componentEdges.reduce((sum, edge) => sum + edge.lengthM, 0);
  return { edges: componentEdges, lengthM };
}

/** A vertex's component consists of its descendants that are also its ancestors. */
function findStronglyConnectedComponents(
  graph: StreetGraph,
  isOpen: ArcPredicate
): Component[] {
  const { topology } = graph;
  const components: Component[] = [];
  const assignedVertices = new Set<number>();
  for (let root = 0; root < topology.vertexCount; root++) {
    if (assignedVertices.has(root)) continue;
    const descendants = collectReachableVertices(
      topology,
      root,
      arc => isOpen(arc) && !assignedVertices.has(topology.getHead(arc))
    );
    const vertices = collectReachableVertices(
      topology,
      root,
      arc => isOpen(reverseArc(arc)) && descendants.has(topology.getHead(arc))
    );
    for (const vertex of vertices) assignedVertices.add(vertex);
    components.push(createComponent(graph, vertices, isOpen));
  }
  return components;
}

/** Returns the edges of the longest component, and of others of at least `minComponentLengthM`. */
export function findConnectedEdges(
  graph: StreetGraph,
  isOpen: ArcPredicate,
  minComponentLengthM: number
): StreetEdge[] {
  return findStronglyConnectedComponents(graph, isOpen)
    .sort((left, right) => right.lengthM - left.lengthM)
    .filter(({ lengthM }, rank) => rank === 0 || lengthM >= minComponentLengthM)
    .flatMap(({ edges }) => edges);
}
