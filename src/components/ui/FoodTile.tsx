import React from 'react';
import { View } from 'react-native';

import type { Food, FridgeCategory } from '../../services/types';
import {
  createStyles,
  isIllustrationName,
  radius,
  sizes,
  type IllustrationName,
} from '../../theme';
import { Illustration } from './Illustration';

const ILLUSTRATION_BY_CATEGORY: Record<FridgeCategory, IllustrationName> = {
  produce: 'leafyGreen',
  meat: 'steak',
  dairy: 'milk',
  sauce: 'sauce',
  other: 'basket',
};

/** `category` applies to a name that the lexicon does not know. */
export function getFoodIllustration(
  food: Food | undefined,
  category: FridgeCategory = 'other',
): IllustrationName {
  return food && isIllustrationName(food.illustration)
    ? food.illustration
    : ILLUSTRATION_BY_CATEGORY[food?.category ?? category];
}

export function FoodTile({
  food,
  category,
}: {
  food: Food | undefined;
  category?: FridgeCategory;
}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Illustration name={getFoodIllustration(food, category)} size={26} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
