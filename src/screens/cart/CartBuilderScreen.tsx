import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddItemSheet } from '../../components/cart/AddItemSheet';
import { BrandSheet } from '../../components/cart/BrandSheet';
import { CartList } from '../../components/cart/CartList';
import { HandoffSheet } from '../../components/cart/HandoffSheet';
import { ResumeShoppingBanner } from '../../components/cart/ResumeShoppingBanner';
import { RetailerChips } from '../../components/cart/RetailerChips';
import { ShareListButton } from '../../components/cart/ShareListButton';
import { ShopButton } from '../../components/cart/ShopButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StackHeader } from '../../components/layout/Header';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { useBrandPrefs } from '../../hooks/useBrandPrefs';
import { useCart } from '../../hooks/useCart';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useHandoff } from '../../hooks/useHandoff';
import { useLexicon } from '../../hooks/useLexicon';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { addItem, resetRows } from '../../utils/cart';
import type { CartRow } from '../../utils/cartRows';
import {
  getOpenedItems,
  isHandoffOf,
  toHandoffItem,
  type Handoff,
} from '../../utils/handoff';

export function CartBuilderScreen({ route }: MainScreenProps<'CartBuilder'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lexicon = useLexicon();
  const brandPrefs = useBrandPrefs();
  const cartState = useCart(route.params?.recipes);
  const { cart, rows, checkedRows, retailer, saveCart } = cartState;
  const handoffControls = useHandoff();
  const { handoff } = handoffControls;
  const [isHandoffOpen, setIsHandoffOpen] = useState(!route.params);
  const [isAdding, setIsAdding] = useState(false);
  const [brandRow, setBrandRow] = useState<CartRow>();

  function startOrResumeHandoff(): void {
    const items = checkedRows.map(row =>
      toHandoffItem(row, brandPrefs.get(row.key)),
    );
    // An unchanged cart is not stored yet, and resuming from Home reads it.
    saveCart(cart);
    setIsHandoffOpen(true);
    if (!handoff || !isHandoffOf(handoff, retailer, items)) {
      void handoffControls.startHandoff(retailer, items);
    }
  }

  function finishHandoff(finishedHandoff: Handoff): void {
    const openedKeys = getOpenedItems(finishedHandoff).map(({ key }) => key);
    saveCart(resetRows(cart, openedKeys, lexicon));
    handoffControls.saveHandoff(null);
  }

  return (
    <Screen>
      <StackHeader title={t('cart.title')}>
        <ShareListButton rows={checkedRows} />
      </StackHeader>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message={t('cart.offline')}
          style={styles.banner}
        />
      )}
      {!isHandoffOpen && (
        <ResumeShoppingBanner
          onResume={() => setIsHandoffOpen(true)}
          style={styles.banner}
        />
      )}
      {rows.length > 0 ? (
        <>
          <RetailerChips
            value={retailer}
            onChange={choice => saveCart({ ...cart, retailer: choice })}
          />
          <CartList
            cartState={cartState}
            onChooseBrand={setBrandRow}
            onAdd={() => setIsAdding(true)}
          />
          <Footer>
            <ShopButton
              retailer={retailer}
              itemCount={checkedRows.length}
              onPress={startOrResumeHandoff}
            />
          </Footer>
        </>
      ) : (
        <ScrollBody>
          <EmptyState
            illustration="cart"
            title={t('cart.emptyTitle')}
            message={t('cart.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('cart.addItem'),
              onPress: () => setIsAdding(true),
            }}
          />
        </ScrollBody>
      )}
      {isAdding && (
        <AddItemSheet
          onAdd={text => saveCart(addItem(cart, text, lexicon))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {brandRow && (
        <BrandSheet
          subject={brandRow}
          retailer={retailer}
          onClose={() => setBrandRow(undefined)}
        />
      )}
      {handoff && isHandoffOpen && (
        <HandoffSheet
          handoff={handoff}
          controls={handoffControls}
          onPause={() => setIsHandoffOpen(false)}
          onFinish={() => finishHandoff(handoff)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
