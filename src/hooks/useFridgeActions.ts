import { useTranslation } from 'react-i18next';

import { limits } from '../services/limits';
import type { FridgeItem } from '../services/types';
import { createRecordId } from '../sync/recordIds';
import { estimateBoughtQuantity, type HandoffItem } from '../utils/handoff';
import { restockItem } from '../utils/restock';
import { useLexicon } from './useLexicon';
import { useRecordActions, useRecords } from './useRecords';
import { useToast } from './useToast';

export function useFridgeActions() {
  const { saveRecord, deleteRecord } = useRecordActions('fridge-items');
  const fridgeItems = useRecords('fridge-items');
  const lexicon = useLexicon();
  const showToast = useToast();
  const { t } = useTranslation();

  function saveBoughtItem(item: HandoffItem): Promise<boolean> {
    const { amount, unit } = estimateBoughtQuantity(item, lexicon);
    const newItem = {
      id: createRecordId(),
      name: item.name,
      category: lexicon.getFood(item.key)?.category ?? 'other',
      quantity: amount,
      unit,
      expiresOn: null,
    };
    const record = restockItem(fridgeItems, newItem, lexicon) ?? newItem;
    const { maximum } = limits.FridgeItemRequest.quantity;
    return saveRecord({
      ...record,
      quantity: Math.min(record.quantity, maximum),
    });
  }

  return {
    saveItem: saveRecord,
    /** Offers undo. */
    async deleteItem(item: FridgeItem): Promise<void> {
      if (await deleteRecord(item.id)) {
        showToast({
          message: t('fridge.deleted', { name: item.name }),
          action: { label: t('common.undo'), onPress: () => saveRecord(item) },
        });
      }
    },
    async addBoughtItems(items: HandoffItem[]): Promise<void> {
      const results = await Promise.all(items.map(saveBoughtItem));
      if (results.every(Boolean)) {
        showToast({
          message: t('cart.handoff.addedToFridge', { count: items.length }),
        });
      }
    },
  };
}
