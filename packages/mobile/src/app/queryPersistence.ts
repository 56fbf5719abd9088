// Stores the query cache on the phone, so that a cold start needs no request.

import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type QueryClient,
} from '@tanstack/react-query';

import type { KeyValueStorage } from '../platform/types';
import { PERSISTED_QUERY_ROOTS } from '../services/queryKeys';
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
    if (json) {
      hydrate(queryClient, (JSON.parse(json) as StoredQueries).state);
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
  const newestQueries = queryClient
    .getQueryCache()
    .findAll({
      queryKey: [root],
      predicate: query => query.state.data !== undefined,
    })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt
    )
    .slice(0, MAX_QUERY_COUNT_PER_ROOT);
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: query => newestQueries.includes(query),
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

function getStorageKey(root: string): string {
  return `queries.${root}`;
}
