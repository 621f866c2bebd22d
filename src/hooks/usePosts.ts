import { useFocusEffect } from '@react-navigation/native';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { getErrorCode } from '../services/errors';
import {
  fetchFeed,
  fetchLikedPosts,
  fetchReviews,
  type Post,
  type PostPage,
} from '../services/feedService';
import { useHttpClient } from '../session/contexts';
import {
  usePagedList,
  type PagedList,
  type PagedListOptions,
} from './usePagedList';
import { useEntityStore } from './useRecords';

export const POSTS_QUERY_KEY = ['posts'];
const EMPTY_PAGE: PostPage = { results: [], nextCursor: null };

export function useFeed(query: string): PagedList<Post> {
  const http = useHttpClient();
  return usePostList({
    queryKey: [...POSTS_QUERY_KEY, 'feed', query],
    fetchPage: cursor => fetchFeed(http, query, cursor),
    isPersisted: query === '',
  });
}

export function useReviews(recipeId: string): PagedList<Post> {
  const http = useHttpClient();
  return usePostList({
    queryKey: [...POSTS_QUERY_KEY, 'reviews', recipeId],
    fetchPage: cursor =>
      fetchReviews(http, recipeId, cursor).catch(error => {
        // The server does not know a recipe until its first push.
        if (getErrorCode(error) === 'not_found') {
          return EMPTY_PAGE;
        }
        throw error;
      }),
  });
}

export function useLikedPosts(): PagedList<Post> {
  const http = useHttpClient();
  return usePostList({
    queryKey: [...POSTS_QUERY_KEY, 'liked'],
    fetchPage: cursor => fetchLikedPosts(http, cursor),
    isPersisted: true,
  });
}

/** Applies a change that the server has accepted to every cached list of posts. */
export function updateCachedPosts(
  queryClient: QueryClient,
  updatePosts: (posts: Post[]) => Post[],
): void {
  queryClient.setQueriesData<InfiniteData<PostPage>>(
    { queryKey: POSTS_QUERY_KEY },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          results: updatePosts(page.results),
        })),
      },
  );
  // A fetch that started before the change would overwrite it.
  void queryClient.refetchQueries({
    queryKey: POSTS_QUERY_KEY,
    fetchStatus: 'fetching',
  });
}

/** Refetches when the screen gains focus, and when a change to the user's own entries has synced. */
function usePostList(options: PagedListOptions<Post>): PagedList<Post> {
  const list = usePagedList(options);
  const { refetch } = list;
  const entryStore = useEntityStore('diary-entries');

  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );
  useEffect(() => {
    let syncedEntries = entryStore.getRecords();
    return entryStore.subscribe(() => {
      const hasChanged = entryStore.getRecords() !== syncedEntries;
      if (hasChanged && entryStore.findByStatus('pending').length === 0) {
        syncedEntries = entryStore.getRecords();
        void refetch();
      }
    });
  }, [entryStore, refetch]);
  return list;
}
