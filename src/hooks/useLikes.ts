import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  fetchLikedPostCount,
  sendLike,
  type Post,
} from '../services/feedService';
import { persistedQueryOptions } from '../services/queryClient';
import { useHttpClient } from '../session/contexts';
import { useErrorMessage } from './useErrorMessage';
import { updateCachedPosts } from './usePosts';
import { useToast } from './useToast';

export const LIKED_POST_COUNT_QUERY_KEY = ['liked-post-count'];
const LIKE_MUTATION_KEY = ['like'];

interface LikeChange {
  entryId: string;
  isLiked: boolean;
}

/** Undefined until the count has loaded once. */
export function useLikedPostCount(): number | undefined {
  const http = useHttpClient();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: LIKED_POST_COUNT_QUERY_KEY,
    queryFn: () => fetchLikedPostCount(http),
  }).data?.count;
}

/** Shows the latest unconfirmed change over the server's state, so a failed request needs no rollback. */
export function useLike(post: Post) {
  const { mutate } = useLikeMutation();
  const pendingChange = useMutationState({
    filters: { mutationKey: LIKE_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as LikeChange,
  })
    .filter(change => change.entryId === post.id)
    .at(-1);
  const isLiked = pendingChange?.isLiked ?? post.isLiked;
  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    toggleLike: () => mutate({ entryId: post.id, isLiked: !isLiked }),
  };
}

function useLikeMutation() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationKey: LIKE_MUTATION_KEY,
    // Mutations of one scope run in order, so the last press wins.
    scope: { id: 'like' },
    mutationFn: ({ entryId, isLiked }: LikeChange) =>
      sendLike(http, entryId, isLiked),
    onSuccess(likeState, { entryId }) {
      updateCachedPosts(queryClient, posts =>
        posts.map(post =>
          post.id === entryId ? { ...post, ...likeState } : post,
        ),
      );
      void queryClient.invalidateQueries({
        queryKey: LIKED_POST_COUNT_QUERY_KEY,
      });
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}
