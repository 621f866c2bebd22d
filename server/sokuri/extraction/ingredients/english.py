"""English ingredient lists, where the quantity usually precedes the name: 2 cloves garlic, minced."""

import re
from dataclasses import replace
from itertools import pairwise

from sokuri.extraction.ingredient import ExtractedIngredient
from sokuri.extraction.ingredients.brackets import (
    MASK,
    get_parenthesized,
    join_notes,
    mask_parentheses,
    remove_parentheses,
    split_outside_parentheses,
)
from sokuri.extraction.ingredients.english_names import SIZE, split_name
from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.quantities import (
    ENGLISH_NUMERALS,
    LATIN_UNIT,
    NUMBER,
    NUMERIC_QUANTITY,
    Quantity,
    find_quantities,
    read_numeric_quantity,
)
from sokuri.extraction.vocabulary import build_alternation, build_word_pattern

SEPARATOR = re.compile(r",(?!\d{3})(?: and\b)?|[;|•·]")
CONJUNCTION = re.compile(r" (?:and|&|\+) |,(?: and\b)?", re.IGNORECASE)
# 1, 4 oz box
COUNT_COMMA = re.compile(r"^(\d), (?=\d)")
# boneless, skinless chicken
MODIFIER_COMMA = re.compile(rf"(?<![\w-])({build_word_pattern('names.modifiers_english')}), (?=[a-z])", re.IGNORECASE)
# Juice of 1 lemon, about 2 cups, optional: 15g
LEADING_NOTE = re.compile(
    rf"(?:(?:the )?(?:(?:juice|zest)(?: (?:and|&) (?:juice|zest))? (?:of|from))|{SIZE}\.?|optional:?|~) ?(?=[\d ]|an? |one |half )",
    re.IGNORECASE,
)
NUMERAL = re.compile(rf"{build_alternation(ENGLISH_NUMERALS)}(?: of)? ", re.IGNORECASE)
VAGUE = build_word_pattern("quantities.vague_english")
LEADING_VAGUE = re.compile(rf"(?:an? )?(?:{SIZE} )?({VAGUE}) (?:{LATIN_UNIT} )?", re.IGNORECASE)
TRAILING_VAGUE = re.compile(rf"(?:^|,? ){VAGUE}\.?$", re.IGNORECASE)
# pinch of salt
IMPLIED_ONE = re.compile(rf"(?:{SIZE} )?(?=(?:pinch|dash|handful|knob|bunch|sprig|clove|slice|can) )", re.IGNORECASE)
# The package size in 1 15-ounce can and 2 x 400g tins, or a size word, before the unit
UNIT_AFTER_SIZE = re.compile(
    rf"[ {MASK}]*(?P<size>(?:x ?)?{NUMBER}[ -]{{0,2}}(?:{LATIN_UNIT}|[”\"])\.? |(?:{SIZE} )+)?(?P<unit>{LATIN_UNIT})\.?(?=[ {MASK}]|$)",
    re.IGNORECASE,
)
# 1 cup / 240 ml, 1 cup plus 2 tbsp, 1 inch piece, 14 oz can
SECOND_QUANTITY = re.compile(
    rf"\.?[ {MASK}]*(?:(?:[/|+=]|plus|or)? ?{NUMBER}(?:-{NUMBER})? ?{LATIN_UNIT}\.?)?"
    r"(?: ?\b(?:pieces?|knob|cans?|tins?|jar|package|pack|bag|block|box)(?= \w))?",
    re.IGNORECASE,
)
TRAILING_UNIT = re.compile(rf"(.+) ({build_word_pattern('quantities.trailing_counters_english')})", re.IGNORECASE)
COLUMN_START = re.compile(r"(?<=[a-z]{2})(?: [+&]| and)? ?(?=\d)")
EACH = re.compile(r" ?each\b(?: of)?:? ?", re.IGNORECASE)
NOTE_START = re.compile(r"(?:about|approx|plus|or|for|from|such as|like|cut|i|if|preferably|with)\b", re.IGNORECASE)
# In `ginger, cut into 2 cm strips`, the number is a size.
TRAILING_NOTE_BEFORE = re.compile(r"\b(?:into|in|to|or|for|with|at)\b", re.IGNORECASE)


def parse_english_list(text: str) -> list[ExtractedIngredient]:
    text = COUNT_COMMA.sub(r"\1 ", text)
    text = MODIFIER_COMMA.sub(lambda match: match[0] if is_after_food(match) else f"{match[1]} ", text)
    quantity, _, remainder = take_leading_quantity(text)
    if quantity.amount is not None and (each := EACH.match(remainder)):
        names = split_outside_parentheses(remainder[each.end() :], CONJUNCTION)
        return [create_ingredient(text, name, quantity, "") for name in names]
    return [ingredient for entry in split_entries(text) for ingredient in split_pair(parse_entry(entry))]


def is_after_food(match: re.Match[str]) -> bool:
    """`onion, diced, ...` ends a name; `2 boneless, skinless thighs` does not."""
    preceding = match.string[: match.start()].rstrip()
    return preceding.endswith(",") or find_exact_food(preceding.rpartition(" ")[2]) is not None


def split_entries(text: str) -> list[str]:
    segments = [column for segment in split_outside_parentheses(text, SEPARATOR) for column in split_columns(segment)]
    entries = segments[:1]
    for segment in segments[1:]:
        if starts_new_entry(segment, entries[-1], len(entries)):
            entries.append(segment)
        else:
            entries[-1] += f", {segment}"
    return entries


def split_columns(segment: str) -> list[str]:
    """Split where OCR joined two columns, or an author omitted the comma: 1/2 cup butter 2 eggs."""
    starts = [0]
    for match in COLUMN_START.finditer(mask_parentheses(segment)):
        left, right = segment[starts[-1] : match.start()], segment[match.end() :]
        if (
            left[0].isdigit()
            and is_food(left.rpartition(" ")[2])
            and is_food(parse_entry(COLUMN_START.split(right)[0]).name)
        ):
            starts.append(match.end())
    return [segment[start:end].strip(" +&") for start, end in pairwise([*starts, len(segment)])]


def starts_new_entry(segment: str, previous_entry: str, entry_count: int) -> bool:
    if NOTE_START.match(segment) or not is_food((ingredient := parse_entry(segment)).name):
        return False
    return ingredient.amount is not None or entry_count > 1 or parse_entry(previous_entry).amount is None


def split_pair(ingredient: ExtractedIngredient) -> list[ExtractedIngredient]:
    """Salt and pepper to taste"""
    names = CONJUNCTION.split(ingredient.name)
    if (
        ingredient.amount is not None
        or (find_exact_food(ingredient.name) and len(set(names)) == 1)
        or not all(map(is_food, names))
    ):
        return [ingredient]
    return [replace(ingredient, name=name) for name in names]


def parse_entry(entry: str) -> ExtractedIngredient:
    quantity, note, remainder = take_leading_quantity(entry)
    if quantity.amount is None and not quantity.unit:
        quantity, remainder = take_trailing_quantity(entry)
    return create_ingredient(entry, remainder, quantity, note)


def create_ingredient(entry: str, description: str, quantity: Quantity, note: str) -> ExtractedIngredient:
    name, name_note = split_name(remove_parentheses(description))
    unit = quantity.unit
    if quantity.amount is not None and not unit and (match := TRAILING_UNIT.fullmatch(name)) and is_food(match[1]):
        name, unit = match[1], match[2]
    note = join_notes(note, name_note, *get_parenthesized(description))
    return ExtractedIngredient(name, quantity.amount, quantity.amount_max, unit, note=note, original_text=entry)


def take_leading_quantity(entry: str) -> tuple[Quantity, str, str]:
    """Return the quantity that starts `entry`, the words inside it that are a note, and the remaining text."""
    leading = LEADING_NOTE.match(entry)
    prefix = leading[0] if leading else ""
    text = entry.removeprefix(prefix).lstrip()
    masked = mask_parentheses(text)
    if vague := LEADING_VAGUE.match(masked):
        return Quantity(None, unit=vague[0].strip().lower()), "", text[vague.end() :]
    quantity = read_leading_number(masked)
    if quantity is None:
        return Quantity(None), "", entry
    end, size = quantity.end, ""
    if (
        not quantity.unit
        and (match := UNIT_AFTER_SIZE.match(masked, end))
        and text[match.end() :].strip()[:1] not in ("", ",")
    ):
        quantity, end, size = replace(quantity, unit=match["unit"]), match.end(), match["size"] or ""
    elif not quantity.unit:
        return quantity, prefix.removesuffix(" of "), text[end:]
    elif not remove_parentheses(text[end:]).partition(",")[0].strip(" ."):
        # The unit is the food: 3 cloves
        return replace(quantity, unit=""), "", text[text.rfind(quantity.unit, 0, end) :]
    second = SECOND_QUANTITY.match(masked, end)
    second_text = remove_parentheses(text[end : second.end()]) if second else ""
    end = second.end() if second else end
    return quantity, join_notes(prefix, size, *get_parenthesized(text[:end]), second_text), text[end:]


def read_leading_number(masked: str) -> Quantity | None:
    if match := NUMERIC_QUANTITY.match(masked):
        return read_numeric_quantity(match)
    if (
        (numeral := NUMERAL.match(masked))
        and not find_exact_food(" ".join(masked.split()[:3]))
        and not masked.lower().startswith("five spice")
    ):
        return Quantity(ENGLISH_NUMERALS[numeral[0].lower().strip().removesuffix(" of")], end=numeral.end())
    implied = IMPLIED_ONE.match(masked)
    return Quantity(1, end=implied.end()) if implied else None


def take_trailing_quantity(entry: str) -> tuple[Quantity, str]:
    """Return the quantity of `Pork 120g`, `Eggs: 2`, `Onion (1)` or `Salt to taste`, and the remaining text."""
    masked = mask_parentheses(entry)
    for quantity in find_quantities(masked):
        is_last = not masked[quantity.end :].strip(f" .{MASK}")
        if (
            quantity.start > 0
            and (quantity.unit or is_last)
            and not TRAILING_NOTE_BEFORE.search(masked[: quantity.start])
        ):
            return quantity, f"{entry[: quantity.start].rstrip(' :x×-–—')}, {entry[quantity.end :]}"
    for note in get_parenthesized(entry):
        quantity, _, remainder = take_leading_quantity(f"{note} food")
        if (quantity.amount is not None or quantity.unit) and remainder.strip() == "food":
            return quantity, entry.replace(f"({note})", "")
    if vague := TRAILING_VAGUE.search(masked):
        return Quantity(None, unit=vague[0].strip(", .").lower()), entry[: vague.start()]
    return Quantity(None), entry
