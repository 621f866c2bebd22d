import { FlashList } from '@shopify/flash-list';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DiaryEntry } from '../../services/types';
import { spacing } from '../../theme';
import { DiaryEntryCard } from './DiaryEntryCard';

interface EntryListProps {
  entries: readonly DiaryEntry[];
  header: ReactElement;
  emptyState: ReactElement;
  isDateHidden?: boolean;
  paddingBottom: number;
}

export function EntryList({
  entries,
  header,
  emptyState,
  isDateHidden,
  paddingBottom,
}: EntryListProps) {
  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <DiaryEntryCard entry={item} isDateHidden={isDateHidden} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
