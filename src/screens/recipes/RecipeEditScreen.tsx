import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useWindowClass } from '../../components/layout/useWindowClass';
import { RecipeForm } from '../../components/recipe/RecipeForm';
import { SourceLink } from '../../components/recipe/SourceLink';
import { SourcePhoto } from '../../components/recipe/SourcePhoto';
import { useDismissImport } from '../../hooks/useImports';
import { useRecord, useRecordActions } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import type { MainScreenProps } from '../../navigation/types';
import { createRecipe } from '../../utils/createRecipe';
import type { RecipeContent } from '../../utils/recipeForm';

export function RecipeEditScreen({
  navigation,
  route,
}: MainScreenProps<'RecipeEdit'>) {
  const { recipeId, failedJob, shouldFocusReview } = route.params ?? {};
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const showToast = useToast();
  const { saveRecord } = useRecordActions('recipes');
  const dismissImport = useDismissImport();
  const storedRecipe = useRecord('recipes', recipeId);
  // Kept, so that the edit can still be saved if another device deletes the recipe meanwhile.
  const [initialRecipe] = useState(
    () => storedRecipe ?? createRecipe(failedJob),
  );
  const { platform, sourceUrl, thumbnailKey } = initialRecipe;

  function saveContent(content: RecipeContent): Promise<boolean> {
    const recipe = storedRecipe ?? initialRecipe;
    return saveRecord({
      ...recipe,
      ...content,
      isServingsEstimated:
        recipe.isServingsEstimated && content.servings === recipe.servings,
    });
  }

  function leaveEditor(): void {
    showToast({ message: t('recipes.edit.saved') });
    if (failedJob) {
      dismissImport.mutate(failedJob.id);
    }
    if (recipeId) {
      navigation.goBack();
    } else {
      navigation.replace('RecipeDetail', { recipeId: initialRecipe.id });
    }
  }

  return (
    <Screen>
      <StackHeader
        leading="close"
        title={t(
          recipeId ? 'recipes.edit.editTitle' : 'recipes.edit.newTitle',
        )}>
        <View style={styles.source}>
          {sourceUrl && (
            <SourceLink
              platform={platform}
              url={sourceUrl}
              isLabelHidden={isNarrow}
            />
          )}
          {platform === 'photo' && thumbnailKey && (
            <SourcePhoto mediaKey={thumbnailKey} isLabelHidden={isNarrow} />
          )}
        </View>
      </StackHeader>
      <RecipeForm
        initialContent={initialRecipe}
        shouldFocusReview={shouldFocusReview}
        notice={
          !recipeId &&
          !failedJob && (
            <Banner
              icon="text-box-outline"
              message={t('recipes.edit.pasteTextHint')}
              action={{
                label: t('imports.paste'),
                onPress: () => navigation.replace('PasteText'),
              }}
            />
          )
        }
        onSave={saveContent}
        onSaved={leaveEditor}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ source: { marginRight: 10 } });
