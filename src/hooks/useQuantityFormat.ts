import { useCallback } from 'react';

import type { Quantity } from '../utils/quantities';
import { formatQuantities } from '../utils/quantityText';
import { useLanguage } from './useLanguage';
import { useLexicon } from './useLexicon';

export type QuantityFormat = (quantities: readonly Quantity[]) => string;

/** Returns a function that formats quantities with their units in the app's language. */
export function useQuantityFormat(): QuantityFormat {
  const lexicon = useLexicon();
  const language = useLanguage();
  return useCallback(
    quantities => formatQuantities(quantities, lexicon, language),
    [language, lexicon],
  );
}
