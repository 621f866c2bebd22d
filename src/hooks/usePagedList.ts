import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Cursor } from '../services/feedService';
import { persistedQueryOptions } from '../services/queryClient';
import { useIsOnline } from './useConnectivity';

interface Page<Item> {
  results: Item[];
  nextCursor: Cursor;
}

export interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: Cursor): Promise<Page<Item>>;
  isPersisted?: boolean;
}

export type PagedList<Item> = ReturnType<typeof usePagedList<Item>>;

/** A cursor-paged list from the server. */
export function usePagedList<Item>({
  queryKey,
  fetchPage,
  isPersisted = false,
}: PagedListOptions<Item>) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // A refetch requests every cached page in turn.
  function dropLaterPages(): void {
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
    );
  }
  // Declared before the query, so that it runs before the query's refetch on mount.
  const onMount = useEffectEvent(dropLaterPages);
  useEffect(() => onMount(), []);

  const query = useInfiniteQuery({
    ...(isPersisted && persistedQueryOptions),
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.nextCursor,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.results) ?? [],
    [query.data],
  );

  return {
    items,
    hasData: query.data !== undefined,
    isLoading: query.isLoading,
    error: query.error,
    hasRefetchFailed: query.isRefetchError,
    refetch: query.refetch,
    isRefreshing: isRefreshing && isOnline,
    /** Restarts from the first page, for pull to refresh. */
    async refresh(): Promise<void> {
      if (isOnline) {
        setIsRefreshing(true);
        dropLaterPages();
        await query.refetch();
        setIsRefreshing(false);
      }
    },
    canLoadMore: query.hasNextPage && isOnline,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError,
    loadMore(): void {
      if (query.hasNextPage && isOnline && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
}
