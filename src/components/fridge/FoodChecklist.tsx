import React from 'react';
import { View } from 'react-native';

import type { Food } from '../../services/types';
import { SelectionMark } from '../forms/SelectionMark';
import { layoutStyles } from '../layout/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { FoodSummary } from './FoodSummary';

interface FoodChecklistProps {
  items: {
    key: string;
    food: Food | undefined;
    name: string;
    caption: string;
  }[];
  checkedKeys: string[];
  onChange(checkedKeys: string[]): void;
}

export function FoodChecklist({
  items,
  checkedKeys,
  onChange,
}: FoodChecklistProps) {
  return (
    <View>
      {items.map(({ key, ...summary }) => {
        const isChecked = checkedKeys.includes(key);
        const otherKeys = checkedKeys.filter(other => other !== key);
        return (
          <Touchable
            key={key}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={summary.name}
            onPress={() =>
              onChange(isChecked ? otherKeys : [...otherKeys, key])
            }
            style={layoutStyles.row}>
            <FoodSummary {...summary} isMuted={!isChecked} />
            <SelectionMark shape="checkbox" isSelected={isChecked} />
          </Touchable>
        );
      })}
    </View>
  );
}
