// The one shortest-path search: Dijkstra's algorithm from one source to many
// targets, which becomes A* for a single target.
import FlatQueue from 'flatqueue';
import type { Path, PathLeg } from './path.js';
import { measurePlanarDistance } from './shape.js';
import {
  getArc,
  getEdgeId,
  isForwardArc,
  reverseArc,
  type StreetGraph,
} from './street-graph.js';
import type { Snap, TravelNetwork } from './travel-network.js';

/** The destinations of a search, indexed by edge. Reusable across searches. */
export class TargetSet<Target extends Snap> {
  readonly targetsByEdgeId = new Map<number, Target[]>();

  constructor(readonly targets: Target[]) {
    for (const target of targets) {
      const edgeTargets = this.targetsByEdgeId.get(target.edgeId) ?? [];
      this.targetsByEdgeId.set(target.edgeId, [...edgeTargets, target]);
    }
  }
}

export type PathTo<Target extends Snap> = Path & { target: Target };

/** The cheapest known way to a target: over `vertex`, then along its edge from `entryM`. */
interface Arrival {
  vertex: number;
  entryM: number;
  cost: number;
  lengthM: number;
}

// Stands for the source, which lies on an edge, where a vertex is expected.
const SOURCE = -1;

export class PathSearch {
  private readonly graph: StreetGraph;
  // State by vertex. Searches are synchronous and share it, since allocating
  // it would take longer than a typical search.
  private readonly costs: Float64Array;
  private readonly lengthsM: Float64Array;
  private readonly parentVertices: Int32Array;
  private readonly parentArcs: Int32Array;
  private readonly isSettled: Uint8Array;
  private readonly reachedVertices: number[] = [];
  private readonly queue = new FlatQueue<number>();

  constructor(readonly network: TravelNetwork) {
    this.graph = network.graph;
    const vertexCount = this.graph.outgoingArcs.length;
    this.costs = new Float64Array(vertexCount).fill(Infinity);
    this.lengthsM = new Float64Array(vertexCount);
    this.parentVertices = new Int32Array(vertexCount);
    this.parentArcs = new Int32Array(vertexCount);
    this.isSettled = new Uint8Array(vertexCount);
  }

  findPath(source: Snap, target: Snap): Path | null {
    return this.findPaths(source, new TargetSet([target]))[0] ?? null;
  }

  /** Returns the cheapest path to each target within `maxLengthM`, shortest first. */
  findPaths<Target extends Snap>(
    source: Snap,
    { targets, targetsByEdgeId }: TargetSet<Target>,
    maxLengthM = Infinity
  ): PathTo<Target>[] {
    const { graph, costs, lengthsM, queue } = this;
    const { costsPerMetre, minCostPerMetre } = this.network;
    const goal = targets.length === 1 ? targets[0] : null;
    const arrivals = new Map<Target, Arrival>();
    let goalCost = Infinity;

    /** A lower bound of the cost from `vertex` to the goal's point on its edge. */
    const estimateRemainingCost = (vertex: number) => {
      if (!goal) return 0;
      const distanceM = measurePlanarDistance(
        graph.vertexPoints[vertex],
        goal.point
      );
      return distanceM * minCostPerMetre;
    };

    /** Follows `arc` from `entryM` to its head, and to the targets on the way. */
    const relaxArc = (arc: number, vertex: number, entryM: number) => {
      const costPerMetre = costsPerMetre[arc];
      if (costPerMetre === Infinity) return;
      const edgeId = getEdgeId(arc);
      const direction = isForwardArc(arc) ? 1 : -1;
      const baseCost = vertex === SOURCE ? 0 : costs[vertex];
      const baseLengthM =
        vertex === SOURCE ? source.distanceM : lengthsM[vertex];

      for (const target of targetsByEdgeId.get(edgeId) ?? []) {
        const legM = (target.point.offsetM - entryM) * direction;
        const cost = baseCost + legM * costPerMetre;
        const lengthM = baseLengthM + legM + target.distanceM;
        if (legM >= 0 && cost < (arrivals.get(target)?.cost ?? Infinity)) {
          arrivals.set(target, { vertex, entryM, cost, lengthM });
          if (target === goal) goalCost = cost;
        }
      }

      const head = graph.arcHeads[arc];
      const legM = (this.getExitOffset(arc) - entryM) * direction;
      const cost = baseCost + legM * costPerMetre;
      if (cost < costs[head] && baseLengthM + legM <= maxLengthM) {
        this.reachedVertices.push(head);
        costs[head] = cost;
        lengthsM[head] = baseLengthM + legM;
        this.parentVertices[head] = vertex;
        this.parentArcs[head] = arc;
        queue.push(head, cost + estimateRemainingCost(head));
      }
    };

    this.resetState();
    relaxArc(getArc(source.edgeId, true), SOURCE, source.point.offsetM);
    relaxArc(getArc(source.edgeId, false), SOURCE, source.point.offsetM);
    while ((queue.peekValue() ?? Infinity) < goalCost) {
      const vertex = queue.pop();
      if (vertex === undefined || this.isSettled[vertex]) continue;
      this.isSettled[vertex] = 1;
      for (const arc of graph.outgoingArcs[vertex]) {
        relaxArc(arc, vertex, this.getExitOffset(reverseArc(arc)));
      }
    }

    return [...arrivals]
      .filter(([, arrival]) => arrival.lengthM <= maxLengthM)
      .map(([target, arrival]) => this.buildPath(source, target, arrival))
      .sort((left, right) => left.lengthM - right.lengthM);
  }

  private resetState(): void {
    for (const vertex of this.reachedVertices) {
      this.costs[vertex] = Infinity;
      this.isSettled[vertex] = 0;
    }
    this.reachedVertices.length = 0;
    this.queue.clear();
  }

  /** Returns the offset on its edge at which `arc` ends. */
  private getExitOffset(arc: number): number {
    return isForwardArc(arc) ? this.graph.edgeLengthsM[getEdgeId(arc)] : 0;
  }

  private buildPath<Target extends Snap>(
    source: Snap,
    target: Target,
    { vertex: lastVertex, entryM, cost, lengthM }: Arrival
  ): PathTo<Target> {
    const legs: PathLeg[] = [
      { edgeId: target.edgeId, startM: entryM, endM: target.point.offsetM },
    ];
    for (let vertex = lastVertex; vertex !== SOURCE;) {
      const arc = this.parentArcs[vertex];
      vertex = this.parentVertices[vertex];
      const startM =
        vertex === SOURCE
          ? source.point.offsetM
          : this.getExitOffset(reverseArc(arc));
      legs.push({
        edgeId: getEdgeId(arc),
        startM,
        endM: this.getExitOffset(arc),
      });
    }
    return { source, target, legs: legs.reverse(), cost, lengthM };
  }
}
