// The service area and its stops.

import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';

import { getArea, listStops } from '../services/area';
import { queryKeys } from '../services/queryKeys';
import type { ServiceArea } from '../services/types';
import { useAppContext } from './useAppContext';
import { useRequiredContext } from './useRequiredContext';

/** Keeps the area's `serviceStatus` current while the app stays open. */
const AREA_REFETCH_INTERVAL_MS = 5 * 60_000;
const STOPS_STALE_TIME_MS = 60 * 60_000;

export const AreaContext = createContext<ServiceArea | null>(null);
AreaContext.displayName = 'AreaContext';

/** The area is always known once the launch screen has gone. */
export function useArea(): ServiceArea {
  return useRequiredContext(AreaContext);
}

export function useAreaQuery() {
  const { api } = useAppContext();
  return useQuery({
    queryKey: queryKeys.area,
    queryFn: () => getArea(api),
    refetchInterval: AREA_REFETCH_INTERVAL_MS,
  });
}

export function useStops() {
  const { api } = useAppContext();
  return useQuery({
    queryKey: queryKeys.stops,
    queryFn: () => listStops(api),
    staleTime: STOPS_STALE_TIME_MS,
  });
}
