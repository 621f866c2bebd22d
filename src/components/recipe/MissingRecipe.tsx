import React from 'react';
import { useTranslation } from 'react-i18next';

import { usePullState } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';
import { StackHeader } from '../layout/Header';
import { Screen, ScrollBody } from '../layout/Screen';

/** The screen for a recipe id that this device does not hold: it is still syncing, or it was deleted. */
export function MissingRecipe() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { isPulling, hasFailed, pullChanges } = usePullState('recipes');
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        {isPulling && <Skeleton count={6} />}
        {!isPulling && hasFailed && (
          <ErrorState error={null} onRetry={pullChanges} />
        )}
        {!isPulling && !hasFailed && (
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
