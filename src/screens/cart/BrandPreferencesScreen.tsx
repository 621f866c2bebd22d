import { FlashList } from '@shopify/flash-list';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandPrefRow } from '../../components/cart/BrandPrefRow';
import {
  BrandSheet,
  type BrandSubject,
} from '../../components/cart/BrandSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { StackHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../hooks/useProfile';
import { usePullState, useRecords } from '../../hooks/useRecords';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { sortByKey } from '../../utils/sortByKey';

export function BrandPreferencesScreen({
  navigation,
}: MainScreenProps<'BrandPreferences'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { preferredRetailer } = useProfile();
  const { isFirstPull } = usePullState('brand-prefs');
  const prefs = sortByKey(useRecords('brand-prefs'), ({ ingredientName }) =>
    ingredientName.toLowerCase(),
  );
  const [subject, setSubject] = useState<BrandSubject>();

  const emptyState = (
    <EmptyState
      illustration="tag"
      title={t('cart.preferences.emptyTitle')}
      message={t('cart.preferences.emptyMessage')}
      action={{
        label: t('cart.preferences.browseRecipes'),
        onPress: () => navigation.navigate('MyRecipes'),
      }}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('cart.preferences.title')} />
      <SyncBanner entity="brand-prefs" />
      {prefs.length > 0 ? (
        <FlashList
          data={prefs}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BrandPrefRow pref={item} onChange={setSubject} />
          )}
          ListHeaderComponent={
            <Text variant="secondary" color="textSecondary">
              {t('cart.preferences.message')}
            </Text>
          }
          ListHeaderComponentStyle={{ paddingBottom: spacing.sm }}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingBottom: insets.bottom + spacing.md,
          }}
        />
      ) : (
        <ScrollBody>
          {isFirstPull ? <Skeleton count={4} /> : emptyState}
        </ScrollBody>
      )}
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
