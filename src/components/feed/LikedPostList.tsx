import React from 'react';
import { useTranslation } from 'react-i18next';

import { useLikedPosts } from '../../hooks/usePosts';
import { useMainNavigation } from '../../navigation/types';
import { EmptyState } from '../feedback/EmptyState';
import { PagedListView } from './PagedListView';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

/** Fills the remaining height, and has its own gutter. */
export function LikedPostList() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const likedPosts = useLikedPosts();
  return (
    <PagedListView
      list={likedPosts}
      renderItem={post => <PostCard post={post} />}
      skeleton={<PostSkeleton />}
      emptyState={
        <EmptyState
          illustration="heart"
          gradient="berry"
          title={t('feed.likes.emptyTitle')}
          message={t('feed.likes.emptyMessage')}
          action={{
            label: t('feed.likes.browseFeed'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
          }}
        />
      }
    />
  );
}
