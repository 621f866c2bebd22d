"""Korean ingredient lists, where the name precedes the quantity: 두부 1모(300g), 소금 약간."""

import re
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import (
    MASK,
    get_parenthesized,
    join_notes,
    mask_parentheses,
    remove_parentheses,
    split_outside_parentheses,
    unwrap_parentheses,
)
from sokuri.extraction.ingredients.korean_names import EDGE_PUNCTUATION, split_food_names, split_name
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.quantities import KOREAN_VAGUE, Quantity, find_quantities
from sokuri.extraction.vocabulary import build_word_pattern
from sokuri.foods.units import find_unit

# Not the comma of 1,200ml, the plus of 1+1/2 or the slash of 1/2.
SEPARATOR = re.compile(
    r"(?<!\d),|,(?!\d{3}(?!\d))|\+(?! ?\d)|[·|&;、]|(?<!\d) / | / (?!\d)|(?<=\D)\. (?=[가-힣])|(?<=\d) ?:"
)
# 간장1/설탕2, 간장 1T/설탕 2T
SLASH = re.compile(r"/(?= ?[가-힣])")
SHARED_NOUN = re.compile(r"청 ?[·,/.] ?홍 ?고추")
# 소금적당량, 후추 약간씩
VAGUE_QUANTITY = re.compile(rf"{KOREAN_VAGUE}(?:씩|만)?(?![가-힣])")
# 각 10g, 1큰술씩
SHARED_QUANTITY = re.compile(r"(?:^| )각각? ?(?=[\d한두세반약])|씩")
# Words after a quantity that still describe the same ingredient: 1컵 가득
QUANTITY_SUFFIX = re.compile(rf"(?:[ {MASK}]|씩|(?:정도|가량|내외|분량|기준|가득|듬뿍|수북이|크게)(?![가-힣]))*")
# 꿀 1큰술 또는 설탕 2큰술
ALTERNATIVE_START = re.compile(r"또는|혹은|아니면|이나|대신|대체|(?i:or)(?![A-Za-z])|[/=*※→-]|없으면|없다면")
NOTE_ONLY = re.compile(rf"(?:{build_word_pattern('names.measure_modifiers', 'names.preparations_korean')} ?)+|등등?|끝")
# 1국그릇
UNKNOWN_UNIT = re.compile(r"[가-힣]{1,4}(?![가-힣])")
LENGTH_UNIT_IDS = frozenset(["cm", "inch"])


def parse_korean_list(text: str) -> list[ExtractedIngredient]:
    ingredients: list[ExtractedIngredient] = []
    for segment in split_segments(SHARED_NOUN.sub("청고추, 홍고추", text)):
        for entry in split_entries(unwrap_parentheses(segment)):
            ingredient = parse_entry(entry)
            if not ingredient.name or NOTE_ONLY.fullmatch(ingredient.name):
                ingredients[-1:] = [attach_remainder(previous, ingredient) for previous in ingredients[-1:]]
                continue
            is_shared = SHARED_QUANTITY.search(remove_parentheses(entry)) is not None
            if is_shared:
                share_quantity(ingredients, ingredient)
            names = split_food_names(ingredient.name) if is_shared or ingredient.amount is None else [ingredient.name]
            ingredients.extend(replace(ingredient, name=name) for name in names)
    return ingredients


def split_segments(text: str) -> list[str]:
    segments = []
    for segment in split_outside_parentheses(text, SEPARATOR):
        parts = split_outside_parentheses(segment, SLASH)
        # Otherwise the slash separates alternatives: 꿀/올리고당 1큰술
        is_list = len(parts) > 2 or (parts and find_quantities(parts[0])) or SHARED_QUANTITY.search(segment)
        is_list = is_list or (VAGUE_QUANTITY.search(segment) and not find_quantities(segment))
        segments.extend(parts if is_list else [segment])
    return segments


def split_entries(segment: str) -> list[str]:
    """Split where an author omitted the comma, or OCR joined two columns: 참나물 40g 모시조개 300g."""
    masked = mask_parentheses(segment)
    ends = sorted(quantity.end for quantity in find_entry_quantities(masked))
    ends = ends or [
        match.end() for match in re.finditer(f"{MASK}+", masked) if find_quantities(segment[slice(*match.span())])
    ]
    entries = []
    start = 0
    for end in ends:
        suffix = QUANTITY_SUFFIX.match(masked, end)
        boundary = suffix.end() if suffix else end
        if (
            has_hangul(masked[start:end])
            and starts_new_entry(segment[boundary:])
            and parse_entry(segment[start:boundary]).name
        ):
            entries.append(segment[start:boundary].strip())
            start = boundary
    return [*entries, segment[start:].strip()]


def starts_new_entry(text: str) -> bool:
    if not text or ALTERNATIVE_START.match(text):
        return False
    masked = mask_parentheses(text)
    quantities = find_entry_quantities(masked)
    name, _ = split_name(masked[: quantities[0].start if quantities else None].partition(MASK)[0])
    if not has_hangul(name) or NOTE_ONLY.fullmatch(name):
        return False
    return is_food(name) or bool(quantities and quantities[0].amount is not None and quantities[0].unit)


def find_entry_quantities(masked: str) -> list[Quantity]:
    vague = [
        Quantity(None, None, match[0].removesuffix("씩"), *match.span())
        for match in VAGUE_QUANTITY.finditer(masked)
        if masked[: match.start()].strip()
    ]
    numeric = [quantity for quantity in find_quantities(masked) if not is_part_of_name(quantity, masked)]
    # In 듬뿍 1T and 2번 톡톡, the vague word only modifies the number.
    vague = [
        item
        for item in vague
        if not any(
            -1 <= other.start - item.end <= 1
            or 0 <= item.start - other.end <= 1
            or other.start <= item.start < other.end
            for other in numeric
        )
    ]
    return sorted(numeric + vague, key=lambda quantity: quantity.start)


def is_part_of_name(quantity: Quantity, masked: str) -> bool:
    """A1소스 1큰술, 네모 어묵"""
    if quantity.start == 0:
        return has_hangul(masked[:1]) and quantity.end < len(masked.rstrip(f" {MASK}"))
    return (
        not quantity.unit
        and masked[quantity.start - 1].isupper()
        and has_hangul(masked[quantity.end : quantity.end + 1])
    )


def parse_entry(entry: str) -> ExtractedIngredient:
    masked = mask_parentheses(entry)
    notes = get_parenthesized(entry)
    quantities = find_entry_quantities(masked)
    if not quantities:
        name, name_note = split_name(remove_parentheses(entry))
        quantity, notes = take_parenthesized_quantity(notes)
        return create_ingredient(entry, name, quantity, join_notes(name_note, *notes))
    quantity = select_quantity(quantities, masked)
    name, name_note = split_name(remove_parentheses(entry[: quantities[0].start]))
    skipped = entry[quantities[0].start : quantity.start]
    tail = remove_parentheses(entry[quantity.end :]).removeprefix("씩")
    if not name or NOTE_ONLY.fullmatch(name):
        # The quantity is first: 2큰술 간장
        (name, name_note), tail = split_name(tail.removeprefix("의 ")), ""
    elif not quantity.unit and (unit := UNKNOWN_UNIT.match(entry, quantity.end)) and not is_food(unit[0]):
        quantity, tail = replace(quantity, unit=unit[0]), tail.removeprefix(unit[0])
    elif quantity.amount is None and (stated := take_parenthesized_quantity(notes))[0].amount is not None:
        quantity, notes = stated
    return create_ingredient(entry, name, quantity, join_notes(name_note, remove_parentheses(skipped), tail, *notes))


def select_quantity(quantities: list[Quantity], masked: str) -> Quantity:
    """Return the first quantity, unless it is a size (다시마 5cm 2장) or part of a brand (간장 501 2큰술)."""
    first = quantities[0]
    if len(quantities) == 1 or quantities[1].amount is None:
        return first
    unit = find_unit(first.unit)
    is_size = (unit is not None and unit.id in LENGTH_UNIT_IDS) or masked.startswith("짜리", first.end)
    return select_quantity(quantities[1:], masked) if is_size or not first.unit or first.amount is None else first


def take_parenthesized_quantity(notes: list[str]) -> tuple[Quantity, list[str]]:
    """Return the quantity of 새우(대하, 3마리), and the notes without it."""
    for index, note in enumerate(notes):
        numeric = [
            quantity
            for quantity in find_quantities(note)
            if quantity.unit or quantity.end - quantity.start == len(note)
        ]
        vague = VAGUE_QUANTITY.fullmatch(note.rpartition(",")[2].strip())
        if ALTERNATIVE_START.match(note) or not (numeric or vague):
            continue
        quantity = (
            select_quantity(numeric, note)
            if numeric
            else Quantity(None, None, vague[0] if vague else "", len(note) - len(vague[0] if vague else ""), len(note))
        )
        preceding = note[: quantity.start].strip(EDGE_PUNCTUATION)
        if "," not in note[: quantity.start] and find_exact_food(preceding) and not find_unit(preceding):
            # The quantity belongs to another food: 육수(멸치 10마리)
            continue
        remainder = join_notes(preceding.removesuffix("약"), note[quantity.end :])
        return quantity, [*notes[:index], remainder, *notes[index + 1 :]]
    return Quantity(None), notes


def create_ingredient(entry: str, name: str, quantity: Quantity, note: str) -> ExtractedIngredient:
    return ExtractedIngredient(
        name, quantity.amount, quantity.amount_max, quantity.unit, note=note, original_text=entry
    )


def attach_remainder(ingredient: ExtractedIngredient, remainder: ExtractedIngredient) -> ExtractedIngredient:
    """Add a segment without a name to the ingredient before it: 양파, 1개 or 양파 1개, 다진 것."""
    original_text = f"{ingredient.original_text}, {remainder.original_text}"
    if ingredient.amount is None and remainder.amount is not None:
        return replace(remainder, name=ingredient.name, note=ingredient.note, original_text=original_text)
    return replace(ingredient, note=join_notes(ingredient.note, remainder.original_text), original_text=original_text)


def share_quantity(ingredients: list[ExtractedIngredient], source: ExtractedIngredient) -> None:
    """Give `source`'s quantity to the trailing ingredients that have none: 간장, 설탕 각 1큰술."""
    for index in reversed(range(len(ingredients))):
        if ingredients[index].amount is not None or ingredients[index].unit:
            return
        ingredients[index] = replace(
            ingredients[index], amount=source.amount, amount_max=source.amount_max, unit=source.unit
        )
