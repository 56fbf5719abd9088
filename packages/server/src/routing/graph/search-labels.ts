// The cheapest known path to each vertex during a search. Searches are
// synchronous and share one instance, since allocating it takes longer than a
// typical search.
import { NONE } from './topology.js';

export interface Label {
  cost: number;
  lengthM: number;
  /** The last arc of the path, and the vertex before it: NONE after the source. */
  arc: number;
  parent: number;
}

export class SearchLabels {
  private readonly costs: Float64Array;
  private readonly lengthsM: Float64Array;
  private readonly arcs: Int32Array;
  private readonly parents: Int32Array;
  private readonly settledFlags: Uint8Array;
  private readonly labelledVertices: number[] = [];

  constructor(vertexCount: number) {
    this.costs = new Float64Array(vertexCount).fill(Infinity);
    this.lengthsM = new Float64Array(vertexCount);
    this.arcs = new Int32Array(vertexCount);
    this.parents = new Int32Array(vertexCount);
    this.settledFlags = new Uint8Array(vertexCount);
  }

  clear(): void {
    for (const vertex of this.labelledVertices) {
      this.costs[vertex] = Infinity;
      this.settledFlags[vertex] = 0;
    }
    this.labelledVertices.length = 0;
  }

  getCost(vertex: number): number {
    return this.costs[vertex] ?? Infinity;
  }

  getLabel(vertex: number): Label {
    return {
      cost: this.getCost(vertex),
      lengthM: this.lengthsM[vertex] ?? Infinity,
      arc: this.arcs[vertex] ?? NONE,
      parent: this.parents[vertex] ?? NONE,
    };
  }

  setLabel(vertex: number, { cost, lengthM, arc, parent }: Label): void {
    this.labelledVertices.push(vertex);
    this.costs[vertex] = cost;
    this.lengthsM[vertex] = lengthM;
    this.arcs[vertex] = arc;
    this.parents[vertex] = parent;
  }

  isSettled(vertex: number): boolean {
    return this.settledFlags[vertex] === 1;
  }

  /** Marks the label of `vertex` as final. */
  settleVertex(vertex: number): void {
    this.settledFlags[vertex] = 1;
  }
}
