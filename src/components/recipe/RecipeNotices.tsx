import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordActions } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import type { Recipe } from '../../services/types';
import { spacing } from '../../theme';
import { Banner } from '../feedback/Banner';
import { Chip } from '../forms/Chip';
import { ChipRow } from '../forms/ChipRow';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

const COMMON_SERVINGS = [1, 2, 3, 4, 6, 8];

/** Asks the user to confirm what the import could only estimate: the servings, and amounts that may be misread. */
export function RecipeNotices({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { saveRecord } = useRecordActions('recipes');
  const reviewCount = recipe.ingredients.filter(
    ({ needsReview }) => needsReview,
  ).length;
  const servingsOptions = [
    ...new Set([...COMMON_SERVINGS, recipe.servings]),
  ].sort((first, second) => first - second);
  return (
    <>
      {reviewCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('recipes.reviewAmounts', { count: reviewCount })}
          action={{
            label: t('common.review'),
            onPress: () =>
              navigation.navigate('RecipeEdit', {
                recipeId: recipe.id,
                shouldFocusReview: true,
              }),
          }}
        />
      )}
      {recipe.isServingsEstimated && (
        <Card style={styles.card}>
          <View style={layoutStyles.gutter}>
            <Text variant="label">{t('recipes.servingsQuestion')}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('recipes.servingsEstimated', { count: recipe.servings })}
            </Text>
          </View>
          <ChipRow>
            {servingsOptions.map(servings => (
              <Chip
                key={servings}
                label={t('recipes.servings', { count: servings })}
                onPress={() =>
                  saveRecord({
                    ...recipe,
                    servings,
                    isServingsEstimated: false,
                  })
                }
              />
            ))}
          </ChipRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
