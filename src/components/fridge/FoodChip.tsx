import React from 'react';

import type { FoodSuggestion } from '../../utils/foodSuggestions';
import { Chip } from '../forms/Chip';
import { getFoodIllustration } from '../ui/FoodTile';
import { Illustration } from '../ui/Illustration';

export function FoodChip({
  food,
  name,
  onSelect,
}: FoodSuggestion & { onSelect(name: string): void }) {
  return (
    <Chip
      label={name}
      leading={<Illustration name={getFoodIllustration(food)} size={18} />}
      onPress={() => onSelect(name)}
    />
  );
}
