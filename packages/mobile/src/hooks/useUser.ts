// The signed-in rider's profile.

import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import type { UserChanges } from '../services/types';
import { getUser, updateUser } from '../services/users';
import { useAppContext, useAppStore, useIsSignedIn } from './useAppContext';
import { useArea } from './useArea';

export function useUser() {
  const { api } = useAppContext();
  return useQuery({
    queryKey: queryKeys.user,
    queryFn: () => getUser(api),
    enabled: useIsSignedIn(),
  });
}

export function useUpdateUser() {
  const { api, queryClient } = useAppContext();
  return useMutation({
    mutationFn: (changes: UserChanges) => updateUser(api, changes),
    onSuccess: user => queryClient.setQueryData(queryKeys.user, user),
  });
}

/** Whether name, phone or terms are missing. New terms never interrupt a ride. */
export function useIsProfileIncomplete(): boolean {
  const { data: user } = useUser();
  const { termsVersion } = useArea();
  const isSignedIn = useIsSignedIn();
  const hasCurrentRide = useAppStore(
    'currentRide',
    state => state.rideId !== null
  );

  if (!isSignedIn || !user) {
    return false;
  }
  const hasOutdatedTerms = user.acceptedTermsVersion !== termsVersion;
  return !user.name || !user.phone || (hasOutdatedTerms && !hasCurrentRide);
}
