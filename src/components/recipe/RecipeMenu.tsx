import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecipeDeletion } from '../../hooks/useRecipes';
import { useToast } from '../../hooks/useToast';
import { useMainNavigation } from '../../navigation/types';
import { IconButton } from '../forms/IconButton';
import { ActionSheet } from '../modals/ActionSheet';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** The overflow button of Recipe Detail. */
export function RecipeMenu({ recipeId }: { recipeId: string }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const { slotCount, deleteRecipe } = useRecipeDeletion(recipeId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    navigation.goBack();
    if (await deleteRecipe()) {
      showToast({ message: t('recipes.deleted') });
    }
  }

  return (
    <>
      <IconButton
        variant="overlay"
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => navigation.navigate('RecipeEdit', { recipeId }),
          },
          {
            icon: 'history',
            label: t('diary.history.title'),
            onPress: () => navigation.navigate('CookingHistory', { recipeId }),
          },
          {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('recipes.deleteTitle')}
        message={
          slotCount > 0
            ? t('recipes.deleteMessageWithSlots', { count: slotCount })
            : t('recipes.deleteMessage')
        }
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
