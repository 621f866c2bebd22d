import { useState } from 'react';

import {
  chooseBrandOnly,
  chooseProduct,
  type BrandChoice,
} from '../utils/brandChoice';
import { normalizeText } from '../utils/text';
import { useAlternatives } from './useAlternatives';
import { useDebouncedValue } from './useDebouncedValue';

const TYPING_DELAY_MS = 250;

export type BrandSearch = ReturnType<typeof useBrandSearch>;

/** The state of the brand sheet. `choice` is the user's selection, or else the best product of the typed brand. */
export function useBrandSearch(
  shopName: string,
  grams: number,
  savedChoice: BrandChoice | undefined,
) {
  const [text, setText] = useState(savedChoice?.brand ?? '');
  const [selectedChoice, setSelectedChoice] = useState(savedChoice);
  const typedBrand = normalizeText(text) ? text.normalize('NFC').trim() : '';
  const queriedBrand = useDebouncedValue(typedBrand, TYPING_DELAY_MS);
  const query = useAlternatives({
    name: shopName,
    brand: queriedBrand,
    grams: Math.round(grams),
  });

  const isCurrent = queriedBrand === typedBrand && !query.isPlaceholderData;
  const result = isCurrent ? query.data : undefined;
  const brand = result?.brand ?? typedBrand;
  const products = result?.products ?? [];

  function getStatus() {
    if (result) {
      return 'loaded';
    }
    return query.isError || query.isPaused ? 'unavailable' : 'loading';
  }

  function getDefaultChoice(): BrandChoice | undefined {
    const [bestProduct] = products;
    if (brand === '') {
      return undefined;
    }
    return bestProduct ? chooseProduct(bestProduct) : chooseBrandOnly(brand);
  }

  return {
    text,
    brand,
    products,
    status: getStatus(),
    suggestedBrands: query.data?.suggestedBrands ?? [],
    hasKnownNeed: grams > 0,
    choice: selectedChoice ?? getDefaultChoice(),
    selectChoice: setSelectedChoice,
    retrySearch: query.refetch,
    changeText(newText: string): void {
      setText(newText);
      setSelectedChoice(undefined);
    },
  } as const;
}
