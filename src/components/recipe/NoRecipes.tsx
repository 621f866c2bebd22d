import React from 'react';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../navigation/types';
import { EmptyState } from '../feedback/EmptyState';
import { PullPlaceholder } from '../feedback/PullPlaceholder';
import { SplitCardSkeleton } from './SplitCard';

/** The empty state of a list of recipes. `onLeave` is called before it opens Home. */
export function NoRecipes({ onLeave }: { onLeave?(): void }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  function openHome(): void {
    onLeave?.();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <PullPlaceholder entity="recipes" skeleton={<SplitCardSkeleton />}>
      <EmptyState
        illustration="basket"
        title={t('recipes.emptyTitle')}
        message={t('recipes.emptyMessage')}
        action={{ label: t('recipes.addRecipe'), onPress: openHome }}
      />
    </PullPlaceholder>
  );
}
