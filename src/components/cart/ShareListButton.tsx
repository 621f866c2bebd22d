import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceServices';
import { useBrandPrefs } from '../../hooks/useBrandPrefs';
import { useQuantityFormat } from '../../hooks/useQuantityFormat';
import { useToast } from '../../hooks/useToast';
import { describeProduct } from '../../utils/brandChoice';
import type { CartRow } from '../../utils/cartRows';
import { IconButton } from '../forms/IconButton';

/** Shares `rows` as text, one line each. */
export function ShareListButton({ rows }: { rows: CartRow[] }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const formatQuantities = useQuantityFormat();
  const brandPrefs = useBrandPrefs();
  const showToast = useToast();

  function formatLine({ key, name, shopName, purchase }: CartRow): string {
    const pref = brandPrefs.get(key);
    const product = pref && `(${describeProduct(shopName, pref)})`;
    return ['•', name, formatQuantities(purchase), product]
      .filter(Boolean)
      .join(' ');
  }

  function shareList(): void {
    sharing
      .shareText([t('cart.title'), ...rows.map(formatLine)].join('\n'))
      .catch(() => showToast({ message: t('cart.shareFailed') }));
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('cart.shareList')}
      isDisabled={rows.length === 0}
      onPress={shareList}
    />
  );
}
