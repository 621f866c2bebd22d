import React from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import type { BrandSearch } from '../../hooks/useBrandSearch';
import { radius } from '../../theme';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { ProductOptions } from './ProductOptions';

const PRODUCT_OPTION_HEIGHT = 66;

interface BrandResultsProps {
  search: BrandSearch;
  onChoiceLayout(event: LayoutChangeEvent): void;
}

export function BrandResults({ search, onChoiceLayout }: BrandResultsProps) {
  const { t } = useTranslation();
  const { status, brand, products, choice } = search;
  if (status === 'unavailable') {
    return (
      <Banner
        icon="cloud-off-outline"
        message={t('cart.brand.unavailable')}
        action={{ label: t('common.retry'), onPress: search.retrySearch }}
      />
    );
  }
  if (status === 'loading') {
    return (
      <Skeleton count={3}>
        <SkeletonBlock
          height={PRODUCT_OPTION_HEIGHT}
          borderRadius={radius.card}
        />
      </Skeleton>
    );
  }
  if (products.length === 0 && brand === '') {
    return (
      <EmptyState
        isCompact
        illustration="tag"
        title={t('cart.brand.promptTitle')}
        message={t('cart.brand.promptMessage')}
      />
    );
  }
  if (products.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="search"
        gradient="sky"
        title={t('cart.brand.noProductsTitle', { brand })}
        message={t('cart.brand.noProductsMessage')}
      />
    );
  }
  return (
    <ProductOptions
      brand={brand}
      products={products}
      hasKnownNeed={search.hasKnownNeed}
      choice={choice}
      onChange={search.selectChoice}
      onChoiceLayout={onChoiceLayout}
    />
  );
}
