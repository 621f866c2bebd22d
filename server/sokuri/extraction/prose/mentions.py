"""Ingredients named inside sentences: 양배추(500g)는 썰고, add 2 tbsp of soy sauce."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.english import take_leading_quantity
from sokuri.extraction.lexicon import find_exact_food, get_food_key
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.prose.instructions import has_cooking_action
from sokuri.extraction.quantities import KOREAN_VAGUE, Quantity, find_quantities, standardize_numbers
from sokuri.extraction.vocabulary import build_word_pattern, get_words

MAX_NAME_WORD_COUNT = 4
CONTEXT_LENGTH = 40
KOREAN_WORD = re.compile(r"[가-힣]+")
ENGLISH_WORD = re.compile(r"[A-Za-zÀ-ÿ]+(?:-[A-Za-z]+)?")
PARTICLES = ("", "을", "를", "은", "는", "이", "가", "도", "과", "와", "랑", "이랑", "하고", "에", "만", "으로", "로", "부터", "까지", "이나", "나", "에다", "에다가", "넣고", "넣어")  # fmt: skip
# The words between a name and its quantity: 간장은 밥숟가락으로 한 2스푼, 파(흰 부분 1대)
KOREAN_GAP = re.compile(
    rf"(?: ?\([가-힣 ]{{1,8}} (?=\d))?[ (:]*(?:(?:{build_word_pattern('names.measure_modifiers')}|한|딱|\d+ml|이렇게) ?){{0,3}}"
)
KOREAN_VAGUE_WORD = re.compile(rf" ?({KOREAN_VAGUE})(?![가-힣])")
# A food that is replaced, absent, or only a flavour or a tool: 설탕 대신, 마늘 향, 감자 칼
KOREAN_NON_USE = re.compile(r" ?(?:대신|없|말고|맛|향|냄새|칼로|크기|모양|생략|안 넣)")
ENGLISH_NON_USE = re.compile(
    r"(?:instead of|without|no|don't have|don't use|never use|like|or) (?:\w+ )?$", re.IGNORECASE
)
# 2배, 두 배
AFTER_NUMBER = re.compile(r"(?:\d|(?<![가-힣])[한두세] )$")
# Rinsing and soaking water is not an ingredient: 찬물에 헹궈
WATER_AS_LOCATION = re.compile(r"물(?:에|로|이|은)$")
ENGLISH_QUANTITY_START = re.compile(r"(?<![\d/.])\d|\b(?:an?|one|two|three|four|half|pinch)\b", re.IGNORECASE)
ENGLISH_TRAILING_QUANTITY_GAP = re.compile(r" \(?(?=\d)")


def find_ingredients(sentences: Iterable[str]) -> list[ExtractedIngredient]:
    """Return each mention that has an amount or is part of an instruction, in order."""
    return [
        mention
        for sentence in sentences
        for mention in find_mentions(sentence)
        if mention.amount is not None or has_cooking_action(sentence)
    ]


def merge_mentions(
    mentions: Iterable[ExtractedIngredient], *, keep_repeated_amounts: bool
) -> list[ExtractedIngredient]:
    """Return one ingredient per food, with its first stated amount, or one per amount if `keep_repeated_amounts`."""
    ingredients: list[ExtractedIngredient] = []
    indexes: dict[str, int] = {}
    for mention in mentions:
        if mention.amount is None and any(is_short_name(mention.name, item.name) for item in ingredients):
            continue
        index = indexes.setdefault(get_food_key(mention.name), len(ingredients))
        if index == len(ingredients):
            ingredients.append(mention)
        elif mention.amount is not None and ingredients[index].amount is None:
            ingredients[index] = replace(mention, name=max(mention.name, ingredients[index].name, key=len))
        elif mention.amount is not None and keep_repeated_amounts:
            ingredients.append(mention)
    return ingredients


def is_short_name(name: str, earlier_name: str) -> bool:
    """After `ground beef` or `chicken breast`, a speaker says only `beef` or `chicken`."""
    food = find_exact_food(name)
    words = earlier_name.lower().split()
    return name.lower() == words[-1] or (name.lower() in words and food is not None and food.category == "meat")


def find_mentions(sentence: str) -> list[ExtractedIngredient]:
    find = find_korean_mentions if has_hangul(sentence) else find_english_mentions
    return list(find(standardize_numbers(sentence)))


def find_korean_mentions(sentence: str) -> Iterator[ExtractedIngredient]:
    words = list(KOREAN_WORD.finditer(sentence))
    quantities = {quantity.start: quantity for quantity in find_quantities(sentence)}
    position = 0
    for index, word in enumerate(words):
        is_unit = AFTER_NUMBER.search(sentence, max(word.start() - 3, 0), word.start()) and word[0][0] in "배알개장모"
        if word.start() < position or is_unit or not (span := match_korean_name(sentence, words, index)):
            continue
        name_end, word_end = span
        start = extend_over_modifiers(sentence, words, index, position, "names.modifiers_korean")
        quantity = read_korean_quantity(sentence, word_end, quantities)
        position = max(word_end, quantity.end)
        is_excluded = KOREAN_NON_USE.match(sentence, word_end) or (
            WATER_AS_LOCATION.search(sentence[start:word_end])
            and get_food_key(sentence[word.start() : name_end]) == "water"
        )
        if quantity.amount is not None or not is_excluded:
            yield create_mention(sentence[start:name_end], quantity, sentence[start:position])


def match_korean_name(sentence: str, words: list[re.Match[str]], index: int) -> tuple[int, int] | None:
    """Return the end of the longest food name that starts at `words[index]`, without and with its particle."""
    start = words[index].start()
    for last in reversed(words[index : index + MAX_NAME_WORD_COUNT - 1]):
        for particle in PARTICLES:
            name = sentence[start : last.end() - len(particle)]
            # 가지고 and 마가 are not foods, and neither is 간 or 차 in a sentence.
            if (
                last[0].endswith(particle)
                and last[0] != particle
                and find_exact_food(name)
                and name not in get_words("names.homonyms_korean")
            ):
                return last.end() - len(particle), last.end()
    return None


def read_korean_quantity(sentence: str, position: int, quantities: dict[int, Quantity]) -> Quantity:
    gap = KOREAN_GAP.match(sentence, position)
    for start in range(position, (gap.end() if gap else position) + 1):
        quantity = quantities.get(start)
        if (
            quantity
            and (quantity.unit or sentence[quantity.end : quantity.end + 1] in ("", " ", ","))
            and quantity.unit not in ("cm", "번")
        ):
            return quantity
    vague = KOREAN_VAGUE_WORD.match(sentence, position)
    return Quantity(None, None, vague[1], *vague.span()) if vague else Quantity(None)


def find_english_mentions(sentence: str) -> Iterator[ExtractedIngredient]:
    words = list(ENGLISH_WORD.finditer(sentence))
    quantities = {quantity.start: quantity for quantity in find_quantities(sentence)}
    position = 0
    for index, word in enumerate(words):
        ends = (last.end() for last in reversed(words[index : index + MAX_NAME_WORD_COUNT]))
        end = next((end for end in ends if find_exact_food(sentence[word.start() : end])), None)
        if (
            word.start() < position
            or end is None
            or sentence[word.start() : end].lower() in get_words("names.homonyms_english")
        ):
            continue
        start = extend_over_modifiers(sentence, words, index, position, "names.modifiers_english")
        preceding = sentence[max(start - CONTEXT_LENGTH, position) : start]
        quantity = read_preceding_quantity(preceding)
        position = end
        gap = ENGLISH_TRAILING_QUANTITY_GAP.match(sentence, end)
        following = quantities.get(gap.end()) if gap else None
        if (
            quantity.amount is None
            and following
            and following.unit
            and sentence[following.end : following.end + 2].strip() in ("", ",", ")", "(", ".", ").")
        ):
            quantity, position = following, following.end
        if not ENGLISH_NON_USE.search(preceding):
            yield create_mention(sentence[start:end], quantity, sentence[start:position])


def read_preceding_quantity(preceding: str) -> Quantity:
    """Return the quantity that ends `preceding`. An article is a quantity only with a unit: a pinch of."""
    for start in ENGLISH_QUANTITY_START.finditer(preceding):
        quantity, _, remainder = take_leading_quantity(f"{preceding[start.start() :]}food")
        is_article = start[0].lower() in ("a", "an") and not quantity.unit
        if remainder.split() in (["food"], ["of", "food"]) and not is_article:
            return quantity
    return Quantity(None)


def extend_over_modifiers(
    sentence: str, words: list[re.Match[str]], index: int, min_start: int, vocabulary_key: str
) -> int:
    """Return the start of the name at `words[index]`, including the modifiers before it."""
    start = words[index].start()
    for word in reversed(words[max(index - 2, 0) : index]):
        if (
            word.start() < min_start
            or word.end() + 1 != start
            or word[0].lower() not in get_words(vocabulary_key)
            or (word.start() == 0 and word[0].lower() in get_words("instructions.verbs_english"))
        ):
            break
        start = word.start()
    return start


def create_mention(name: str, quantity: Quantity, original_text: str) -> ExtractedIngredient:
    return ExtractedIngredient(name, quantity.amount, quantity.amount_max, quantity.unit, original_text=original_text)
