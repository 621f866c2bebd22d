import { useMemo } from 'react';

import type { Recipe } from '../services/types';
import { sortNewestFirst } from '../utils/sortByKey';
import { useRecordActions, useRecords } from './useRecords';

/** The user's recipes, newest first. */
export function useRecipes(): readonly Recipe[] {
  const recipes = useRecords('recipes');
  return useMemo(() => sortNewestFirst(recipes), [recipes]);
}

/** Deleting a recipe also clears its `slotCount` plan slots. */
export function useRecipeDeletion(recipeId: string) {
  const slots = useRecords('plan-slots').filter(
    slot => slot.recipeId === recipeId,
  );
  const slotActions = useRecordActions('plan-slots');
  const recipeActions = useRecordActions('recipes');
  async function deleteRecipe(): Promise<boolean> {
    const results = await Promise.all([
      ...slots.map(slot => slotActions.deleteRecord(slot.id)),
      recipeActions.deleteRecord(recipeId),
    ]);
    return results.every(Boolean);
  }
  return { slotCount: slots.length, deleteRecipe };
}
