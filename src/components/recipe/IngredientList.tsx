import React, { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLexicon } from '../../hooks/useLexicon';
import { useQuantityFormat } from '../../hooks/useQuantityFormat';
import type { Ingredient } from '../../services/types';
import { spacing } from '../../theme';
import { scaleQuantity } from '../../utils/quantities';
import { layoutStyles } from '../layout/layoutStyles';
import { Badge } from '../ui/Badge';
import { FoodTile } from '../ui/FoodTile';
import { Text } from '../ui/Text';

interface IngredientListProps {
  ingredients: readonly Ingredient[];
  /** Chosen servings divided by the recipe's. */
  scaleFactor: number;
  isInFridge?(ingredient: Ingredient): boolean;
}

export function IngredientList({
  ingredients,
  scaleFactor,
  isInFridge,
}: IngredientListProps) {
  return (
    <View role="list">
      {ingredients.map((ingredient, index) => (
        <Fragment key={index}>
          {ingredient.group !== (ingredients[index - 1]?.group ?? '') && (
            <Text
              variant="label"
              color="textSecondary"
              style={index > 0 && styles.laterGroup}>
              {ingredient.group}
            </Text>
          )}
          <IngredientRow
            ingredient={scaleQuantity(ingredient, scaleFactor)}
            isInFridge={isInFridge?.(ingredient) ?? false}
          />
        </Fragment>
      ))}
    </View>
  );
}

function IngredientRow({
  ingredient,
  isInFridge,
}: {
  ingredient: Ingredient;
  isInFridge: boolean;
}) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const formatQuantities = useQuantityFormat();
  const caption = ingredient.needsReview
    ? t('recipes.originalText', { text: ingredient.originalText })
    : ingredient.note;
  return (
    <View accessible role="listitem" style={styles.row}>
      <FoodTile food={lexicon.findIngredientFood(ingredient)} />
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.wrappingRow}>
          <Text style={layoutStyles.shrink}>{ingredient.name}</Text>
          {isInFridge && (
            <Badge tone="success" icon="check" label={t('recipes.haveIt')} />
          )}
          {ingredient.needsReview && (
            <Badge
              tone="warning"
              icon="alert-outline"
              label={t('recipes.checkAmount')}
            />
          )}
        </View>
        {caption !== '' && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" align="right" style={styles.quantity}>
        {formatQuantities([ingredient])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  laterGroup: { marginTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  quantity: { maxWidth: '40%' },
});
