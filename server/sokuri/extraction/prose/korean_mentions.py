"""Foods in a Korean sentence: 양배추(500g)는 썰고 간장 두 스푼을 넣어요."""

import re
from collections.abc import Iterator

from sokuri.extraction.ingredient import SPOON_UNIT_IDS, ExtractedIngredient
from sokuri.extraction.lexicon import find_exact_food, get_food_key
from sokuri.extraction.morphology import split_morphemes
from sokuri.extraction.prose.names import find_name_start
from sokuri.extraction.quantities import KOREAN_VAGUE, NO_QUANTITY, Quantity, find_quantities
from sokuri.extraction.vocabulary import build_word_pattern, get_words
from sokuri.foods.units import find_unit

MAX_NAME_WORD_COUNT = 3
WORD = re.compile(r"[가-힣]+")
PARTICLES = ("", *sorted(get_words("names.particles_korean"), key=lambda particle: (len(particle), particle)))
# The words between a name and its quantity: 간장은 밥숟가락으로 한 2스푼, 파(흰 부분 1대)
GAP = re.compile(
    r"(?: ?\([가-힣 ]{1,8} (?=\d))?[ (:]{0,3}"
    rf"(?:(?:{build_word_pattern('names.measure_modifiers')}|한|딱|이렇게) ?){{0,3}}"
)
VAGUE_WORD = re.compile(rf" ?({KOREAN_VAGUE})(?:이고|이랑|과|[을를])?(?:요|(?![가-힣]))")
# A food that is replaced, absent, or only a flavour or a tool: 설탕 대신, 마늘 향, 감자 칼로
NON_USE = re.compile(r" ?(?:대신|없|말고|맛|향|냄새|칼로|크기|모양|생략|안 넣|도둑|생각|보다|처럼)")
# An option or a side, which can follow a second food: 만두 넣으셔도, 콩나물이나 두부 넣는 분, 상추에 싸서 먹어
OPTIONAL_USE = re.compile(
    r"(?:(?<=[나랑]) [가-힣]{1,6})? ?"
    r"(?:(?:넣으|하|쓰)셔도|(?:넣어|해|써)도 |넣으?시?는 분|(?:싸|찍어)서? (?:한 ?번 )?[먹드])"
)
# An amount that is eaten rather than cooked: 콜라 한 잔 마실게요
CONSUMPTION = re.compile(r" ?(?:먹[고었을어]|마[시실셨셔])")
# 2배 and 두 배 are multiples, not pears, and 한 김 is steam, not seaweed.
COUNTED_HOMONYM = re.compile(r"(?:(?<=\d)|(?<=[한두세] ))배|(?<=\b한 )김\b")
# Water for rinsing or soaking is not an ingredient: 찬물에 헹궈
LOCATION_PARTICLES = ("에", "로", "이", "은")
# 3cm 길이로, 두 번 씻어
NON_AMOUNT_UNITS = ("cm", "번")
FOOD_UNIT_IDS = (*SPOON_UNIT_IDS, "g")
NON_NAME = re.compile(
    build_word_pattern("names.homonyms_korean", "names.measure_modifiers", "names.nutrients", "names.tools")
    + "|나머지|경우|처음|보통|대신|추가|하루|기본|[가-힣]*(?:양념장?|스푼|무게|정도)"
)


def find_korean_mentions(sentence: str) -> Iterator[ExtractedIngredient]:
    words = list(WORD.finditer(sentence))
    quantities = {quantity.start: quantity for quantity in find_quantities(sentence)}
    position = 0
    for index, word in enumerate(words):
        if word.start() < position or COUNTED_HOMONYM.match(sentence, word.start()):
            continue
        name, particle = match_name(words[index : index + MAX_NAME_WORD_COUNT])
        if not name and not (name := match_unknown_name(word, quantities)):
            continue
        start = find_name_start(words, index, get_words("names.modifiers_korean"), position)
        name_end = word.start() + len(name)
        end = name_end + len(particle)
        quantity = read_quantity(sentence, end, quantities)
        position = max(end, quantity.end)
        is_location = particle in LOCATION_PARTICLES and get_food_key(name) == "water"
        if quantity.amount is None:
            is_unused = is_location or NON_USE.match(sentence, end) or OPTIONAL_USE.match(sentence, end)
        else:
            is_unused = CONSUMPTION.match(sentence, position)
        if not is_unused:
            yield quantity.create_ingredient(sentence[start:name_end], original_text=sentence[start:position])


def match_name(words: list[re.Match[str]]) -> tuple[str, str]:
    """Return the longest food name that starts with the first of `words`, and the particle after it."""
    for last in reversed(words):
        phrase = last.string[words[0].start() : last.end()]
        for particle in PARTICLES:
            name = phrase.removesuffix(particle)
            is_attached = last[0].endswith(particle) and last[0] != particle
            if is_attached and find_exact_food(name) and name not in get_words("names.homonyms_korean"):
                return name, particle
    return "", ""


def match_unknown_name(word: re.Match[str], quantities: dict[int, Quantity]) -> str:
    """Return `word` if it is a noun directly before a spoon measure or a weight, which only foods have."""
    quantity = quantities.get(word.end()) or quantities.get(word.end() + 1)
    unit = find_unit(quantity.unit) if quantity and word.string[word.end()] not in ",." else None
    if unit is None or unit.id not in FOOD_UNIT_IDS or len(word[0]) == 1 or NON_NAME.fullmatch(word[0]):
        return ""
    return word[0] if all(item.tag in ("NNG", "NNP") for item in split_morphemes(word[0])) else ""


def read_quantity(sentence: str, position: int, quantities: dict[int, Quantity]) -> Quantity:
    """Return the quantity that follows the name ending at `position`. `quantities` is keyed by start index."""
    gap = GAP.match(sentence, position)
    for start in range(position, (gap.end() if gap else position) + 1):
        if (quantity := quantities.get(start)) and quantity.unit not in NON_AMOUNT_UNITS:
            is_whole_word = not sentence[quantity.end : quantity.end + 1].isalpha()
            return quantity if quantity.unit or is_whole_word else NO_QUANTITY
    vague = VAGUE_WORD.match(sentence, position)
    return Quantity(None, None, vague[1], *vague.span()) if vague else NO_QUANTITY
