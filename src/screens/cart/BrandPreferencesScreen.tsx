import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPrefRow } from '../../components/cart/BrandPrefRow';
import {
  BrandSheet,
  type BrandSubject,
} from '../../components/cart/BrandSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PullPlaceholder } from '../../components/feedback/PullPlaceholder';
import { CardSkeleton } from '../../components/feedback/Skeleton';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { CardList } from '../../components/layout/CardList';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useProfile } from '../../hooks/useProfile';
import { useRecords } from '../../hooks/useRecords';
import type { MainScreenProps } from '../../navigation/types';
import { sortByKey } from '../../utils/sortByKey';

export function BrandPreferencesScreen({
  navigation,
}: MainScreenProps<'BrandPreferences'>) {
  const { t } = useTranslation();
  const { preferredRetailer } = useProfile();
  const prefs = sortByKey(useRecords('brand-prefs'), ({ ingredientName }) =>
    ingredientName.toLowerCase(),
  );
  const [subject, setSubject] = useState<BrandSubject>();

  const emptyState = (
    <PullPlaceholder entity="brand-prefs" skeleton={<CardSkeleton />}>
      <EmptyState
        illustration="tag"
        title={t('cart.preferences.emptyTitle')}
        message={t('cart.preferences.emptyMessage')}
        action={{
          label: t('cart.preferences.browseRecipes'),
          onPress: () => navigation.navigate('MyRecipes'),
        }}
      />
    </PullPlaceholder>
  );

  return (
    <Screen>
      <StackHeader title={t('cart.preferences.title')} />
      <SyncBanner entity="brand-prefs" />
      <CardList
        items={prefs}
        renderCard={pref => <BrandPrefRow pref={pref} onChange={setSubject} />}
        emptyState={emptyState}
      />
      {subject && (
        <BrandSheet
          subject={subject}
          retailer={preferredRetailer}
          onClose={() => setSubject(undefined)}
        />
      )}
    </Screen>
  );
}
