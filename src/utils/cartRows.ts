import type { Food, Recipe } from '../services/types';
import { identifyFood, type NamedFood } from './foodIdentity';
import type { FridgeStock } from './fridgeStock';
import type { Lexicon } from './Lexicon';
import { scaleQuantity, type Quantity } from './quantities';
import { findShortfall, sumQuantities } from './quantityTotals';

export interface RecipePortion {
  recipe: Recipe;
  servings: number;
}

/** An item that the user typed into the cart. */
export type AddedItem = NamedFood & Quantity;

/** One food of the cart. */
export interface CartRow {
  /** The `FoodIdentity` key. */
  key: string;
  /** In the recipe's words. */
  name: string;
  /** What a Korean shop calls it. */
  shopName: string;
  food: Food | undefined;
  need: Quantity[];
  stock: Quantity[];
  shortfall: Quantity[];
  /** What checking the row buys: the shortfall if there is one, or else the need. */
  purchase: Quantity[];
  isInFridge: boolean;
  isAdded: boolean;
  recipeTitles: string[];
}

/** `recipeTitle` is null for an added item. */
type CartLine = NamedFood & Quantity & { recipeTitle: string | null };

interface CartContents {
  portions: readonly RecipePortion[];
  addedItems: readonly AddedItem[];
}

function listLines(
  { portions, addedItems }: CartContents,
  lexicon: Lexicon,
): CartLine[] {
  const recipeLines = portions.flatMap(({ recipe, servings }) =>
    recipe.ingredients
      .filter(ingredient => identifyFood(ingredient, lexicon).isPurchasable)
      .map(ingredient => ({
        ...scaleQuantity(ingredient, servings / recipe.servings),
        // An amount that may be misread is not counted.
        ...(ingredient.needsReview && { amount: null, unit: '' }),
        recipeTitle: recipe.title,
      })),
  );
  const addedLines = addedItems.map(item => ({ ...item, recipeTitle: null }));
  return [...recipeLines, ...addedLines];
}

function buildRow(
  lines: [CartLine, ...CartLine[]],
  fridgeStock: FridgeStock,
  lexicon: Lexicon,
): CartRow {
  const { key, food, plainName: name } = identifyFood(lines[0], lexicon);
  const stockQuantities = fridgeStock
    .findItems(lines)
    .map(({ quantity, unit }) => ({ amount: quantity, unit }));
  const isInFridge = stockQuantities.length > 0;
  const need = sumQuantities(lines, lexicon);
  const isAdded = lines.some(({ recipeTitle }) => recipeTitle === null);
  // The user asked to buy an added item, whatever the fridge holds.
  const shortfall =
    isInFridge && !isAdded
      ? findShortfall(lines, stockQuantities, food, lexicon)
      : [];
  const recipeTitles = lines.flatMap(({ recipeTitle }) => recipeTitle ?? []);
  return {
    key,
    name,
    shopName: food?.nameKo ?? name,
    food,
    need,
    stock: sumQuantities(stockQuantities, lexicon),
    shortfall,
    purchase: shortfall.length > 0 ? shortfall : need,
    isInFridge,
    isAdded,
    recipeTitles: [...new Set(recipeTitles)],
  };
}

/** Returns one row for each food, in order of first use. */
export function buildCartRows(
  contents: CartContents,
  fridgeStock: FridgeStock,
  lexicon: Lexicon,
): CartRow[] {
  const linesByKey = new Map<string, [CartLine, ...CartLine[]]>();
  for (const line of listLines(contents, lexicon)) {
    const { key } = identifyFood(line, lexicon);
    const lines = linesByKey.get(key);
    linesByKey.set(key, lines ? [...lines, line] : [line]);
  }
  return [...linesByKey.values()].map(lines =>
    buildRow(lines, fridgeStock, lexicon),
  );
}
