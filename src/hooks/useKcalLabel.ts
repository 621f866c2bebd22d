import { useTranslation } from 'react-i18next';

import type { Recipe } from '../services/types';
import { getKcalPerServing } from '../utils/nutrition';
import { formatInteger } from '../utils/quantities';
import { useSyncStatus } from './useRecords';

/** The calories of a serving, "pending" until the server has computed an edit, or undefined if nothing is counted. */
export function useKcalLabel(
  recipe: Pick<Recipe, 'id' | 'kcalTotal' | 'servings'>,
): string | undefined {
  const { t } = useTranslation();
  if (useSyncStatus('recipes', recipe.id) !== 'synced') {
    return t('recipes.nutritionPending');
  }
  return recipe.kcalTotal > 0
    ? t('recipes.kcalPerServing', {
        kcal: formatInteger(getKcalPerServing(recipe)),
      })
    : undefined;
}
