import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type {
  AlternativesQuery,
  ProductSource,
} from '../services/productSource';
import { createRequiredContext } from '../utils/createRequiredContext';

const STALE_TIME_MS = 60 * 60 * 1000;

export const [ProductSourceContext, useProductSource] =
  createRequiredContext<ProductSource>('ProductSourceContext');

/** Keeps the previous result as placeholder data while a changed `query` loads. */
export function useAlternatives(query: AlternativesQuery) {
  const productSource = useProductSource();
  return useQuery({
    queryKey: ['alternatives', query],
    queryFn: () => productSource.findAlternatives(query),
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}
