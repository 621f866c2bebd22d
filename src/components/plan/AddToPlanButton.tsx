import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/usePlan';
import type { Recipe } from '../../services/types';
import { IconButton } from '../forms/IconButton';
import { SlotPickerSheet } from './SlotPickerSheet';

export function AddToPlanButton({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const { assignRecipe } = usePlanActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="tile"
        icon="calendar-plus"
        label={t('recipes.addToPlan')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SlotPickerSheet
          title={t('recipes.addToPlan')}
          hint={t('plan.addHint')}
          onSelect={position => assignRecipe(position, recipe)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
