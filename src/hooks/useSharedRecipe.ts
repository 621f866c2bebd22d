import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../navigation/types';
import { copySharedRecipe, fetchSharedRecipe } from '../services/feedService';
import type { Recipe } from '../services/types';
import { useHttpClient, useUserScope } from '../session/contexts';
import { useErrorMessage } from './useErrorMessage';
import { useRecords } from './useRecords';
import { useToast } from './useToast';

export function useSharedRecipe(entryId: string) {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['shared-recipe', entryId],
    queryFn: () => fetchSharedRecipe(http, entryId),
  });
}

/** The user's copy of the shared recipe `recipeId`, or that recipe if it is theirs. */
export function useOwnedRecipe(recipeId: string): Recipe | undefined {
  return useRecords('recipes').find(
    recipe => recipe.id === recipeId || recipe.savedFromRecipeId === recipeId,
  );
}

/** Succeeds once the copy is in the device's record store. */
export function useSaveSharedRecipe(entryId: string) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const { synchronizer } = useUserScope();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    async mutationFn() {
      const copy = await copySharedRecipe(http, entryId);
      await synchronizer.pullChanges('recipes');
      return copy;
    },
    onSuccess: copy =>
      showToast({
        message: t('feed.recipe.savedToast'),
        action: {
          label: t('feed.recipe.open'),
          onPress: () =>
            navigation.navigate('RecipeDetail', { recipeId: copy.id }),
        },
      }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}
