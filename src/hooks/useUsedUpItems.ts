import { useState } from 'react';

import { useFridgeStock } from './useFridgeStock';
import { useRecord, useRecordActions } from './useRecords';

export type UsedUpItems = ReturnType<typeof useUsedUpItems>;

/** The user's choice of the fridge items that cooking the recipe `recipeId` used up. */
export function useUsedUpItems(recipeId: string | null) {
  const recipe = useRecord('recipes', recipeId);
  const { saveRecord } = useRecordActions('fridge-items');
  const [selectedIds, selectIds] = useState<string[]>([]);
  const candidates = useFridgeStock().findItems(recipe?.ingredients ?? []);
  const selectedItems = candidates.filter(({ id }) => selectedIds.includes(id));
  return {
    candidates,
    selectedItems,
    selectIds,
    /** Sets the quantity of each selected item to 0. Resolves to whether every change reached the disk. */
    async saveSelection(): Promise<boolean> {
      const results = await Promise.all(
        selectedItems.map(item => saveRecord({ ...item, quantity: 0 })),
      );
      return results.every(Boolean);
    },
  };
}
