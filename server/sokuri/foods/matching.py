"""Resolves an ingredient's name to a food. A wrong match is worse than none, so a substring alone never matches."""

import re
from collections.abc import Iterator, Mapping
from functools import cache, lru_cache
from itertools import groupby, islice

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sokuri.foods.modifiers import (
    BOILING_PREFIXES,
    CLASS_NAMES,
    DRYING_PREFIXES,
    FOLIAGE_SUFFIXES,
    NEUTRAL_PREFIXES,
    NEUTRAL_SUFFIXES,
    POWDER_AFFIXES,
    STATE_WORDS,
)
from sokuri.foods.spelling import create_phonetic_key, list_variants
from sokuri.foods.table import Food, Role, get_foods
from sokuri.foods.text import create_key, normalize_characters
from sokuri.foods.units import find_unit

MAX_NAME_LENGTH = 100
# These bound the lookups for one name, since a sync request can hold 10,000 names.
MAX_KEY_COUNT = 24
MAX_QUALIFIER_COUNT = 3
MAX_WORD_COUNT = 10
MAX_FINAL_NAME_LENGTH = 16
MAX_LEAFY_FOOD_GRAMS_PER_ML = 0.45
# In syllables. Shorter names and prefixes form other foods: 돼지감자, 산딸기.
MIN_MISSPELLED_NAME_LENGTH = 3
MIN_MISTYPED_NAME_LENGTH = 5
MIN_UNKNOWN_PREFIX_LENGTH = 2
MIN_PREFIXED_NAME_LENGTH_BY_CATEGORY = {"sauce": 2, "produce": 3, "meat": 3}
# In letters. Shorter names are one edit from other words: batter, paste.
MIN_MISTYPED_ENGLISH_NAME_LENGTH = 7

# "소고기(양지)", "[냉동] 새우"
BRACKETED_TEXT = re.compile(r"[(\[]([^()\[\]]*)[)\]]?")
# "맛술 또는 청주", "butter or margarine", "맛술/청주", "onion, chopped", "oil for frying"
TRAILING_CLAUSE = re.compile(r"(?:또는|혹은|\s(?:or|for|plus|such as)\s|(?<=[가-힣])or|(?<!\d)/|,).*")
# "홍고추1개", "스팸 200g", "닭 9호", "설탕 1과 1/2큰술"
TRAILING_QUANTITY = re.compile(r"(?<=[가-힣])\s*\d(?:[\d./⁄~ -]|[과와] ?\d)*[가-힣a-z]{0,4}(?: ?(?:반|정도|분량))?$")
# "콩나물한줌", "두부반모": what follows the numeral must be a unit.
NATIVE_QUANTITY = re.compile(r"(?P<name>.+)(?:[한두세네열반]|다섯|여섯)(?P<unit>.{1,4})")
# "달걀 삶은 것", "표고버섯말린것"
TRAILING_STATE = re.compile(r"^(.+)(삶은|말린|마른|찐|구운|볶은) ?것$")
# "표고 불린 물", "면 삶을 물"
COOKING_WATER = re.compile(r"^.+(?:불린|불릴|삶은|삶는|삶을|데친|데칠) ?물$")
# "all-purpose", "confectioners'", "🧄마늘"
PUNCTUATION = re.compile(r"[^\w\s]|_")
# "국거리용소고기", "장식용 파슬리"
PURPOSE_PREFIX = re.compile(r"^[가-힣]{1,5}?용")
# "돼지고기찌개용", "소고기구이감": the purpose is at least two syllables long.
PURPOSE_SUFFIX_LENGTHS = (3, 4, 5)
PURPOSE_ENDINGS = ("용", "감", "거리")


class AffixSearch:
    """Looks up the parts of one name without their modifiers, and tries at most `MAX_KEY_COUNT` keys in total."""

    def __init__(self) -> None:
        self.remaining_key_count = MAX_KEY_COUNT

    def find_food(self, key: str) -> Food | None:
        for candidate in islice(generate_shorter_keys(key), self.remaining_key_count):
            self.remaining_key_count -= 1
            if food := find_alias(candidate) or match_equivalent_form(candidate):
                return food
        return None

    def can_skip(self, word: str) -> bool:
        """Whether `word` is known to be neither a state nor a food, unlike those in 튀긴 두부 and 딸기 우유."""
        return not is_state(word) and self.find_food(word) is None and self.remaining_key_count > 0


def match_food(name: str) -> Food | None:
    """Return the food that `name` refers to, or None if it is unknown."""
    text = normalize_characters(name).casefold()
    return match_text(text) if len(text) <= MAX_NAME_LENGTH else None


@lru_cache(maxsize=4096)
def match_text(text: str) -> Food | None:
    name = TRAILING_QUANTITY.sub("", TRAILING_CLAUSE.sub("", BRACKETED_TEXT.sub(" ", text)).strip())
    words = split_name(COOKING_WATER.sub("물", TRAILING_STATE.sub(r"\2 \1", name)))
    key = "".join(words)
    # A qualifier can select a part or a state: 달걀(노른자), 표고버섯(말린 것).
    for qualifier in BRACKETED_TEXT.findall(text)[:MAX_QUALIFIER_COUNT]:
        qualifier_key = "".join(split_name(qualifier)).removesuffix("것")
        if food := find_alias(key + qualifier_key) or find_alias(qualifier_key + key):
            return food
    search = AffixSearch()
    return (
        search.find_food(key)
        or match_repeated_name(key)
        or match_final_words(words, search)
        or match_prefixed_name(key, search)
        or match_misspelled_name(key)
    )


def split_name(name: str) -> list[str]:
    return PUNCTUATION.sub(" ", name).split()


@cache
def get_alias_index() -> Mapping[str, Food]:
    return {"".join(split_name(create_key(alias))): food for food in get_foods().values() for alias in food.aliases}


def find_alias(key: str) -> Food | None:
    index = get_alias_index()
    return index.get(key) or next((index[variant] for variant in list_variants(key) if variant in index), None)


@cache
def get_phonetic_index() -> Mapping[str, Food]:
    aliases = get_alias_index()
    return {create_phonetic_key(key): food for key, food in aliases.items() if len(key) >= MIN_MISSPELLED_NAME_LENGTH}


@cache
def group_phonetic_keys() -> Mapping[str, list[str]]:
    """Return the keys by their first letter or jamo, which is rarely mistyped: custard is not mustard."""
    return {initial: list(keys) for initial, keys in groupby(sorted(get_phonetic_index()), key=lambda key: key[0])}


def generate_shorter_keys(key: str) -> Iterator[str]:
    """Yield `key` without as few modifiers as possible first, so that 냉동다진마늘 is 다진마늘."""
    keys = {key}
    seen_keys = {key, ""}
    while keys:
        yield from sorted(keys, key=lambda candidate: (-len(candidate), candidate))
        keys = {shorter for candidate in keys for shorter in remove_one_affix(candidate)} - seen_keys
        seen_keys |= keys


def remove_one_affix(key: str) -> Iterator[str]:
    yield from NEUTRAL_PREFIXES.remove_from_start(key)
    yield from NEUTRAL_SUFFIXES.remove_from_end(key)
    yield from BOILING_PREFIXES.remove_from_start(key)
    if purpose := PURPOSE_PREFIX.match(key):
        yield key[purpose.end() :]
    if key.endswith(PURPOSE_ENDINGS):
        yield from (key[:-length] for length in PURPOSE_SUFFIX_LENGTHS)
    if (quantity := NATIVE_QUANTITY.fullmatch(key)) and find_unit(quantity["unit"]):
        yield quantity["name"]


def match_equivalent_form(key: str) -> Food | None:
    """Remove a modifier that changes most foods, but not this one: 건당면, ground cumin, basil leaves."""
    for shorter in DRYING_PREFIXES.remove_from_start(key):
        if (food := find_alias(shorter)) and food.is_dry:
            return food
    for shorter in POWDER_AFFIXES.remove_from_start(key) + POWDER_AFFIXES.remove_from_end(key):
        if (food := find_alias(shorter)) and food.role in (Role.SPICE, Role.POWDER):
            return food
    for shorter in FOLIAGE_SUFFIXES.remove_from_end(key):
        if (food := find_alias(shorter)) and food.grams_per_ml <= MAX_LEAFY_FOOD_GRAMS_PER_ML:
            return food
    return None


def match_repeated_name(key: str) -> Food | None:
    """Match two names of one food: 밀가루중력분."""
    aliases = get_alias_index()
    for index in range(max(1, len(key) - MAX_FINAL_NAME_LENGTH), len(key)):
        food = aliases.get(key[:index])
        if food and food is aliases.get(key[index:]):
            return food
    return None


def match_final_words(words: list[str], search: AffixSearch) -> Food | None:
    """Skip unknown leading words, such as a brand: `청정원 순창 고추장`. The last words name the food."""
    if len(words) > MAX_WORD_COUNT:
        return None
    for index in range(1, len(words)):
        if not search.can_skip(words[index - 1]):
            return None
        key = "".join(words[index:])
        if key not in CLASS_NAMES and (food := search.find_food(key)):
            return food
    return None


def match_prefixed_name(key: str, search: AffixSearch) -> Food | None:
    """Skip an unknown brand or variety that is attached to a Korean name: 범일고추장, 황금팽이버섯."""
    if key.isascii():
        return None
    for index in range(max(MIN_UNKNOWN_PREFIX_LENGTH, len(key) - MAX_FINAL_NAME_LENGTH), len(key)):
        prefix, name = key[:index], key[index:]
        food = None if name in CLASS_NAMES else get_alias_index().get(name)
        if food and len(name) >= MIN_PREFIXED_NAME_LENGTH_BY_CATEGORY.get(food.category, MAX_NAME_LENGTH):
            return food if search.can_skip(prefix) else None
    return None


def match_misspelled_name(key: str) -> Food | None:
    """Match a name that sounds like an alias, or a long one with one typing error: 사과쥬스, 에벤탈치즈, tumeric."""
    foods, phonetic_key = get_phonetic_index(), create_phonetic_key(key)
    choices = group_phonetic_keys().get(phonetic_key[:1], [])
    min_length = MIN_MISTYPED_ENGLISH_NAME_LENGTH if key.isascii() else MIN_MISTYPED_NAME_LENGTH
    max_distance = 1 if len(key) >= min_length else 0
    matches = process.extract(phonetic_key, choices, scorer=OSA.distance, score_cutoff=max_distance)
    candidates = {foods[alias].id: foods[alias] for alias, _, _ in matches}
    return next(iter(candidates.values())) if len(candidates) == 1 else None


def is_state(word: str) -> bool:
    return word in STATE_WORDS if word.isascii() else word.startswith(STATE_WORDS) or word.endswith(STATE_WORDS)
