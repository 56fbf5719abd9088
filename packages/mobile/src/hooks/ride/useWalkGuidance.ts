// Follows the rider along a walk, and fetches a new route when they leave it.

import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getDistanceM } from '../../helpers/geometry';
import { isBeforeBoarding } from '../../helpers/ride/ridePhase';
import {
  getPlannedWalk,
  getWalkProgress,
  OFF_ROUTE_DISTANCE_M,
  type Walk,
  type WalkProgress,
} from '../../helpers/ride/walkProgress';
import type { Coordinate } from '../../platform/map';
import type { Ride, WalkingRoute } from '../../services/types';
import { getWalkingRoute } from '../../services/walks';
import { useAppContext, useAppStore, useIsOnline } from '../useAppContext';
import { useLocationWatch } from '../useLocationWatch';

export interface WalkGuidance {
  walk: Walk;
  progress: WalkProgress;
  /** Null unless the rider is known to be on or near the walk. */
  position: Coordinate | null;
}

/** A request for a new route, which belongs to one of the two walks. */
interface Detour {
  walkKey: string;
  start: Coordinate;
  /** Stays in use until the new route has arrived. */
  previousRoute: WalkingRoute;
}

export function useWalkGuidance(ride: Ride): WalkGuidance {
  const { api } = useAppContext();
  const isOnline = useIsOnline();
  const isWalking = isBeforeBoarding(ride) || ride.state === 'completed';
  const position = useAppStore('location', state =>
    isWalking ? state.coordinate : null
  );
  useLocationWatch(isWalking);

  const { route: plannedRoute, target } = getPlannedWalk(ride);
  const walkKey = plannedRoute.polyline;
  const [lastDetour, setLastDetour] = useState<Detour | null>(null);
  const detour = lastDetour?.walkKey === walkKey ? lastDetour : null;

  const { data: detourRoute } = useQuery({
    queryKey: ['detour', walkKey, detour?.start],
    queryFn: detour
      ? () => getWalkingRoute(api, detour.start, target, ride.mobilityNeeds)
      : skipToken,
    staleTime: Infinity,
  });

  const route = detourRoute ?? detour?.previousRoute ?? plannedRoute;
  const walk = { route, target };
  const [hadArrived, setHadArrived] = useState(false);
  const progress = getWalkProgress(walk, position, hadArrived);
  if (hadArrived !== (progress.status === 'arrived')) {
    setHadArrived(!hadArrived);
  }

  if (position && isOnline && progress.status === 'offRoute') {
    const hasMovedOn =
      !detour || getDistanceM(detour.start, position) > OFF_ROUTE_DISTANCE_M;
    if (hasMovedOn) {
      setLastDetour({ walkKey, start: position, previousRoute: route });
    }
  }

  const isTracked = progress.status !== 'untracked';
  return { walk, progress, position: isTracked ? position : null };
}
