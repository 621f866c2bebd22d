import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Recipe } from '../../services/types';
import { sizes, spacing } from '../../theme';
import { getSourceName, isVideoPlatform } from '../../utils/recipeSource';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SourceIcon } from './SourceIcon';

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
  const openUrl = useOpenUrl();
  const { sourceUrl } = recipe;
  const facts = [
    !sourceUrl && t(`recipes.sources.${getSourceName(recipe)}`),
    useKcalLabel(recipe),
    cookedCount > 0 && t('recipes.cookedCount', { count: cookedCount }),
  ].filter(Boolean);
  return (
    <View style={styles.summary}>
      {sourceUrl && (
        <Touchable
          role="link"
          hitSlop={spacing.sm}
          onPress={() => openUrl(sourceUrl)}
          style={styles.link}>
          <SourceIcon platform={recipe.platform} />
          <Text variant="secondary">
            {t(
              isVideoPlatform(recipe.platform)
                ? 'recipes.openVideo'
                : 'recipes.openPost',
            )}
          </Text>
          <Icon name="open-in-new" size={14} color="textSecondary" />
        </Touchable>
      )}
      <Text variant="secondary" color="textSecondary">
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
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.sm,
  },
});
