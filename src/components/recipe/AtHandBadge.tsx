import React from 'react';
import { useTranslation } from 'react-i18next';

import { useFridgeStock } from '../../hooks/useFridgeStock';
import type { Recipe } from '../../services/types';
import { Badge } from '../ui/Badge';

/** How much of a recipe the fridge holds. Renders nothing if it holds none. */
export function AtHandBadge({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const { atHandCount, totalCount } = useFridgeStock().countAtHand(recipe);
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
