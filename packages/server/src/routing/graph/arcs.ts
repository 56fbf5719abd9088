// The directed form of the street graph, on which searches run.
import type { PlanarPoint } from '../../area/geometry.js';
import { getPointAt } from './shape.js';
import type { StreetEdge } from './street-graph.js';
import type { TravelProfile } from './travel-profiles.js';

/** One open direction of an edge, from `tail` to `head`. */
export interface Arc {
  edge: StreetEdge;
  isForward: boolean;
  tail: Vertex;
  head: Vertex;
  costPerMetre: number;
  lengthM: number;
}

export class Vertex implements PlanarPoint {
  readonly outgoingArcs: Arc[] = [];
  readonly incomingArcs: Arc[] = [];

  // The label of the search with this `searchId`. Searches are synchronous, and
  // keeping it here saves each of them an allocation or a lookup per vertex.
  searchId = 0;
  cost = 0;
  lengthM = 0;
  parentArc: Arc | null = null;
  /** Whether the path enters `parentArc` at the source instead of at its tail. */
  followsSource = false;
  isSettled = false;

  constructor(
    readonly x: number,
    readonly y: number
  ) {}
}

/** Creates the arcs that are open to `profile`, linked by their vertices. */
export function buildArcs(edges: StreetEdge[], profile: TravelProfile): Arc[] {
  const verticesById = new Map<number, Vertex>();

  function resolveVertex(id: number, { x, y }: PlanarPoint): Vertex {
    const vertex = verticesById.get(id) ?? new Vertex(x, y);
    verticesById.set(id, vertex);
    return vertex;
  }

  const arcs: Arc[] = [];
  for (const edge of edges) {
    const { record, shape, lengthM } = edge;
    for (const isForward of [true, false]) {
      const costPerMetre = profile.getCostPerMetre(record, isForward);
      if (costPerMetre === Infinity) continue;
      const start = resolveVertex(record.startVertex, getPointAt(shape, 0));
      const end = resolveVertex(record.endVertex, getPointAt(shape, lengthM));
      const [tail, head] = isForward ? [start, end] : [end, start];
      const arc = { edge, isForward, tail, head, costPerMetre, lengthM };
      tail.outgoingArcs.push(arc);
      head.incomingArcs.push(arc);
      arcs.push(arc);
    }
  }
  return arcs;
}
