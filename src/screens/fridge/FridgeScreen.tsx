import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PullPlaceholder } from '../../components/feedback/PullPlaceholder';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { FloatingButton } from '../../components/forms/FloatingButton';
import { IconButton } from '../../components/forms/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { EmptyFridge } from '../../components/fridge/EmptyFridge';
import { ExpiryBanner } from '../../components/fridge/ExpiryBanner';
import {
  FridgeItemSheet,
  type FridgeItemSheetProps,
} from '../../components/fridge/FridgeItemSheet';
import { FridgeList } from '../../components/fridge/FridgeList';
import { TabHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { useRecords } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import { spacing } from '../../theme';

export function FridgeScreen() {
  const { t } = useTranslation();
  const items = useRecords('fridge-items');
  const navigation = useMainNavigation();
  // Null while the search field is hidden.
  const [query, setQuery] = useState<string | null>(null);
  const [sheet, setSheet] = useState<Omit<FridgeItemSheetProps, 'onClose'>>();
  const hasItems = items.length > 0;
  const isSearching = query !== null;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Fridge')}>
        {hasItems && (
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'fridge.closeSearch' : 'fridge.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )}
        <IconButton
          icon="cart-outline"
          label={t('cart.title')}
          onPress={() => navigation.navigate('CartBuilder')}
        />
      </TabHeader>
      <SyncBanner entity="fridge-items" />
      {!hasItems && (
        <ScrollBody>
          <PullPlaceholder
            entity="fridge-items"
            skeleton={<Skeleton count={8} />}>
            <EmptyFridge onAdd={initialName => setSheet({ initialName })} />
          </PullPlaceholder>
        </ScrollBody>
      )}
      {hasItems && (
        <>
          {isSearching ? (
            <SearchField
              autoFocus
              label={t('fridge.search')}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
          ) : (
            <ExpiryBanner />
          )}
          <FridgeList
            items={items}
            query={query ?? ''}
            onSelect={item => setSheet({ item })}
          />
          <FloatingButton
            label={t('fridge.addItem')}
            onPress={() => setSheet({ initialName: query?.trim() })}
          />
        </>
      )}
      {sheet && (
        <FridgeItemSheet {...sheet} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
