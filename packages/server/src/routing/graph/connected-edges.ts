// Tells the connected street network from isolated paths and one-way traps.
import { getArc, reverseArc, type StreetGraph } from './street-graph.js';

const UNASSIGNED = -1;

function collectReachableVertices(
  graph: StreetGraph,
  startVertex: number,
  canFollow: (arc: number, headVertex: number) => boolean
): Set<number> {
  const vertices = new Set([startVertex]);
  // A Set iterator also visits the vertices that are added meanwhile.
  for (const vertex of vertices) {
    for (const arc of graph.outgoingArcs[vertex]) {
      const headVertex = graph.arcHeads[arc];
      if (canFollow(arc, headVertex)) vertices.add(headVertex);
    }
  }
  return vertices;
}

/** Labels each vertex with the id of its strongly connected component. */
function labelComponents(
  graph: StreetGraph,
  isOpen: (arc: number) => boolean
): Int32Array {
  const labels = new Int32Array(graph.outgoingArcs.length).fill(UNASSIGNED);
  for (let root = 0; root < labels.length; root++) {
    if (labels[root] !== UNASSIGNED) continue;
    const descendants = collectReachableVertices(
      graph,
      root,
      (arc, vertex) => isOpen(arc) && labels[vertex] === UNASSIGNED
    );
    const component = collectReachableVertices(
      graph,
      root,
      (arc, vertex) => isOpen(reverseArc(arc)) && descendants.has(vertex)
    );
    for (const vertex of component) labels[vertex] = root;
  }
  return labels;
}

/**
 * Returns the ids of the open edges in the longest strongly connected component,
 * and in every other one of at least `minComponentLengthM`.
 */
export function findConnectedEdges(
  graph: StreetGraph,
  isOpen: (arc: number) => boolean,
  minComponentLengthM: number
): Set<number> {
  const labels = labelComponents(graph, isOpen);
  const components = new Map<number, { edgeIds: number[]; lengthM: number }>();
  let maxLengthM = 0;
  graph.edges.forEach(({ startVertex, endVertex }, edgeId) => {
    const label = labels[startVertex];
    const isEdgeOpen =
      isOpen(getArc(edgeId, true)) || isOpen(getArc(edgeId, false));
    if (!isEdgeOpen || label !== labels[endVertex]) return;
    const component = components.get(label) ?? { edgeIds: [], lengthM: 0 };
    component.edgeIds.push(edgeId);
    component.lengthM += graph.edgeLengthsM[edgeId];
    components.set(label, component);
    maxLengthM = Math.max(maxLengthM, component.lengthM);
  });
  const thresholdM = Math.min(maxLengthM, minComponentLengthM);
  return new Set(
    [...components.values()]
      .filter(component => component.lengthM >= thresholdM)
      .flatMap(component => component.edgeIds)
  );
}
