// Shows a query's data, even if stale, or else its error or a skeleton.

import type { ReactNode } from 'react';

import { NetworkError } from '../services/errors';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type QueryContentProps<Data> = {
  query: {
    data: Data | undefined;
    error: Error | null;
    failureReason: Error | null;
    refetch: () => unknown;
  };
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

  // Being offline is shown at once; the query goes on retrying meanwhile.
  const error =
    query.failureReason instanceof NetworkError
      ? query.failureReason
      : query.error;
  if (error) {
    return (
      <ErrorState error={error} onRetry={query.refetch} isCompact={isCompact} />
    );
  }
  return <Skeleton shape={skeletonShape} />;
}
