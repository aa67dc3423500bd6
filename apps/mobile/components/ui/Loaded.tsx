import type { ReactNode } from 'react';
import { isGone } from '@/utils/failures';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's skeleton, its error with a retry, or its data. Stale data outlives an outage. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && !isGone(error)) return children(currentData);
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return <Skeleton />;
}
