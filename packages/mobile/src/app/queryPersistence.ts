// Stores the query cache on the phone, so that a cold start needs no request.

import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import { isRideActive } from '../helpers/rideStates';
import type { KeyValueStorage } from '../platform/types';
import { PERSISTED_QUERY_ROOTS } from '../services/queryKeys';
import type { Ride } from '../services/types';
import { STORAGE_FORMAT_VERSION } from '../stores/persistedStore';

/** Bounds the number of stored rides and receipts. */
const MAX_QUERY_COUNT_PER_ROOT = 10;

interface StoredQueries {
  version: number;
  state: DehydratedState;
}

export function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage
) {
  for (const root of PERSISTED_QUERY_ROOTS) {
    const json = storage.getItem(getStorageKey(root));
    const stored = json ? (JSON.parse(json) as StoredQueries) : null;
    if (stored?.version === STORAGE_FORMAT_VERSION) {
      hydrate(queryClient, stored.state);
    }
  }
  // Restored data is shown at once, and refreshed when a screen uses it.
  void queryClient.invalidateQueries();
}

/** Rewrites a root's entry whenever one of its queries gets or loses data. */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage
) {
  queryClient.getQueryCache().subscribe(event => {
    const hasChangedData =
      event.type === 'removed' ||
      (event.type === 'updated' && event.action.type === 'success');
    const root = PERSISTED_QUERY_ROOTS.find(
      name => name === event.query.queryKey[0]
    );
    if (hasChangedData && root) {
      const stored: StoredQueries = {
        version: STORAGE_FORMAT_VERSION,
        state: dehydrateRoot(queryClient, root),
      };
      storage.setItem(getStorageKey(root), JSON.stringify(stored));
    }
  });
}

function dehydrateRoot(
  queryClient: QueryClient,
  root: string
): DehydratedState {
  const keptQueries = queryClient
    .getQueryCache()
    .findAll({
      queryKey: [root],
      predicate: query => query.state.data !== undefined,
    })
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_QUERY_COUNT_PER_ROOT);
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: query => keptQueries.includes(query),
  });
  // The data outlives a failed refresh, but the failure must not.
  return {
    mutations: [],
    queries: queries.map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    })),
  };
}

/** Newer data ranks higher, and an active ride highest. */
function getPriority({ queryKey, state }: Query): number {
  return queryKey[0] === 'ride' && isRideActive(state.data as Ride)
    ? Number.MAX_SAFE_INTEGER
    : state.dataUpdatedAt;
}

function getStorageKey(root: string): string {
  return `queries.${root}`;
}
