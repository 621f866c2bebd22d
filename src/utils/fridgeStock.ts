import type { Food, FridgeItem, Recipe } from '../services/types';
import type { CalendarDate } from './dates';
import { getExpiryStatus } from './expiry';
import {
  identifyFood,
  type FoodIdentity,
  type NamedFood,
} from './foodIdentity';
import type { Lexicon } from './Lexicon';

/** What the fridge holds. An item that is expired or has a quantity of 0 is not usable. */
export interface FridgeStock {
  /** The usable items that expire within 2 days. */
  expiringItems: readonly FridgeItem[];
  /** The usable items that match one of `ingredients`, each once. */
  findItems(ingredients: readonly NamedFood[]): FridgeItem[];
  hasIngredient(ingredient: NamedFood): boolean;
  /** Counts each purchasable food once, as the cart lists it. */
  countAtHand(recipe: { ingredients: readonly NamedFood[] }): {
    atHandCount: number;
    totalCount: number;
  };
  /** The recipes that use one of `fridgeItems`, usable or not, in their given order, up to `maxCount`. */
  findRecipesUsing(
    recipes: readonly Recipe[],
    fridgeItems: readonly FridgeItem[],
    maxCount?: number,
  ): Recipe[];
}

/** The food itself, because its id can equal the name of another food: "radish" is not the food `radish`. */
function listMatchKeys({ food, nameKey }: FoodIdentity): (Food | string)[] {
  return food ? [food, nameKey] : [nameKey];
}

/** Returns a lookup of the `items` that are the same food as an identity, or have the same normalized name. */
function indexItems(items: readonly FridgeItem[], lexicon: Lexicon) {
  const itemsByKey = new Map<Food | string, FridgeItem[]>();
  for (const item of items) {
    for (const key of listMatchKeys(identifyFood(item, lexicon))) {
      itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
    }
  }
  return {
    // Runs for every ingredient of every recipe, so it builds no list of keys.
    hasMatch: ({ food, nameKey }: FoodIdentity) =>
      itemsByKey.has(nameKey) || (food !== undefined && itemsByKey.has(food)),
    findMatches: (identity: FoodIdentity) =>
      listMatchKeys(identity).flatMap(key => itemsByKey.get(key) ?? []),
  };
}

export function createFridgeStock(
  items: readonly FridgeItem[],
  lexicon: Lexicon,
  today: CalendarDate,
): FridgeStock {
  const identify = (namedFood: NamedFood) => identifyFood(namedFood, lexicon);
  const usableItems = items.filter(
    ({ quantity, expiresOn }) =>
      quantity > 0 && getExpiryStatus(expiresOn, today) !== 'expired',
  );
  const usableIndex = indexItems(usableItems, lexicon);
  return {
    expiringItems: usableItems.filter(
      ({ expiresOn }) => getExpiryStatus(expiresOn, today) === 'expiring',
    ),
    findItems: ingredients => [
      ...new Set(ingredients.map(identify).flatMap(usableIndex.findMatches)),
    ],
    hasIngredient: ingredient => usableIndex.hasMatch(identify(ingredient)),
    countAtHand({ ingredients }) {
      const purchasableKeys = new Set<string>();
      const atHandKeys = new Set<string>();
      for (const ingredient of ingredients) {
        const identity = identify(ingredient);
        if (identity.isPurchasable) {
          purchasableKeys.add(identity.key);
          if (usableIndex.hasMatch(identity)) {
            atHandKeys.add(identity.key);
          }
        }
      }
      return { atHandCount: atHandKeys.size, totalCount: purchasableKeys.size };
    },
    findRecipesUsing(recipes, fridgeItems, maxCount = Infinity) {
      if (fridgeItems.length === 0) {
        return [];
      }
      const { hasMatch } = indexItems(fridgeItems, lexicon);
      const matches: Recipe[] = [];
      for (const recipe of recipes) {
        if (matches.length === maxCount) {
          break;
        }
        if (recipe.ingredients.some(each => hasMatch(identify(each)))) {
          matches.push(recipe);
        }
      }
      return matches;
    },
  };
}
