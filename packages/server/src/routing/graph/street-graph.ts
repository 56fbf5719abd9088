// The area's one street graph: the format of graph.json and its in-memory form.
import polyline from '@mapbox/polyline';
import { LocalProjection, type Coordinate } from '../../area/geometry.js';
import { getElement } from '../../common/get-element.js';
import { ShapeIndex } from './shape-index.js';
import { createShape, getShapeLength, type Shape } from './shape.js';
import { getEdgeId, Topology } from './topology.js';

/** A section of a street or path between two vertices. */
export interface EdgeRecord {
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
  edges: EdgeRecord[];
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

export interface StreetEdge {
  /** The index in `StreetGraph.edges`. */
  id: number;
  record: EdgeRecord;
  shape: Shape;
  lengthM: number;
}

export class StreetGraph {
  readonly projection: LocalProjection;
  readonly edges: StreetEdge[];
  readonly topology: Topology;
  readonly obstacles: ShapeIndex<{ shape: Shape }>;

  constructor({ origin, edges, obstacles }: StreetGraphData) {
    this.projection = new LocalProjection(origin);
    this.edges = edges.map((record, id) => {
      const shape = this.decodeShape(record.geometry);
      return { id, record, shape, lengthM: getShapeLength(shape) };
    });
    this.topology = new Topology(this.edges);
    this.obstacles = new ShapeIndex(
      obstacles.map(geometry => ({ shape: this.decodeShape(geometry) }))
    );
  }

  listEdgesAt(vertex: number): StreetEdge[] {
    return this.topology
      .listArcs(vertex)
      .map(arc => getElement(this.edges, getEdgeId(arc)));
  }

  private decodeShape(geometry: string): Shape {
    return createShape(
      polyline
        .decode(geometry, GEOMETRY_PRECISION)
        .map(([lat, lng]) => this.projection.toPoint({ lat, lng }))
    );
  }
}
