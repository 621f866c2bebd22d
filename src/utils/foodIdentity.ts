import type { Food } from '../services/types';
import type { Lexicon } from './Lexicon';
import { normalizeText } from './text';

/** An ingredient, a fridge item or a typed name. */
export interface NamedFood {
  name: string;
  foodId?: string | null;
}

export interface FoodIdentity {
  food: Food | undefined;
  /** The food id, or `nameKey` for a name that matches no food. Synonyms share it. */
  key: string;
  /** The normalized plain name. */
  nameKey: string;
  /** False for water and the like. */
  isPurchasable: boolean;
}

// Recipes repeat the same few names, and normalizing them dominates a scan of every recipe.
const nameMatchesByLexicon = new WeakMap<
  Lexicon,
  Map<string, Pick<FoodIdentity, 'food' | 'nameKey'>>
>();

function matchName(name: string, lexicon: Lexicon) {
  const matchByName = nameMatchesByLexicon.get(lexicon) ?? new Map();
  let match: Pick<FoodIdentity, 'food' | 'nameKey'> = matchByName.get(name);
  if (!match) {
    match = {
      food: lexicon.findFood(name),
      nameKey: normalizeText(lexicon.getPlainName(name)),
    };
    nameMatchesByLexicon.set(lexicon, matchByName.set(name, match));
  }
  return match;
}

export function identifyFood(
  { name, foodId }: NamedFood,
  lexicon: Lexicon,
): FoodIdentity {
  const match = matchName(name, lexicon);
  const food = lexicon.getFood(foodId) ?? match.food;
  return {
    food,
    key: food?.id ?? match.nameKey,
    nameKey: match.nameKey,
    isPurchasable: food?.isPurchasable ?? true,
  };
}
