import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useConnectivity';
import type { Retailer } from '../../services/types';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';

interface ShopButtonProps {
  retailer: Retailer;
  itemCount: number;
  onPress(): void;
}

export function ShopButton({ retailer, itemCount, onPress }: ShopButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const onlineLabel =
    itemCount > 0
      ? t('cart.shop', {
          count: itemCount,
          retailer: t(`common.retailers.${retailer}`),
        })
      : t('cart.selectItems');
  return (
    <Button
      icon={isOnline ? undefined : 'wifi-off'}
      label={isOnline ? onlineLabel : t('cart.connectToShop')}
      isDisabled={!isOnline || itemCount === 0}
      onPress={onPress}
      style={layoutStyles.fill}
    />
  );
}
