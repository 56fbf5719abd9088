// The cache of server data, with its retry policy.

import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';
import { PERSISTED_QUERY_ROOTS } from './queryKeys';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The backend's responses decide whether the app is online, so the
      // library's own network detection is off.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Variables may hold card data, which must not linger in the cache.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const root of PERSISTED_QUERY_ROOTS) {
    queryClient.setQueryDefaults([root], { gcTime: Infinity });
  }
  return queryClient;
}
