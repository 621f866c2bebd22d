import { FlashList } from '@shopify/flash-list';
import React, { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecipes } from '../../hooks/useRecipes';
import { usePullState } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import type { Recipe } from '../../services/types';
import { spacing } from '../../theme';
import { searchRecipes } from '../../utils/recipeSearch';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { SearchField } from '../forms/SearchField';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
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
  const deferredQuery = useDeferredValue(query);
  const shownRecipes = useMemo(
    () => searchRecipes(recipes, deferredQuery),
    [deferredQuery, recipes],
  );

  if (recipes.length === 0) {
    return (
      <Sheet isVisible title={title} onClose={onClose}>
        <NoRecipes onClose={onClose} />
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
      <FlashList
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
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layoutStyles.gutter}
      />
    </Sheet>
  );
}

function NoRecipes({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  if (usePullState('recipes').isFirstPull) {
    return <Skeleton count={4} />;
  }
  return (
    <EmptyState
      isCompact
      illustration="basket"
      title={t('recipes.emptyTitle')}
      message={t('recipes.emptyMessage')}
      action={{
        label: t('recipes.addRecipe'),
        onPress() {
          onClose();
          navigation.navigate('Tabs', { screen: 'Home' });
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
