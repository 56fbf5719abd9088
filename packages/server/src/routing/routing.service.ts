// Walking routes, stop candidates and driving routes in the loaded area.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import type { Coordinate } from '../area/geometry.js';
import type { MobilityNeeds } from '../common/mobility-needs.js';
import { findPath, findPaths, TargetSet } from './graph/path-search.js';
import {
  encodePolyline,
  reversePath,
  traceDoorToDoorShape,
  traceStreetShape,
  type Path,
} from './graph/path.js';
import { getShapeLength, measurePlanarDistance } from './graph/shape.js';
import { StreetGraph, type StreetGraphData } from './graph/street-graph.js';
import { TravelNetwork, type ItemSnap } from './graph/travel-network.js';
import {
  DRIVING_PROFILE,
  STEP_FREE_PROFILE,
  WALKING_PROFILE,
  type TravelProfile,
} from './graph/travel-profiles.js';
import type { VirtualStop, WalkingRoute } from './routing.dto.js';
import { MAX_STOP_WALK_M } from './stop-walk-limit.js';
import { buildWalkingSteps } from './walking-steps.js';

export type WalkingOptions = Pick<MobilityNeeds, 'stepFree' | 'walkingSpeed'>;

export interface StopCandidate {
  stop: VirtualStop;
  route: WalkingRoute;
}

export interface DrivingRoute {
  coordinates: Coordinate[];
  polyline: string;
  distanceM: number;
  durationSeconds: number;
}

interface WalkingMode {
  network: TravelNetwork;
  stopTargets: TargetSet<ItemSnap<VirtualStop>>;
}

const METRES_PER_MINUTE = { normal: 80, slow: 50 };
const MAX_STOP_CANDIDATES = 3;
// Between locations this close, a walk does not go by way of the street.
const DIRECT_WALK_DISTANCE_M = 5;

@Injectable()
export class RoutingService {
  readonly stops: VirtualStop[];
  private readonly graph: StreetGraph;
  private readonly defaultMode: WalkingMode;
  private readonly stepFreeMode: WalkingMode;
  private drivingNetwork?: TravelNetwork;

  constructor(areaService: AreaService) {
    this.stops = areaService.readFile('stops.json');
    this.graph = new StreetGraph(
      areaService.readFile<StreetGraphData>('graph.json')
    );
    this.defaultMode = this.createWalkingMode(WALKING_PROFILE);
    this.stepFreeMode = this.createWalkingMode(STEP_FREE_PROFILE);
  }

  /** Returns the door-to-door route, or null if there is none. */
  findWalkingRoute(
    from: Coordinate,
    to: Coordinate,
    options: WalkingOptions
  ): WalkingRoute | null {
    const path = findPathBetween(
      this.getWalkingMode(options).network,
      from,
      to
    );
    return path && this.buildWalkingRoute(path, options);
  }

  /** Returns the nearest stops on foot, shortest walk first, from one search. */
  findStopCandidates(
    coordinate: Coordinate,
    direction: 'to_stop' | 'from_stop',
    options: WalkingOptions
  ): StopCandidate[] {
    const { network, stopTargets } = this.getWalkingMode(options);
    const source = network.snapCoordinate(coordinate);
    if (!source) return [];
    return findPaths(source, stopTargets, MAX_STOP_WALK_M)
      .slice(0, MAX_STOP_CANDIDATES)
      .map(path => ({
        stop: path.target.item,
        route: this.buildWalkingRoute(
          direction === 'to_stop' ? path : reversePath(path),
          options
        ),
      }));
  }

  /** Returns the fastest route between the streets nearest to `from` and `to`. */
  findDrivingRoute(from: Coordinate, to: Coordinate): DrivingRoute | null {
    // Built on first use: in production, dispatch plans the vehicles' routes.
    this.drivingNetwork ??= new TravelNetwork(this.graph, DRIVING_PROFILE);
    const path = findPathBetween(this.drivingNetwork, from, to);
    if (!path) return null;
    const shape = traceStreetShape(path);
    return {
      coordinates: shape.map(point =>
        this.graph.projection.toCoordinate(point)
      ),
      polyline: encodePolyline(this.graph, shape),
      distanceM: Math.round(getShapeLength(shape)),
      durationSeconds: Math.round(path.cost),
    };
  }

  private createWalkingMode(profile: TravelProfile): WalkingMode {
    const network = new TravelNetwork(this.graph, profile);
    return {
      network,
      stopTargets: new TargetSet(network.snapItems(this.stops)),
    };
  }

  private getWalkingMode({ stepFree }: WalkingOptions): WalkingMode {
    return stepFree ? this.stepFreeMode : this.defaultMode;
  }

  private buildWalkingRoute(
    path: Path,
    { walkingSpeed }: WalkingOptions
  ): WalkingRoute {
    const isDirect =
      measurePlanarDistance(path.source.location, path.target.location) <=
      DIRECT_WALK_DISTANCE_M;
    const walkedPath = isDirect ? { ...path, legs: [] } : path;
    const shape = traceDoorToDoorShape(walkedPath);
    const distanceM = Math.round(getShapeLength(shape));
    return {
      polyline: encodePolyline(this.graph, shape),
      distanceM,
      minutes: Math.ceil(distanceM / METRES_PER_MINUTE[walkingSpeed]),
      steps: buildWalkingSteps(this.graph, walkedPath, shape),
    };
  }
}

function findPathBetween(
  network: TravelNetwork,
  from: Coordinate,
  to: Coordinate
): Path | null {
  const source = network.snapCoordinate(from);
  const target = network.snapCoordinate(to);
  return source && target && findPath(source, target);
}
