import React, { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import type { Schemas } from '../../services/types';
import { spacing } from '../../theme';
import {
  chooseBrandOnly,
  chooseProduct,
  isSameChoice,
  type BrandChoice,
} from '../../utils/brandChoice';
import { Text } from '../ui/Text';
import { ProductOption } from './ProductOption';

type Product = Schemas['Product'];

interface ProductOptionsProps {
  /** Empty until the user names one. */
  brand: string;
  /** In rank order. */
  products: Product[];
  hasKnownNeed: boolean;
  choice: BrandChoice | undefined;
  onChange(choice: BrandChoice): void;
  onChoiceLayout(event: LayoutChangeEvent): void;
}

export function ProductOptions({
  brand,
  products,
  hasKnownNeed,
  choice,
  onChange,
  onChoiceLayout,
}: ProductOptionsProps) {
  const { t } = useTranslation();
  const brandOnlyChoice = chooseBrandOnly(brand);
  const lastRelatedProduct = products
    .filter(({ relation }) => relation !== 'other')
    .pop();

  function getCaption({ packageSize, coversNeed }: Product, index: number) {
    const isBestFit = index === 0 && brand && hasKnownNeed && packageSize;
    const remark = coversNeed
      ? isBestFit && t('cart.brand.bestFit')
      : t('cart.brand.tooSmall');
    return [packageSize, remark].filter(Boolean).join(' · ');
  }

  return products.map((product, index) => (
    <Fragment key={product.id}>
      {product.relation !== products[index - 1]?.relation && (
        <Text
          role="heading"
          variant="secondary"
          color="textSecondary"
          style={index > 0 && styles.laterHeading}>
          {brand
            ? t(`cart.brand.groups.${product.relation}`, { brand })
            : t('cart.brand.groups.all')}
        </Text>
      )}
      <ProductOption
        brand={product.brand}
        title={
          product.brand === brand
            ? product.name
            : `${product.brand} ${product.name}`
        }
        caption={getCaption(product, index)}
        isSelected={isSameChoice(choice, chooseProduct(product))}
        onSelect={() => onChange(chooseProduct(product))}
        onSelectedLayout={onChoiceLayout}
      />
      {product === lastRelatedProduct && (
        <ProductOption
          brand={brand}
          title={t('cart.brand.anyProduct', { brand })}
          caption={t('cart.brand.anyProductHint')}
          isSelected={isSameChoice(choice, brandOnlyChoice)}
          onSelect={() => onChange(brandOnlyChoice)}
          onSelectedLayout={onChoiceLayout}
        />
      )}
    </Fragment>
  ));
}

const styles = StyleSheet.create({ laterHeading: { marginTop: spacing.sm } });
