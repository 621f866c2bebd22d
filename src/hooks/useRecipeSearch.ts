import { useMemo } from 'react';

import type { Recipe } from '../services/types';
import { searchRecipes } from '../utils/recipeSearch';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 100;

/** The `recipes` that match `query`, searched once typing pauses so that the field stays responsive. */
export function useRecipeSearch(
  recipes: readonly Recipe[],
  query: string,
): readonly Recipe[] {
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  return useMemo(
    () => searchRecipes(recipes, debouncedQuery),
    [debouncedQuery, recipes],
  );
}
