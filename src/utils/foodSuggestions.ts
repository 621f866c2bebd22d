import type { Language } from '../i18n';
import type { Food } from '../services/types';
import type { Lexicon } from './Lexicon';
import { sortByKey } from './sortByKey';
import { createTextMatcher, normalizeText } from './text';

const MAX_SUGGESTION_COUNT = 12;
/** Among equal matches, a food's own name precedes a synonym. */
const SYNONYM_PENALTY = 0.5;

export interface FoodSuggestion {
  food: Food;
  name: string;
}

/** The name of a food or a unit. */
export function getLocalName(
  { nameKo, nameEn }: { nameKo: string; nameEn: string },
  language: Language,
): string {
  return language === 'ko' ? nameKo : nameEn;
}

/**
 * Returns the foods with a name that contains `query`: an equal name first, then one that starts with it, and
 * otherwise by frequency of use. Each has the name that matched, so 계란 is not replaced by 달걀.
 */
export function suggestFoods(
  query: string,
  lexicon: Lexicon,
  language: Language,
): FoodSuggestion[] {
  const normalizedQuery = normalizeText(query);
  const matchesQuery = createTextMatcher(query);
  function rankName(name: string): number {
    const normalizedName = normalizeText(name);
    if (normalizedName === normalizedQuery) {
      return 0;
    }
    return matchesQuery(normalizedName.slice(0, normalizedQuery.length))
      ? 1
      : 2;
  }

  const suggestions = lexicon.foods.flatMap(food => {
    const localName = getLocalName(food, language);
    const names = [localName, ...food.aliases].filter(matchesQuery);
    const [name] = sortByKey(names, rankName);
    if (!name || !food.isPurchasable) {
      return [];
    }
    const rank = rankName(name) + (name === localName ? 0 : SYNONYM_PENALTY);
    return [{ food, name, rank }];
  });
  return sortByKey(suggestions, ({ rank }) => rank)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ food, name }) => ({
      food,
      name: name.charAt(0).toUpperCase() + name.slice(1),
    }));
}
