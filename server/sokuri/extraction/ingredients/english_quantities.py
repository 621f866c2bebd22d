"""The quantity at the start or the end of an English entry."""

import re
from dataclasses import replace
from typing import NamedTuple

from sokuri.extraction.ingredients.brackets import (
    MASK,
    get_parenthesized,
    join_notes,
    mask_parentheses,
    remove_parentheses,
)
from sokuri.extraction.ingredients.english_names import MEASURE, MEASURES, SIZE
from sokuri.extraction.lexicon import find_exact_food
from sokuri.extraction.quantities import (
    LATIN_UNIT,
    NO_QUANTITY,
    NUMERIC_QUANTITY,
    Quantity,
    find_quantities,
    read_numeric_quantity,
)
from sokuri.extraction.vocabulary import build_alternation, build_word_pattern, get_table

NUMERALS = get_table("quantities.numerals_english")
VAGUE = build_word_pattern("quantities.vague_english")
CONTAINER = build_word_pattern("quantities.containers_english")
COUNTER = rf"(?:{LATIN_UNIT}|{build_word_pattern('quantities.counters_english')}\b)"
PART = r"(?:juice|zest|peel|rind|seeds|leaves)"
DOZEN = 12
# Juice of 1 lemon, finely grated zest of 2 limes, about 2 cups, optional: 15g, x2
LEADING_NOTE = re.compile(
    rf"(?:(?:the |\w+ly )?(?:grated |squeezed )?{PART}(?: (?:and|&|\+) {PART})?(?: of| from)?"
    rf"|{SIZE}\.?|roughly|up to|at least|optional:?|[~x]) ?(?=\d|an? |one |half )",
    re.IGNORECASE,
)
# two, half a; but not five spice or half and half
NUMERAL = re.compile(rf"({build_alternation(NUMERALS)})(?: of)? (?!spice|(?:and|&) half)", re.IGNORECASE)
# 2 dozen, 2ish, 2+ cups, 1 and a half
NUMBER_SUFFIX = re.compile(r" ?(?P<dozen>dozen)\b|(?P<half> (?:and|&) a half)\b|-?ish\b|\+(?= [a-z])", re.IGNORECASE)
# a splash of milk, a few sprigs thyme
LEADING_VAGUE = re.compile(rf"(?:an? )?(?:{SIZE} )?{VAGUE} (?:{LATIN_UNIT} )?", re.IGNORECASE)
# salt, to taste
TRAILING_VAGUE = re.compile(rf",? ({VAGUE})\.?$", re.IGNORECASE)
# pinch of salt, can of tuna, small head fennel
IMPLIED_ONE = re.compile(
    rf"(?:{SIZE} )?(?=(?:{build_word_pattern('quantities.implied_units_english')}|(?:{CONTAINER}|slice|head) of) )"
    rf"|{SIZE} (?=(?:{CONTAINER}|head) )",
    re.IGNORECASE,
)
# The unit after a package size or a size word: 1 15-ounce can, 2 x 400g tins, 1 heaped tbsp, 4 thin slices
UNIT_AFTER_SIZE = re.compile(
    rf"[ {MASK}]*+(?P<size>(?:x ?)?{MEASURES} |(?:(?:{SIZE}|very|thin|thick|whole) ){{1,2}})?"
    rf"(?P<unit>{COUNTER})\.?(?=[ {MASK}]++[^,])",
    re.IGNORECASE,
)
# 1 cup / 240 ml, 500g/1lb 2oz, 1 cup plus 2 tbsp, 1 inch piece, 14 oz can, 1 bottle or can
SECOND_QUANTITY = re.compile(
    rf"\.?[ {MASK}]*+(?:(?:[/|+=]|,? ?plus| ?or| ?and)? ?{MEASURE}){{0,3}}(?: ?\b(?:or )?{CONTAINER}s?\.?(?= \w))?",
    re.IGNORECASE,
)
# Onion - 1 large, sliced. The groups are the name, the possible quantity and the note.
NAME_THEN_QUANTITY = re.compile(r"([^:]+?)(?: ?:| [-–—]) ?([^,(]+)(.*)")
# In `ginger, cut into 2 cm strips`, the number is a size.
PREPOSITION = re.compile(r"\b(?:into|in|to|or|for|with|at)\b", re.IGNORECASE)
# Stands for the name where only a quantity is parsed.
PLACEHOLDER_NAME = "food"
BARE_PLACEHOLDER = re.compile(rf"(?:of |{SIZE} )?{PLACEHOLDER_NAME}")


class SplitEntry(NamedTuple):
    quantity: Quantity
    # The entry without its quantity.
    description: str
    # Sizes and second quantities.
    note: str = ""


def take_leading_quantity(entry: str) -> SplitEntry:
    leading = LEADING_NOTE.match(entry)
    prefix = leading[0] if leading else ""
    text = entry.removeprefix(prefix)
    masked = mask_parentheses(text)
    if vague := LEADING_VAGUE.match(masked):
        return SplitEntry(Quantity(None, unit=vague[0].strip().lower()), text[vague.end() :])
    quantity = read_leading_number(masked)
    if quantity is None:
        return SplitEntry(NO_QUANTITY, entry)
    quantity = apply_number_suffix(quantity, masked)
    end, size = quantity.end, ""
    if not quantity.unit and (match := UNIT_AFTER_SIZE.match(masked, end)):
        quantity, end, size = replace(quantity, unit=match["unit"]), match.end(), match["size"] or ""
    elif find_exact_food(quantity.unit) and not remove_parentheses(text[end:]).partition(",")[0].strip(" ."):
        # The unit is the food: 3 cloves
        quantity, end = replace(quantity, unit=""), text.rfind(quantity.unit, 0, end)
    second = SECOND_QUANTITY.match(masked, end) if quantity.unit else None
    name_start = second.end() if second else end
    notes = (prefix, size, *get_parenthesized(text[:name_start]), remove_parentheses(text[end:name_start]))
    return SplitEntry(quantity, text[name_start:], join_notes(*notes).removesuffix(" of"))


def read_leading_number(masked: str) -> Quantity | None:
    if match := NUMERIC_QUANTITY.match(masked):
        return read_numeric_quantity(match)
    if numeral := NUMERAL.match(masked):
        return Quantity(NUMERALS.get(numeral[1].lower()), end=numeral.end())
    implied = IMPLIED_ONE.match(masked)
    return Quantity(1, end=implied.end()) if implied else None


def apply_number_suffix(quantity: Quantity, masked: str) -> Quantity:
    suffix = NUMBER_SUFFIX.match(masked, quantity.end)
    if not suffix or quantity.unit or quantity.amount is None:
        return quantity
    factor = DOZEN if suffix["dozen"] else 1
    amount = quantity.amount * factor + (0.5 if suffix["half"] else 0)
    return Quantity(amount, quantity.amount_max and quantity.amount_max * factor, end=suffix.end())


def parse_quantity(text: str) -> Quantity:
    """Return the quantity that is all of `text` (2 tbsp of, 1 medium), or `NO_QUANTITY`."""
    quantity, description, _ = take_leading_quantity(f"{text.strip()} {PLACEHOLDER_NAME}")
    return quantity if BARE_PLACEHOLDER.fullmatch(description.strip()) else NO_QUANTITY


def take_trailing_quantity(entry: str) -> SplitEntry:
    """Read `Pork 120g`, `Eggs: 2`, `Onion (1)` or `Salt to taste`."""
    if (match := NAME_THEN_QUANTITY.match(entry)) and (quantity := parse_quantity(match[2])) is not NO_QUANTITY:
        return SplitEntry(quantity, f"{match[1]}, {match[3]}")
    masked = mask_parentheses(entry)
    for quantity in find_quantities(masked)[:1]:
        name = entry[: quantity.start].rstrip(" :x×-–—")
        is_last = not masked[quantity.end :].strip(f" .{MASK}")
        if name and (quantity.unit or is_last) and not PREPOSITION.search(masked, 0, quantity.start):
            return SplitEntry(quantity, f"{name}, {entry[quantity.end :]}")
    for note in get_parenthesized(entry):
        if (quantity := parse_quantity(note)) is not NO_QUANTITY:
            return SplitEntry(quantity, entry.replace(f"({note})", ""))
    if vague := TRAILING_VAGUE.search(masked):
        return SplitEntry(Quantity(None, unit=vague[1].lower()), entry[: vague.start()])
    return SplitEntry(NO_QUANTITY, entry)
