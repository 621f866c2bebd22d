import React from 'react';
import { View } from 'react-native';

import { useLexicon } from '../../hooks/useLexicon';
import type { HandoffItem } from '../../utils/handoff';
import { SelectionMark } from '../forms/SelectionMark';
import { FoodSummary } from '../fridge/FoodSummary';
import { layoutStyles } from '../layout/layoutStyles';
import { Touchable } from '../ui/Touchable';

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
  return (
    <View>
      {items.map(({ key, name, query }) => {
        const isBought = !excludedKeys.includes(key);
        const otherKeys = excludedKeys.filter(other => other !== key);
        return (
          <Touchable
            key={key}
            role="checkbox"
            aria-checked={isBought}
            aria-label={name}
            onPress={() => onChange(isBought ? [...otherKeys, key] : otherKeys)}
            style={layoutStyles.row}>
            <FoodSummary
              food={lexicon.getFood(key)}
              name={name}
              caption={query === name ? '' : query}
              isMuted={!isBought}
            />
            <SelectionMark shape="checkbox" isSelected={isBought} />
          </Touchable>
        );
      })}
    </View>
  );
}
