import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import type { Recipe } from '../../services/types';
import { sizes, spacing } from '../../theme';
import { getSourceName } from '../../utils/recipeSource';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';
import { SourceLink } from './SourceLink';

interface RecipeSummaryProps {
  recipe: Pick<
    Recipe,
    'id' | 'platform' | 'sourceUrl' | 'kcalTotal' | 'servings'
  >;
  cookedCount?: number;
}

/** The line under a recipe's title: its source, calories and how often it was cooked. */
export function RecipeSummary({ recipe, cookedCount = 0 }: RecipeSummaryProps) {
  const { t } = useTranslation();
  const { sourceUrl } = recipe;
  const facts = [
    !sourceUrl && t(`recipes.sources.${getSourceName(recipe)}`),
    useKcalLabel(recipe),
    cookedCount > 0 && t('recipes.cookedCount', { count: cookedCount }),
  ].filter(Boolean);
  return (
    <View style={styles.summary}>
      {sourceUrl && <SourceLink platform={recipe.platform} url={sourceUrl} />}
      <Text
        variant="secondary"
        color="textSecondary"
        style={layoutStyles.shrink}>
        {facts.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget - spacing.sm,
  },
});
