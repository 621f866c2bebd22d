import { FlashList } from '@shopify/flash-list';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe } from '../../services/types';
import { spacing } from '../../theme';
import { RecipeCard } from './RecipeCard';

export function RecipeList({
  recipes,
  emptyState,
}: {
  recipes: readonly Recipe[];
  emptyState: ReactElement;
}) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={recipes}
      keyExtractor={recipe => recipe.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RecipeCard recipe={item} />
        </View>
      )}
      ListEmptyComponent={emptyState}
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
