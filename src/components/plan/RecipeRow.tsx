import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import type { Recipe } from '../../services/types';
import { radius, spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function RecipeRow({
  recipe,
  onPress,
}: {
  recipe: Recipe;
  onPress(): void;
}) {
  const kcalLabel = useKcalLabel(recipe);
  return (
    <Touchable
      aria-label={recipe.title}
      accessibilityHint={kcalLabel}
      onPress={() => onPress()}
      style={styles.row}>
      <Cover
        recordId={recipe.id}
        title={recipe.title}
        mediaKey={recipe.thumbnailKey}
        illustrationSize={36}
        style={styles.cover}
      />
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {recipe.title}
        </Text>
        {kcalLabel && (
          <Text variant="secondary" color="textSecondary">
            {kcalLabel}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  cover: { width: 56, height: 56, borderRadius: radius.tile },
});
