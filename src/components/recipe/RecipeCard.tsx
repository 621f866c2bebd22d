import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import { useMainNavigation } from '../../navigation/types';
import type { Recipe } from '../../services/types';
import { radius, spacing } from '../../theme';
import { getSourceName } from '../../utils/recipeSource';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { Text } from '../ui/Text';
import { AtHandBadge } from './AtHandBadge';
import { MacroBar } from './MacroBar';

const MIN_HEIGHT = 120;

export const RecipeCard = memo(function RecipeCardView({
  recipe,
}: {
  recipe: Recipe;
}) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const kcalLabel = useKcalLabel(recipe);
  return (
    <Card
      onPress={() =>
        navigation.navigate('RecipeDetail', { recipeId: recipe.id })
      }
      style={styles.card}>
      <View style={styles.details}>
        <View style={styles.titles}>
          <Text variant="section" numberOfLines={2}>
            {recipe.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {[t(`recipes.sources.${getSourceName(recipe)}`), kcalLabel]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <View style={layoutStyles.row}>
          <AtHandBadge recipe={recipe} />
          <MacroBar recipe={recipe} />
        </View>
      </View>
      <Cover
        recordId={recipe.id}
        title={recipe.title}
        mediaKey={recipe.thumbnailKey}
        illustrationSize={72}
        style={styles.cover}
      />
    </Card>
  );
});

export function RecipeCardSkeleton() {
  return (
    <Skeleton count={3}>
      <SkeletonBlock height={MIN_HEIGHT} borderRadius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: MIN_HEIGHT },
  details: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: { gap: spacing.xs },
  cover: { width: '34%' },
});
