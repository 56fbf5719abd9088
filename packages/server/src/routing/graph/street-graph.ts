// The area's one street graph: the format of graph.json and its in-memory form.
import polyline from '@mapbox/polyline';
import {
  LocalProjection,
  type Coordinate,
  type PlanarPoint,
} from '../../area/geometry.js';
import { ShapeIndex } from './shape-index.js';
import { createShape, getShapeLength, type Shape } from './shape.js';

/** A section of a street or path between two vertices. */
export interface StreetEdge {
  startVertex: number;
  endVertex: number;
  /** See `encodeGeometry`. */
  geometry: string;
  name: string | null;
  allowsFoot: boolean;
  /** What a metre costs a pedestrian: 1 on a footway, more in traffic. */
  footPenalty: number;
  isStairs: boolean;
  isStepFree: boolean;
  allowsCar: boolean;
  /** Cars travel from `startVertex` to `endVertex` only. */
  isOneWay: boolean;
  speedKmh: number;
  isTunnel: boolean;
}

/** The content of graph.json. */
export interface StreetGraphData {
  origin: Coordinate;
  vertexCount: number;
  edges: StreetEdge[];
  /** Geometries of the rivers, railways and motorways that nobody walks across. */
  obstacles: string[];
}

const GEOMETRY_PRECISION = 6;

export function encodeGeometry(coordinates: Coordinate[]): string {
  return polyline.encode(
    coordinates.map(({ lat, lng }) => [lat, lng]),
    GEOMETRY_PRECISION
  );
}

// An arc is one direction of an edge: edge n has the forward arc 2n and the
// backward arc 2n + 1.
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

export class StreetGraph {
  readonly projection: LocalProjection;
  readonly edges: StreetEdge[];
  /** By edge id. */
  readonly shapes: Shape[];
  readonly edgeLengthsM: Float64Array;
  /** By vertex. */
  readonly vertexPoints: PlanarPoint[];
  readonly outgoingArcs: number[][];
  /** By arc: the vertex at which it ends. */
  readonly arcHeads: Int32Array;
  readonly obstacles: ShapeIndex;

  constructor({ origin, vertexCount, edges, obstacles }: StreetGraphData) {
    this.projection = new LocalProjection(origin);
    this.edges = edges;
    this.shapes = edges.map(edge => this.decodeShape(edge.geometry));
    this.edgeLengthsM = Float64Array.from(this.shapes, getShapeLength);
    this.obstacles = new ShapeIndex(
      obstacles.map(geometry => this.decodeShape(geometry))
    );
    this.vertexPoints = new Array<PlanarPoint>(vertexCount);
    this.outgoingArcs = Array.from({ length: vertexCount }, () => []);
    this.arcHeads = new Int32Array(2 * edges.length);
    edges.forEach(({ startVertex, endVertex }, edgeId) => {
      const shape = this.shapes[edgeId];
      this.vertexPoints[startVertex] = shape[0];
      this.vertexPoints[endVertex] = shape[shape.length - 1];
      this.addArc(getArc(edgeId, true), startVertex, endVertex);
      this.addArc(getArc(edgeId, false), endVertex, startVertex);
    });
  }

  private addArc(arc: number, tailVertex: number, headVertex: number): void {
    this.outgoingArcs[tailVertex].push(arc);
    this.arcHeads[arc] = headVertex;
  }

  private decodeShape(geometry: string): Shape {
    return createShape(
      polyline
        .decode(geometry, GEOMETRY_PRECISION)
        .map(([lat, lng]) => this.projection.toPoint({ lat, lng }))
    );
  }
}
