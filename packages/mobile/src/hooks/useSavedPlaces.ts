// The rider's saved places.

import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import { listSavedPlaces } from '../services/savedPlaces';
import { useAppContext, useIsSignedIn } from './useAppContext';

export function useSavedPlaces() {
  const { api } = useAppContext();
  return useQuery({
    queryKey: queryKeys.savedPlaces,
    queryFn: () => listSavedPlaces(api),
    enabled: useIsSignedIn(),
  });
}
