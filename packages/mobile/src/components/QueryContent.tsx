// Shows a query's data, even if stale, or else its error or a skeleton.

import type { ReactNode } from 'react';

import { getQueryError, type QueryFailure } from '../services/errors';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type QueryContentProps<Data> = {
  query: QueryFailure & { data: Data | undefined; refetch: () => unknown };
  skeletonShape?: 'rows' | 'cards';
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
};

export function QueryContent<Data>({
  query,
  skeletonShape = 'rows',
  isCompact,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }

  const error = getQueryError(query);
  if (error) {
    return (
      <ErrorState error={error} onRetry={query.refetch} isCompact={isCompact} />
    );
  }
  return <Skeleton shape={skeletonShape} />;
}
