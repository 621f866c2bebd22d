"""One entry of a Korean list, where the name precedes the quantity: 두부 1모(300g)."""

import re
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import (
    MASK,
    get_parenthesized,
    join_notes,
    mask_parentheses,
    remove_parentheses,
)
from sokuri.extraction.ingredients.korean_names import EDGE_PUNCTUATION, is_name, split_name
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.quantities import KOREAN_VAGUE, NO_QUANTITY, Quantity, find_quantities
from sokuri.foods.units import find_unit

# 소금적당량, 후추 약간씩, 물 고기가 잠길 정도
VAGUE_QUANTITY = re.compile(rf"(?P<unit>(?:(?<= )\S{{1,5}}[이가] (?=잠길))?{KOREAN_VAGUE})[씩만]?(?![가-힣])")
# 꿀 1큰술 또는 설탕 2큰술
ALTERNATIVE_START = re.compile(r"또는|혹은|아니면|이나|대신|대체|(?i:or)(?![A-Za-z])|[/=*※→-]|없으면|없다면")
# 1국그릇
UNKNOWN_UNIT = re.compile(r"[가-힣]{1,4}(?![가-힣])")
# The unit before its number: 식용유 숟가락으로 2개, 물 종이컵 반
LEADING_MEASURE = re.compile(r"(\S{0,2}(?:컵|잔|숟가락|숟갈|수저|스푼|큰술))(?: ?기준)?(?:으?로)?")
LENGTH_UNIT_IDS = frozenset(["cm", "inch"])


def parse_entry(entry: str) -> ExtractedIngredient:
    masked = mask_parentheses(entry)
    quantities = find_entry_quantities(masked)
    quantity = select_quantity(quantities, masked)
    name_end = quantities[0].start if quantities else len(entry)
    name, name_note = split_name(remove_parentheses(entry[:name_end]))
    size = remove_parentheses(entry[name_end : quantity.start])
    tail = remove_parentheses(entry[quantity.end :]).removeprefix("씩") if quantities else ""
    notes = get_parenthesized(entry)
    if quantities and not is_name(name):
        # The quantity is first: 2큰술 간장
        (name, name_note), tail = split_name(tail.removeprefix("의 ")), ""
    elif quantity.amount is None:
        quantity, notes = take_parenthesized_quantity(notes, default=quantity)
    elif not quantity.unit and (unit := UNKNOWN_UNIT.match(entry, quantity.end)) and not is_food(unit[0]):
        quantity, tail = replace(quantity, unit=unit[0]), tail.removeprefix(unit[0])
    elif quantity.unit in ("", "개") and (measure := LEADING_MEASURE.fullmatch(name_note)):
        quantity, name_note = replace(quantity, unit=measure[1]), ""
    return quantity.create_ingredient(name, note=join_notes(name_note, size, tail, *notes), original_text=entry)


def find_entry_quantities(masked: str) -> list[Quantity]:
    """Return the numeric and vague quantities outside parentheses, in order."""
    numeric = [quantity for quantity in find_quantities(masked) if not is_part_of_name(quantity, masked)]
    # In 듬뿍 1T and 2번 톡톡, the vague word only modifies the number.
    adjacent = {index for quantity in numeric for index in range(quantity.start - 1, quantity.end + 2)}
    vague = [
        Quantity(None, None, match["unit"].removesuffix("씩"), *match.span())
        for match in VAGUE_QUANTITY.finditer(masked)
        if match.start() > 0 and adjacent.isdisjoint(match.span())
    ]
    return sorted(numeric + vague, key=lambda quantity: quantity.start)


def is_part_of_name(quantity: Quantity, masked: str) -> bool:
    if quantity.start == 0:
        # 네모 어묵
        return has_hangul(masked[0]) and quantity.end < len(masked.rstrip(f" {MASK}"))
    # A1소스
    return masked[quantity.start - 1].isupper() and not quantity.unit and has_hangul(masked[quantity.end :][:1])


def select_quantity(quantities: list[Quantity], text: str) -> Quantity:
    """Return the first quantity, unless it is a size (다시마 5cm 2장) or part of a brand (간장 501 2큰술)."""
    for quantity in quantities:
        unit = find_unit(quantity.unit)
        is_size = (unit is not None and unit.id in LENGTH_UNIT_IDS) or text.startswith("짜리", quantity.end)
        is_last_of_food = ALTERNATIVE_START.match(text[quantity.end :].lstrip()) is not None
        if is_last_of_food or (quantity.amount is not None and quantity.unit and not is_size):
            return quantity
    return quantities[0] if quantities else NO_QUANTITY


def take_parenthesized_quantity(notes: list[str], *, default: Quantity) -> tuple[Quantity, list[str]]:
    """Return the quantity of 새우(대하, 3마리), and the notes without it."""
    for index, note in enumerate(notes):
        if quantity := find_note_quantity(note):
            remainder = join_notes(note[: quantity.start].strip().removesuffix("약"), note[quantity.end :])
            return quantity, [*notes[:index], remainder, *notes[index + 1 :]]
    return default, notes


def find_note_quantity(note: str) -> Quantity | None:
    if vague := VAGUE_QUANTITY.fullmatch(note):
        return Quantity(None, None, vague["unit"], *vague.span())
    quantities = [item for item in find_quantities(note) if item.unit or item.end - item.start == len(note)]
    if not quantities or ALTERNATIVE_START.match(note):
        return None
    quantity = select_quantity(quantities, note)
    preceding = note[: quantity.start]
    # 육수(멸치 10마리)
    is_of_other_food = "," not in preceding and find_exact_food(preceding.strip(EDGE_PUNCTUATION))
    return None if is_of_other_food else quantity
