"""Splits a Korean list into entries: 소금, 후추 약간씩 + 간장1 설탕2."""

import re
from dataclasses import replace

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import (
    MASK,
    MASKED_RUN,
    join_notes,
    mask_parentheses,
    remove_parentheses,
    split_outside_parentheses,
    unwrap_parentheses,
)
from sokuri.extraction.ingredients.korean_entries import (
    ALTERNATIVE_START,
    VAGUE_QUANTITY,
    find_entry_quantities,
    parse_entry,
)
from sokuri.extraction.ingredients.korean_names import is_name, split_food_names, split_name
from sokuri.extraction.lexicon import MAX_NAME_LENGTH, is_food
from sokuri.extraction.morphology import is_clause
from sokuri.extraction.normalization import has_hangul
from sokuri.extraction.quantities import find_quantities

# Not the comma of 1,200ml, the plus of 1+1/2 or the slash of 1 / 2.
SEPARATOR = re.compile(
    r"(?<!\d),|,(?!\d{3}(?!\d))|\+(?! ?\d)|[·|&;、]|(?<!\d) / | / (?!\d)|(?<=\D)\. (?=[가-힣])|(?<=\d) ?:"
)
# 간장1/설탕2
SLASH = re.compile(r"/(?= ?[가-힣])")
# 청·홍고추
BOTH_CHILIES = re.compile(r"청 ?[·,/.] ?홍 ?고추")
# 각 10g, 1큰술씩
SHARED_QUANTITY = re.compile(r"(?:^| )각각? ?(?=[\d한두세반약])|씩")
# Words after a quantity that still describe the same ingredient: 1컵 가득
QUANTITY_SUFFIX = re.compile(rf"(?:[ {MASK}]|씩|(?:정도|가량|내외|분량|기준|가득|듬뿍|수북이|크게)(?![가-힣]))*")
# 우유 1L와 요구르트 1병
JOINING_PARTICLE = re.compile(r"(?<! )(?:[와과에]|이?랑|하고) ")


def parse_korean_list(text: str) -> list[ExtractedIngredient]:
    ingredients: list[ExtractedIngredient] = []
    for entry in split_entries(BOTH_CHILIES.sub("청고추, 홍고추", text)):
        ingredient = parse_entry(entry)
        if not is_name(ingredient.name):
            ingredients[-1:] = [attach_remainder(previous, ingredient) for previous in ingredients[-1:]]
            continue
        is_shared = SHARED_QUANTITY.search(remove_parentheses(entry)) is not None
        if is_shared:
            share_quantity(ingredients, ingredient)
        names = split_food_names(ingredient.name) if is_shared or ingredient.amount is None else [ingredient.name]
        ingredients += [replace(ingredient, name=name) for name in names]
    return ingredients


def split_entries(text: str) -> list[str]:
    return [
        entry
        for segment in split_outside_parentheses(text, SEPARATOR)
        for part in split_at_slashes(segment)
        for entry in split_after_quantities(unwrap_entry(part))
    ]


def unwrap_entry(part: str) -> str:
    """Parentheses hold an optional entry, or a remark, which stays a note: (고추를 넣어도 좋아요)."""
    content = unwrap_parentheses(part)
    return part if content == part or is_clause(content) else content


def split_at_slashes(segment: str) -> list[str]:
    """A slash separates entries (소금/후추 약간), except between two names that share a number (꿀/올리고당 1큰술)."""
    parts = split_outside_parentheses(segment, SLASH)
    if len(parts) != 2 or find_quantities(parts[0]) or SHARED_QUANTITY.search(segment):
        return parts
    return parts if VAGUE_QUANTITY.search(segment) and not find_quantities(segment) else [segment]


def split_after_quantities(segment: str) -> list[str]:
    """Split where an author omitted the comma, or OCR joined two columns: 참나물 40g 모시조개 300g."""
    masked = mask_parentheses(segment)
    ends = [quantity.end for quantity in find_entry_quantities(masked)] or [
        match.end() for match in MASKED_RUN.finditer(masked) if find_quantities(segment[match.start() : match.end()])
    ]
    entries = []
    start = 0
    for end in ends:
        suffix = QUANTITY_SUFFIX.match(masked, end)
        boundary = suffix.end() if suffix else end
        particle = JOINING_PARTICLE.match(masked, boundary)
        next_start = particle.end() if particle else boundary
        is_followed_by_entry = starts_entry(segment[next_start : next_start + MAX_NAME_LENGTH])
        if is_followed_by_entry and has_hangul(parse_entry(segment[start:boundary][:MAX_NAME_LENGTH]).name):
            entries.append(segment[start:boundary].strip())
            start = next_start
    return [*entries, segment[start:].strip()]


def starts_entry(text: str) -> bool:
    if not has_hangul(text) or ALTERNATIVE_START.match(text):
        return False
    masked = mask_parentheses(text)
    quantity = next(iter(find_entry_quantities(masked)), None)
    name, _ = split_name(masked[: quantity.start if quantity else None].partition(MASK)[0])
    is_measured = quantity is not None and quantity.amount is not None and bool(quantity.unit)
    return has_hangul(name) and is_name(name) and (is_measured or is_food(name))


def attach_remainder(ingredient: ExtractedIngredient, remainder: ExtractedIngredient) -> ExtractedIngredient:
    """Add an entry without a name to the ingredient before it: `양파, 1개` or `양파 1개, 작은 것`."""
    joined = replace(ingredient, original_text=f"{ingredient.original_text}, {remainder.original_text}")
    if ingredient.amount is None and remainder.amount is not None:
        return joined.with_quantity_of(remainder)
    return replace(joined, note=join_notes(ingredient.note, remainder.original_text))


def share_quantity(ingredients: list[ExtractedIngredient], source: ExtractedIngredient) -> None:
    """Give the quantity of `source` to the trailing `ingredients` that have none: 간장, 설탕 각 1큰술."""
    for index in reversed(range(len(ingredients))):
        if ingredients[index].has_quantity:
            return
        ingredients[index] = ingredients[index].with_quantity_of(source)
