import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  blockAuthor,
  fetchBlockedAuthors,
  sendReport,
  unblockAuthor,
  type Author,
  type Post,
  type ReportReason,
} from '../services/feedService';
import { useHttpClient } from '../session/contexts';
import { useErrorMessage } from './useErrorMessage';
import { LIKED_POST_COUNT_QUERY_KEY } from './useLikes';
import { usePagedList, type PagedList } from './usePagedList';
import { POSTS_QUERY_KEY, updateCachedPosts } from './usePosts';
import { useToast } from './useToast';

const BLOCKS_QUERY_KEY = ['blocks'];

export function useReportPost(entryId: string) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (reason: ReportReason) => sendReport(http, entryId, { reason }),
    onSuccess() {
      removeCachedPosts(queryClient, post => post.id === entryId);
      showToast({ message: t('feed.report.sent') });
    },
  });
}

export function useBlockedAuthors(): PagedList<Author> {
  const http = useHttpClient();
  return usePagedList({
    queryKey: BLOCKS_QUERY_KEY,
    fetchPage: cursor => fetchBlockedAuthors(http, cursor),
  });
}

export function useBlockAuthor(author: Author) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => blockAuthor(http, author.id),
    onSuccess() {
      removeCachedPosts(queryClient, post => post.author.id === author.id);
      showToast({
        message: t('feed.block.blocked', { name: author.displayName }),
      });
    },
  });
}

export function useUnblockAuthor(author: Author) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: () => unblockAuthor(http, author.id),
    async onSuccess() {
      showToast({
        message: t('feed.block.unblocked', { name: author.displayName }),
      });
      await Promise.all(
        [BLOCKS_QUERY_KEY, POSTS_QUERY_KEY, LIKED_POST_COUNT_QUERY_KEY].map(
          queryKey => queryClient.invalidateQueries({ queryKey }),
        ),
      );
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}

function removeCachedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  updateCachedPosts(queryClient, posts =>
    posts.filter(post => !isRemoved(post)),
  );
  void queryClient.invalidateQueries({ queryKey: LIKED_POST_COUNT_QUERY_KEY });
}
