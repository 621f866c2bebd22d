import { FlashList } from '@shopify/flash-list';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard(item: Item): ReactElement;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** A virtualized list that fills the rest of a stack screen. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  emptyState,
  onEndReached,
}: CardListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderCard(item)}</View>
      )}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.md,
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
