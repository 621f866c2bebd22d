"""The quantity at the start or the end of an English entry."""

import re
from dataclasses import replace
from itertools import islice
from typing import NamedTuple

from sokuri.extraction.ingredients.brackets import (
    MASK,
    get_parenthesized,
    join_notes,
    mask_parentheses,
    remove_parentheses,
)
from sokuri.extraction.ingredients.english_names import MEASURE, MEASURES, POSSIBLE_PREPARATION, SIZE
from sokuri.extraction.ingredients.english_spelling import CONTAINER
from sokuri.extraction.lexicon import find_exact_food
from sokuri.extraction.quantities import (
    LATIN_UNIT,
    NO_QUANTITY,
    NUMERIC_QUANTITY,
    Quantity,
    read_numeric_quantity,
)
from sokuri.extraction.vocabulary import build_alternation, build_word_pattern, get_table

NUMERALS = get_table("quantities.numerals_english")
VAGUE = build_word_pattern("quantities.vague_english")
COUNTER = rf"(?:{LATIN_UNIT}|{build_word_pattern('quantities.counters_english')}\b)"
# Any noun before "of" counts the food (2 pots of yogurt), unless it is part of a name (1 leg of lamb).
NOUN_BEFORE_OF = (
    rf"(?!{build_word_pattern('quantities.non_counters_english')} )[a-z]{{3,}}"
    r"(?= of (?!choice|your|any))"
)
PART = r"(?:juice|zest|peel|rind|seeds|leaves)"
DOZEN = 12
FLOUR_GRADE = "00 "
# Juice of 1 lemon, finely grated zest of 2 limes, about 2 cups, optional: 15g, x2
LEADING_NOTE = re.compile(
    rf"(?:(?:the |\w+ly )?(?:grated |squeezed )?{PART}(?: (?:and|&|\+) {PART})?(?: of| from)?"
    rf"|(?:an? )?squeeze of|{SIZE}\.?|roughly|up to|at least|optional[:*]?|[~x]) ?(?=\d|an? |one |half )",
    re.IGNORECASE,
)
# two, half a; but not five spice or half and half
NUMERAL = re.compile(rf"({build_alternation(NUMERALS)})(?: of)? (?!spice|(?:and|&) half)", re.IGNORECASE)
# 2 dozen, 2ish, 2+ cups, 1 and a half
NUMBER_SUFFIX = re.compile(
    r" ?(?P<dozen>dozen)\b|(?P<half> (?:and|&) (?:a )?half)\b|-?ish\b| or (?:so|more)\b|\+(?= [a-z])", re.IGNORECASE
)
# a splash of milk, a few sprigs thyme
LEADING_VAGUE = re.compile(rf"(?:an? )?(?:{SIZE} )?{VAGUE} (?:{LATIN_UNIT} )?", re.IGNORECASE)
# salt, to taste
TRAILING_VAGUE = re.compile(rf",? ({VAGUE})\.?$", re.IGNORECASE)
# pinch of salt, can of tuna, small head fennel
IMPLIED_ONE = re.compile(
    rf"(?:{SIZE} |whole )?(?=(?:{build_word_pattern('quantities.implied_units_english')}"
    rf"|(?:{CONTAINER}|{build_word_pattern('quantities.implied_units_before_of_english')}) of) )"
    rf"|{SIZE} (?=(?:{CONTAINER}|head) )",
    re.IGNORECASE,
)
# The unit after a package size or a size word: 1 15-ounce can, 2 x 400g tins, 1 heaped tbsp, 3/4 of a cup
UNIT_AFTER_SIZE = re.compile(
    rf"[ {MASK}]*+(?:x ?|(?:of )?an? )?"
    rf"(?P<size>{MEASURES} |(?:(?:{SIZE}|very|thin|thick|whole|full|fat|metric) ){{1,2}})?[ {MASK}]*+"
    rf"(?P<unit>{COUNTER}|{NOUN_BEFORE_OF})(?![ -]size)\.?(?=[ {MASK}]++[^,])",
    re.IGNORECASE,
)
# 1 cup / 240 ml, 500g/1lb 2oz, 1 cup plus 2 tbsp, 1 inch piece, 14 oz can, 1 bottle or can
SECOND_QUANTITY = re.compile(
    rf"\.?[ {MASK}]*+(?:(?:[/|+=]|,? ?plus| ?or| ?and)? ?{MEASURE}){{0,3}}"
    rf"(?: ?\b(?:or )?(?:{CONTAINER}s?\.?(?= \w)|(?:{COUNTER}|full)(?= of )))?",
    re.IGNORECASE,
)
# Where a quantity can start after a name: Eggs x2, Salt a pinch, Ginger- small piece
QUANTITY_START = re.compile(
    r"(?<![\d/])(?<!\d[.,])\d|(?<!\d )\b(?:an?|half|one|two|three|pinch|handful|small|big)\b", re.IGNORECASE
)
MAX_QUANTITY_START_COUNT = 4
# Oil for frying - 2 cups; but not the dash of a range
NAME_SEPARATOR = re.compile(r"[^\d ] ?[-–—:=]{1,2} ?$")
NAME_ENDING = re.compile(r"(?:[-–—:=~ ]|\bx\b|\bless than\b){1,6}$", re.IGNORECASE)
# After one of these, a number is a size or an alternative: ginger cut into 2 cm strips, butter or 2 tbsp oil
SIZE_CONTEXT = re.compile(r"\b(?:into|in|to|for|with|at|i)\b|\b(?:or|of) $", re.IGNORECASE)
ARTICLE = re.compile(r"an? ", re.IGNORECASE)
# What follows the number in `Onion 2 medium, sliced`
NOTE_ONLY = re.compile(
    rf"(?: {SIZE}| nos?\b\.?)*+(?: ?$| ?[.,;]| - | or | for |{POSSIBLE_PREPARATION.pattern})", re.IGNORECASE
)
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
    if (match := NUMERIC_QUANTITY.match(masked)) and not masked.startswith(FLOUR_GRADE):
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
    quantity, description, _ = take_leading_quantity(f"{remove_parentheses(text)} {PLACEHOLDER_NAME}")
    return quantity if BARE_PLACEHOLDER.fullmatch(description.strip()) else NO_QUANTITY


def take_trailing_quantity(entry: str) -> SplitEntry:
    """Read `Pork 120g`, `Eggs: 2`, `Onion (1)` or `Salt to taste`."""
    masked = mask_parentheses(entry)
    for match in islice(QUANTITY_START.finditer(masked, 1), MAX_QUANTITY_START_COUNT):
        name = entry[: match.start()]
        is_separated = NAME_SEPARATOR.search(name) is not None
        if (is_separated or not SIZE_CONTEXT.search(masked, 0, match.start())) and (
            parts := take_quantity_after_name(entry[match.start() :])
        ):
            return parts._replace(description=f"{NAME_ENDING.sub('', name)}, {parts.description}")
    for note in get_parenthesized(entry):
        amount, _, remark = note.partition(", ")
        if (quantity := parse_quantity(amount)) is not NO_QUANTITY:
            return SplitEntry(quantity, entry.replace(f"({note})", ""), remark)
    if vague := TRAILING_VAGUE.search(masked):
        return SplitEntry(Quantity(None, unit=vague[1].lower()), entry[: vague.start()])
    return SplitEntry(NO_QUANTITY, entry)


def take_quantity_after_name(text: str) -> SplitEntry | None:
    """Split `text` into a quantity and a note. Only a note can follow, unless the quantity is as clear as `200g`."""
    clause_length = len(mask_parentheses(text).partition(", ")[0])
    parts = take_leading_quantity(f"{text[:clause_length]} {PLACEHOLDER_NAME}")
    if parts.quantity is NO_QUANTITY or (not parts.quantity.unit and ARTICLE.match(text)):
        return None
    note = parts.description.removesuffix(PLACEHOLDER_NAME).rstrip() + text[clause_length:]
    is_clear = text[0].isdigit() and parts.quantity.unit
    return parts._replace(description=note) if is_clear or NOTE_ONLY.match(f" {remove_parentheses(note)}") else None
