// The street graph as one travel profile sees it: arc costs, the connected
// edges, and the way onto them from any coordinate.
import type { Coordinate, PlanarPoint } from '../../area/geometry.js';
import { findConnectedEdges } from './connected-edges.js';
import { ShapeIndex } from './shape-index.js';
import type { ShapePoint } from './shape.js';
import { getEdgeId, isForwardArc, type StreetGraph } from './street-graph.js';
import type { TravelProfile } from './travel-profiles.js';

/** A location and the point of an edge at which it joins the network. */
export interface Snap {
  location: PlanarPoint;
  edgeId: number;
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
  /** By arc; Infinity if the arc is closed. */
  readonly costsPerMetre: Float64Array;
  readonly minCostPerMetre: number;
  readonly connectedEdgeIds: Set<number>;
  private readonly edgeIndex: ShapeIndex;

  constructor(
    readonly graph: StreetGraph,
    profile: TravelProfile
  ) {
    this.costsPerMetre = Float64Array.from(graph.arcHeads, (_, arc) =>
      profile.getCostPerMetre(graph.edges[getEdgeId(arc)], isForwardArc(arc))
    );
    this.minCostPerMetre = this.costsPerMetre.reduce(
      (minCost, cost) => Math.min(minCost, cost),
      Infinity
    );
    this.connectedEdgeIds = findConnectedEdges(
      graph,
      arc => this.costsPerMetre[arc] < Infinity,
      profile.minComponentLengthM
    );
    this.edgeIndex = new ShapeIndex(
      graph.shapes,
      edgeId =>
        this.connectedEdgeIds.has(edgeId) && !graph.edges[edgeId].isTunnel
    );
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
    return (
      match && {
        location,
        edgeId: match.shapeId,
        point: match.point,
        distanceM: match.distanceM,
      }
    );
  }

  /** Snaps `items`, and leaves out those with no edge within `maxDistanceM`. */
  snapItems<Item extends Coordinate>(
    items: Item[],
    maxDistanceM?: number
  ): ItemSnap<Item>[] {
    return items.flatMap(item => {
      const snap = this.snapCoordinate(item, maxDistanceM);
      return snap ? [{ ...snap, item }] : [];
    });
  }
}
