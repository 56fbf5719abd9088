// The one shortest-path search: Dijkstra's algorithm from one source to many
// targets, which becomes A* for a single target.
import FlatQueue from 'flatqueue';
import { getElement } from '../../common/get-element.js';
import { groupBy } from '../../common/group-by.js';
import type { Path, PathLeg } from './path.js';
import type { Label, SearchLabels } from './search-labels.js';
import { measurePlanarDistance } from './shape.js';
import {
  getArc,
  getEdgeId,
  isForwardArc,
  NONE,
  type Topology,
} from './topology.js';
import type { Snap, TravelNetwork } from './travel-network.js';

export type PathTo<Target extends Snap> = Path & { target: Target };

/** The destinations of a search, indexed by edge. Reusable across searches. */
export class TargetSet<Target extends Snap> {
  /** The target, if there is just one. */
  readonly goal: Target | undefined;
  readonly targetsByEdgeId: Map<number, Target[]>;

  constructor(targets: Target[]) {
    this.goal = targets.length === 1 ? targets[0] : undefined;
    this.targetsByEdgeId = groupBy(targets, target => target.edge.id);
  }
}

/** A point at the very end of a one-way edge is at its vertex, in either direction. */
function getLegCost(legM: number, costPerMetre: number): number {
  return legM === 0 ? 0 : legM * costPerMetre;
}

class PathSearch<Target extends Snap> {
  private readonly network: TravelNetwork;
  private readonly topology: Topology;
  private readonly labels: SearchLabels;
  private readonly queue = new FlatQueue<number>();
  private readonly targetLabels = new Map<Target, Label>();
  private goalCost = Infinity;

  constructor(
    private readonly source: Snap,
    private readonly targets: TargetSet<Target>,
    private readonly maxLengthM: number
  ) {
    this.network = source.network;
    this.topology = source.network.graph.topology;
    this.labels = source.network.labels;
  }

  findPaths(): PathTo<Target>[] {
    const { source, topology, labels, queue } = this;
    labels.clear();
    for (const isForward of [true, false]) {
      const arc = getArc(source.edge.id, isForward);
      const entryM = this.orientOffset(arc, source.point.offsetM);
      this.relaxArc(arc, NONE, entryM, 0, source.distanceM);
    }
    while ((queue.peekValue() ?? Infinity) < this.goalCost) {
      const vertex = queue.pop();
      if (vertex === undefined || labels.isSettled(vertex)) continue;
      labels.settleVertex(vertex);
      const { cost, lengthM } = labels.getLabel(vertex);
      for (
        let arc = topology.getFirstArc(vertex);
        arc !== NONE;
        arc = topology.getNextArc(arc)
      ) {
        this.relaxArc(arc, vertex, 0, cost, lengthM);
      }
    }
    return [...this.targetLabels]
      .filter(([, label]) => label.lengthM <= this.maxLengthM)
      .map(([target, label]) => this.buildPath(target, label))
      .sort((left, right) => left.lengthM - right.lengthM);
  }

  /** Enters `arc` at `entryM` from its tail, and follows it to its targets and its head. */
  private relaxArc(
    arc: number,
    parent: number,
    entryM: number,
    entryCost: number,
    entryLengthM: number
  ): void {
    const costPerMetre = this.network.getCostPerMetre(arc);

    const targets = this.targets.targetsByEdgeId.get(getEdgeId(arc));
    if (targets) {
      for (const target of targets) {
        const legM = this.orientOffset(arc, target.point.offsetM) - entryM;
        const cost = entryCost + getLegCost(legM, costPerMetre);
        const lengthM = entryLengthM + legM + target.distanceM;
        if (legM >= 0) this.labelTarget(target, { cost, lengthM, arc, parent });
      }
    }

    const head = this.topology.getHead(arc);
    const legM = this.topology.getLengthM(arc) - entryM;
    const cost = entryCost + getLegCost(legM, costPerMetre);
    const lengthM = entryLengthM + legM;
    const isImprovement =
      cost < this.labels.getCost(head) && lengthM <= this.maxLengthM;
    // Nothing lies beyond a dead end, and driveways make them common.
    if (isImprovement && !this.topology.isDeadEnd(head)) {
      this.labels.setLabel(head, { cost, lengthM, arc, parent });
      this.queue.push(head, cost + this.estimateRemainingCost(head));
    }
  }

  private labelTarget(target: Target, label: Label): void {
    if (label.cost >= (this.targetLabels.get(target)?.cost ?? Infinity)) return;
    this.targetLabels.set(target, label);
    if (target === this.targets.goal) this.goalCost = label.cost;
  }

  /** A lower bound of the cost from `vertex` to the goal; 0 without a goal. */
  private estimateRemainingCost(vertex: number): number {
    const { goal } = this.targets;
    if (!goal) return 0;
    const distanceM = measurePlanarDistance(
      this.topology.getPoint(vertex),
      goal.point
    );
    return distanceM * this.network.minCostPerMetre;
  }

  /** Converts an offset on the edge of `arc` to the distance from its tail. */
  private orientOffset(arc: number, offsetM: number): number {
    return isForwardArc(arc)
      ? offsetM
      : this.topology.getLengthM(arc) - offsetM;
  }

  private buildPath(target: Target, targetLabel: Label): PathTo<Target> {
    const { source } = this;
    const legs: PathLeg[] = [];
    for (
      let label = targetLabel;
      ;
      label = this.labels.getLabel(label.parent)
    ) {
      const edge = getElement(this.network.graph.edges, getEdgeId(label.arc));
      const tailM = isForwardArc(label.arc) ? 0 : edge.lengthM;
      legs.push({
        edge,
        startM: label.parent === NONE ? source.point.offsetM : tailM,
        endM:
          label === targetLabel ? target.point.offsetM : edge.lengthM - tailM,
      });
      if (label.parent === NONE) break;
    }
    const { cost, lengthM } = targetLabel;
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
