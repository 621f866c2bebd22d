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
  /** The name without its preparation words. */
  plainName: string;
  /** The normalized `plainName`. */
  nameKey: string;
  /** False for water and the like. */
  isPurchasable: boolean;
}

function createIdentity(
  food: Food | undefined,
  { plainName, nameKey }: Pick<FoodIdentity, 'plainName' | 'nameKey'>,
): FoodIdentity {
  return {
    food,
    key: food?.id ?? nameKey,
    plainName,
    nameKey,
    isPurchasable: food?.isPurchasable ?? true,
  };
}

// Recipes repeat the same few names, and normalizing them dominates a scan of every recipe.
const identitiesByLexicon = new WeakMap<Lexicon, Map<string, FoodIdentity>>();

function identifyName(name: string, lexicon: Lexicon): FoodIdentity {
  const identityByName =
    identitiesByLexicon.get(lexicon) ?? new Map<string, FoodIdentity>();
  let identity = identityByName.get(name);
  if (!identity) {
    const plainName = lexicon.getPlainName(name);
    const nameKey = normalizeText(plainName);
    identity = createIdentity(lexicon.findFood(name), { plainName, nameKey });
    identitiesByLexicon.set(lexicon, identityByName.set(name, identity));
  }
  return identity;
}

/** Prefers the server's match, `foodId`, to the food that `name` matches. */
export function identifyFood(
  { name, foodId }: NamedFood,
  lexicon: Lexicon,
): FoodIdentity {
  const identity = identifyName(name, lexicon);
  if (foodId === identity.food?.id) {
    return identity;
  }
  return createIdentity(lexicon.getFood(foodId) ?? identity.food, identity);
}
