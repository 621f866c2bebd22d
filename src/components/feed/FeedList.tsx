import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeed } from '../../hooks/usePosts';
import { useMainNavigation } from '../../navigation/types';
import { EmptyState } from '../feedback/EmptyState';
import { PagedListView } from './PagedListView';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

interface FeedListProps {
  /** Empty for the whole feed. */
  query: string;
  onClearQuery(): void;
}

/** The posts that match `query`. Memoized, so that a keystroke in the search field does not re-render them. */
export const FeedList = memo(function FeedListView({
  query,
  onClearQuery,
}: FeedListProps) {
  const feed = useFeed(query);
  return (
    <PagedListView
      key={query}
      list={feed}
      renderItem={post => <PostCard post={post} />}
      skeleton={<PostSkeleton />}
      emptyState={
        query === '' ? (
          <EmptyFeed />
        ) : (
          <EmptySearchResult onClearQuery={onClearQuery} />
        )
      }
    />
  );
});

function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <EmptyState
      illustration="speech"
      gradient="butter"
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
      action={{
        label: t('diary.logDish'),
        icon: 'plus',
        onPress: () => navigation.navigate('DiaryEntry'),
      }}
    />
  );
}

function EmptySearchResult({ onClearQuery }: { onClearQuery(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      gradient="sky"
      title={t('feed.noMatchTitle')}
      message={t('feed.noMatchMessage')}
      action={{
        label: t('feed.showAll'),
        variant: 'secondary',
        onPress: onClearQuery,
      }}
    />
  );
}
