import {
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  createPagedQueryOptions,
  keepFirstPage,
  type Cursor,
  type Page,
} from '../services/paging';
import { persistedQueryOptions } from '../services/queryClient';
import { useIsOnline } from './useConnectivity';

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
  const options = createPagedQueryOptions(queryKey, fetchPage);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // A refetch requests every cached page in turn.
  function dropLaterPages(): void {
    queryClient.setQueryData(
      options.queryKey,
      data => data && keepFirstPage(data),
    );
  }
  // Declared before the query, so that it runs before the query's refetch on mount.
  const onMount = useEffectEvent(dropLaterPages);
  useEffect(() => onMount(), []);

  const query = useInfiniteQuery({
    ...(isPersisted && persistedQueryOptions),
    ...options,
  });

  return {
    items: query.data ?? [],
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
