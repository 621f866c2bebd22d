import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { Chip } from '../../components/forms/Chip';
import { ChipRow } from '../../components/forms/ChipRow';
import { IconButton } from '../../components/forms/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { CardList } from '../../components/layout/CardList';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Screen } from '../../components/layout/Screen';
import { NoRecipes } from '../../components/recipe/NoRecipes';
import { RecipeCard } from '../../components/recipe/RecipeCard';
import { useFridgeStock } from '../../hooks/useFridgeStock';
import { useRecipes } from '../../hooks/useRecipes';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';
import { useRecords } from '../../hooks/useRecords';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import {
  RECIPE_SORT_ORDERS,
  sortRecipes,
  type RecipeSortOrder,
} from '../../utils/recipeSearch';

export function MyRecipesScreen({
  navigation,
  route,
}: MainScreenProps<'MyRecipes'>) {
  const { fridgeItemIds, shouldFocusSearch } = route.params ?? {};
  const { t } = useTranslation();
  const recipes = useRecipes();
  const stock = useFridgeStock();
  const fridgeItems = useRecords('fridge-items');
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<RecipeSortOrder>(
    fridgeItemIds ? 'atHand' : 'newest',
  );

  const requiredItems = useMemo(
    () => fridgeItems.filter(({ id }) => fridgeItemIds?.includes(id)),
    [fridgeItemIds, fridgeItems],
  );
  const sortedRecipes = useMemo(
    () =>
      sortRecipes(
        requiredItems.length > 0
          ? stock.findRecipesUsing(recipes, requiredItems)
          : recipes,
        sortOrder,
        stock,
      ),
    [recipes, requiredItems, sortOrder, stock],
  );
  const shownRecipes = useRecipeSearch(sortedRecipes, query);

  function clearFilters(): void {
    setQuery('');
    navigation.setParams({ fridgeItemIds: undefined });
  }

  const emptyState =
    recipes.length === 0 ? (
      <NoRecipes />
    ) : (
      <EmptyState
        illustration="search"
        gradient="sky"
        title={t('recipes.noMatchTitle')}
        message={t('recipes.noMatchMessage')}
        action={{
          label: t('recipes.showAll'),
          variant: 'secondary',
          onPress: clearFilters,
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
        <View style={[layoutStyles.gutter, layoutStyles.stack]}>
          <SearchField
            label={t('recipes.search')}
            placeholder={t('recipes.searchPlaceholder')}
            autoFocus={shouldFocusSearch && recipes.length > 0}
            value={query}
            onChangeText={setQuery}
          />
          {requiredItems.length > 0 && (
            <Banner
              tone="success"
              icon="fridge-outline"
              message={t('recipes.usingItems', {
                names: requiredItems.map(({ name }) => name).join(', '),
              })}
              action={{ label: t('recipes.seeAll'), onPress: clearFilters }}
            />
          )}
        </View>
        {recipes.length > 0 && (
          <ChipRow>
            {RECIPE_SORT_ORDERS.map(order => (
              <Chip
                key={order}
                label={t(`recipes.sort.${order}`)}
                isSelected={order === sortOrder}
                onPress={() => setSortOrder(order)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <CardList
        key={sortOrder}
        items={shownRecipes}
        renderCard={recipe => <RecipeCard recipe={recipe} stock={stock} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
});
