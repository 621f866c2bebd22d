import { getChoseong } from 'es-hangul';

/** Makes text comparable whatever its case, spacing, width or Hangul composition. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
    .replace(/[\s\u200B-\u200D\uFEFF]/g, '')
    .toLowerCase();
}

/** Counts code points after NFC composition, as the server does for its length limits. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC')].length;
}

/** Returns a predicate for text that contains `query`. A consonant matches any syllable that starts with it: ㄱㅊ finds 김치. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const queryCharacters = [...normalizeText(query)];
  const pattern = new RegExp(queryCharacters.map(toCharacterPattern).join(''));
  // Recipes repeat the same few ingredient names, and normalizing them dominates a search.
  const isMatchByText = new Map<string, boolean>();
  return text => {
    const isMatch =
      isMatchByText.get(text) ?? pattern.test(normalizeText(text));
    isMatchByText.set(text, isMatch);
    return isMatch;
  };
}

const FIRST_SYLLABLE_CODE = 0xac00;
const SYLLABLES_PER_CONSONANT = 588;

const syllableRangeByConsonant = new Map(
  Array.from({ length: 19 }, (_, index) => {
    const firstSyllable = String.fromCharCode(
      FIRST_SYLLABLE_CODE + index * SYLLABLES_PER_CONSONANT,
    );
    const lastSyllable = String.fromCharCode(
      FIRST_SYLLABLE_CODE + (index + 1) * SYLLABLES_PER_CONSONANT - 1,
    );
    return [getChoseong(firstSyllable), `${firstSyllable}-${lastSyllable}`];
  }),
);

function toCharacterPattern(character: string): string {
  const syllableRange = syllableRangeByConsonant.get(character);
  return syllableRange
    ? `[${character}${syllableRange}]`
    : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}
