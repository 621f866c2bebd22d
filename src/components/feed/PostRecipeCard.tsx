import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import {
  useOwnedRecipe,
  useSaveSharedRecipe,
} from '../../hooks/useSharedRecipe';
import { useMainNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/types';
import { radius, spacing } from '../../theme';
import { Button } from '../forms/Button';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { FactList } from '../ui/FactList';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PostRecipeCardProps {
  entryId: string;
  recipe: Schemas['PostRecipe'];
}

export function PostRecipeCard({ entryId, recipe }: PostRecipeCardProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const ownedRecipe = useOwnedRecipe(recipe.id);
  const saving = useSaveSharedRecipe(entryId);
  const facts = [
    t('feed.recipe.ingredientCount', { count: recipe.ingredientCount }),
    useKcalLabel(recipe),
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('feed.recipe.preview', { title: recipe.title })}
        onPress={() => navigation.navigate('SharedRecipe', { entryId })}
        style={styles.summary}>
        <Icon name="book-open-outline" color="textSecondary" />
        <View style={layoutStyles.fill}>
          <Text variant="label" numberOfLines={1}>
            {recipe.title}
          </Text>
          <FactList facts={facts} />
        </View>
      </Touchable>
      {ownedRecipe ? (
        <Button
          variant="secondary"
          size="small"
          icon="bookmark-check"
          label={t('feed.recipe.saved')}
          onPress={() =>
            navigation.navigate('RecipeDetail', { recipeId: ownedRecipe.id })
          }
          style={styles.button}
        />
      ) : (
        <Button
          variant="tonal"
          size="small"
          icon="bookmark-outline"
          label={t('common.save')}
          isLoading={saving.isPending}
          onPress={saving.mutate}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingRight: 10,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  button: { gap: spacing.xs, paddingRight: 14, borderRadius: radius.pill },
});
