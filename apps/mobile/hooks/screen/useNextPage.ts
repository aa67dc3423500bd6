import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** For a list's `onEndReached`. A list says that once, so an end met during a refetch is kept for after it. */
export function useNextPage(query: Paging): () => void {
  const { hasNextPage, isFetching, isFetchingNextPage } = query;
  const owed = useRef(false);
  const ask = useLatestCallback(() => {
    owed.current = isFetching && !isFetchingNextPage;
    if (hasNextPage && !isFetching) query.fetchNextPage();
  });
  useEffect(() => {
    if (owed.current && !isFetching) ask();
  }, [isFetching, ask]);
  return ask;
}
