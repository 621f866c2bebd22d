import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceServices';
import { useToast } from '../../hooks/useToast';
import type { Recipe } from '../../services/types';
import { formatRecipeText } from '../../utils/recipeText';
import { IconButton } from '../forms/IconButton';

export function ShareRecipeButton({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showToast = useToast();
  const shareRecipe = () =>
    sharing
      .shareText(formatRecipeText(recipe, servings, t))
      .catch(() => showToast({ message: t('cook.share.failed') }));
  return (
    <IconButton
      variant="overlay"
      icon="share-variant-outline"
      iconSize={22}
      label={t('cook.share.label')}
      onPress={shareRecipe}
    />
  );
}
