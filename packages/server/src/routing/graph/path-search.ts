// The one shortest-path search: Dijkstra's algorithm from one source to many
// targets, which becomes A* for a single target.
import FlatQueue from 'flatqueue';
import type { Arc, Vertex } from './arcs.js';
import type { Path, PathLeg } from './path.js';
import { measurePlanarDistance } from './shape.js';
import type { StreetEdge } from './street-graph.js';
import type { Snap } from './travel-network.js';

export type PathTo<Target extends Snap> = Path & { target: Target };

/** The destinations of a search, indexed by edge. Reusable across searches. */
export class TargetSet<Target extends Snap> {
  /** The target, if there is just one. */
  readonly goal: Target | undefined;
  private readonly targetsByEdge = new Map<StreetEdge, Target[]>();

  constructor(targets: Target[]) {
    this.goal = targets.length === 1 ? targets[0] : undefined;
    for (const target of targets) {
      const edgeTargets = this.targetsByEdge.get(target.edge) ?? [];
      this.targetsByEdge.set(target.edge, [...edgeTargets, target]);
    }
  }

  getTargetsOn(edge: StreetEdge): Target[] | undefined {
    // The comparison spares a search for one goal nearly all lookups.
    const canMatch = !this.goal || this.goal.edge === edge;
    return canMatch ? this.targetsByEdge.get(edge) : undefined;
  }
}

/** The cheapest known way to a target, like the label of a vertex. */
interface Arrival {
  cost: number;
  lengthM: number;
  arc: Arc;
  followsSource: boolean;
}

/** Converts between an offset on the edge and the distance from the tail of `arc`. */
function orientOffset(arc: Arc, offsetM: number): number {
  return arc.isForward ? offsetM : arc.lengthM - offsetM;
}

class PathSearch<Target extends Snap> {
  private static lastId = 0;
  private readonly id = ++PathSearch.lastId;
  private readonly queue = new FlatQueue<Vertex>();
  private readonly arrivals = new Map<Target, Arrival>();
  private goalCost = Infinity;

  constructor(
    private readonly source: Snap,
    private readonly targets: TargetSet<Target>,
    private readonly maxLengthM: number
  ) {}

  findPaths(): PathTo<Target>[] {
    for (const arc of this.source.network.getArcs(this.source.edge)) {
      this.relaxArc(arc, true);
    }
    while ((this.queue.peekValue() ?? Infinity) < this.goalCost) {
      const vertex = this.queue.pop();
      if (!vertex || vertex.isSettled) continue;
      vertex.isSettled = true;
      for (const arc of vertex.outgoingArcs) this.relaxArc(arc, false);
    }
    return [...this.arrivals]
      .filter(([, arrival]) => arrival.lengthM <= this.maxLengthM)
      .map(([target, arrival]) => this.buildPath(target, arrival))
      .sort((left, right) => left.lengthM - right.lengthM);
  }

  /** Follows `arc`, from the source or from its tail, to the targets on it and to its head. */
  private relaxArc(arc: Arc, followsSource: boolean): void {
    const { source } = this;
    const { tail, head, costPerMetre } = arc;
    const entryM = followsSource ? orientOffset(arc, source.point.offsetM) : 0;
    const entryCost = followsSource ? 0 : tail.cost;
    const entryLengthM = followsSource ? source.distanceM : tail.lengthM;

    for (const target of this.targets.getTargetsOn(arc.edge) ?? []) {
      const legM = orientOffset(arc, target.point.offsetM) - entryM;
      const cost = entryCost + legM * costPerMetre;
      if (legM >= 0 && cost < (this.arrivals.get(target)?.cost ?? Infinity)) {
        const lengthM = entryLengthM + legM + target.distanceM;
        this.arrivals.set(target, { cost, lengthM, arc, followsSource });
        if (target === this.targets.goal) this.goalCost = cost;
      }
    }

    const cost = entryCost + (arc.lengthM - entryM) * costPerMetre;
    const lengthM = entryLengthM + arc.lengthM - entryM;
    const isLabelled = head.searchId === this.id;
    if (isLabelled && (head.isSettled || head.cost <= cost)) return;
    if (lengthM > this.maxLengthM) return;
    head.searchId = this.id;
    head.cost = cost;
    head.lengthM = lengthM;
    head.parentArc = arc;
    head.followsSource = followsSource;
    head.isSettled = false;
    this.queue.push(head, cost + this.estimateRemainingCost(head));
  }

  /** A lower bound of the cost from `vertex` to the goal; 0 without a goal. */
  private estimateRemainingCost(vertex: Vertex): number {
    const { goal } = this.targets;
    if (!goal) return 0;
    return (
      measurePlanarDistance(vertex, goal.point) * goal.network.minCostPerMetre
    );
  }

  private buildPath(target: Target, arrival: Arrival): PathTo<Target> {
    const { source } = this;
    const legs: PathLeg[] = [];
    let arc: Arc | null = arrival.arc;
    let followsSource = arrival.followsSource;
    while (arc) {
      legs.push({
        edge: arc.edge,
        startM: followsSource ? source.point.offsetM : orientOffset(arc, 0),
        endM:
          legs.length === 0
            ? target.point.offsetM
            : orientOffset(arc, arc.lengthM),
      });
      const tail: Vertex = arc.tail;
      arc = followsSource ? null : tail.parentArc;
      followsSource = tail.followsSource;
    }
    const { cost, lengthM } = arrival;
    return { source, target, legs: legs.reverse(), cost, lengthM };
  }
}

/** Returns the cheapest path to each target within `maxLengthM`, shortest first. */
export function findPaths<Target extends Snap>(
  source: Snap,
  targets: TargetSet<Target>,
  maxLengthM = Infinity
): PathTo<Target>[] {
  return new PathSearch(source, targets, maxLengthM).findPaths();
}

export function findPath(source: Snap, target: Snap): Path | null {
  return findPaths(source, new TargetSet([target]))[0] ?? null;
}
