import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '../../services/types';
import { IconButton } from '../forms/IconButton';
import { Sheet } from '../modals/Sheet';
import { IngredientList } from '../recipe/IngredientList';
import { Badge } from '../ui/Badge';

export function AllIngredientsButton({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="format-list-bulleted"
        label={t('cook.allIngredients')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('cook.allIngredients')}
        titleTrailing={
          <Badge label={t('recipes.servings', { count: servings })} />
        }
        onClose={() => setIsOpen(false)}>
        <IngredientList
          ingredients={recipe.ingredients}
          scaleFactor={servings / recipe.servings}
        />
      </Sheet>
    </>
  );
}
