"""Resolves a brand as people type it."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sokuri.products.brands import BRAND_CACHE_SIZE, Brand, create_brand_key, get_brand, get_brands, split_brand_words

# Lengths count keystrokes: Latin letters, or the jamo of Hangul syllables.
MIN_PARTIAL_LENGTH = 3
MIN_ONE_TYPO_LENGTH = 5
MIN_TWO_TYPO_LENGTH = 10

# A consonant is one key whether it begins or ends a syllable: 오뚝 is what the keyboard shows on the way to 오뚜기.
INITIAL_BY_FINAL_CONSONANT = str.maketrans("ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ", "ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ")
# People romanize a Korean vowel in several ways: Soonchang and Sunchang, Cheongjeong and Chungjung.
VOWEL_BY_DIGRAPH = {"oo": "u", "eo": "u", "ee": "i", "ae": "e"}
# A Latin word or one syllable: Hangul words are often typed without spaces between them.
TOKEN_PATTERN = re.compile(r"[A-Za-z]+|\w")

BrandIndex = Mapping[str, Brand]


def match_brand(text: str, preferred_names: Iterable[str] = ()) -> Brand | None:
    """Return the brand that `text` names, or None. Of equally good matches, the first of `preferred_names` wins."""
    keystrokes = convert_to_keystrokes(text)
    if not keystrokes:
        return None
    index = create_index([*map(get_brand, preferred_names), *get_brands().values()])
    return (
        index.get(keystrokes)
        or match_partial_name(keystrokes, index)
        or match_misspelled_name(keystrokes, index)
        or match_phrase(text, index)
    )


@lru_cache(maxsize=BRAND_CACHE_SIZE)
def convert_to_keystrokes(text: str) -> str:
    keystrokes = unicodedata.normalize("NFD", create_brand_key(text)).translate(INITIAL_BY_FINAL_CONSONANT)
    for digraph, vowel in VOWEL_BY_DIGRAPH.items():
        keystrokes = keystrokes.replace(digraph, vowel)
    return keystrokes


def create_index(brands: Iterable[Brand]) -> BrandIndex:
    """Return `brands` by the keystrokes of each spelling, in the given order."""
    index: dict[str, Brand] = {}
    for brand in brands:
        for spelling in brand.spellings:
            index.setdefault(convert_to_keystrokes(spelling), brand)
    return index


def match_partial_name(keystrokes: str, index: BrandIndex) -> Brand | None:
    if len(keystrokes) < MIN_PARTIAL_LENGTH:
        return None
    return next((brand for spelling, brand in index.items() if spelling.startswith(keystrokes)), None)


def match_misspelled_name(keystrokes: str, index: BrandIndex) -> Brand | None:
    if len(keystrokes) < MIN_ONE_TYPO_LENGTH:
        return None
    max_distance = 2 if len(keystrokes) >= MIN_TWO_TYPO_LENGTH else 1
    match = process.extractOne(keystrokes, list(index), scorer=OSA.distance, score_cutoff=max_distance)
    return index[match[0]] if match else None


def match_phrase(text: str, index: BrandIndex) -> Brand | None:
    """Match a brand that other text follows, as in `해찬들고추장`. In `CJ 백설`, the second brand is the more exact."""
    brand, remaining_tokens = split_leading_brand(TOKEN_PATTERN.findall(" ".join(split_brand_words(text))), index)
    if brand is None:
        return None
    second_brand, _ = split_leading_brand(remaining_tokens, index)
    return second_brand if second_brand and second_brand.company == brand.company else brand


def split_leading_brand(tokens: list[str], index: BrandIndex) -> tuple[Brand | None, list[str]]:
    """Return the brand that the longest prefix of `tokens` spells, and the remaining tokens."""
    for token_count in range(len(tokens), 0, -1):
        prefix = "".join(tokens[:token_count])
        # One syllable, such as 돌, begins too many unrelated words.
        if len(prefix) > 1 and (brand := index.get(convert_to_keystrokes(prefix))):
            return brand, tokens[token_count:]
    return None, tokens
