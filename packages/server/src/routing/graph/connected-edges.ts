// Tells the connected street network from isolated paths and one-way traps.
import type { Arc, Vertex } from './arcs.js';
import type { StreetEdge } from './street-graph.js';

interface Component {
  edges: Set<StreetEdge>;
  lengthM: number;
}

function collectVertices(
  root: Vertex,
  listNeighbours: (vertex: Vertex) => Vertex[],
  isAllowed: (vertex: Vertex) => boolean
): Set<Vertex> {
  const vertices = new Set([root]);
  // A Set iterator also visits the vertices that are added meanwhile.
  for (const vertex of vertices) {
    for (const neighbour of listNeighbours(vertex)) {
      if (isAllowed(neighbour)) vertices.add(neighbour);
    }
  }
  return vertices;
}

function createComponent(vertices: Set<Vertex>): Component {
  const edges = new Set(
    [...vertices]
      .flatMap(vertex => vertex.outgoingArcs)
      .filter(arc => vertices.has(arc.head))
      .map(arc => arc.edge)
  );
  const lengthM = [...edges].reduce((sum, edge) => sum + edge.lengthM, 0);
  return { edges, lengthM };
}

/** A vertex's component consists of its descendants that are also its ancestors. */
function findStronglyConnectedComponents(arcs: Arc[]): Component[] {
  const components: Component[] = [];
  const unassignedVertices = new Set(arcs.map(arc => arc.tail));
  for (const root of unassignedVertices) {
    const descendants = collectVertices(
      root,
      vertex => vertex.outgoingArcs.map(arc => arc.head),
      vertex => unassignedVertices.has(vertex)
    );
    const vertices = collectVertices(
      root,
      vertex => vertex.incomingArcs.map(arc => arc.tail),
      vertex => descendants.has(vertex)
    );
    for (const vertex of vertices) unassignedVertices.delete(vertex);
    components.push(createComponent(vertices));
  }
  return components;
}

/** Returns the edges of the longest component, and of others of at least `minComponentLengthM`. */
export function findConnectedEdges(
  arcs: Arc[],
  minComponentLengthM: number
): StreetEdge[] {
  return findStronglyConnectedComponents(arcs)
    .sort((left, right) => right.lengthM - left.lengthM)
    .filter(({ lengthM }, rank) => rank === 0 || lengthM >= minComponentLengthM)
    .flatMap(({ edges }) => [...edges]);
}
