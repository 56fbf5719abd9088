// How the edges of the street graph connect. A search is bound by memory
// access, so this is packed into typed arrays instead of linked objects.
import type { PlanarPoint } from '../../area/geometry.js';
import { getPointAt } from './shape.js';
import type { StreetEdge } from './street-graph.js';

/** Stands for a missing arc or vertex. */
export const NONE = -1;

// An arc is one direction of an edge, from its tail vertex to its head vertex.
// Edge n has the forward arc 2n and the backward arc 2n + 1.
export function getArc(edgeId: number, isForward: boolean): number {
  return 2 * edgeId + (isForward ? 0 : 1);
}

export function getEdgeId(arc: number): number {
  return arc >> 1;
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function reverseArc(arc: number): number {
  return arc ^ 1;
}

export class Topology {
  readonly vertexCount: number;
  // The arcs that leave a vertex form a linked list.
  private readonly firstArcByVertex: Int32Array;
  private readonly nextArcByArc: Int32Array;
  private readonly headByArc: Int32Array;
  private readonly lengthByEdge: Float64Array;
  private readonly xByVertex: Float64Array;
  private readonly yByVertex: Float64Array;

  constructor(edges: StreetEdge[]) {
    const vertexCount = edges.reduce(
      (count, { record }) =>
        Math.max(count, record.startVertex + 1, record.endVertex + 1),
      0
    );
    this.vertexCount = vertexCount;
    this.firstArcByVertex = new Int32Array(vertexCount).fill(NONE);
    this.nextArcByArc = new Int32Array(2 * edges.length);
    this.headByArc = new Int32Array(2 * edges.length);
    this.lengthByEdge = Float64Array.from(edges, edge => edge.lengthM);
    this.xByVertex = new Float64Array(vertexCount);
    this.yByVertex = new Float64Array(vertexCount);
    for (const { id, record, shape, lengthM } of edges) {
      const { startVertex, endVertex } = record;
      this.addArc(getArc(id, true), startVertex, endVertex);
      this.addArc(getArc(id, false), endVertex, startVertex);
      this.setPoint(startVertex, getPointAt(shape, 0));
      this.setPoint(endVertex, getPointAt(shape, lengthM));
    }
  }

  getFirstArc(vertex: number): number {
    return this.firstArcByVertex[vertex] ?? NONE;
  }

  /** Returns the next arc that leaves the same vertex. */
  getNextArc(arc: number): number {
    return this.nextArcByArc[arc] ?? NONE;
  }

  listArcs(vertex: number): number[] {
    const arcs: number[] = [];
    for (
      let arc = this.getFirstArc(vertex);
      arc !== NONE;
      arc = this.getNextArc(arc)
    ) {
      arcs.push(arc);
    }
    return arcs;
  }

  getHead(arc: number): number {
    return this.headByArc[arc] ?? NONE;
  }

  getLengthM(arc: number): number {
    return this.lengthByEdge[getEdgeId(arc)] ?? NaN;
  }

  isDeadEnd(vertex: number): boolean {
    return this.getNextArc(this.getFirstArc(vertex)) === NONE;
  }

  getPoint(vertex: number): PlanarPoint {
    return {
      x: this.xByVertex[vertex] ?? NaN,
      y: this.yByVertex[vertex] ?? NaN,
    };
  }

  private addArc(arc: number, tail: number, head: number): void {
    this.headByArc[arc] = head;
    this.nextArcByArc[arc] = this.getFirstArc(tail);
    this.firstArcByVertex[tail] = arc;
  }

  private setPoint(vertex: number, { x, y }: PlanarPoint): void {
    this.xByVertex[vertex] = x;
    this.yByVertex[vertex] = y;
  }
}
