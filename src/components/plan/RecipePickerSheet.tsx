import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecipes } from '../../hooks/useRecipes';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';
import type { Recipe } from '../../services/types';
import { spacing } from '../../theme';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../forms/SearchField';
import { VirtualList } from '../layout/VirtualList';
import { Sheet } from '../modals/Sheet';
import { NoRecipes } from '../recipe/NoRecipes';
import { RecipeRow } from './RecipeRow';

interface RecipePickerSheetProps {
  title: string;
  onSelect(recipe: Recipe): void;
  onClose(): void;
}

/** Open while it is mounted. Closes when a recipe is selected. */
export function RecipePickerSheet({
  title,
  onSelect,
  onClose,
}: RecipePickerSheetProps) {
  const { t } = useTranslation();
  const recipes = useRecipes();
  const [query, setQuery] = useState('');
  const shownRecipes = useRecipeSearch(recipes, query);

  if (recipes.length === 0) {
    return (
      <Sheet isVisible title={title} onClose={onClose}>
        <NoRecipes onLeave={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible isTall title={title} onClose={onClose}>
      <SearchField
        label={t('recipes.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <VirtualList
        data={shownRecipes}
        keyExtractor={recipe => recipe.id}
        renderItem={({ item }) => (
          <RecipeRow
            recipe={item}
            onPress={() => {
              onClose();
              onSelect(item);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            gradient="sky"
            title={t('recipes.noMatchTitle')}
            message={t('recipes.noMatchMessage')}
          />
        }
        paddingBottom={0}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
