import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLexicon } from '../../hooks/useLexicon';
import type { Ingredient, Recipe } from '../../services/types';
import { spacing } from '../../theme';
import {
  getMacronutrients,
  getUncountedNames,
  type NutritionTotals,
} from '../../utils/nutrition';
import { formatInteger, formatNumber } from '../../utils/quantities';
import { sortByKey } from '../../utils/sortByKey';
import { Banner } from '../feedback/Banner';
import { SegmentedControl } from '../forms/SegmentedControl';
import { layoutStyles } from '../layout/layoutStyles';
import { FoodTile } from '../ui/FoodTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { MacroChart } from './MacroChart';

interface NutritionPanelProps {
  recipe: NutritionTotals & Pick<Recipe, 'ingredients' | 'nutritionComplete'>;
  /** The chosen servings. */
  servings: number;
}

export function NutritionPanel({ recipe, servings }: NutritionPanelProps) {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<'perServing' | 'total'>('perServing');
  const shownServings = basis === 'total' ? servings : 1;
  const scaleFactor = shownServings / recipe.servings;
  const countedIngredients = sortByKey(
    recipe.ingredients.filter(({ kcal }) => kcal),
    ({ kcal }) => -(kcal ?? 0),
  );
  return (
    <View style={styles.panel}>
      <SegmentedControl
        value={basis}
        onChange={setBasis}
        options={[
          { value: 'perServing', label: t('recipes.nutrition.perServing') },
          {
            value: 'total',
            label: t('recipes.nutrition.total', { count: servings }),
          },
        ]}
      />
      <MacroChart
        kcal={recipe.kcalTotal * scaleFactor}
        macronutrients={getMacronutrients(recipe, shownServings)}
      />
      {!recipe.nutritionComplete && (
        <Banner
          tone="warning"
          message={t('recipes.nutrition.approximate', {
            names: getUncountedNames(recipe.ingredients).join(', '),
          })}
        />
      )}
      {countedIngredients.length > 0 && (
        <Text role="heading" variant="section">
          {t('recipes.nutrition.byIngredient')}
        </Text>
      )}
      {countedIngredients.map((ingredient, index) => (
        <IngredientShare
          key={index}
          ingredient={ingredient}
          kcalTotal={recipe.kcalTotal}
          scaleFactor={scaleFactor}
        />
      ))}
      <Text variant="secondary" color="textSecondary">
        {t('recipes.nutrition.source')}
      </Text>
    </View>
  );
}

function IngredientShare({
  ingredient,
  kcalTotal,
  scaleFactor,
}: {
  ingredient: Ingredient;
  kcalTotal: number;
  scaleFactor: number;
}) {
  const { t } = useTranslation();
  const kcal = ingredient.kcal ?? 0;
  return (
    <View style={styles.share}>
      <FoodTile food={useLexicon().findIngredientFood(ingredient)} />
      <View style={styles.shareDetails}>
        <View style={layoutStyles.row}>
          <Text style={layoutStyles.fill}>
            {ingredient.name}
            <Text
              variant="secondary"
              color="textSecondary">{`  ${formatNumber((ingredient.grams ?? 0) * scaleFactor)}\u00A0g`}</Text>
          </Text>
          <Text variant="bodyStrong">
            {t('recipes.kcal', { kcal: formatInteger(kcal * scaleFactor) })}
          </Text>
        </View>
        <ProgressBar
          label={ingredient.name}
          progress={kcal / kcalTotal}
          color="rating"
          height={4}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  share: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shareDetails: { flex: 1, gap: 6 },
});
