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
import type {
  StreetEdge,
  StreetGraph,
} from '../../routing/graph/street-graph.js';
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
  private readonly stoppingEdges: Set<StreetEdge>;
  private readonly stoppingEdgeIndex: ShapeIndex<StreetEdge>;
  private readonly hazards: ShapeIndex<StreetEdge>;
  private readonly stepFreeNetwork: TravelNetwork;

  constructor(
    { graph, getTags }: Streets,
    private readonly boundary: MultiPolygon
  ) {
    this.graph = graph;
    const { connectedEdges } = new TravelNetwork(graph, DRIVING_PROFILE);
    this.stoppingEdges = new Set(
      connectedEdges.filter(
        edge =>
          allowsStopping(getTags(edge)) && edge.lengthM >= MIN_EDGE_LENGTH_M
      )
    );
    this.stoppingEdgeIndex = new ShapeIndex([...this.stoppingEdges]);
    this.hazards = new ShapeIndex(
      graph.edges.filter(edge => isNoStoppingRoad(getTags(edge)))
    );
    this.stepFreeNetwork = new TravelNetwork(graph, STEP_FREE_PROFILE);
  }

  /** Returns the position near `offsetM` of `edge`, or null if no vehicle can stop there. */
  getPosition(edge: StreetEdge, offsetM: number): StopPosition | null {
    if (!this.stoppingEdges.has(edge)) return null;
    const { shape, lengthM } = edge;
    const clearanceM = Math.min(JUNCTION_CLEARANCE_M, lengthM / 2);
    const point = getPointAt(
      shape,
      Math.max(clearanceM, Math.min(lengthM - clearanceM, offsetM))
    );
    const coordinate = roundCoordinate(
      this.graph.projection.toCoordinate(point)
    );
    const isSuitable =
      !this.hazards.findNearest(point, HAZARD_CLEARANCE_M) &&
      this.stepFreeNetwork.snapCoordinate(coordinate, MAX_FOOTWAY_DISTANCE_M) &&
      isInsidePolygon(coordinate, this.boundary);
    return isSuitable ? { ...coordinate, streetName: edge.record.name } : null;
  }

  /** Returns the position nearest to `coordinate`, on a street within `maxDistanceM`. */
  findNearestPosition(
    coordinate: Coordinate,
    maxDistanceM: number
  ): StopPosition | null {
    const getMatchPosition = ({ item, point }: ShapeMatch<StreetEdge>) =>
      this.getPosition(item, point.offsetM);
    const match = this.stoppingEdgeIndex.findNearest(
      this.graph.projection.toPoint(coordinate),
      maxDistanceM,
      candidate => getMatchPosition(candidate) !== null
    );
    return match && getMatchPosition(match);
  }
}
