// The street graph as one travel profile sees it: its connected edges, and the
// way onto them from any coordinate.
import type { Coordinate, PlanarPoint } from '../../area/geometry.js';
import { findConnectedEdges } from './connected-edges.js';
import { SearchLabels } from './search-labels.js';
import { ShapeIndex } from './shape-index.js';
import type { ShapePoint } from './shape.js';
import type { StreetEdge, StreetGraph } from './street-graph.js';
import { getArc } from './topology.js';
import type { TravelProfile } from './travel-profiles.js';

/** A location and the point of an edge at which it joins a network. */
export interface Snap {
  network: TravelNetwork;
  location: PlanarPoint;
  edge: StreetEdge;
  point: ShapePoint;
  /** The straight distance from `location` to `point`. */
  distanceM: number;
}

export interface ItemSnap<Item> extends Snap {
  item: Item;
}

const MAX_SNAP_DISTANCE_M = 500;
// A location this close to an edge is on it, also on a bridge over an obstacle.
const ON_EDGE_DISTANCE_M = 8;

export class TravelNetwork {
  readonly connectedEdges: StreetEdge[];
  readonly minCostPerMetre: number;
  readonly labels: SearchLabels;
  private readonly costPerMetreByArc: Float64Array;
  private readonly edgeIndex: ShapeIndex<StreetEdge>;

  constructor(
    readonly graph: StreetGraph,
    profile: TravelProfile
  ) {
    this.labels = new SearchLabels(graph.topology.vertexCount);
    this.costPerMetreByArc = new Float64Array(2 * graph.edges.length);
    for (const { id, record } of graph.edges) {
      for (const isForward of [true, false]) {
        this.costPerMetreByArc[getArc(id, isForward)] = profile.getCostPerMetre(
          record,
          isForward
        );
      }
    }
    this.minCostPerMetre = this.costPerMetreByArc.reduce(
      (minCost, cost) => Math.min(minCost, cost),
      Infinity
    );
    this.connectedEdges = findConnectedEdges(
      graph,
      arc => this.getCostPerMetre(arc) < Infinity,
      profile.minComponentLengthM
    );
    this.edgeIndex = new ShapeIndex(
      this.connectedEdges.filter(edge => !edge.record.isTunnel)
    );
  }

  /** Returns Infinity for a closed arc. */
  getCostPerMetre(arc: number): number {
    return this.costPerMetreByArc[arc] ?? Infinity;
  }

  /** Finds the nearest connected edge that is not behind an obstacle. */
  snapCoordinate(
    coordinate: Coordinate,
    maxDistanceM = MAX_SNAP_DISTANCE_M
  ): Snap | null {
    const location = this.graph.projection.toPoint(coordinate);
    const match = this.edgeIndex.findNearest(
      location,
      maxDistanceM,
      ({ point, distanceM }) =>
        distanceM <= ON_EDGE_DISTANCE_M ||
        !this.graph.obstacles.isCrossed(location, point)
    );
    if (!match) return null;
    const { item: edge, point, distanceM } = match;
    return { network: this, location, edge, point, distanceM };
  }

  /** Snaps `items`, and leaves out those that are far from every edge. */
  snapItems<Item extends Coordinate>(items: Item[]): ItemSnap<Item>[] {
    return items.flatMap(item => {
      const snap = this.snapCoordinate(item);
      return snap ? [{ ...snap, item }] : [];
    });
  }
}
