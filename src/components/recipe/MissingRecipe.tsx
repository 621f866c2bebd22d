import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useIsPulling, usePullState } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import { radius } from '../../theme';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { StackHeader } from '../layout/Header';
import { Screen, ScrollBody } from '../layout/Screen';

/** The screen for a recipe id that this device does not hold: it is still syncing, or it was deleted. */
export function MissingRecipe() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isPulling = useIsPulling('recipes');
  const { hasFailed, error, pullChanges } = usePullState('recipes');
  // Only a completed pull shows that the recipe was deleted.
  const isUnconfirmed = !useIsOnline() || hasFailed;
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        {isPulling && (
          <>
            <SkeletonBlock height={160} borderRadius={radius.card} />
            <SkeletonBlock height={28} width="60%" />
            <SkeletonBlock height={14} width="40%" />
            <Skeleton count={5} />
          </>
        )}
        {!isPulling && isUnconfirmed && (
          <ErrorState error={error} onRetry={pullChanges} />
        )}
        {!isPulling && !isUnconfirmed && (
          <EmptyState
            illustration="plate"
            title={t('recipes.missingTitle')}
            message={t('recipes.missingMessage')}
            action={{
              label: t('common.back'),
              variant: 'secondary',
              onPress: navigation.goBack,
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
