import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '../../services/types';
import type { FridgeStock } from '../../utils/fridgeStock';
import { Badge } from '../ui/Badge';

interface AtHandBadgeProps {
  recipe: Recipe;
  stock: FridgeStock;
}

/** How much of a recipe the fridge holds. Renders nothing if it holds none. */
export function AtHandBadge({ recipe, stock }: AtHandBadgeProps) {
  const { t } = useTranslation();
  const { atHandCount, totalCount } = stock.countAtHand(recipe);
  if (atHandCount === 0) {
    return null;
  }
  return (
    <Badge
      tone="success"
      label={
        atHandCount === totalCount
          ? t('recipes.allAtHand')
          : t('recipes.someAtHand', { atHandCount, totalCount })
      }
    />
  );
}
