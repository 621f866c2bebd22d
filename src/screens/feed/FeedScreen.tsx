import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedListView } from '../../components/feed/PagedListView';
import { PostCard } from '../../components/feed/PostCard';
import { PostSkeleton } from '../../components/feed/PostSkeleton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFeed } from '../../hooks/usePosts';
import { useMainNavigation } from '../../navigation/types';
import { limits } from '../../services/limits';
import { spacing } from '../../theme';

const SEARCH_DELAY_MS = 300;

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const feed = useFeed(query);

  const emptyState =
    query === '' ? (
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
    ) : (
      <EmptyState
        illustration="search"
        gradient="sky"
        title={t('feed.noMatchTitle')}
        message={t('feed.noMatchMessage')}
        action={{
          label: t('feed.showAll'),
          variant: 'secondary',
          onPress: () => setSearchText(''),
        }}
      />
    );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Feed')} />
      <SearchField
        label={t('feed.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={limits.DiaryEntryRequest.dishName.maxLength}
        style={styles.search}
      />
      <PagedListView
        key={query}
        list={feed}
        renderItem={post => <PostCard post={post} />}
        skeleton={<PostSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
