import type { Language } from '../i18n';
import type { Food } from '../services/types';
import type { Lexicon } from './Lexicon';
import { sortByKey } from './sortByKey';
import { createTextMatcher, normalizeText } from './text';

const MAX_SUGGESTION_COUNT = 12;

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
    const names = [getLocalName(food, language), ...food.aliases];
    const [name] = sortByKey(names.filter(matchesQuery), rankName);
    return name && food.isPurchasable ? [{ food, name }] : [];
  });
  return sortByKey(suggestions, ({ name }) => rankName(name)).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
