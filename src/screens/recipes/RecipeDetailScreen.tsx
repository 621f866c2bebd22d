import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecipeReviews } from '../../components/feed/RecipeReviews';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Button } from '../../components/forms/Button';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen } from '../../components/layout/Screen';
import { useWindowClass } from '../../components/layout/useWindowClass';
import { AddToPlanButton } from '../../components/plan/AddToPlanButton';
import { HeroLayout } from '../../components/recipe/HeroLayout';
import { IngredientList } from '../../components/recipe/IngredientList';
import { MissingRecipe } from '../../components/recipe/MissingRecipe';
import { NutritionPanel } from '../../components/recipe/NutritionPanel';
import { RecipeMenu } from '../../components/recipe/RecipeMenu';
import { RecipeNotices } from '../../components/recipe/RecipeNotices';
import { RecipeSummary } from '../../components/recipe/RecipeSummary';
import { ServingsStepper } from '../../components/recipe/ServingsStepper';
import { ShareRecipeButton } from '../../components/recipe/ShareRecipeButton';
import { StepList } from '../../components/recipe/StepList';
import { useFridgeStock } from '../../hooks/useFridgeStock';
import { useRecord, useRecords, useSyncStatus } from '../../hooks/useRecords';
import {
  useMainNavigation,
  type MainScreenProps,
} from '../../navigation/types';
import type { Recipe } from '../../services/types';
import { radius, spacing } from '../../theme';

type Tab = 'ingredients' | 'steps' | 'nutrition' | 'reviews';

export function RecipeDetailScreen({ route }: MainScreenProps<'RecipeDetail'>) {
  const recipe = useRecord('recipes', route.params.recipeId);
  return recipe ? (
    <RecipeDetail key={recipe.id} recipe={recipe} />
  ) : (
    <MissingRecipe />
  );
}

function RecipeDetail({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { isNarrow } = useWindowClass();
  const [tab, setTab] = useState<Tab>('ingredients');
  const [choice, setChoice] = useState<{
    servings: number;
    recipeServings: number;
  }>();
  // A change of the recipe's own servings discards the choice.
  const servings =
    choice?.recipeServings === recipe.servings
      ? choice.servings
      : recipe.servings;
  const isNutritionPending = useSyncStatus('recipes', recipe.id) !== 'synced';
  const cookedCount = useRecords('diary-entries').filter(
    entry => entry.recipeId === recipe.id,
  ).length;
  const stock = useFridgeStock();
  const { atHandCount, totalCount } = stock.countAtHand(recipe);
  const missingCount = totalCount - atHandCount;
  const selection = { recipeId: recipe.id, servings };

  const tabOptions: { value: Tab; label: string }[] = [
    {
      value: 'ingredients',
      label: t('recipes.tabs.ingredients', {
        total: recipe.ingredients.length,
      }),
    },
    {
      value: 'steps',
      label: t('recipes.tabs.steps', { total: recipe.steps.length }),
    },
    { value: 'nutrition', label: t('recipes.tabs.nutrition') },
    { value: 'reviews', label: t('recipes.tabs.reviews') },
  ];

  return (
    <Screen isFullBleed>
      <HeroLayout
        recipe={recipe}
        actions={
          <>
            <ShareRecipeButton recipe={recipe} servings={servings} />
            <RecipeMenu recipeId={recipe.id} />
          </>
        }
        summary={<RecipeSummary recipe={recipe} cookedCount={cookedCount} />}
        tabs={
          <SegmentedControl
            variant="underline"
            options={tabOptions}
            value={tab}
            onChange={setTab}
          />
        }>
        {(tab === 'ingredients' || tab === 'steps') && (
          <View style={styles.controls}>
            <ServingsStepper
              servings={servings}
              onChange={count =>
                setChoice({ servings: count, recipeServings: recipe.servings })
              }
            />
            <Button
              variant="tonal"
              size="small"
              icon="play"
              label={t('recipes.startCooking')}
              onPress={() => navigation.navigate('CookMode', selection)}
              style={[styles.cookButton, isNarrow && layoutStyles.sharedButton]}
            />
          </View>
        )}
        {tab === 'ingredients' && (
          <>
            <RecipeNotices recipe={recipe} />
            <IngredientList
              ingredients={recipe.ingredients}
              scaleFactor={servings / recipe.servings}
              isInFridge={stock.hasIngredient}
            />
          </>
        )}
        {tab === 'steps' && <StepList steps={recipe.steps} />}
        {tab === 'nutrition' &&
          (isNutritionPending ? (
            <EmptyState
              isCompact
              illustration="timer"
              gradient="sky"
              title={t('recipes.nutrition.pendingTitle')}
              message={t('recipes.nutrition.pendingMessage')}
            />
          ) : (
            <NutritionPanel recipe={recipe} servings={servings} />
          ))}
        {tab === 'reviews' && <RecipeReviews recipeId={recipe.id} />}
      </HeroLayout>
      <Footer>
        <AddToPlanButton recipe={recipe} />
        <Button
          variant="secondary"
          label={t('recipes.cookedThis')}
          onPress={() =>
            navigation.navigate('DiaryEntry', { recipeId: recipe.id })
          }
          style={layoutStyles.sharedButton}
        />
        <Button
          icon="cart-outline"
          label={
            missingCount > 0
              ? t('recipes.shopCount', { total: missingCount })
              : t('recipes.shop')
          }
          onPress={() =>
            navigation.navigate('CartBuilder', { recipes: [selection] })
          }
          style={layoutStyles.sharedButton}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  cookButton: { paddingRight: spacing.lg, borderRadius: radius.pill },
});
