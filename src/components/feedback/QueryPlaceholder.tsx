import React, { type PropsWithChildren } from 'react';

import { ErrorState } from './ErrorState';
import { CardSkeleton } from './Skeleton';

interface QueryState {
  data: unknown;
  error: unknown;
  isLoading: boolean;
  refetch(): unknown;
}

/** Shows a skeleton or an error until `query` has data, and `children` from then on. */
export function QueryPlaceholder({
  query,
  children,
}: PropsWithChildren<{ query: QueryState }>) {
  if (query.data !== undefined) {
    return children;
  }
  return query.isLoading ? (
    <CardSkeleton />
  ) : (
    <ErrorState error={query.error} onRetry={query.refetch} />
  );
}
