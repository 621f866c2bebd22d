import React from 'react';

import type { Food, FridgeCategory } from '../../services/types';
import { isIllustrationName, type IllustrationName } from '../../theme';
import { IllustrationTile } from './IllustrationTile';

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
  return <IllustrationTile name={getFoodIllustration(food, category)} />;
}
