import type { Ingredient } from '../services/types';
import type { Lexicon } from './Lexicon';
import { sortByKey } from './sortByKey';
import { normalizeText } from './text';

const KOREAN_PARTICLES =
  '을|를|은|는|이랑|이나|이|가|과|와|랑|도|만|의|에|으로|로|부터|까지|하고|나|등';
/** A particle, an English plural or nothing, and then the end of the word. */
const WORD_END = `(?=(?:(?:${KOREAN_PARTICLES}){1,2}|e?s)?(?![a-z가-힣]))`;
const WORD_START = '(?<![a-z가-힣])';

/** Returns the ingredients that `step` mentions, in the recipe's order. */
export function findStepIngredients(
  step: string,
  ingredients: readonly Ingredient[],
  lexicon: Lexicon,
): Ingredient[] {
  const ingredientsByTerm = indexTerms(ingredients, lexicon);
  const mentioned = new Set<Ingredient>();
  let unmatchedText = step.normalize('NFC').toLowerCase();
  // The longest term consumes its text first, so that 청양고추 does not also count as 고추.
  for (const term of sortByKey(
    [...ingredientsByTerm.keys()],
    key => -key.length,
  )) {
    const remainingText = unmatchedText.replace(createTermPattern(term), '|');
    if (remainingText !== unmatchedText) {
      ingredientsByTerm.get(term)?.forEach(match => mentioned.add(match));
      unmatchedText = remainingText;
    }
  }
  return ingredients.filter(ingredient => mentioned.has(ingredient));
}

/** A term belongs to the ingredients that it names most directly. */
function indexTerms(
  ingredients: readonly Ingredient[],
  lexicon: Lexicon,
): Map<string, Ingredient[]> {
  const termSourcesByPriority: ((ingredient: Ingredient) => string[])[] = [
    ({ name, group }) => [name, ...listGroupNames(group)],
    ({ name }) => [lexicon.removePreparationWords(name)],
    ingredient => lexicon.findIngredientFood(ingredient)?.aliases ?? [],
    ({ name }) => listShortNames(lexicon.removePreparationWords(name)),
  ];
  const ingredientsByTerm = new Map<string, Ingredient[]>();
  for (const listTerms of termSourcesByPriority) {
    const claimedTerms = new Set(['', ...ingredientsByTerm.keys()]);
    for (const ingredient of ingredients) {
      for (const term of listTerms(ingredient).map(normalizeText)) {
        if (!claimedTerms.has(term)) {
          const matches = ingredientsByTerm.get(term) ?? [];
          ingredientsByTerm.set(term, [...matches, ingredient]);
        }
      }
    }
  }
  return ingredientsByTerm;
}

/** A step calls the group "양념장 재료" 양념장 or 양념. */
function listGroupNames(group: string): string[] {
  const name = group.replace(/\s*재료$|^for the /i, '');
  return [
    name,
    name.replace(/양념장?$/, '양념'),
    name.replace(/양념$/, '양념장'),
  ];
}

/** A step may shorten a name to its head noun: 김치 for 신김치, 고기 for 돼지고기 목살, oil for olive oil. */
function listShortNames(name: string): string[] {
  const words = name
    .normalize('NFC')
    .split(/[\s(),]+/)
    .filter(Boolean);
  if (!/[가-힣]/.test(name)) {
    return words.slice(-1).flatMap(word => [word, word.replace(/s$/, '')]);
  }
  return words.flatMap(word =>
    [...word].map((_, index) => word.slice(index)).slice(0, -1),
  );
}

/** Korean joins nouns without a space (다진마늘), so only a one-syllable or Latin term must start a word. */
function createTermPattern(term: string): RegExp {
  const characters = [...term].map(character =>
    character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  const start = /^[가-힣]{2}/.test(term) ? '' : WORD_START;
  return new RegExp(start + characters.join('\\s?') + WORD_END, 'g');
}
