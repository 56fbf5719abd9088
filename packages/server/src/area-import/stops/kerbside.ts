// Decides where a vehicle can stop: on a public street that it can reach and
// leave, clear of hazards, and within reach of riders on foot.
import type { MultiPolygon } from 'geojson';
import {
  isInsidePolygon,
  roundCoordinate,
  type Coordinate,
} from '../../area/geometry.js';
import {
  ShapeIndex,
  type ShapeMatch,
} from '../../routing/graph/shape-index.js';
import { getPointAt } from '../../routing/graph/shape.js';
import type { StreetGraph } from '../../routing/graph/street-graph.js';
import { TravelNetwork } from '../../routing/graph/travel-network.js';
import {
  DRIVING_PROFILE,
  STEP_FREE_PROFILE,
} from '../../routing/graph/travel-profiles.js';
import { allowsStopping, isNoStoppingRoad } from '../streets/access-rules.js';
import type { Streets } from '../streets/extract-streets.js';

export interface StopPosition extends Coordinate {
  streetName: string | null;
}

// Keeps a stop out of the junction at either end of its edge.
const JUNCTION_CLEARANCE_M = 12;
const MIN_EDGE_LENGTH_M = 10;
const HAZARD_CLEARANCE_M = 10;
const MAX_FOOTWAY_DISTANCE_M = 15;

export class Kerbside {
  private readonly graph: StreetGraph;
  private readonly stoppingEdgeIds: Set<number>;
  private readonly stoppingEdges: ShapeIndex;
  private readonly hazards: ShapeIndex;
  private readonly stepFreeNetwork: TravelNetwork;

  constructor(
    { graph, edgeTags }: Streets,
    private readonly boundary: MultiPolygon
  ) {
    this.graph = graph;
    const { connectedEdgeIds } = new TravelNetwork(graph, DRIVING_PROFILE);
    this.stoppingEdgeIds = new Set(
      [...connectedEdgeIds].filter(
        edgeId =>
          allowsStopping(edgeTags[edgeId]) &&
          graph.edgeLengthsM[edgeId] >= MIN_EDGE_LENGTH_M
      )
    );
    this.stoppingEdges = new ShapeIndex(graph.shapes, edgeId =>
      this.stoppingEdgeIds.has(edgeId)
    );
    this.hazards = new ShapeIndex(graph.shapes, edgeId =>
      isNoStoppingRoad(edgeTags[edgeId])
    );
    this.stepFreeNetwork = new TravelNetwork(graph, STEP_FREE_PROFILE);
  }

  /** Returns the position near `offsetM` of an edge, or null if no vehicle can stop there. */
  getPosition(edgeId: number, offsetM: number): StopPosition | null {
    if (!this.stoppingEdgeIds.has(edgeId)) return null;
    const lengthM = this.graph.edgeLengthsM[edgeId];
    const clearanceM = Math.min(JUNCTION_CLEARANCE_M, lengthM / 2);
    const point = getPointAt(
      this.graph.shapes[edgeId],
      Math.max(clearanceM, Math.min(lengthM - clearanceM, offsetM))
    );
    const coordinate = roundCoordinate(
      this.graph.projection.toCoordinate(point)
    );
    const isSuitable =
      !this.hazards.findNearest(point, HAZARD_CLEARANCE_M) &&
      this.stepFreeNetwork.snapCoordinate(coordinate, MAX_FOOTWAY_DISTANCE_M) &&
      isInsidePolygon(coordinate, this.boundary);
    return isSuitable
      ? { ...coordinate, streetName: this.graph.edges[edgeId].name }
      : null;
  }

  /** Returns the position nearest to `coordinate`, on a street within `maxDistanceM`. */
  findNearestPosition(
    coordinate: Coordinate,
    maxDistanceM: number
  ): StopPosition | null {
    const getMatchPosition = ({ shapeId, point }: ShapeMatch) =>
      this.getPosition(shapeId, point.offsetM);
    const match = this.stoppingEdges.findNearest(
      this.graph.projection.toPoint(coordinate),
      maxDistanceM,
      candidate => getMatchPosition(candidate) !== null
    );
    return match && getMatchPosition(match);
  }
}
