import React, { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FeedList } from '../../components/feed/FeedList';
import { SearchField } from '../../components/forms/SearchField';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { limits } from '../../services/limits';
import { spacing } from '../../theme';

const SEARCH_DELAY_MS = 300;

export function FeedScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const clearSearch = useCallback(() => setSearchText(''), []);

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
      <FeedList query={query} onClearQuery={clearSearch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
