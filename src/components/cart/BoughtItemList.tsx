import React from 'react';

import { useLexicon } from '../../hooks/useLexicon';
import { useQuantityFormat } from '../../hooks/useQuantityFormat';
import { estimateBoughtQuantity, type HandoffItem } from '../../utils/handoff';
import { FoodChecklist } from '../fridge/FoodChecklist';

interface BoughtItemListProps {
  items: HandoffItem[];
  excludedKeys: string[];
  onChange(excludedKeys: string[]): void;
}

/** Lets the user leave out an item that was opened but not bought. */
export function BoughtItemList({
  items,
  excludedKeys,
  onChange,
}: BoughtItemListProps) {
  const lexicon = useLexicon();
  const formatQuantities = useQuantityFormat();
  const listOtherKeys = (keys: string[]) =>
    items.map(({ key }) => key).filter(key => !keys.includes(key));
  return (
    <FoodChecklist
      items={items.map(item => ({
        key: item.key,
        name: item.name,
        food: lexicon.getFood(item.key),
        caption: formatQuantities([estimateBoughtQuantity(item, lexicon)]),
      }))}
      checkedKeys={listOtherKeys(excludedKeys)}
      onChange={checkedKeys => onChange(listOtherKeys(checkedKeys))}
    />
  );
}
