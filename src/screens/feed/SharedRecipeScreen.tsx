import React from 'react';
import { useTranslation } from 'react-i18next';

import { SharedRecipePreview } from '../../components/feed/SharedRecipePreview';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { StackHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { useSharedRecipe } from '../../hooks/useSharedRecipe';
import type { MainScreenProps } from '../../navigation/types';
import { getErrorCode } from '../../services/errors';
import { radius } from '../../theme';

export function SharedRecipeScreen({
  navigation,
  route,
}: MainScreenProps<'SharedRecipe'>) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const { data: recipe, error, isLoading, refetch } = useSharedRecipe(entryId);
  const isUnavailable = getErrorCode(error) === 'not_found';

  if (recipe && !isUnavailable) {
    return <SharedRecipePreview entryId={entryId} recipe={recipe} />;
  }
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        {isLoading && (
          <>
            <SkeletonBlock height={160} borderRadius={radius.card} />
            <SkeletonBlock height={28} width="60%" />
            <Skeleton count={6} />
          </>
        )}
        {isUnavailable && (
          <EmptyState
            illustration="plate"
            title={t('feed.recipe.unavailableTitle')}
            message={t('feed.recipe.unavailableMessage')}
            action={{
              label: t('common.back'),
              variant: 'secondary',
              onPress: navigation.goBack,
            }}
          />
        )}
        {!isLoading && !isUnavailable && (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </ScrollBody>
    </Screen>
  );
}
