import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFridgeStock } from '../../hooks/useFridgeStock';
import { useRecords } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import { createStyles, radius, spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Counting stops here, because scanning every recipe of a large account delays the tab. */
const MAX_RECIPE_COUNT = 10;

/** Leads to the recipes that use what expires soon. Without such a recipe, it only names the items. */
export function ExpiryBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const recipes = useRecords('recipes');
  const { expiringItems, findRecipesUsing } = useFridgeStock();
  const recipeCount = useMemo(
    () => findRecipesUsing(recipes, expiringItems, MAX_RECIPE_COUNT).length,
    [expiringItems, findRecipesUsing, recipes],
  );
  if (expiringItems.length === 0) {
    return null;
  }

  const title = t('fridge.expiringTitle', { count: expiringItems.length });
  const message =
    recipeCount > 0
      ? t(
          recipeCount === MAX_RECIPE_COUNT
            ? 'fridge.manyExpiringRecipes'
            : 'fridge.expiringRecipes',
          { count: recipeCount },
        )
      : expiringItems.map(({ name }) => name).join(', ');
  const content = (
    <>
      <Illustration name="alarmClock" size={32} />
      <View style={layoutStyles.fill}>
        <Text variant="label" color="warningText">
          {title}
        </Text>
        <Text variant="secondary" color="warningText" numberOfLines={2}>
          {message}
        </Text>
      </View>
    </>
  );
  if (recipeCount === 0) {
    return <View style={styles.banner}>{content}</View>;
  }
  const fridgeItemIds = expiringItems.map(({ id }) => id);
  return (
    <Touchable
      aria-label={`${title}, ${message}`}
      onPress={() => navigation.navigate('MyRecipes', { fridgeItemIds })}
      style={styles.banner}>
      {content}
      <Icon name="chevron-right" size={20} color="warningText" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.warningContainer,
  },
}));
