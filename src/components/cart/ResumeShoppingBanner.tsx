import { useAtomValue } from 'jotai';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useMainNavigation } from '../../navigation/types';
import { handoffAtom } from '../../store/shopping';
import { Banner } from '../feedback/Banner';

interface ResumeShoppingBannerProps {
  /** Opens Cart Builder by default. */
  onResume?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless a handoff is in progress. */
export function ResumeShoppingBanner({
  onResume,
  style,
}: ResumeShoppingBannerProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const handoff = useAtomValue(handoffAtom);
  if (!handoff) {
    return null;
  }
  const remainingCount = handoff.items.length - handoff.index;
  const retailer = t(`common.retailers.${handoff.retailer}`);
  return (
    <Banner
      tone="primary"
      icon="cart-outline"
      message={
        remainingCount > 0
          ? t('cart.handoff.remaining', { retailer, count: remainingCount })
          : t('cart.handoff.unfinished', { retailer })
      }
      action={{
        label: t('cart.handoff.resume'),
        onPress: onResume ?? (() => navigation.navigate('CartBuilder')),
      }}
      style={style}
    />
  );
}
