import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBrandPrefActions } from '../../hooks/useBrandPrefs';
import { useLexicon } from '../../hooks/useLexicon';
import type { BrandPref } from '../../services/types';
import { spacing } from '../../theme';
import { describeProduct } from '../../utils/brandChoice';
import { IconButton } from '../forms/IconButton';
import { FoodSummary } from '../fridge/FoodSummary';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { useWindowClass } from '../layout/useWindowClass';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import type { BrandSubject } from './BrandSheet';

interface BrandPrefRowProps {
  pref: BrandPref;
  onChange(subject: BrandSubject): void;
}

export function BrandPrefRow({ pref, onChange }: BrandPrefRowProps) {
  const { ingredientKey: key, ingredientName: name } = pref;
  const { t } = useTranslation();
  const { clearBrandPref } = useBrandPrefActions();
  const { isNarrow } = useWindowClass();
  const food = useLexicon().getFood(key);
  const shopName = food?.nameKo ?? name;
  const product = describeProduct(shopName, pref);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${t('cart.brand.changeFor', { name })}, ${product}`}
        onPress={() => onChange({ key, name, shopName, food, purchase: [] })}
        style={[layoutStyles.row, layoutStyles.fill]}>
        <FoodSummary food={food} name={name} caption={product} />
        {!isNarrow && <Badge label={t('cart.brand.change')} />}
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={t('cart.preferences.clearFor', { name })}
        onPress={() => clearBrandPref(pref)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
});
