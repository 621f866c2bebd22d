import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { VirtualList } from './VirtualList';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard(item: Item): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  paddingBottom?: number;
  onEndReached?(): void;
}

export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
  ...props
}: CardListProps<Item>) {
  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
