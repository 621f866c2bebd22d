import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import type { Recipe } from '../../services/types';
import { sizes, spacing } from '../../theme';
import { getSourceName } from '../../utils/recipeSource';
import { FactList } from '../ui/FactList';
import { SourceLink } from './SourceLink';
import { SourcePhoto } from './SourcePhoto';

interface RecipeSummaryProps {
  recipe: Pick<
    Recipe,
    'id' | 'platform' | 'sourceUrl' | 'thumbnailKey' | 'kcalTotal' | 'servings'
  >;
  cookedCount?: number;
}

/** The line under a recipe's title: its source, calories and how often it was cooked. */
export function RecipeSummary({ recipe, cookedCount = 0 }: RecipeSummaryProps) {
  const { t } = useTranslation();
  const { sourceUrl } = recipe;
  const photoKey = recipe.platform === 'photo' && recipe.thumbnailKey;
  const facts = [
    !sourceUrl && !photoKey && t(`recipes.sources.${getSourceName(recipe)}`),
    useKcalLabel(recipe),
    cookedCount > 0 && t('recipes.cookedCount', { count: cookedCount }),
  ];
  return (
    <View style={styles.summary}>
      {sourceUrl && <SourceLink platform={recipe.platform} url={sourceUrl} />}
      {photoKey && <SourcePhoto mediaKey={photoKey} />}
      <FactList facts={facts} />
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
    paddingVertical: spacing.xs,
    minHeight: sizes.touchTarget - spacing.sm,
  },
});
