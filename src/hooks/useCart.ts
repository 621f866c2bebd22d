import { useAtom } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSelection } from '../navigation/types';
import { cartAtom } from '../store/shopping';
import {
  isRowChecked,
  selectRecipes,
  sortRows,
  type Cart,
} from '../utils/cart';
import { buildCartRows } from '../utils/cartRows';
import { useFridgeStock } from './useFridgeStock';
import { useLexicon } from './useLexicon';
import { useProfile } from './useProfile';
import { useRecords } from './useRecords';
import { useToast } from './useToast';

export type CartState = ReturnType<typeof useCart>;

/** The stored cart with `selections` as its recipes, or with its own recipes if `selections` is undefined. */
export function useCart(selections: RecipeSelection[] | undefined) {
  const [storedCart, setStoredCart] = useAtom(cartAtom);
  const recipes = useRecords('recipes');
  const fridgeStock = useFridgeStock();
  const lexicon = useLexicon();
  const { preferredRetailer } = useProfile();
  const showToast = useToast();
  const { t } = useTranslation();
  const cart = selections ? selectRecipes(storedCart, selections) : storedCart;

  const portions = useMemo(
    () =>
      cart.recipes.flatMap(({ recipeId, servings }) => {
        const recipe = recipes.find(({ id }) => id === recipeId);
        return recipe ? [{ recipe, servings }] : [];
      }),
    [cart.recipes, recipes],
  );
  const { addedItems } = cart;
  const rows = useMemo(
    () =>
      sortRows(
        buildCartRows({ portions, addedItems }, fridgeStock, lexicon),
        portions.length > 1,
      ),
    [addedItems, fridgeStock, lexicon, portions],
  );

  return {
    cart,
    portions,
    rows,
    checkedRows: rows.filter(row => isRowChecked(cart, row)),
    retailer: cart.retailer ?? preferredRetailer,
    saveCart(changedCart: Cart): void {
      setStoredCart(changedCart).catch(() =>
        showToast({ message: t('errors.storage') }),
      );
    },
  };
}
