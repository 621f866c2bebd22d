import React, { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { Chip, ChipRow } from '../../components/forms/Chip';
import { IconButton } from '../../components/forms/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Screen } from '../../components/layout/Screen';
import { RecipeCardSkeleton } from '../../components/recipe/RecipeCard';
import { RecipeList } from '../../components/recipe/RecipeList';
import { useRecipes } from '../../hooks/useRecipes';
import { usePullState } from '../../hooks/useRecords';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { recipeSortKeys, searchRecipes } from '../../utils/recipeSearch';
import { sortByKey } from '../../utils/sortByKey';

const SORT_ORDERS = ['newest', 'title', 'calories'] as const;

export function MyRecipesScreen({
  navigation,
  route,
}: MainScreenProps<'MyRecipes'>) {
  const { t } = useTranslation();
  const recipes = useRecipes();
  const { isFirstPull } = usePullState('recipes');
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] =
    useState<(typeof SORT_ORDERS)[number]>('newest');
  const deferredQuery = useDeferredValue(query);

  const sortedRecipes = useMemo(
    () => sortByKey(recipes, recipeSortKeys[sortOrder]),
    [recipes, sortOrder],
  );
  const shownRecipes = useMemo(
    () => searchRecipes(sortedRecipes, deferredQuery),
    [deferredQuery, sortedRecipes],
  );

  const emptyState =
    recipes.length === 0 ? (
      <EmptyState
        illustration="basket"
        title={t('recipes.emptyTitle')}
        message={t('recipes.emptyMessage')}
        action={{
          label: t('recipes.addRecipe'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    ) : (
      <EmptyState
        illustration="search"
        gradient="sky"
        title={t('recipes.noMatchTitle')}
        message={t('recipes.noMatchMessage')}
        action={{
          label: t('recipes.showAll'),
          variant: 'secondary',
          onPress: () => setQuery(''),
        }}
      />
    );

  return (
    <Screen>
      <StackHeader title={t('recipes.myRecipes')}>
        <IconButton
          icon="plus"
          label={t('recipes.edit.newTitle')}
          onPress={() => navigation.navigate('RecipeEdit')}
        />
      </StackHeader>
      <SyncBanner entity="recipes" />
      <View style={styles.filters}>
        <SearchField
          label={t('recipes.search')}
          autoFocus={route.params?.shouldFocusSearch}
          value={query}
          onChangeText={setQuery}
          style={layoutStyles.gutter}
        />
        <ChipRow>
          {SORT_ORDERS.map(order => (
            <Chip
              key={order}
              label={t(`recipes.sort.${order}`)}
              isSelected={order === sortOrder}
              onPress={() => setSortOrder(order)}
            />
          ))}
        </ChipRow>
      </View>
      <RecipeList
        key={sortOrder}
        recipes={shownRecipes}
        emptyState={isFirstPull ? <RecipeCardSkeleton /> : emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
});
