import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useOwnedRecipe,
  useSaveSharedRecipe,
} from '../../hooks/useSharedRecipe';
import { useMainNavigation } from '../../navigation/types';
import type { SharedRecipe } from '../../services/feedService';
import { Button } from '../forms/Button';
import { SegmentedControl } from '../forms/SegmentedControl';
import { layoutStyles } from '../layout/layoutStyles';
import { Footer, Screen } from '../layout/Screen';
import { HeroLayout } from '../recipe/HeroLayout';
import { IngredientList } from '../recipe/IngredientList';
import { NutritionPanel } from '../recipe/NutritionPanel';
import { RecipeSummary } from '../recipe/RecipeSummary';
import { ServingsStepper } from '../recipe/ServingsStepper';
import { StepList } from '../recipe/StepList';

type Tab = 'ingredients' | 'steps' | 'nutrition';

interface SharedRecipeProps {
  entryId: string;
  recipe: SharedRecipe;
}

export function SharedRecipePreview({ entryId, recipe }: SharedRecipeProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('ingredients');
  const [servings, setServings] = useState(recipe.servings);
  const tabOptions: { value: Tab; label: string }[] = [
    ...(['ingredients', 'steps'] as const).map(value => ({
      value,
      label: t(`recipes.tabs.${value}`, { total: recipe[value].length }),
    })),
    { value: 'nutrition', label: t('recipes.tabs.nutrition') },
  ];
  return (
    <Screen isFullBleed>
      <HeroLayout
        recipe={recipe}
        summary={<RecipeSummary recipe={recipe} />}
        tabs={
          <SegmentedControl
            variant="underline"
            options={tabOptions}
            value={tab}
            onChange={setTab}
          />
        }>
        {tab === 'ingredients' && (
          <>
            <View style={layoutStyles.row}>
              <ServingsStepper servings={servings} onChange={setServings} />
            </View>
            <IngredientList
              ingredients={recipe.ingredients}
              scaleFactor={servings / recipe.servings}
            />
          </>
        )}
        {tab === 'steps' && <StepList steps={recipe.steps} />}
        {tab === 'nutrition' && (
          <NutritionPanel recipe={recipe} servings={servings} />
        )}
      </HeroLayout>
      <Footer>
        <SaveButton entryId={entryId} recipe={recipe} />
      </Footer>
    </Screen>
  );
}

function SaveButton({ entryId, recipe }: SharedRecipeProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const ownedRecipe = useOwnedRecipe(recipe.id);
  const { mutate, isPending } = useSaveSharedRecipe(entryId);
  return ownedRecipe ? (
    <Button
      variant="tonal"
      icon="bookmark-check"
      label={t('feed.recipe.openSaved')}
      onPress={() =>
        navigation.replace('RecipeDetail', { recipeId: ownedRecipe.id })
      }
      style={layoutStyles.fill}
    />
  ) : (
    <Button
      icon="bookmark-outline"
      label={t('feed.recipe.save')}
      isLoading={isPending}
      onPress={mutate}
      style={layoutStyles.fill}
    />
  );
}
