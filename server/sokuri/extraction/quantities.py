"""The quantity grammar: a number or a range, and a unit."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.lexicon import find_exact_food
from sokuri.extraction.vocabulary import build_alternation, build_word_pattern, get_table, get_words
from sokuri.foods.units import Dimension, find_unit, get_units

NATIVE_NUMERALS = get_table("quantities.numerals_korean")
BARE_NUMERALS = get_table("quantities.bare_numerals_korean")
# Vague in size, but counted: 세 꼬집
COUNTED_VAGUE_UNITS = frozenset(["꼬집", "자밤", "번", "톡", "pinch", "pinches", "dash", "dashes"])
AMOUNT_DECIMALS = 3


def build_unit_alternation(spellings: Iterable[str]) -> str:
    """Allow a space between any two syllables: 큰 술."""
    return build_alternation(spelling if spelling.isascii() else " ".join(spelling) for spelling in spellings)


UNIT_SPELLINGS = {spelling for unit in get_units().values() for spelling in unit.spellings} - {"whole", "each"}
VAGUE_SPELLINGS = {
    spelling for unit in get_units().values() if unit.dimension is Dimension.VAGUE for spelling in unit.spellings
} - COUNTED_VAGUE_UNITS
COUNTED_SPELLINGS = UNIT_SPELLINGS - VAGUE_SPELLINGS
KOREAN_UNIT = build_unit_alternation(spelling for spelling in COUNTED_SPELLINGS if not spelling.isascii())
LATIN_UNIT = rf"(?i:{build_alternation(filter(str.isascii, COUNTED_SPELLINGS))})(?![A-Za-zÀ-ÿ])"
KOREAN_VAGUE = build_unit_alternation(
    spelling for spelling in VAGUE_SPELLINGS | get_words("quantities.vague_korean") if not spelling.isascii()
)
OTHER_MEASURE = rf"(?i:{build_word_pattern('quantities.other_measures')})(?![A-Za-z])"

# 1 1/2, 1과1/2, 1-1/2, 1/2, 1,200, 0.5, .5
NUMBER = (
    r"(?:\d{1,2}(?: ?(?:과|와|and|&|\+) ?|[ .-])[1-7]/[2348](?!\d)|\d{1,2} ?/ ?[1-9]\d?(?!\d)"
    r"|\d{1,3}(?:,\d{3})(?!\d)|\d{1,5}(?:\.\d{1,3})?(?!\d)|\.\d{1,2})"
)
# 0,5t
DECIMAL_COMMA = re.compile(rf"(?<![\d,/.])(\d),(\d\d?)(?= ?(?:{LATIN_UNIT}|{KOREAN_UNIT}))")
# 3분의 1
SPOKEN_FRACTION = re.compile(r"(\d) ?분의 ?(\d)")
# 1 Ib, with a capital i
MISSPELLED_POUND = re.compile(r"(?<=[\d ])I(?=bs?\b)")
# 설탕 2/1큰술, written in the spoken order of 2분의 1
INVERTED_FRACTION = re.compile(r"(?<![\d/])([2-4])/1(?![\d/])")
# Onion 2 nos.
COUNT_ABBREVIATION = re.compile(r"(?<=\d) ?nos?\b\.?(?= ?(?:[(,]|$))")
# 한 두 개
SPACED_RANGE = re.compile(rf"(?<![가-힣])(?:한 두|두 세)(?= ?{KOREAN_UNIT})")
RANGE_SEPARATOR = r" ?(?:[~\-–—]|to|or|에서) ?"
UNIT = rf"(?:{KOREAN_UNIT}|{LATIN_UNIT}|[”\"])"
# 2~3개, 300g to 350g, 2컵 반, 1컵 반~2컵
NUMERIC_QUANTITY = re.compile(
    rf"(?<![\d/])(?<!\d\.)(?P<low>{NUMBER})(?:(?: ?(?P<low_unit>{UNIT})(?P<low_half> ?반)?)?"
    rf"{RANGE_SEPARATOR}(?P<high>{NUMBER}))?"
    rf"(?:[ -]?(?P<unit>{UNIT})(?P<half> ?(?:하고 )?반(?![가-힣]))?)?"
)
# What can follow a unit within its word: 한줌씩, 2스푼을, 1컵넣고
UNIT_SUFFIX = re.compile(
    r"(?![가-힣])|씩|정도|쯤|가량|분량|가득|듬뿍|[을를은는이가과와도만에의랑로]|으로|하고|넣|반|당|기준|짜리|크기"
)
# 반 캔, 세 꼬집, 한컵 반, 하나; but not the 반 of 반 갈라서
NATIVE_QUANTITY = re.compile(
    rf"(?P<numeral>{build_alternation(NATIVE_NUMERALS)}) ?(?P<unit>{KOREAN_UNIT}|[Tt]\b)(?P<half> ?반(?![가-힣]))?"
    rf"|(?<![가-힣])(?P<bare>{build_alternation(BARE_NUMERALS)}(?:(?<!반)(?= )|(?=$|[,)])))"
)
# 10분, 180도, 9호
OTHER_MEASURE_AFTER_NUMBER = re.compile(rf" ?{OTHER_MEASURE}")
NEXT_WORD = re.compile(r"[가-힣]{1,10}")
DIGITS = re.compile(r"\d+")


@dataclass(frozen=True)
class Quantity:
    amount: float | None
    amount_max: float | None = None
    unit: str = ""
    # The span in the parsed text.
    start: int = 0
    end: int = 0

    def create_ingredient(self, name: str, *, original_text: str, note: str = "") -> ExtractedIngredient:
        return ExtractedIngredient(
            name, self.amount, self.amount_max, self.unit, note=note, original_text=original_text
        )


NO_QUANTITY = Quantity(None)


def standardize_numbers(text: str) -> str:
    text = DECIMAL_COMMA.sub(r"\1.\2", text)
    text = SPOKEN_FRACTION.sub(r"\2/\1", text)
    text = INVERTED_FRACTION.sub(r"1/\1", text)
    text = SPACED_RANGE.sub(lambda match: match[0].replace(" ", ""), text)
    text = MISSPELLED_POUND.sub("l", text)
    return COUNT_ABBREVIATION.sub("", text)


def parse_number(text: str) -> float:
    if "/" not in text:
        return float(text.replace(",", ""))
    *wholes, numerator, denominator = map(int, DIGITS.findall(text))
    whole = sum(wholes)
    if not whole and is_unspaced_mixed_number(numerator, denominator):
        whole, numerator = divmod(numerator, 10)
    return round(whole + numerator / denominator, AMOUNT_DECIMALS)


def is_unspaced_mixed_number(numerator: int, denominator: int) -> bool:
    """11/2 is 1 1/2 with the space lost."""
    return numerator > 10 and 0 < numerator % 10 < denominator <= 4


def find_quantities(text: str) -> list[Quantity]:
    """Return the quantities with a number in `text`, in order."""
    numeric = (read_numeric_quantity(match) for match in NUMERIC_QUANTITY.finditer(text))
    native = (read_native_quantity(match) for match in NATIVE_QUANTITY.finditer(text))
    quantities: list[Quantity] = []
    for quantity in sorted(filter(None, (*numeric, *native)), key=lambda quantity: quantity.start):
        if not quantities or quantity.start >= quantities[-1].end:
            quantities.append(quantity)
    return quantities


def read_numeric_quantity(match: re.Match[str]) -> Quantity | None:
    text, end = match.string, match.end()
    unit = match["unit"] or ""
    number_end = match.end("high") if match["high"] else match.end("low")
    other_measure = OTHER_MEASURE_AFTER_NUMBER.match(text, number_end)
    if not unit.isascii() and not UNIT_SUFFIX.match(text, end) and not is_joined_to_food(text, number_end, end):
        # The syllable starts the next word: 간장 2 통깨
        unit, end = "", number_end
    if other_measure and other_measure.end() >= end and not starts_with_food(text[number_end:]):
        return None
    amount = parse_number(match["low"]) + (0.5 if match["low_half" if match["high"] else "half"] else 0)
    amount_max = parse_number(match["high"]) + (0.5 if match["half"] else 0) if match["high"] else None
    if match["low_unit"] and find_unit(match["low_unit"]) is not find_unit(unit):
        # Not a range: 1컵 - 200ml
        return Quantity(amount, None, match["low_unit"], match.start(), end)
    low, high = sorted([amount, amount_max or amount])
    return Quantity(low, high if high > low else None, unit, match.start(), end)


def read_native_quantity(match: re.Match[str]) -> Quantity | None:
    if match["bare"]:
        return Quantity(BARE_NUMERALS[match["bare"]], None, "", *match.span())
    text = match.string
    word_prefix = text[max(match.start() - 20, 0) : match.start()].rpartition(" ")[2].rpartition("(")[2]
    # 호두알 and 두반장 are foods; 양파반개 is half an onion.
    if not UNIT_SUFFIX.match(text, match.end()) or find_exact_food(word_prefix + match["numeral"]):
        return None
    if word_prefix[-1:].isalpha() and not find_exact_food(word_prefix):
        return None
    amount, *amount_max = NATIVE_NUMERALS[match["numeral"]]
    return Quantity(amount + (0.5 if match["half"] else 0), max(amount_max, default=None), match["unit"], *match.span())


def is_joined_to_food(text: str, number_end: int, unit_end: int) -> bool:
    """대파 4대고사리 100g, where a line break was lost."""
    word = NEXT_WORD.match(text, unit_end)
    return text[number_end] != " " and word is not None and find_exact_food(word[0]) is not None


def starts_with_food(text: str) -> bool:
    """`간장 2 배 1개`: 배 is a pear here, not a multiple."""
    return text.startswith(" ") and find_exact_food(text[1:30].partition(" ")[0].rstrip("0123456789,")) is not None
