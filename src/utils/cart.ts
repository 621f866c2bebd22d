/** The user's choices in Cart Builder. The rows are derived from them and from the current recipes and fridge. */
import type { RecipeSelection } from '../navigation/types';
import type { FridgeCategory, Retailer } from '../services/types';
import type { AddedItem, CartRow } from './cartRows';
import { identifyFood } from './foodIdentity';
import type { Lexicon } from './Lexicon';
import { parseQuantity } from './quantityTotals';
import { sortByKey } from './sortByKey';

export interface Cart {
  recipes: RecipeSelection[];
  addedItems: AddedItem[];
  /** The rows that the user checked or unchecked. Every other row has its default. */
  overrides: { key: string; isChecked: boolean }[];
  /** Null for the preferred retailer. */
  retailer: Retailer | null;
}

/** Seasonings are last, because a cook often has them without listing them in the fridge. */
const CATEGORY_ORDER: FridgeCategory[] = [
  'produce',
  'meat',
  'dairy',
  'other',
  'sauce',
];

export const EMPTY_CART: Cart = {
  recipes: [],
  addedItems: [],
  overrides: [],
  retailer: null,
};

/** The same recipes keep every choice, at any servings. Other recipes keep only the added items. */
export function selectRecipes(cart: Cart, recipes: RecipeSelection[]): Cart {
  const joinIds = (selections: RecipeSelection[]) =>
    selections.map(({ recipeId }) => recipeId).join();
  return joinIds(cart.recipes) === joinIds(recipes)
    ? { ...cart, recipes }
    : { ...EMPTY_CART, recipes, addedItems: cart.addedItems };
}

export function isCheckedByDefault({ isAdded, isInFridge }: CartRow): boolean {
  return isAdded || !isInFridge;
}

/**
 * Orders rows as the cart shows them: what to buy, then what the fridge is short of, then what it holds. Within each,
 * `isByCategory` replaces the order of first use.
 */
export function sortRows(rows: CartRow[], isByCategory: boolean): CartRow[] {
  function rankStock(row: CartRow): number {
    if (isCheckedByDefault(row)) {
      return 0;
    }
    return row.shortfall.length > 0 ? 1 : 2;
  }
  // An item that the user added stays at the end, beside the button that added it.
  const rankCategory = ({ food, recipeTitles }: CartRow) =>
    recipeTitles.length > 0
      ? CATEGORY_ORDER.indexOf(food?.category ?? 'other')
      : CATEGORY_ORDER.length;
  return sortByKey(
    isByCategory ? sortByKey(rows, rankCategory) : rows,
    rankStock,
  );
}

export function isRowChecked(cart: Cart, row: CartRow): boolean {
  const override = cart.overrides.find(({ key }) => key === row.key);
  return override?.isChecked ?? isCheckedByDefault(row);
}

export function setRowsChecked(
  cart: Cart,
  keys: string[],
  isChecked: boolean,
): Cart {
  return {
    ...cart,
    overrides: [
      ...cart.overrides.filter(({ key }) => !keys.includes(key)),
      ...keys.map(key => ({ key, isChecked })),
    ],
  };
}

/** `text` is a name, optionally followed by a quantity: "우유 2개". */
export function addItem(cart: Cart, text: string, lexicon: Lexicon): Cart {
  const [, name = '', quantityText = ''] = /^(\D+)(\d.*)$/.exec(text) ?? [];
  const quantity = parseQuantity(quantityText, lexicon);
  const item = quantity
    ? { name: name.trim(), ...quantity }
    : { name: text, amount: null, unit: '' };
  return setRowsChecked(
    { ...cart, addedItems: [...cart.addedItems, item] },
    [identifyFood(item, lexicon).key],
    true,
  );
}

/** Removes the added items of the rows with these `keys`, and restores those rows' defaults. */
export function resetRows(cart: Cart, keys: string[], lexicon: Lexicon): Cart {
  return {
    ...cart,
    addedItems: cart.addedItems.filter(
      item => !keys.includes(identifyFood(item, lexicon).key),
    ),
    overrides: cart.overrides.filter(({ key }) => !keys.includes(key)),
  };
}
